/**
 * Every write of a shift, for this domain and those above it. Call each function inside `db.write`.
 * They notify nobody; after a batch of them, call `publishShiftChanges` once.
 */
import { getShiftSpan } from '@dangbeon/rules/spans.js';
import { isEmployedOn } from '@dangbeon/rules/terms.js';
import { getWeekStart, toKoreanDate } from '@dangbeon/rules/time.js';
import { v7 as createId } from 'uuid';
import { ApiError } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { findActiveMembership, listActiveWorkerIds } from '../memberships/queries.js';
import { assertPeriodOpen } from '../periods/closedPeriods.js';
import * as queries from './queries.js';

function assertNoOverlap(db, store, shift) {
  const other = queries.findOverlappingShift(db, shift);
  if (!other) return;
  // Another owner's schedule is private, so the message names neither the store nor the times.
  if (other.ownerId !== store.ownerId) throw new ApiError(409, 'schedule.overlapElsewhere');
  const { date, start, end, storeName } = other;
  const code = other.storeId === store.id ? 'schedule.overlap' : 'schedule.overlapOwnStore';
  throw new ApiError(409, code, { date, start, end, storeName });
}

function assertNoCheckIn(db, shift) {
  if (queries.findShift(db, shift.id).hasCheckIn) throw new ApiError(409, 'schedule.hasCheckIn');
}

/** A draft is never paid, and one left in a closed period must not block publishing its week. */
function assertNotPaid(db, shift) {
  if (shift.status !== 'draft') assertPeriodOpen(db, shift.storeId, shift.date);
}

/** Returns the id of the membership that employs `workerId` on `date`; null for an open shift. */
function resolveMembershipId(db, store, { workerId, date }) {
  if (workerId === null) return null;
  const membership = findActiveMembership(db, store.id, workerId);
  if (!membership || !isEmployedOn(membership, date)) {
    throw new ApiError(422, 'schedule.notEmployed', { date });
  }
  return membership.id;
}

function addDerivedColumns(shift, updatedAt) {
  return { ...shift, ...getShiftSpan(shift), weekStart: getWeekStart(shift.date), updatedAt };
}

/**
 * Inserts a shift. It throws before it writes anything, so a caller may catch the error and go on.
 * @param {{ workerId: string | null, date: string, start: string, end: string, breakMin: number,
 *   status?: 'draft' | 'published' }} input
 */
export function placeShift({ db, clock }, store, input, copiedFromId = null) {
  const { workerId, date, start, end, breakMin, status = 'draft' } = input;
  const shift = {
    ...addDerivedColumns({ workerId, date, start, end, breakMin, status }, clock.now()),
    id: createId(),
    storeId: store.id,
    membershipId: resolveMembershipId(db, store, input),
    copiedFromId,
  };
  assertPeriodOpen(db, store.id, date);
  assertNoOverlap(db, store, shift);
  return queries.insertShift(db, shift);
}

function applyChanges({ db, clock }, store, { shift, changes }) {
  const changed = addDerivedColumns({ ...shift, ...changes }, clock.now());
  assertNotPaid(db, shift);
  assertPeriodOpen(db, store.id, changed.date);
  if (changed.workerId !== shift.workerId || changed.date !== shift.date) {
    assertNoCheckIn(db, shift);
    changed.membershipId = resolveMembershipId(db, store, changed);
  }
  return queries.updateShift(db, changed);
}

/**
 * Applies every update and then checks for overlaps, so two people can exchange overlapping shifts.
 * An error must propagate, so that the write rolls back.
 * @param {Array<{ shift: object, changes: object }>} updates
 */
export function changeShifts(context, store, updates) {
  const shifts = updates.map((update) => applyChanges(context, store, update));
  shifts.forEach((shift) => assertNoOverlap(context.db, store, shift));
  return shifts;
}

export function cancelShift({ db, clock }, shift) {
  assertNotPaid(db, shift);
  assertNoCheckIn(db, shift);
  return queries.updateShiftStatus(db, shift.id, 'cancelled', clock.now());
}

/** Sends one `shift.changed` per week of `shifts`. Staff get none for a week with only drafts. */
export function publishShiftChanges(context, store, shifts) {
  for (const weekStart of new Set(shifts.map((shift) => shift.weekStart))) {
    const concernsStaff = shifts.some(
      (shift) => shift.weekStart === weekStart && shift.status !== 'draft',
    );
    const staffIds = concernsStaff ? listActiveWorkerIds(context.db, store.id) : [];
    publishEvent(context, [store.ownerId, ...staffIds], 'shift.changed', {
      storeId: store.id,
      weekStart,
    });
  }
}

/** Cancels the shifts without a check-in that start at or after `instant`, and sends the events. */
export function cancelShiftsAfter(context, store, membershipId, instant) {
  const shifts = queries.listCancellableShifts(context.db, {
    storeId: store.id,
    membershipId,
    fromDate: toKoreanDate(instant),
    fromInstant: instant,
  });
  shifts.forEach((shift) => cancelShift(context, shift));
  publishShiftChanges(context, store, shifts);
  return shifts;
}
