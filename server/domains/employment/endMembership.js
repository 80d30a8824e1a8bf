import { toKoreanDate } from '@dangbeon/rules/time.js';
import { updateMembership } from '../memberships/queries.js';
import { notifyStaffMember, publishTeamChange } from '../staff/memberships.js';
import { findStore } from '../stores/queries.js';

/**
 * Call inside `db.write`. Ends an active membership at once and tells its worker.
 * @param {string} [endDate] The last day: today (the default) or earlier.
 */
export function endMembership(context, membership, endDate = toKoreanDate(context.clock.now())) {
  const { db, clock } = context;
  const store = findStore(db, membership.storeId);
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
    link: '/pay',
  });
  publishTeamChange(context, store, membership.workerId);
}
