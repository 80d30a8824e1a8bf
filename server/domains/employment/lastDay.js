import { toKoreanDate } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';
import { findMembership, updateMembership } from '../memberships/queries.js';
import { assertPeriodOpen } from '../periods/closedPeriods.js';
import { cancelPendingRequests } from '../requests/cancellation.js';
import { cancelShiftsAfter } from '../schedule/shiftWrites.js';
import { notifyStaffMember, publishTermsChange } from '../staff/memberships.js';
import { findCheckInDateAfter } from '../staff/queries.js';
import { endMembership, getEndOfDay } from './endMembership.js';

function getActiveMembership(db, membershipId) {
  const membership = findMembership(db, membershipId);
  if (membership.status !== 'active') throw new ApiError(409, 'staff.alreadyEnded');
  return membership;
}

/** Today is always a valid last day, also for a worker whose first day is still to come. */
function assertValidLastDay(db, membership, endDate, today) {
  if (endDate === today) return;
  if (endDate < membership.startDate) {
    throw new ApiError(422, 'staff.beforeStart', { field: 'endDate', date: membership.startDate });
  }
  const checkInDate = findCheckInDateAfter(db, membership, endDate);
  if (checkInDate !== null) {
    throw new ApiError(422, 'staff.workAfterEnd', { field: 'endDate', date: checkInDate });
  }
  // The last week's allowance is paid in the period that holds the last day.
  if (endDate < today) assertPeriodOpen(db, membership.storeId, endDate, today);
}

function scheduleLastDay(context, store, membership, endDate) {
  cancelPendingRequests(context, store, membership.workerId, endDate);
  cancelShiftsAfter(context, store, membership.id, getEndOfDay(endDate));
  updateMembership(context.db, { ...membership, endDate });
  notifyStaffMember(context, store, membership, { name: 'lastDaySet', params: { endDate } });
  publishTermsChange(context, store, membership.workerId);
}

/** A last day up to today ends the membership at once; a later one ends it when that day is over. */
export function setLastDay(context, store, membershipId, input) {
  const { db, clock } = context;
  return db.write(() => {
    const membership = getActiveMembership(db, membershipId);
    const today = toKoreanDate(clock.now());
    const endDate = input.endDate ?? today;
    assertValidLastDay(db, membership, endDate, today);
    if (endDate <= today) endMembership(context, membership, endDate);
    else scheduleLastDay(context, store, membership, endDate);
  });
}

/** Shifts that the last day cancelled stay cancelled. */
export function clearLastDay(context, store, membershipId) {
  const { db } = context;
  return db.write(() => {
    const membership = getActiveMembership(db, membershipId);
    if (membership.endDate === null) return;
    updateMembership(db, { ...membership, endDate: null });
    notifyStaffMember(context, store, membership, { name: 'lastDayCleared' });
    publishTermsChange(context, store, membership.workerId);
  });
}
