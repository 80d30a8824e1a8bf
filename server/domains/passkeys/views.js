import { toIsoInstant } from '@dangbeon/rules/time.js';

export function toPasskeyView(passkey) {
  return {
    id: passkey.id,
    deviceName: passkey.deviceName,
    createdAt: toIsoInstant(passkey.createdAt),
    lastUsedAt: toIsoInstant(passkey.lastUsedAt),
  };
}
