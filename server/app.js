import express from 'express';
import { createApiRouter } from './http/apiRouter.js';
import { LiveHub } from './live/LiveHub.js';

/**
 * @typedef {object} Settings
 * @property {string} publicUrl Origin of the web app, for links and passkeys.
 * @property {string} photoDirectory
 * @property {string[]} supportEmails Lower-case addresses of the support staff.
 * @property {object} rates The result of `loadRates`.
 * @property {{ perAccount: number, perAddress: number } | null} rateLimits Requests per minute.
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

/**
 * Builds the Express app. The caller listens, calls `attachSocketServer` and schedules `runJobs`.
 * @param {Omit<Context, 'live'> & { live?: LiveHub }} dependencies
 */
export function createApp({ live = new LiveHub(), ...dependencies }) {
  const context = { ...dependencies, live };
  const app = express();
  app.request.context = context;
  app.disable('x-powered-by');
  app.disable('etag');
  app.use('/api/v1', createApiRouter(context.settings));
  return { app, context };
}
