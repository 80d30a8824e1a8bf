import { Platform } from 'react-native';

/** In a browser, Sentry's download would compete with the code of the first screen. */
const WEB_LOAD_DELAY_MS = 3000;

/** Resolves with the Sentry module once it is initialized, or with undefined without a DSN. */
let sentryLoading = Promise.resolve(undefined);

async function loadSentry(dsn) {
  if (Platform.OS === 'web') await new Promise((resolve) => setTimeout(resolve, WEB_LOAD_DELAY_MS));
  const sentry = await import('./sentry');
  sentry.initializeSentry(dsn);
  return sentry;
}

/** Loads Sentry apart from the first download. Errors reported meanwhile are sent once it is ready. */
export function startErrorReporting(dsn) {
  if (dsn) sentryLoading = loadSentry(dsn).catch(console.error);
}

/** Reports an unexpected error that no screen can show. */
export function reportError(error) {
  console.error(error);
  sentryLoading.then((sentry) => sentry?.captureException(error));
}
