import { mkdirSync } from 'node:fs';
import compression from 'compression';
import { createApp } from './app.js';
import { Database } from './database.js';
import { createSmtpGateway } from './gateways/mail.js';
import { createSocketPushGateway } from './gateways/push.js';
import { drainListener, startListener } from './http/listener.js';
import { logRequest } from './http/requestLog.js';
import { transportSecurity } from './http/transportSecurity.js';
import { createWebRouter } from './http/webRouter.js';
import { scheduleJobs } from './jobs/scheduleJobs.js';
import { LiveHub } from './live/LiveHub.js';
import { attachSocketServer } from './live/socketServer.js';
import { loadRates } from './rates.js';
import { CommandError } from './runCommand.js';

function loadRatesSetting(ratesFile) {
  try {
    return loadRates(ratesFile);
  } catch (error) {
    throw new CommandError(`RATES_FILE is unusable: ${error.message}`);
  }
}

function createProductionApp(config, { clock, logger, mail = createSmtpGateway(config.smtp) }) {
  const { publicUrl, supportEmails, rateLimits, phoneApps } = config;
  const { databasePath, photoDirectory } = config.storage;
  const rates = loadRatesSetting(config.ratesFile);
  mkdirSync(photoDirectory, { recursive: true });

  const live = new LiveHub();
  const requestLog = logger.isLevelEnabled('debug') ? [logRequest] : [];
  const { app, context } = createApp(
    {
      db: new Database(databasePath, logger),
      clock,
      mail,
      push: createSocketPushGateway(live),
      live,
      logger,
      settings: { publicUrl, photoDirectory, supportEmails, rates, rateLimits, phoneApps },
    },
    [...requestLog, ...transportSecurity, compression()],
  );
  if (!config.tls) app.set('trust proxy', 'loopback');
  app.use(createWebRouter({ directory: config.webDirectory, sentryDsn: config.sentryDsn }));
  return { app, context };
}

/**
 * Serves the API, the socket and the web app, and schedules the jobs.
 * @param {object} config The result of `loadServerConfig`.
 * @param {object} dependencies The context's `clock` and `logger`. `mail` defaults to SMTP.
 */
export async function startServer(config, dependencies) {
  const { app, context } = createProductionApp(config, dependencies);
  const httpServer = await startListener(app, config);
  const socketServer = attachSocketServer(httpServer, context);
  const jobs = await scheduleJobs(context);

  async function stop() {
    socketServer.close();
    await Promise.all([drainListener(httpServer), jobs.stop()]);
    context.db.close();
  }

  return { httpServer, stop };
}
