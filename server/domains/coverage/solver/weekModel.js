/** States the auto-fill problem as an integer program whose objective orders plans as `getPlanCosts` does. */
import { doShiftsConflict, findAutoFillObstacle } from '@dangbeon/rules/coverage/obstacles.js';
import {
  getMissingMinutes,
  getPatternScore,
  listSoftCaps,
  MAX_PATTERN_SCORE,
  sumValues,
} from '@dangbeon/rules/coverage/plans.js';
import { sumShiftMinutes } from '@dangbeon/rules/shiftWarnings.js';
import { countWorkedMinutes } from '@dangbeon/rules/spans.js';
import { LinearModel } from './LinearModel.js';

/** A shift counts against one day cap and at most two share caps. */
const MAX_SOFT_CAPS_PER_SHIFT = 3;

function getGreatestCommonDivisor(first, second) {
  return second === 0 ? Math.abs(first) : getGreatestCommonDivisor(second, first % second);
}

/**
 * Each weight exceeds the largest possible change in all lower priorities together. Minutes are
 * counted in the largest unit that divides them all, which keeps the weights small.
 */
function computeWeights({ slots, candidates }) {
  const slotMinutes = slots.map((slot) => countWorkedMinutes(slot, slot.breakMin));
  const missingMinutes = candidates.map((candidate) => getMissingMinutes(candidate) ?? 0);
  const unitMinutes = [...slotMinutes, ...missingMinutes].reduce(getGreatestCommonDivisor);
  const shiftCount = sumValues(slots.map((slot) => slot.headcount));
  const totalMinutes = sumValues(slots.map((slot, index) => slot.headcount * slotMinutes[index]));
  const pattern = MAX_SOFT_CAPS_PER_SHIFT * shiftCount + 1;
  const deviation = pattern * (MAX_PATTERN_SCORE * shiftCount + 1);
  const coverage = deviation * ((2 * totalMinutes) / unitMinutes + 1);
  return { unitMinutes, softCap: 1, pattern, deviation, coverage };
}

/**
 * Covers every pair of conflicting slots with maximal cliques. One "at most one" constraint per
 * clique gives a much tighter relaxation than one per pair.
 */
function listConflictCliques(slots) {
  const indexes = [...slots.keys()];
  const conflicts = slots.map((slot) =>
    slots.map((other) => other !== slot && doShiftsConflict(slot, other)),
  );
  const cliques = [];
  for (const first of indexes) {
    const neighbors = indexes.filter((index) => conflicts[first][index]);
    for (const second of neighbors) {
      if (cliques.some((clique) => clique.has(first) && clique.has(second))) continue;
      const members = [first, second];
      for (const index of neighbors) {
        if (members.every((member) => conflicts[member][index])) members.push(index);
      }
      cliques.push(new Set(members));
    }
  }
  return cliques;
}

function toCountTerms(choices) {
  return choices.map((choice) => [choice.variable, 1]);
}

function toUnitTerms(choices, factor = 1) {
  return choices.map((choice) => [choice.variable, choice.units * factor]);
}

function limitCount(model, choices, maxCount) {
  if (choices.length > maxCount) model.addConstraint(toCountTerms(choices), maxCount);
}

function addHourLimits(model, { limits, weekShifts }, choices, { unitMinutes }) {
  function limitMinutes(limitedChoices, plannedShifts, maxMinutes) {
    const maxUnits = Math.floor((maxMinutes - sumShiftMinutes(plannedShifts)) / unitMinutes);
    if (sumValues(limitedChoices.map((choice) => choice.units)) <= maxUnits) return;
    model.addConstraint(toUnitTerms(limitedChoices), maxUnits);
  }

  limitMinutes(choices, weekShifts, limits.weekMinutes);
  for (const date of new Set(choices.map((choice) => choice.date))) {
    const isOnDate = (entry) => entry.date === date;
    limitMinutes(choices.filter(isOnDate), weekShifts.filter(isOnDate), limits.dayMinutes);
  }
}

