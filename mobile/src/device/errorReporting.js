/** Resolves with the Sentry module once it is initialized, or with undefined without a DSN. */
let sentryLoading = Promise.resolve(undefined);

async function loadSentry(dsn) {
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
