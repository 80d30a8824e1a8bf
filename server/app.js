import express from 'express';
import { createApiRouter } from './http/apiRouter.js';
import { associationRouter } from './http/associationRouter.js';
import { handleError } from './http/errorHandler.js';
import { LiveHub } from './live/LiveHub.js';

/**
 * @typedef {object} Settings
 * @property {string} publicUrl Origin of the web app, for links and passkeys.
 * @property {string} photoDirectory
 * @property {string[]} supportEmails Lower-case addresses of the support staff.
 * @property {object} rates The result of `loadRates`.
 * @property {{ perAccount: number, perAddress: number } | null} rateLimits Requests per minute.
 * @property {{ appId: string, appleTeamId?: string, androidFingerprints: string[] }} [phoneApps]
 *   The signed builds that may use this domain's passkeys and links.
 */

/**
 * The first parameter of every action and job, and `req.context` in routes.
 * @typedef {object} Context
 * @property {import('./database.js').Database} db
 * @property {{ now: () => number }} clock The only source of the current instant.
 * @property {import('./gateways/mail.js').MailGateway} mail
 * @property {import('./gateways/push.js').PushGateway} push
 * @property {LiveHub} live
 * @property {Settings} settings
 * @property {import('pino').Logger} logger
 */

/** Reads a table, so an unreadable database fails the check. */
function reportHealth(req, res) {
  req.context.db.get('SELECT 1 FROM users LIMIT 1');
  res.set('Cache-Control', 'no-store').json({ status: 'ok' });
}

/**
 * Builds the Express app. The caller listens, calls `attachSocketServer` and schedules `runJobs`.
 * @param {Omit<Context, 'live'> & { live?: LiveHub }} dependencies
 * @param {import('express').RequestHandler[]} [middleware] Runs before every route.
 */
export function createApp({ live = new LiveHub(), ...dependencies }, middleware = []) {
  const context = { ...dependencies, live };
  const app = express();
  app.request.context = context;
  app.disable('x-powered-by');
  app.disable('etag');
  middleware.forEach((handler) => app.use(handler));
  app.use('/api/v1', createApiRouter(context.settings));
  app.get('/health', reportHealth, handleError);
  if (context.settings.phoneApps) app.use('/.well-known', associationRouter);
  return { app, context };
}