/** Returns the sums of `values` that are nearest to a positive `target` from below and from above. */
function findNearestSums(values, target) {
  const sums = new Set([0]);
  for (const value of values) {
    for (const sum of [...sums]) if (sum < target) sums.add(sum + value);
  }
  return {
    below: Math.max(...[...sums].filter((sum) => sum <= target)),
    above: Math.min(...[...sums].filter((sum) => sum >= target)),
  };
}

function addDeviationCost(model, candidate, choices, weights) {
  const missingMinutes = getMissingMinutes(candidate);
  if (missingMinutes === null) return;
  const target = missingMinutes / weights.unitMinutes;
  const units = choices.map((choice) => choice.units);
  const deviation = model.addVariable({
    cost: weights.deviation,
    initialValue: Math.abs(model.evaluateTerms(toUnitTerms(choices)) - target),
  });
  model.addConstraint([...toUnitTerms(choices), [deviation, -1]], target);
  model.addConstraint([...toUnitTerms(choices, -1), [deviation, -1]], -target);
  if (target <= 0) return;

  // The relaxation would meet any target with fractions of shifts. The chord between the two
  // nearest reachable totals cuts those fractions off and excludes no real plan.
  const { below, above } = findNearestSums(units, target);
  if (below === above || above === Infinity) return;
  const run = above - below;
  const rise = above + below - 2 * target;
  model.addConstraint(
    [...toUnitTerms(choices, rise), [deviation, -run]],
    rise * below - run * (target - below),
  );
}

function addSoftCapCosts(model, softCaps, choices, weights) {
  for (const { slotIndexes, cap } of softCaps) {
    const terms = toCountTerms(choices.filter((choice) => slotIndexes.includes(choice.slotIndex)));
    if (terms.length <= cap) continue;
    const excess = model.addVariable({
      cost: weights.softCap,
      initialValue: Math.max(0, model.evaluateTerms(terms) - cap),
    });
    model.addConstraint([...terms, [excess, -1]], cap);
  }
}

/** Adds a 0/1 variable for each slot that the candidate could work. */
function addChoices(model, slots, candidate, initialSlotIndexes, weights) {
  return [...slots.entries()]
    .filter(([, slot]) => findAutoFillObstacle(candidate, slot) === null)
    .map(([slotIndex, slot]) => ({
      slotIndex,
      date: slot.date,
      units: countWorkedMinutes(slot, slot.breakMin) / weights.unitMinutes,
      variable: model.addVariable({
        cost: -weights.coverage - weights.pattern * getPatternScore(candidate, slot),
        isBinary: true,
        initialValue: Number(initialSlotIndexes.includes(slotIndex)),
      }),
    }));
}

/** Returns the model, started at `initialPlan`, and the function that reads a plan from a solution. */
export function buildWeekModel(problem, initialPlan) {
  const { slots, candidates } = problem;
  const model = new LinearModel();
  const weights = computeWeights(problem);
  const cliques = listConflictCliques(slots);
  const choicesByCandidate = candidates.map((candidate, index) =>
    addChoices(model, slots, candidate, initialPlan[index], weights),
  );

  for (const [index, candidate] of candidates.entries()) {
    const choices = choicesByCandidate[index];
    if (choices.length === 0) continue;
    for (const clique of cliques) {
      const conflictingChoices = choices.filter((choice) => clique.has(choice.slotIndex));
      limitCount(model, conflictingChoices, 1);
    }
    addHourLimits(model, candidate, choices, weights);
    addDeviationCost(model, candidate, choices, weights);
    addSoftCapCosts(model, listSoftCaps(problem, candidate), choices, weights);
  }

  const allChoices = choicesByCandidate.flat();
  for (const [slotIndex, slot] of slots.entries()) {
    const slotChoices = allChoices.filter((choice) => choice.slotIndex === slotIndex);
    limitCount(model, slotChoices, slot.headcount);
  }

  function readPlan(values) {
    return choicesByCandidate.map((choices) =>
      choices.filter((choice) => values[choice.variable] > 0.5).map((choice) => choice.slotIndex),
    );
  }

  return { model, readPlan };
}
