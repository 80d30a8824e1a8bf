/** Cancellations that no party asked for. Call each function inside `db.write`. */
import { findUser } from '../users/queries.js';
import { announceRequest, listInformedPartyIds } from './announcements.js';
import * as queries from './queries.js';

function announceCancellation(context, request) {
  announceRequest(context, request, {
    name: request.cancelCause,
    userIds: listInformedPartyIds(request),
  });
}

export function cancelAutomatically(context, request, cancelCause) {
  const cancelled = queries.updateRequest(context.db, {
    ...request,
    status: 'cancelled',
    cancelCause,
    decidedAt: context.clock.now(),
  });
  announceCancellation(context, cancelled);
}

/** Notifies the parties of the swaps that the trigger `cancelSwapsOfChangedShift` cancelled. */
export function announceTriggeredCancellations(context) {
  for (const request of queries.listRequestsDueForNotification(context.db)) {
    queries.updateRequest(context.db, { ...request, isNotificationDue: 0 });
    announceCancellation(context, request);
  }
}

function concernsDateAfter(request, afterDate) {
  return [request, ...JSON.parse(request.shiftSnapshots)].some(({ date }) => date > afterDate);
}

/**
 * Cancels a leaving worker's pending swaps and leave. Corrections stay, because they affect pay.
 * @param {string} [afterDate] Keeps the requests that concern no later date than this.
 */
export function cancelPendingRequests(context, store, workerId, afterDate) {
  queries
    .listPendingRequests(context.db, { id: workerId, role: 'worker' })
    .filter((request) => request.storeId === store.id && request.type !== 'correction')
    .filter((request) => !afterDate || concernsDateAfter(request, afterDate))
    .forEach((request) => cancelAutomatically(context, request, 'employmentEnded'));
}

/** Removes the reasons that the user wrote, and cancels the pending requests that involve them. */
export function eraseRequestText(context, userId) {
  const { db } = context;
  for (const request of queries.listPendingRequests(db, findUser(db, userId))) {
    cancelAutomatically(context, request, 'employmentEnded');
  }
  queries.clearReasons(db, userId);
}
