import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../../dev/apiClient.js';
import { createWorker, startTestApi, startWorkplace } from '../support/scenario.js';

const SEVERANCE_INPUTS = {
  startDate: '2024-03-01',
  lastDay: '2026-02-28',
  threeMonthPay: 5_400_000,
  weeklyHours: 40,
};
const WEEKLY_INPUTS = { weeklyHours: 20, hourlyWage: 10_000, attendedAll: true };
const UNEMPLOYMENT_INPUTS = {
  lastDay: '2026-06-30',
  averageDailyWage: 150_000,
  dailyHours: 8,
  age: 45,
  insuredYears: 4,
};
const DEFAULT_INPUTS = {
  severance: SEVERANCE_INPUTS,
  weekly: WEEKLY_INPUTS,
  unemployment: UNEMPLOYMENT_INPUTS,
};

function postCalculation(user, kind, inputs) {
  return user.post('/calculations', { kind, inputs: { ...DEFAULT_INPUTS[kind], ...inputs } });
}

/** Runs as a worker who belongs to no store. */
async function runCalculation(t, kind, inputs) {
  return postCalculation(await createWorker(await startTestApi(t)), kind, inputs);
}

function getStepValue(run, key) {
  return run.steps.find((step) => step.key === key).value;
}

test('C1: severance matches the labour ministry’s example', async (t) => {
  const run = await runCalculation(t, 'severance', {
    startDate: '2014-10-02',
    lastDay: '2017-09-15',
    threeMonthPay: 8_155_000,
  });
  assert.deepEqual(
    run.steps.map((step) => step.value),
    [1080, 92, 88_641.31, 7_868_434],
  );
  assert.equal(run.result, 7_868_434);
});

test('C2: 364 days fail the 1-year rule', async (t) => {
  const run = await runCalculation(t, 'severance', {
    startDate: '2025-10-02',
    lastDay: '2026-09-30',
  });
  assert.equal(run.result, 0);
  assert.match(run.reasons[0], /1-year rule is not met: employed for 364/);
});

test('C3: the legal minimum is reported when it is higher', async (t) => {
  const { result, legalMinimum } = await runCalculation(t, 'severance', { hourlyWage: 10_320 });
  assert.deepEqual([result, legalMinimum], [3_600_000, 4_953_600]);
});

test('C4: the daily benefit is capped at the ceiling', async (t) => {
  const run = await runCalculation(t, 'unemployment');
  assert.deepEqual([run.steps.at(-1).formula, run.result], ['₩68,100 × 180 days', 12_258_000]);
});

test('C5: the floor is per daily hour', async (t) => {
  const inputs = { averageDailyWage: 45_000, dailyHours: 4, age: 25, insuredYears: 0.5 };
  const run = await runCalculation(t, 'unemployment', inputs);
  assert.deepEqual([run.steps.at(-1).formula, run.result], ['₩33,024 × 120 days', 3_962_880]);
});

test('exactly 365 days and 15 hours qualify for severance', async (t) => {
  const run = await runCalculation(t, 'severance', { startDate: '2025-03-01', weeklyHours: 15 });
  assert.equal(run.result, 1_800_000);
});

test('every failed severance test is named', async (t) => {
  const run = await runCalculation(t, 'severance', { startDate: '2026-01-01', weeklyHours: 14.9 });
  assert.match(run.reasons.join(' '), /1-year rule.*15-hour rule/);
});

test('a legal minimum below the result is null', async (t) => {
  const run = await runCalculation(t, 'severance', { hourlyWage: 5000 });
  assert.equal(run.legalMinimum, null);
});

for (const [title, inputs, result] of [
  ['is hours ÷ 40 × 8 × wage', {}, 40_000],
  ['counts at most 40 hours', { weeklyHours: 52 }, 80_000],
  ['rounds half up', { weeklyHours: 15.25, hourlyWage: 10_030 }, 30_592],
  ['is 0 under 15 hours', { weeklyHours: 14.99 }, 0],
  ['is 0 after a missed shift', { attendedAll: false }, 0],
  ['reads typed numbers', { weeklyHours: '２０', hourlyWage: '₩10,000' }, 40_000],
]) {
  test(`the weekly allowance ${title}`, async (t) => {
    assert.equal((await runCalculation(t, 'weekly', inputs)).result, result);
  });
}

