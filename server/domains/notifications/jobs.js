import { DAY_MS } from '@dangbeon/rules/time.js';
import { deleteNotificationsBefore } from './queries.js';

const RETENTION_MS = 90 * DAY_MS;

/** Bounds each write, so that a backlog does not delay check-ins. */
const BATCH_SIZE = 1000;

async function deleteOldNotifications({ db, clock }) {
  const cutoff = clock.now() - RETENTION_MS;
  let deletedCount;
  do {
    deletedCount = await db.write(() => deleteNotificationsBefore(db, cutoff, BATCH_SIZE));
  } while (deletedCount === BATCH_SIZE);
}

export const jobs = [deleteOldNotifications];
