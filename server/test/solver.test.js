import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WEEKDAY_INDEXES } from '@dangbeon/rules/availability.js';
import {
  compareCosts,
  countVacancies,
  createGreedyPlan,
  getPlanCosts,
  isPlanValid,
} from '@dangbeon/rules/coverage/plans.js';
import { getShiftSpan } from '@dangbeon/rules/spans.js';
import { addDays } from '@dangbeon/rules/time.js';
import fc from 'fast-check';
import {
  ADULT_LIMITS,
  createCandidate,
  createDayMask,
  createLargeWeek,
  createSmallWeek,
  MINOR_LIMITS,
  WEEK_START,
} from '../../test/support/seededWeeks.js';
import { searchPlans } from '../domains/coverage/solver/searchPlans.js';
import { solveWeek } from '../domains/coverage/solver/solveWeek.js';

function createSlot(dayOffset, start, end, fields) {
  const shift = { date: addDays(WEEK_START, dayOffset), start, end };
  return { ...shift, ...getShiftSpan(shift), breakMin: 0, headcount: 1, ...fields };
}

async function findBestProposal(problem) {
  const proposals = [];
  await searchPlans(problem, (proposal) => proposals.push(proposal));
  return proposals.at(-1);
}

/** Lists every set of slot indexes that the candidate may work. */
function listValidSelections(slots, candidate) {
  let selections = [[]];
  for (const slotIndex of slots.keys()) {
    selections = selections.flatMap((selection) => [selection, [...selection, slotIndex]]);
  }
  return selections.filter((selection) =>
    isPlanValid({ slots, candidates: [candidate] }, [selection]),
  );
}

function listValidPlans(problem) {
  let plans = [[]];
  for (const candidate of problem.candidates) {
    const selections = listValidSelections(problem.slots, candidate);
    plans = plans
      .flatMap((plan) => selections.map((selection) => [...plan, selection]))
      .filter((plan) => countVacancies(problem, plan).every((openCount) => openCount >= 0));
  }
  return plans;
}

/** Coverage is the first priority, so only the fullest plans need their other costs. */
function findLowestCosts(problem) {
  const plans = listValidPlans(problem);
  const maxShiftCount = Math.max(...new Set(plans.map((plan) => plan.flat().length)));
  return plans
    .filter((plan) => plan.flat().length === maxShiftCount)
    .map((plan) => getPlanCosts(problem, plan))
    .sort(compareCosts)[0];
}

function generateSlots(firstDayOffset, constraints) {
  const slot = fc
    .tuple(
      fc.nat(2),
      fc.constantFrom(
        ['06:00', '12:00'],
        ['09:00', '13:00'],
        ['09:07', '15:30'],
        ['13:00', '17:00'],
        ['14:00', '22:00'],
        ['22:00', '06:00'],
      ),
      fc.record({ breakMin: fc.constantFrom(0, 30), headcount: fc.constantFrom(1, 1, 2) }),
    )
    .map(([day, [start, end], fields]) => createSlot(firstDayOffset + day, start, end, fields));
  return fc.array(slot, constraints);
}

const randomCandidate = fc
  .record({
    hourMask: fc.option(fc.subarray(WEEKDAY_INDEXES, { minLength: 4 }).map(createDayMask)),
    targetHours: fc.option(fc.nat(20), { freq: 4 }),
    leaveDates: fc.constantFrom([], [], [addDays(WEEK_START, 1)]),
    limits: fc.constantFrom(ADULT_LIMITS, MINOR_LIMITS, { ...ADULT_LIMITS, weekMinutes: 14 * 60 }),
    weekShifts: generateSlots(1, { maxLength: 1 }),
    previousShifts: generateSlots(-7, { maxLength: 3 }),
  })
  .map((fields) => createCandidate({ ...fields, nearbyShifts: fields.weekShifts }));

const randomWeek = fc.record({
  slots: generateSlots(0, { minLength: 4, maxLength: 7 }),
  candidates: fc.array(randomCandidate, { minLength: 2, maxLength: 3 }),
});

test('on small random weeks the solver equals exhaustive search', async () => {
  const property = fc.asyncProperty(randomWeek, async (problem) => {
    const { plan, isOptimal } = await findBestProposal(problem);
    assert.deepEqual(getPlanCosts(problem, plan), findLowestCosts(problem));
    assert.equal(isOptimal, true);
  });
  await fc.assert(property, { seed: 10, numRuns: 40, unbiased: true });
});

test('coverage comes before target hours', async () => {
  const { plan } = await findBestProposal({
    slots: [createSlot(0, '09:00', '13:00'), createSlot(1, '09:00', '13:00')],
    candidates: [createCandidate({ targetHours: 0 })],
  });
  assert.deepEqual(plan, [[0, 1]]);
});

test('target hours come before the previous week’s pattern', async () => {
  const { plan } = await findBestProposal({
    slots: [createSlot(0, '09:00', '13:00')],
    candidates: [
      createCandidate({ previousShifts: [createSlot(-7, '09:00', '13:00')] }),
      createCandidate({ targetHours: 4 }),
    ],
  });
  assert.deepEqual(plan, [[], [0]]);
});

test('the previous week’s pattern comes before an even share', async () => {
  const previousShifts = [createSlot(-7, '09:00', '13:00'), createSlot(-6, '09:00', '13:00')];
  const { plan } = await findBestProposal({
    slots: [createSlot(0, '09:00', '13:00'), createSlot(1, '09:00', '13:00')],
    candidates: [createCandidate(), createCandidate({ previousShifts })],
  });
  assert.deepEqual(plan, [[], [0, 1]]);
});

test('without preferences the shifts are shared evenly', async () => {
  const { plan } = await findBestProposal({
    slots: [0, 1, 2, 3, 4, 5].map((day) => createSlot(day, '09:00', '13:00')),
    candidates: [createCandidate(), createCandidate(), createCandidate()],
  });
  assert.deepEqual(
    plan.map((slotIndexes) => slotIndexes.length),
    [2, 2, 2],
  );
});

test('a target of 15 hours is met although a split would avoid the allowance', async () => {
  const { plan } = await findBestProposal({
    slots: [0, 1, 2].map((day) => createSlot(day, '09:00', '14:00')),
    candidates: [createCandidate(), createCandidate({ targetHours: 15 })],
  });
  assert.deepEqual(plan, [[], [0, 1, 2]]);
});

test('a solve that is cut short gives a valid plan no worse than the greedy one', async (t) => {
  const problem = createLargeWeek(1);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  process.once('worker', (thread) => thread.once('message', () => t.mock.timers.tick(5000)));
  const { plan, isOptimal } = await solveWeek(problem);
  assert.equal(isOptimal, false);
  assert.equal(isPlanValid(problem, plan), true);
  const greedyCosts = getPlanCosts(problem, createGreedyPlan(problem));
  assert.ok(compareCosts(getPlanCosts(problem, plan), greedyCosts) <= 0);
});

test('the solver thread exits after its solve', async () => {
  const exited = new Promise((resolve) => {
    process.once('worker', (thread) => thread.once('exit', resolve));
  });
  await solveWeek(createSmallWeek(1));
  await exited;
});

test('a solve beyond the queue’s capacity is refused', async () => {
  const solves = Array.from({ length: 7 }, () => solveWeek({ slots: [], candidates: [] }));
  const failures = (await Promise.allSettled(solves)).filter((result) => result.reason);
  assert.deepEqual(
    failures.map((result) => result.reason.code),
    ['coverage.solverBusy'],
  );
});
