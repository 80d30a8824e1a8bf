import express, { Router } from 'express';
import helmet from 'helmet';

/** Serves the exported web app from `directory`. Any path without a file is one of the app's links. */
export function createWebRouter({ directory }) {
  const router = Router();
  router.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          // The QR decoder is WebAssembly.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
          upgradeInsecureRequests: null,
        },
      },
    }),
  );
  router.use(express.static(directory));
  router.get('/{*path}', (req, res) => res.sendFile('index.html', { root: directory }));
  return router;
}
