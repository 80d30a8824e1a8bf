import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@dangbeon/rules/time.js';
import fc from 'fast-check';
import {
  addDraftShift,
  addPublishedShift,
  createOwner,
  createStore,
  createWorker,
  hireWorker,
  MONDAY,
  startTestApi,
} from '../support/scenario.js';
import {
  agreeOnSwap,
  confirmRequest,
  copyWeek,
  listWeekShifts,
  NEXT_MONDAY,
} from '../support/scheduling.js';

const STORE_COUNT = 2;
const WORKER_COUNT = 3;

// Few days, on both sides of a Sunday night, make collisions likely.
const DAY_OFFSETS = [0, 1, 6, 7, 8];

function formatHour(hour) {
  return `${String(hour % 24).padStart(2, '0')}:00`;
}

const timesArbitrary = fc
  .tuple(fc.constantFrom(...DAY_OFFSETS), fc.nat(23), fc.integer({ min: 1, max: 16 }))
  .map(([dayOffset, startHour, hourCount]) => ({
    date: addDays(MONDAY, dayOffset),
    start: formatHour(startHour),
    end: formatHour(startHour + hourCount),
  }));

function pickItem(items, index) {
  return items[index % items.length];
}

async function proposeSwap({ workplace, workers, swaps }, shift, colleagueId, forShift) {
  const findWorker = (workerId) => workers.find(({ id }) => id === workerId);
  const sender = { ...workplace, worker: findWorker(shift.workerId) };
  const swap = await agreeOnSwap(sender, findWorker(colleagueId), shift, forShift);
  swaps.push({ owner: workplace.owner, swap });
  return swap;
}

/** Each resolves with a falsy value if it has nothing to act on. */
const OPERATIONS = {
  addDraft: ({ workplace, times }) => addDraftShift(workplace, times),
  addPublished: ({ workplace, times }) => addPublishedShift(workplace, times),
  edit: ({ workplace, shift, times }) =>
    shift && workplace.owner.patch(`/shifts/${shift.id}`, times),
  reassign: ({ workplace: { owner, worker }, shift }) =>
    shift && owner.patch(`/shifts/${shift.id}`, { workerId: worker.id }),
  copy: ({ workplace }) => copyWeek(workplace),
  handOver: (state) => state.shift && proposeSwap(state, state.shift, state.workplace.worker.id),
  exchange: (state) =>
    state.shift && proposeSwap(state, state.shift, state.otherShift.workerId, state.otherShift),
  confirmSwap({ swaps }) {
    const entry = swaps.shift();
    return entry && confirmRequest(entry.owner, entry.swap);
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  storeIndex: fc.nat(STORE_COUNT - 1),
  workerIndex: fc.nat(WORKER_COUNT - 1),
  shiftIndex: fc.nat(30),
  times: timesArbitrary,
});

async function createEmployer(api, workers) {
  const owner = await createOwner(api);
  const store = await createStore(owner);
  await Promise.all(workers.map((worker) => hireWorker({ owner, store, worker })));
  return { owner, store };
}

async function listStoreShifts(employer) {
  const weeks = [MONDAY, NEXT_MONDAY].map((weekStart) => listWeekShifts(employer, weekStart));
  return (await Promise.all(weeks)).flat();
}

/** Counts hour by hour, independently of the span arithmetic that the server uses. */
function assertNoHourIsTakenTwice(shifts) {
  const takenHours = shifts.flatMap(({ workerId, date, start, end }) => {
    const [startHour, endHour] = [start, end].map((time) => Number.parseInt(time, 10));
    const firstHour = Number(date.slice(8)) * 24 + startHour;
    const length = (endHour - startHour + 24) % 24;
    return Array.from({ length }, (_, offset) => `${workerId} ${firstHour + offset}`);
  });
  assert.equal(new Set(takenHours).size, takenHours.length);
}

/** Returns `applied`, `skipped`, or the code of the server's refusal. */
async function runOperation(operation, state) {
  try {
    return (await OPERATIONS[operation](state)) ? 'applied' : 'skipped';
  } catch (error) {
    if (![404, 409, 422].includes(error.status)) throw error;
    return error.code;
  }
}

test('random adds, edits, copies and swaps never give a worker overlapping shifts', async (t) => {
  const api = await startTestApi(t, { now: '2027-03-01T08:00:00+09:00' });
  const outcomes = new Set();

  async function runSteps(steps) {
    const workers = await Promise.all(
      Array.from({ length: WORKER_COUNT }, () => createWorker(api)),
    );
    const employers = await Promise.all(
      Array.from({ length: STORE_COUNT }, () => createEmployer(api, workers)),
    );
    const shiftsByStore = employers.map(() => []);
    const swaps = [];
    for (const { operation, storeIndex, workerIndex, shiftIndex, times } of steps) {
      const workplace = { ...employers[storeIndex], worker: workers[workerIndex] };
      const shift = pickItem(shiftsByStore[storeIndex], shiftIndex);
      const otherShift = pickItem(shiftsByStore[storeIndex], shiftIndex + 1);
      const state = { workplace, workers, swaps, shift, otherShift, times };
      outcomes.add(`${operation} ${await runOperation(operation, state)}`);
      shiftsByStore[storeIndex] = await listStoreShifts(workplace);
      assertNoHourIsTakenTwice(shiftsByStore.flat());
    }
  }

  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 60, maxLength: 60 });
  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 6, numRuns: 10 });

  // Guards against a generator that no longer reaches the cases of interest.
  const expectedOutcomes = [
    ...Object.keys(OPERATIONS).map((operation) => `${operation} applied`),
    'confirmSwap schedule.overlap',
    'edit schedule.overlapElsewhere',
  ];
  assert.deepEqual(
    expectedOutcomes.filter((outcome) => !outcomes.has(outcome)),
    [],
  );
});
