import {
  addEventListener,
  configure,
  fetch as fetchNetworkState,
} from '@react-native-community/netinfo';
import { requestPermissionUnlessRefused } from './location';

/**
 * @typedef {object} WifiService
 * @property {() => Promise<string | null>} getBssid The value as the system reports it, which can be
 *   a placeholder; `readBssid` normalizes it.
 * @typedef {object} ConnectionService
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Returns the unsubscriber.
 */

async function getBssid() {
  // Both systems withhold the BSSID from an app without the location permission.
  await requestPermissionUnlessRefused();
  // Naming the interface makes NetInfo query the system instead of returning its cached state.
  return (await fetchNetworkState('wifi')).details?.bssid ?? null;
}

/** @returns {{ wifi: WifiService, connection: ConnectionService }} */
export function createNetworkServices(serverUrl) {
  // `configure` drops existing listeners, so it runs first. Its default URL is Google's.
  configure({
    shouldFetchWiFiSSID: true,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return {
    wifi: { getBssid },
    connection: {
      subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
    },
  };
}
