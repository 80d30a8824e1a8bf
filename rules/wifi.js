/** Constants that Android and iOS report in place of a BSSID that the app may not read. */
const PLACEHOLDER_BSSIDS = ['02:00:00:00:00:00', '00:00:00:00:00:00'];

export function isPlaceholderBssid(bssid) {
  return PLACEHOLDER_BSSIDS.includes(bssid);
}
