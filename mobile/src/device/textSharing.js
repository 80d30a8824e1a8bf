import { Share } from 'react-native';

export const canShareText = true;

/** Opens the system's share sheet. */
export async function shareText(message) {
  await Share.share({ message });
}
