import { Cron } from 'croner';
import { runJobs } from './runJobs.js';

const EVERY_MINUTE = '* * * * *';

/**
 * Runs the jobs now, which catches up after downtime, and then each minute. Runs never overlap.
 * @returns {Promise<{ stop: () => Promise<void> }>} `stop` waits for a run in progress.
 */
export async function scheduleJobs(context) {
  let latestRun;

  function startRun() {
    latestRun = runJobs(context).catch((error) =>
      context.logger.error({ err: error }, 'Scheduled jobs failed'),
    );
    return latestRun;
  }

  await startRun();
  const cron = new Cron(EVERY_MINUTE, { protect: true }, startRun);

  return {
    async stop() {
      cron.stop();
      await latestRun;
    },
  };
}
