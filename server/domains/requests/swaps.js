import { listShiftWarnings } from '@dangbeon/rules/shiftWarnings.js';
import { doSpansOverlap } from '@dangbeon/rules/spans.js';
import { isEmployedOn, resolveTerm } from '@dangbeon/rules/terms.js';
import { addDays, DAYS_PER_WEEK } from '@dangbeon/rules/time.js';
import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { findActiveMembership, listStoreMemberships } from '../memberships/queries.js';
import { findShift, hasConfirmedLeave, listWeekShifts } from '../schedule/queries.js';
import { isPublished, listPublishedWorkerShifts } from '../schedule/shifts.js';
import { changeShifts, publishShiftChanges } from '../schedule/shiftWrites.js';
import { listStoreTerms } from '../stores/queries.js';
import { findUser } from '../users/queries.js';
import { assertNotPending, getPublishedShift, getSenderShift } from './guards.js';
import { serializeShifts } from './snapshots.js';

/** An exchange is offered for shifts in the shift's own week and the two adjacent ones. */
const EXCHANGE_WEEK_OFFSETS = [-DAYS_PER_WEEK, 0, DAYS_PER_WEEK];

function hasStarted(shift, now) {
  return shift.startAt <= now || shift.hasCheckIn === 1;
}

function assertCanTake({ db, clock }, shift, workerId) {
  if (hasStarted(shift, clock.now())) throw new ApiError(422, 'requests.shiftStarted');
  const membership = findActiveMembership(db, shift.storeId, workerId);
  if (!membership || !isEmployedOn(membership, shift.date)) {
    throw new ApiError(422, 'schedule.notEmployed', { date: shift.date });
  }
}

/** Lists the `{ shift, workerId }` assignments that confirming `swap` would make. */
export function listSwapAssignments(db, { shiftId, forShiftId, fromId, toId }) {
  const assignments = [{ shift: findShift(db, shiftId), workerId: toId }];
  if (forShiftId) assignments.push({ shift: findShift(db, forShiftId), workerId: fromId });
  return assignments;
}

export function prepareSwap(context, request, { shiftId, forShiftId = null }) {
  const { db } = context;
  const { storeId, fromId, toId } = request;
  if (toId === fromId) throw new ApiError(422, 'requests.swapWithSelf', { field: 'toId' });
  const shift = getSenderShift(db, request, shiftId);
  assertCanTake(context, shift, toId);

  const shifts = [shift];
  if (forShiftId) {
    const forShift = getPublishedShift(db, storeId, forShiftId);
    if (forShift.workerId !== toId) throw new ApiError(422, 'requests.notColleagueShift');
    assertCanTake(context, forShift, fromId);
    shifts.push(forShift);
  }
  assertNotPending(db, request, (other) => other.shiftId === shiftId && other.toId === toId);
  return {
    shiftId,
    forShiftId,
    date: shift.date,
    shiftSnapshots: serializeShifts(shifts),
    expiresAt: Math.min(...shifts.map(({ startAt }) => startAt)),
  };
}

export function applySwap(context, store, swap) {
  const updates = listSwapAssignments(context.db, swap).map(({ shift, workerId }) => ({
    shift,
    changes: { workerId },
  }));
  publishShiftChanges(context, store, changeShifts(context, store, updates));
  return {};
}

/** Drafts are left out, because the taker sees the result. */
function findConflictCode(db, swap, { shift, workerId }) {
  const { storeId, weekStart, date } = shift;
  const range = { from: addDays(weekStart, -1), to: addDays(weekStart, DAYS_PER_WEEK) };
  const keptShifts = listPublishedWorkerShifts(db, workerId, range).filter(
    ({ id }) => id !== swap.shiftId && id !== swap.forShiftId,
  );
  if (keptShifts.some((other) => doSpansOverlap(other, shift))) return 'overlap';
  if (hasConfirmedLeave(db, { storeId, workerId, date })) return 'leave';

  const weekShifts = keptShifts.filter(
    (other) => other.storeId === storeId && other.weekStart === weekStart,
  );
  const breaksLimit = listShiftWarnings({
    shifts: [...weekShifts, shift],
    fivePlus: resolveTerm(listStoreTerms(db, storeId), 'fivePlus', date),
    birthDate: findUser(db, workerId).birthDate,
  }).some(({ code, shiftIds }) => code !== 'shortBreak' && shiftIds.includes(shift.id));
  return breaksLimit ? 'legalLimit' : null;
}

/** Lists `{ workerId, code }` for each person who has a reason not to take their new shift. */
export function listSwapConflicts(db, swap) {
  return listSwapAssignments(db, swap)
    .map((assignment) => ({
      workerId: assignment.workerId,
      code: findConflictCode(db, swap, assignment),
    }))
    .filter(({ code }) => code !== null);
}

/**
 * Lists the colleagues who could be asked to take the worker's shift, with the shifts that each could
 * give in exchange. It reveals only what the store's published schedule does.
 */
export function listSwapCandidates({ db, clock }, workerId, shiftId) {
  const { storeId } = assertFound(findShift(db, shiftId));
  assertAllowed(findActiveMembership(db, storeId, workerId));
  const shift = getSenderShift(db, { storeId, fromId: workerId }, shiftId);
  const teamShifts = EXCHANGE_WEEK_OFFSETS.flatMap((offset) =>
    listWeekShifts(db, storeId, addDays(shift.weekStart, offset)),
  ).filter(isPublished);

  return listStoreMemberships(db, storeId)
    .filter((member) => member.status === 'active' && isEmployedOn(member, shift.date))
    .filter((member) => member.workerId !== workerId)
    .map((member) => {
      const shifts = teamShifts.filter((other) => other.workerId === member.workerId);
      return {
        ...member,
        isWorking: shifts.some((other) => doSpansOverlap(other, shift)),
        shifts: shifts.filter((other) => !hasStarted(other, clock.now())),
      };
    });
}
