import { isDeepStrictEqual } from 'node:util';
import { listWeekSlots, subtractPlannedShifts } from '@dangbeon/rules/coverage/needs.js';
import { addDays, DAYS_PER_WEEK } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';
import { listCandidates } from '../schedule/candidates.js';
import { listWeekShifts } from '../schedule/queries.js';
import { cancelShift, placeShift, publishShiftChanges } from '../schedule/shiftWrites.js';
import { getNeeds } from './needs.js';
import * as queries from './planningQueries.js';
import { solveWeek } from './solver/solveWeek.js';

function listUpcomingSlots(context, { storeId, weekStart, now }) {
  const needs = getNeeds(context, storeId, weekStart).items;
  if (needs.length === 0) throw new ApiError(422, 'coverage.noNeeds');
  const slots = listWeekSlots(needs, weekStart).filter((slot) => slot.startAt > now);
  if (slots.length === 0) throw new ApiError(422, 'coverage.weekOver');
  return slots;
}

/** Reads the week without an earlier proposal's drafts, which the new proposal replaces. */
function loadProblem(context, week) {
  const { db } = context;
  const { storeId, weekStart } = week;
  const proposedIds = new Set(
    queries.listProposedShifts(db, storeId, weekStart).map((shift) => shift.id),
  );
  const isKept = (shift) => !proposedIds.has(shift.id);
  const keptShifts = listWeekShifts(db, storeId, weekStart).filter(isKept);
  const previousShifts = queries.listRegularShifts(db, storeId, addDays(weekStart, -DAYS_PER_WEEK));
  return {
    slots: subtractPlannedShifts(listUpcomingSlots(context, week), keptShifts),
    candidates: listCandidates(db, week).map((candidate) => ({
      ...candidate,
      weekShifts: candidate.weekShifts.filter(isKept),
      nearbyShifts: candidate.nearbyShifts.filter(isKept),
      previousShifts: previousShifts.filter((shift) => shift.workerId === candidate.workerId),
    })),
  };
}

/** Returns the drafts as they were before they were cancelled. */
function cancelProposedShifts(context, store, weekStart) {
  const drafts = queries.listProposedShifts(context.db, store.id, weekStart);
  drafts.forEach((draft) => cancelShift(context, draft));
  return drafts;
}

function placeProposedShifts(context, store, { slots, candidates }, { plan, openSlots }) {
  const assignments = candidates.flatMap(({ workerId }, index) =>
    plan[index].map((slotIndex) => ({ slotIndex, workerId, reasons: [] })),
  );
  const vacancies = openSlots.flatMap(({ slotIndex, openCount, reasons }) =>
    Array(openCount).fill({ slotIndex, workerId: null, reasons }),
  );
  return [...assignments, ...vacancies].map(({ slotIndex, workerId, reasons }) => {
    const draft = placeShift(context, store, { ...slots[slotIndex], workerId });
    queries.insertProposedShift(context.db, draft.id, reasons);
    return draft;
  });
}

/**
 * Drafts the shifts that the week still needs. A vacancy that nobody can fill becomes an open draft.
 * @returns {Promise<{ isOptimal: boolean, proposedShifts: object[] }>}
 */
export async function autoFillWeek(context, store, weekStart) {
  const week = { storeId: store.id, weekStart, now: context.clock.now() };
  const problem = loadProblem(context, week);
  const proposal = await solveWeek(problem);
  return context.db.write(() => {
    // The plan was checked against `problem`, so it is valid only while that is still true.
    if (!isDeepStrictEqual(loadProblem(context, week), problem)) {
      throw new ApiError(409, 'coverage.weekChanged');
    }
    const replacedDrafts = cancelProposedShifts(context, store, weekStart);
    const drafts = placeProposedShifts(context, store, problem, proposal);
    publishShiftChanges(context, store, [...replacedDrafts, ...drafts]);
    const proposedShifts = queries.listProposedShifts(context.db, store.id, weekStart);
    return { isOptimal: proposal.isOptimal, proposedShifts };
  });
}

/** Removes the proposed drafts that the owner has neither edited nor published. */
export function undoAutoFill(context, store, weekStart) {
  return context.db.write(() => {
    publishShiftChanges(context, store, cancelProposedShifts(context, store, weekStart));
  });
}
