import { loadServerConfig } from './config.js';
import { readCertificate } from './http/listener.js';
import { createLogger } from './logger.js';
import { runCommand } from './runCommand.js';
import { startServer } from './startServer.js';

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
  const { httpServer, stop } = await startServer(config, { clock: { now: Date.now }, logger });
  if (config.tls) process.on('SIGHUP', () => reloadCertificate(httpServer, config.tls, logger));
  logger.info({ publicUrl: config.publicUrl, port: config.port }, 'Server started');

  logger.info({ signal: await stopSignal }, 'Server stopping');
  await stop();
  logger.info('Server stopped');
});
