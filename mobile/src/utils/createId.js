import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Hermes has no global `crypto`, so uuid gets its random bytes from expo-crypto. */
export function createId() {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
