import { cancelShift, publishShiftChanges } from '../schedule/shiftWrites.js';
import { findStore } from '../stores/queries.js';
import { listLapsedOffers } from './openShiftQueries.js';

/** A lapsed offer already cannot be claimed; this also takes it off the schedule. */
async function cancelLapsedOffers(context) {
  const { db, clock } = context;
  await db.write(() => {
    for (const offer of listLapsedOffers(db, clock.now())) {
      publishShiftChanges(context, findStore(db, offer.storeId), [cancelShift(context, offer)]);
    }
  });
}

export const jobs = [cancelLapsedOffers];
