import { Image } from 'expo-image';
import { useSessionEnd } from '../../store/SessionProvider';

/** expo-image caches by URL, so the next user of the phone would see photos without entitlement. */
export function PhotoCacheCleanup() {
  useSessionEnd(() => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]));
  return null;
}
