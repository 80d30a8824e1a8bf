import { groupBy } from '@dangbeon/rules/groupBy.js';
import { isEmployedOn } from '@dangbeon/rules/terms.js';
import { assertAllowed } from '../../http/ApiError.js';
import {
  findActiveMembership,
  findLatestMembership,
  findMembership,
} from '../memberships/queries.js';
import { previewWeeklyAllowance } from '../pay/planning.js';
import { findShift } from '../schedule/queries.js';
import { isPublished } from '../schedule/shifts.js';
import { getPublishedShift, getSenderShift } from './guards.js';
import { listShiftsDuringLeave } from './leave.js';
import { listSwapAssignments } from './swaps.js';

/** @typedef {{ membershipId: string, shift: object, kind: 'removed' | 'added' | 'attended' }} Effect */

function toHolderEffect(shift, kind) {
  return { membershipId: shift.membershipId, shift, kind };
}

function listSwapEffects(db, swap) {
  return listSwapAssignments(db, swap).flatMap(({ shift, workerId }) => {
    const effects = [toHolderEffect(shift, 'removed')];
    const taker = findActiveMembership(db, swap.storeId, workerId);
    if (taker && isEmployedOn(taker, shift.date)) {
      effects.push({ membershipId: taker.id, shift, kind: 'added' });
    }
    return effects;
  });
}

function listLeaveEffects(db, leave) {
  return listShiftsDuringLeave(db, leave)
    .filter(isPublished)
    .map((shift) => toHolderEffect(shift, 'removed'));
}

/** The allowance counts scheduled hours, so a correction matters only by making a shift attended. */
function listCorrectionEffects(db, { shiftId, fromId }) {
  const shift = shiftId && findShift(db, shiftId);
  return shift?.workerId === fromId ? [toHolderEffect(shift, 'attended')] : [];
}

const EFFECT_LISTERS = {
  swap: listSwapEffects,
  leave: listLeaveEffects,
  correction: listCorrectionEffects,
};

function toAllowanceView({ status, scheduledMinutes, amount }) {
  return { status, scheduledMinutes, amount };
}

/** @param {Effect[]} effects Those of one membership in one week. */
function assessEffects(context, effects) {
  const [{ membershipId, shift }] = effects;
  const membership = findMembership(context.db, membershipId);
  const listShifts = (kind) =>
    effects.filter((effect) => effect.kind === kind).map((effect) => effect.shift);
  const { before, after } = previewWeeklyAllowance(context, membership, shift.weekStart, {
    addedShifts: listShifts('added'),
    removedShiftIds: listShifts('removed').map(({ id }) => id),
    attendedShiftIds: listShifts('attended').map(({ id }) => id),
  });
  return {
    workerId: membership.workerId,
    weekStart: shift.weekStart,
    before: toAllowanceView(before),
    after: toAllowanceView(after),
  };
}

/** Lists the weekly allowance before and after confirming `request`, per person and week. */
export function listAllowanceChanges(context, request) {
  const effectsByKey = groupBy(
    EFFECT_LISTERS[request.type](context.db, request),
    (effect) => `${effect.membershipId} ${effect.shift.weekStart}`,
  );
  return [...effectsByKey.values()].map((effects) => assessEffects(context, effects));
}

/** Lists what a request that is not yet sent would do to the sender's own allowance. */
export function previewAllowanceChanges(context, fromId, input) {
  const { db } = context;
  const request = { ...input, fromId, toId: null };
  assertAllowed(findLatestMembership(db, request.storeId, fromId));
  if (request.shiftId) getSenderShift(db, request, request.shiftId);
  if (request.forShiftId) {
    const { workerId } = getPublishedShift(db, request.storeId, request.forShiftId);
    assertAllowed(workerId !== null && workerId !== fromId);
  }
  return listAllowanceChanges(context, request).filter(({ workerId }) => workerId === fromId);
}
