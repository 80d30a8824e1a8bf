import { sumShiftMinutes } from '../shiftWarnings.js';
import { DAY_MS, DAYS_PER_WEEK, MINUTES_PER_HOUR } from '../time.js';
import { getCoveredShare } from './needs.js';
import { addCandidateShifts, findAutoFillObstacle } from './obstacles.js';

/**
 * @typedef {object} Problem
 * @property {import('./needs.js').Slot[]} slots
 * @property {Array<import('./obstacles.js').Candidate & { previousShifts: object[] }>} candidates
 *   `previousShifts` are their shifts at this store in the week before.
 */

/** @typedef {number[][]} Plan For each candidate, the indexes of the slots that they work. */

export const MAX_PATTERN_SCORE = 2;

const NAMED_WORKERS_PER_REASON = 3;

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** 2 if the candidate had the same shift last week, 1 if they worked most of its hours, else 0. */
export function getPatternScore({ previousShifts }, slot) {
  const weekMs = DAYS_PER_WEEK * DAY_MS;
  const span = { startAt: slot.startAt - weekMs, endAt: slot.endAt - weekMs };
  const isSameSpan = (shift) => shift.startAt === span.startAt && shift.endAt === span.endAt;
  if (previousShifts.some(isSameSpan)) return MAX_PATTERN_SCORE;
  return previousShifts.some((shift) => getCoveredShare(span, shift) > 0.5) ? 1 : 0;
}

/** The minutes that the candidate still lacks, negative if over; null without a target. */
export function getMissingMinutes({ targetHours, weekShifts }) {
  return targetHours === null ? null : targetHours * MINUTES_PER_HOUR - sumShiftMinutes(weekShifts);
}

/**
 * The last tie-break counts the shifts over these caps: one shift a day, and an even share of the
 * week for someone without a target.
 * @returns {Array<{ slotIndexes: number[], cap: number }>}
 */
export function listSoftCaps({ slots, candidates }, candidate) {
  const slotIndexes = [...slots.keys()];
  const dayCaps = [...new Set(slots.map((slot) => slot.date))].map((date) => ({
    slotIndexes: slotIndexes.filter((index) => slots[index].date === date),
    cap: candidate.weekShifts.some((shift) => shift.date === date) ? 0 : 1,
  }));
  if (candidate.targetHours !== null) return dayCaps;
  const share = sumValues(slots.map((slot) => slot.headcount)) / candidates.length;
  const shareCaps = [Math.floor(share), Math.floor(share) + 1].map((cap) => ({ slotIndexes, cap }));
  return [...dayCaps, ...shareCaps];
}

/** Returns each slot's headcount minus the people assigned to it. */
export function countVacancies({ slots }, plan) {
  const openCounts = slots.map((slot) => slot.headcount);
  for (const slotIndex of plan.flat()) openCounts[slotIndex] -= 1;
  return openCounts;
}

function applyPlan({ slots, candidates }, plan) {
  return candidates.map((candidate, index) =>
    addCandidateShifts(
      candidate,
      plan[index].map((slotIndex) => slots[slotIndex]),
    ),
  );
}

/**
 * Returns the costs in order of priority, each better when lower: vacancies, minutes away from
 * the targets, the negated pattern score, and shifts over the soft caps.
 */
export function getPlanCosts(problem, plan) {
  const { slots, candidates } = problem;
  const deviations = applyPlan(problem, plan).map((candidate) =>
    Math.abs(getMissingMinutes(candidate) ?? 0),
  );
  const patternCosts = candidates.flatMap((candidate, index) =>
    plan[index].map((slotIndex) => -getPatternScore(candidate, slots[slotIndex])),
  );
  const excesses = candidates.flatMap((candidate, index) =>
    listSoftCaps(problem, candidate).map(({ slotIndexes, cap }) =>
      Math.max(0, plan[index].filter((slotIndex) => slotIndexes.includes(slotIndex)).length - cap),
    ),
  );
  return [countVacancies(problem, plan), deviations, patternCosts, excesses].map(sumValues);
}

/** Compares cost lists lexicographically; negative if `first` is better. */
export function compareCosts(first, second) {
  const index = first.findIndex((cost, costIndex) => cost !== second[costIndex]);
  return index === -1 ? 0 : first[index] - second[index];
}

/** Checks a plan with the shift rules alone, independently of how it was found. */
export function isPlanValid(problem, plan) {
  const { slots, candidates } = problem;
  if (countVacancies(problem, plan).some((openCount) => openCount < 0)) return false;
  return candidates.every((candidate, candidateIndex) => {
    const shifts = plan[candidateIndex].map((slotIndex) => slots[slotIndex]);
    return shifts.every(
      (shift, index) =>
        findAutoFillObstacle(addCandidateShifts(candidate, shifts.slice(0, index)), shift) === null,
    );
  });
}

/** Fills the slots in time order, each with the allowed candidates who lack the most hours. */
export function createGreedyPlan(problem) {
  const candidates = [...problem.candidates];
  const plan = candidates.map(() => []);
  problem.slots.forEach((slot, slotIndex) => {
    const ranking = [...candidates.entries()]
      .filter(([, candidate]) => findAutoFillObstacle(candidate, slot) === null)
      .map(([index, candidate]) => ({
        index,
        costs: [
          -(getMissingMinutes(candidate) ?? 0),
          -getPatternScore(candidate, slot),
          sumShiftMinutes(candidate.weekShifts),
        ],
      }))
      .sort((first, second) => compareCosts(first.costs, second.costs));
    for (const { index } of ranking.slice(0, slot.headcount)) {
      plan[index].push(slotIndex);
      candidates[index] = addCandidateShifts(candidates[index], [slot]);
    }
  });
  return plan;
}

/**
 * Says why each unfilled slot stayed open. `timeLimit` marks people whom no rule excludes, which
 * happens only when the search was cut short.
 * @returns {Array<{ slotIndex: number, openCount: number, reasons: object[] }>} A reason is
 *   `{ code, count, workerIds }`, with the ids of the first few people whom it excludes.
 */
export function explainOpenSlots(problem, plan) {
  const candidates = applyPlan(problem, plan);
  return countVacancies(problem, plan).flatMap((openCount, slotIndex) => {
    if (openCount === 0) return [];
    const reasonsByCode = new Map();
    for (const candidate of candidates) {
      const code = findAutoFillObstacle(candidate, problem.slots[slotIndex]) ?? 'timeLimit';
      const { count, workerIds } = reasonsByCode.get(code) ?? { count: 0, workerIds: [] };
      reasonsByCode.set(code, {
        code,
        count: count + 1,
        workerIds: [...workerIds, candidate.workerId].slice(0, NAMED_WORKERS_PER_REASON),
      });
    }
    return [{ slotIndex, openCount, reasons: [...reasonsByCode.values()] }];
  });
}
