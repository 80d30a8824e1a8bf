import { mkdirSync } from 'node:fs';
import compression from 'compression';
import { createApp } from './app.js';
import { loadServerConfig } from './config.js';
import { Database } from './database.js';
import { createSmtpGateway } from './gateways/mail.js';
import { createSocketPushGateway } from './gateways/push.js';
import { drainListener, readCertificate, startListener } from './http/listener.js';
import { logRequest } from './http/requestLog.js';
import { transportSecurity } from './http/transportSecurity.js';
import { createWebRouter } from './http/webRouter.js';
import { scheduleJobs } from './jobs/scheduleJobs.js';
import { LiveHub } from './live/LiveHub.js';
import { attachSocketServer } from './live/socketServer.js';
import { createLogger } from './logger.js';
import { loadRates } from './rates.js';
import { CommandError, runCommand } from './runCommand.js';

function loadRatesSetting(ratesFile) {
  try {
    return loadRates(ratesFile);
  } catch (error) {
    throw new CommandError(`RATES_FILE is unusable: ${error.message}`);
  }
}

function createProductionApp(config, logger) {
  const { publicUrl, supportEmails, rateLimits, phoneApps } = config;
  const { databasePath, photoDirectory } = config.storage;
  const rates = loadRatesSetting(config.ratesFile);
  mkdirSync(photoDirectory, { recursive: true });

  const live = new LiveHub();
  const requestLog = logger.isLevelEnabled('debug') ? [logRequest] : [];
  const { app, context } = createApp(
    {
      db: new Database(databasePath, logger),
      clock: { now: Date.now },
      mail: createSmtpGateway(config.smtp),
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

function reloadCertificate(httpServer, tls, logger) {
  try {
    httpServer.setSecureContext(readCertificate(tls));
    logger.info('Certificate reloaded');
  } catch (error) {
    logger.error({ err: error }, 'Reloading the certificate failed; the previous one stays in use');
  }
}

/** The listeners stay, because npm forwards the signal that its process group also received. */
function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runCommand(async () => {
  const config = loadServerConfig();
  const logger = createLogger(config.logLevel);
  const stopSignal = waitForStopSignal();
  const { app, context } = createProductionApp(config, logger);
  const httpServer = await startListener(app, config);
  const socketServer = attachSocketServer(httpServer, context);
  if (config.tls) process.on('SIGHUP', () => reloadCertificate(httpServer, config.tls, logger));
  const jobs = await scheduleJobs(context);
  logger.info({ publicUrl: config.publicUrl, port: config.port }, 'Server started');

  logger.info({ signal: await stopSignal }, 'Server stopping');
  socketServer.close();
  await Promise.all([drainListener(httpServer), jobs.stop()]);
  context.db.close();
  logger.info('Server stopped');
});
