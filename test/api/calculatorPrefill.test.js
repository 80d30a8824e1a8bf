import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteUserCalculations } from '@dangbeon/server/domains/calculators/erasure.js';
import { publishDays, workDays } from '../support/pay.js';
import {
  addColleague,
  createOwner,
  createStore,
  createWorkplace,
  hireWorker,
  MONDAY,
  startTestApi,
  startWorkplace,
  workShift,
} from '../support/scenario.js';

const WEEKLY_INPUTS = { weeklyHours: 40, hourlyWage: 10_000, attendedAll: true };

function getPrefill(user, membership, kind) {
  return user.get(`/memberships/${membership.id}/calculator-prefill`, { kind });
}

function getOwnPrefill({ worker, membership }, kind) {
  return getPrefill(worker, membership, kind);
}

function runStoreCalculation({ owner, store }, kind, fields) {
  return owner.post(`/stores/${store.id}/calculations`, { kind, date: MONDAY, ...fields });
}

test('partial records state their coverage and require the remaining pay', async (t) => {
  const workplace = await startWorkplace(t);
  await workDays(workplace, 5);
  const { coverage, missingFields } = await getOwnPrefill(workplace, 'severance');
  assert.deepEqual([coverage.recordedDays, coverage.windowDays], [5, 90]);
  assert.deepEqual(missingFields, ['unrecordedPay']);
});

test('records that cover the whole window leave no input missing', async (t) => {
  const workplace = await startWorkplace(t);
  for (const date of [MONDAY, '2027-04-26', '2027-06-14']) await workDays(workplace, 4, { date });
  assert.deepEqual((await getOwnPrefill(workplace, 'severance')).missingFields, []);
});

test('the prefilled pay includes what the law adds', async (t) => {
  const workplace = await startWorkplace(t);
  await workShift(workplace, { end: '19:00' });
  assert.equal((await getOwnPrefill(workplace, 'severance')).inputs.threeMonthPay, 110_000);
});

test('weeks without a record do not lower the average hours', async (t) => {
  const workplace = await startWorkplace(t);
  await workDays(workplace, 5);
  await workplace.api.clock.set('2027-04-20T09:00:00+09:00');
  assert.equal((await getOwnPrefill(workplace, 'severance')).inputs.weeklyHours, 20);
});

test('the unfinished week does not lower the average hours', async (t) => {
  const workplace = await startWorkplace(t);
  await workDays(workplace, 5);
  await workShift(workplace, { date: '2027-03-15' });
  assert.equal((await getOwnPrefill(workplace, 'severance')).inputs.weeklyHours, 20);
});

test('a late check-in does not lower the average hours', async (t) => {
  const workplace = await startWorkplace(t);
  const record = await workShift(workplace);
  await workplace.owner.patch(`/attendance/${record.id}`, {
    checkIn: '2027-03-08T09:10:00+09:00',
    reason: 'Arrived late',
  });
  assert.equal((await getOwnPrefill(workplace, 'severance')).inputs.weeklyHours, 4);
});

test('the unemployment inputs come from the records and the profile', async (t) => {
  const workplace = await startWorkplace(t, {
    worker: { birthDate: '2002-03-15' },
    terms: { insurance: 'fourInsurances', startDate: '2026-03-15' },
  });
  await workDays(workplace, 7);
  assert.deepEqual((await getOwnPrefill(workplace, 'unemployment')).inputs, {
    lastDay: '2027-03-14',
    averageDailyWage: 48_000,
    dailyHours: 5.6,
    age: 24,
    insuredYears: 1,
    disabled: false,
  });
});

test('only the worker’s own prefill counts insured time at another store', async (t) => {
  const api = await startTestApi(t);
  const terms = { insurance: 'fourInsurances', startDate: '2026-03-09' };
  const { owner, worker, membership } = await createWorkplace(api, { terms });
  const otherOwner = await createOwner(api);
  await hireWorker(
    { owner: otherOwner, store: await createStore(otherOwner), worker },
    { ...terms, startDate: '2025-03-09' },
  );
  assert.equal((await getPrefill(worker, membership, 'unemployment')).inputs.insuredYears, 2);
  assert.equal((await getPrefill(owner, membership, 'unemployment')).inputs.insuredYears, 1);
});

test('a colleague cannot read a prefill', async (t) => {
  const workplace = await startWorkplace(t);
  const { worker: colleague } = await addColleague(workplace);
  await assert.rejects(getPrefill(colleague, workplace.membership, 'weekly'), { status: 403 });
});

test('a worker cannot run a store-wide calculation', async (t) => {
  const { store, worker } = await startWorkplace(t);
  await assert.rejects(runStoreCalculation({ owner: worker, store }, 'weekly'), { status: 403 });
});

test('a store-wide run sums prefilled and overridden people', async (t) => {
  const workplace = await startWorkplace(t);
  const { membership } = await addColleague(workplace);
  await publishDays(workplace, 5);
  const overrides = [{ membershipId: membership.id, inputs: WEEKLY_INPUTS }];
  const { result } = await runStoreCalculation(workplace, 'weekly', { overrides });
  assert.equal(result, 40_000 + 80_000);
});

test('a person with missing inputs is incomplete, not 0', async (t) => {
  const workplace = await startWorkplace(t);
  const { people, incompleteCount } = await runStoreCalculation(workplace, 'severance');
  assert.deepEqual([people[0].result, incompleteCount], [null, 1]);
});

test('a person employed under a year needs no pay to get 0', async (t) => {
  const terms = { startDate: '2027-01-01' };
  const workplace = await startWorkplace(t, { terms });
  const { people } = await runStoreCalculation(workplace, 'severance');
  assert.equal(people[0].result, 0);
});

test('an override for another store’s membership is refused', async (t) => {
  const api = await startTestApi(t);
  const workplace = await createWorkplace(api);
  const { membership } = await createWorkplace(api);
  const overrides = [{ membershipId: membership.id, inputs: WEEKLY_INPUTS }];
  await assert.rejects(runStoreCalculation(workplace, 'weekly', { overrides }), {
    code: 'calculators.notOnStaff',
  });
});

test('erasing a worker removes them from a store-wide run and its total', async (t) => {
  const workplace = await startWorkplace(t);
  const { api, owner, worker } = workplace;
  await publishDays(workplace, 5);
  const { id } = await runStoreCalculation(workplace, 'weekly');
  await api.context.db.write(() => deleteUserCalculations(api.context.db, worker.id));
  const { people, result } = await owner.get(`/calculations/${id}`);
  assert.deepEqual([people, result], [[], 0]);
});
