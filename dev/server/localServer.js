import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from '@dangbeon/server/app.js';
import { Database } from '@dangbeon/server/database.js';
import { createSocketPushGateway } from '@dangbeon/server/gateways/push.js';
import { LiveHub } from '@dangbeon/server/live/LiveHub.js';
import { attachSocketServer } from '@dangbeon/server/live/socketServer.js';
import { loadRates } from '@dangbeon/server/rates.js';
import { pino } from 'pino';
import { createRecordingGateway } from './standIns.js';

export const SUPPORT_EMAIL = 'support@dangbeon.test';

/**
 * Starts the real server on loopback over plain HTTP, with recording mail and push gateways.
 * @param {object} options
 * @param {Partial<import('@dangbeon/server/app.js').Settings>} options.settings
 * @param {(app: Function, context: object) => Function} [options.wrapApp] Returns the request
 *   listener, for callers that serve more than the API.
 */
export async function startLocalServer({
  databasePath,
  clock,
  settings,
  port = 0,
  wrapApp = (app) => app,
}) {
  const httpServer = createServer().listen(port, '127.0.0.1');
  await once(httpServer, 'listening');
  const boundPort = httpServer.address().port;

  const logger = pino({ level: 'warn' });
  const mail = createRecordingGateway();
  const live = new LiveHub();
  const push = createRecordingGateway(createSocketPushGateway(live));
  const { app, context } = createApp({
    db: new Database(databasePath, logger),
    clock,
    mail,
    push,
    live,
    logger,
    settings: {
      // WebAuthn accepts `localhost` as a relying party, but no IP address.
      publicUrl: `http://localhost:${boundPort}`,
      supportEmails: [SUPPORT_EMAIL],
      rates: loadRates(),
      rateLimits: null,
      ...settings,
    },
  });
  httpServer.on('request', wrapApp(app, context));
  const socketServer = attachSocketServer(httpServer, context);

  async function close() {
    socketServer.close();
    httpServer.close();
    httpServer.closeAllConnections();
    await once(httpServer, 'close');
    context.db.close();
  }

  return { url: `http://127.0.0.1:${boundPort}`, app, context, mail, push, close };
}
