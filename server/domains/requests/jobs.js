import { announceTriggeredCancellations, cancelAutomatically } from './cancellation.js';
import { listExpiredSwaps } from './queries.js';

function cancelStartedSwaps(context) {
  const { db, clock } = context;
  return db.write(() => {
    for (const swap of listExpiredSwaps(db, clock.now())) {
      cancelAutomatically(context, swap, 'shiftStarted');
    }
  });
}

function notifyOfCancelledSwaps(context) {
  return context.db.write(() => announceTriggeredCancellations(context));
}

export const jobs = [cancelStartedSwaps, notifyOfCancelledSwaps];
