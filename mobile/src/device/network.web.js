function subscribe(listener) {
  const controller = new AbortController();
  const reportState = () => listener(navigator.onLine);
  window.addEventListener('online', reportState, { signal: controller.signal });
  window.addEventListener('offline', reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

/** A browser exposes no BSSID. */
export function createNetworkServices() {
  return { wifi: { getBssid: async () => null }, connection: { subscribe } };
}
