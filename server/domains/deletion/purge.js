import { toKoreanTime } from '@dangbeon/rules/time.js';
import { deletePendingPurges, getDatabaseBytes, hasPendingPurge } from './queries.js';

/** A rebuild blocks every request, so a larger file waits for the hour with the fewest checks. */
const MAX_IMMEDIATE_REBUILD_BYTES = 32 * 1024 * 1024;
const REBUILD_WINDOW = { start: '04:05', end: '05:00' };

function canRebuildNow({ db, clock }) {
  const time = toKoreanTime(clock.now());
  const isInWindow = time >= REBUILD_WINDOW.start && time < REBUILD_WINDOW.end;
  return isInWindow || getDatabaseBytes(db) <= MAX_IMMEDIATE_REBUILD_BYTES;
}

/**
 * Removes erased bytes from the database files. `secure_delete` zeroes deleted rows and a checkpoint
 * empties the WAL, but only a rebuild removes the copies that b-tree rebalancing left in live pages.
 */
export async function purgeErasedBytes(context) {
  const { db } = context;
  if (!hasPendingPurge(db)) return;
  const shouldRebuild = canRebuildNow(context);
  if (shouldRebuild) db.vacuum();
  // A backup in progress makes the checkpoint report `busy`, and the next run repeats it.
  const { busy } = db.checkpoint();
  if (shouldRebuild && !busy) await db.write(() => deletePendingPurges(db));
}
