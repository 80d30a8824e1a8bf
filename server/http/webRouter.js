import path from 'node:path';
import express, { Router } from 'express';
import helmet from 'helmet';

const MAPBOX_ORIGINS = [
  'https://api.mapbox.com',
  'https://*.tiles.mapbox.com',
  'https://events.mapbox.com',
];

/** The export names every file in these directories by its content hash. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

function createPageHeaders(sentryDsn) {
  const sentryOrigins = sentryDsn ? [new URL(sentryDsn).origin] : [];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // Mapbox GL starts its workers from a blob.
        workerSrc: ["'self'", 'blob:'],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...MAPBOX_ORIGINS, ...sentryOrigins],
        upgradeInsecureRequests: null,
      },
    },
    // A Mapbox token that is restricted to this site needs the origin; paths are never sent.
    referrerPolicy: { policy: 'strict-origin' },
  });
}

/** Express's default handler would put the stack trace, with file paths, in the response. */
function handlePageError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const status = error.status ?? 500;
  if (status >= 500) req.context.logger.error({ err: error }, 'Serving the web app failed');
  return res.sendStatus(status);
}

/** Serves the exported web app from `directory`. Any path without a file is one of the app's links. */
export function createWebRouter({ directory, sentryDsn }) {
  const router = Router();
  router.use(createPageHeaders(sentryDsn));
  for (const name of HASHED_DIRECTORIES) {
    const options = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(`/${name}`, express.static(path.join(directory, name), options));
  }
  router.use(express.static(directory));
  router.get('/{*path}', (req, res) => res.sendFile('index.html', { root: directory }));
  router.use(handlePageError);
  return router;
}
