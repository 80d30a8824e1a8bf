import { addDays, toInstant, toKoreanDate } from '@dangbeon/rules/time.js';
import { updateMembership } from '../memberships/queries.js';
import { cancelPendingRequests } from '../requests/cancellation.js';
import { cancelShiftsAfter } from '../schedule/shiftWrites.js';
import { notifyStaffMember, publishTeamChange } from '../staff/memberships.js';
import { findStore } from '../stores/queries.js';

export function getEndOfDay(date) {
  return toInstant(addDays(date, 1));
}

/**
 * Call inside `db.write`. Ends an active membership at once, cancels its later shifts and its
 * pending swaps and leave, and tells the worker.
 * @param {string} [endDate] The last day: today (the default) or earlier.
 */
export function endMembership(context, membership, endDate = toKoreanDate(context.clock.now())) {
  const { db, clock } = context;
  const store = findStore(db, membership.storeId);
  cancelPendingRequests(context, store, membership.workerId);
  cancelShiftsAfter(context, store, membership.id, Math.min(clock.now(), getEndOfDay(endDate)));
  updateMembership(db, {
    ...membership,
    // Employment can end before its first day, and readers rely on startDate <= endDate.
    startDate: endDate < membership.startDate ? endDate : membership.startDate,
    endDate,
    status: 'ended',
    endedAt: clock.now(),
  });
  notifyStaffMember(context, store, membership, {
    name: 'ended',
    params: { endDate },
    link: `/pay?storeId=${store.id}&date=${endDate}`,
  });
  publishTeamChange(context, store, membership.workerId);
}
