import {
  addEventListener,
  configure,
  fetch as fetchNetworkState,
} from '@react-native-community/netinfo';

/**
 * @typedef {object} WifiService
 * @property {() => Promise<string | null>} getBssid The value as the system reports it, which can be
 *   a placeholder; `readBssid` normalizes it.
 * @typedef {object} ConnectionService
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Returns the unsubscriber.
 */

/** @returns {{ wifi: WifiService, connection: ConnectionService }} */
export function createNetworkServices(serverUrl) {
  // `configure` drops existing listeners, so it runs first. Its default URL is Google's.
  configure({
    shouldFetchWiFiSSID: true,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return {
    wifi: {
      // Naming the interface makes NetInfo query the system instead of returning its cached state.
      getBssid: async () => (await fetchNetworkState('wifi')).details?.bssid ?? null,
    },
    connection: {
      subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
    },
  };
}