for (const [title, inputs, stepKey, value] of [
  ['the floor overrides a lower ceiling', { lastDay: '2027-03-08' }, 'dailyBenefit', 68_480],
  ['the daily benefit is truncated', { averageDailyWage: 111_111.5 }, 'dailyBenefit', 66_666],
  ['daily hours are rounded up', { dailyHours: 3.2 }, 'floor', 33_024],
  ['at most 8 daily hours count', { dailyHours: 12 }, 'floor', 66_048],
  ['age 50 extends the benefit', { age: 50, insuredYears: 10 }, 'benefitDays', 270],
  ['a disability extends the benefit', { disabled: true }, 'disabledBenefitDays', 210],
]) {
  test(title, async (t) => {
    assert.equal(getStepValue(await runCalculation(t, 'unemployment', inputs), stepKey), value);
  });
}

for (const [kind, inputs, field] of [
  ['severance', { lastDay: '2024-02-29' }, 'inputs.lastDay'],
  ['severance', { startDate: '2024-02-30' }, 'inputs.startDate'],
  ['severance', { startDate: 5 }, 'inputs.startDate'],
  ['severance', { threeMonthPay: undefined }, 'inputs.threeMonthPay'],
  ['severance', { threeMonthPay: 1e18 }, 'inputs.threeMonthPay'],
  ['severance', { unrecordedPay: null }, 'inputs.unrecordedPay'],
  ['weekly', { attendedAll: 'yes' }, 'inputs.attendedAll'],
  ['unemployment', { age: -1 }, 'inputs.age'],
  ['bonus', {}, 'kind'],
]) {
  test(`${kind} with ${JSON.stringify(inputs)} is refused at ${field}`, async (t) => {
    await assert.rejects(runCalculation(t, kind, inputs), (error) => {
      assert.deepEqual([error.status, Object.keys(error.fields)], [422, [field]]);
      return true;
    });
  });
}

test('a saved run reopens unchanged', async (t) => {
  const worker = await createWorker(await startTestApi(t));
  const run = await postCalculation(worker, 'severance');
  assert.deepEqual(await worker.get(`/calculations/${run.id}`), run);
});

test('a saved run reopens in the language of the request', async (t) => {
  const api = await startTestApi(t);
  const worker = await createWorker(api);
  const { id } = await postCalculation(worker, 'weekly');
  const koreanClient = createApiClient(api, { token: worker.token, language: 'ko' });
  const { steps } = await koreanClient.get(`/calculations/${id}`);
  assert.equal(steps.at(-1).formula, '20시간 ÷ 40 × 8 × 10,000원');
});

test('an owner cannot read a worker’s run about the owner’s store', async (t) => {
  const { owner, worker, membership } = await startWorkplace(t);
  const body = { kind: 'weekly', inputs: WEEKLY_INPUTS, membershipId: membership.id };
  const { id } = await worker.post('/calculations', body);
  await assert.rejects(owner.get(`/calculations/${id}`), { status: 403 });
  assert.deepEqual((await owner.get('/calculations')).items, []);
});

test('runs are listed newest first, from the cursor', async (t) => {
  const worker = await createWorker(await startTestApi(t));
  await postCalculation(worker, 'severance');
  await postCalculation(worker, 'weekly');
  const newest = await postCalculation(worker, 'unemployment');
  const { items } = await worker.get('/calculations', { cursor: newest.id });
  assert.deepEqual(
    items.map((run) => run.kind),
    ['weekly', 'severance'],
  );
});

test('the author can delete a run', async (t) => {
  const worker = await createWorker(await startTestApi(t));
  const { id } = await postCalculation(worker, 'weekly');
  await worker.delete(`/calculations/${id}`);
  await assert.rejects(worker.get(`/calculations/${id}`), { status: 404 });
});
