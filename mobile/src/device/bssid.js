import { parseBssid } from '@dangbeon/rules/typedInput.js';
import { isPlaceholderBssid } from '@dangbeon/rules/wifi.js';

/** Returns the connected network's normalized BSSID, or null if there is none or it is withheld. */
export async function readBssid(wifi) {
  const bssid = parseBssid((await wifi.getBssid()) ?? '');
  return isPlaceholderBssid(bssid) ? null : bssid;
}
