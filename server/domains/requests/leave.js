import { isEmployedOn } from '@dangbeon/rules/terms.js';
import { ApiError, assertAllowed } from '../../http/ApiError.js';
import { findActiveMembership } from '../memberships/queries.js';
import { assertPeriodOpen } from '../periods/closedPeriods.js';
import { hasConfirmedLeave, listWorkerShifts } from '../schedule/queries.js';
import { isPublished } from '../schedule/shifts.js';
import { cancelShift, publishShiftChanges } from '../schedule/shiftWrites.js';
import { assertNotPending } from './guards.js';
import { serializeShifts } from './snapshots.js';

/** Lists the shifts, drafts included, that the leave cancels. One with a check-in stays. */
export function listShiftsDuringLeave(db, { storeId, fromId, date }) {
  return listWorkerShifts(db, fromId, { from: date, to: date }).filter(
    (shift) => shift.storeId === storeId && !shift.hasCheckIn,
  );
}

export function prepareLeave({ db }, request, { date, reason }) {
  const { storeId, fromId } = request;
  const membership = findActiveMembership(db, storeId, fromId);
  assertAllowed(membership);
  if (!isEmployedOn(membership, date)) {
    throw new ApiError(422, 'requests.notEmployed', { date, field: 'date' });
  }
  assertPeriodOpen(db, storeId, date);
  if (hasConfirmedLeave(db, { storeId, workerId: fromId, date })) {
    throw new ApiError(409, 'requests.alreadyOnLeave', { date, field: 'date' });
  }
  assertNotPending(db, request, (other) => other.date === date);
  return { date, reason };
}

export function applyLeave(context, store, leave) {
  const shifts = listShiftsDuringLeave(context.db, leave);
  shifts.forEach((shift) => cancelShift(context, shift));
  publishShiftChanges(context, store, shifts);
  return { shiftSnapshots: serializeShifts(shifts.filter(isPublished)) };
}
