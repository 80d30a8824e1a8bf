import { assertAllowed } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { findActiveMembership } from '../memberships/queries.js';
import * as queries from './availabilityQueries.js';

export function getOwnAvailability(db, workerId) {
  return {
    hourMask: queries.findHourMask(db, workerId),
    stores: queries
      .listWorkerTargets(db, workerId)
      .map(({ storeId, storeName, targetHours }) => ({ storeId, storeName, targetHours })),
  };
}

export function saveAvailability(context, workerId, hourMask) {
  const { db } = context;
  return db.write(() => {
    queries.replaceHourMask(db, workerId, hourMask);
    publishEvent(context, [workerId], 'availability.changed', { workerId });
    for (const { storeId, ownerId } of queries.listWorkerTargets(db, workerId)) {
      publishEvent(context, [ownerId], 'availability.changed', { storeId, workerId });
    }
    return getOwnAvailability(db, workerId);
  });
}

export function saveTargetHours(context, store, workerId, targetHours) {
  const { db } = context;
  return db.write(() => {
    const membership = findActiveMembership(db, store.id, workerId);
    assertAllowed(membership);
    queries.replaceTargetHours(db, membership.id, targetHours);
    const eventData = { storeId: store.id, workerId };
    publishEvent(context, [workerId, store.ownerId], 'availability.changed', eventData);
    return getOwnAvailability(db, workerId);
  });
}
