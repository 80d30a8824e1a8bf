import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

function mapPathsByName(routes) {
  return Object.fromEntries(routes.map((route) => [route.name, route.path]));
}

/**
 * React Navigation's default knows only the link that launched the app. It would lose an invite that
 * arrives during sign-in, and replay the first link for every later user.
 */
function takePendingUrl() {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

function subscribeToUrls(listener) {
  const subscription = addEventListener('url', ({ url }) => {
    clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}

export function createLinkingOptions(serverUrl, { tabRoutes, stackRoutes }) {
  return {
    prefixes: ['dangbeon://', serverUrl],
    getInitialURL: takePendingUrl,
    subscribe: subscribeToUrls,
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: mapPathsByName(tabRoutes) }, ...mapPathsByName(stackRoutes) },
    },
  };
}
