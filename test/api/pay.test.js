import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getStorePay, publishDays, workDays } from '../support/pay.js';
import {
  addColleague,
  addDraftShift,
  addPublishedShift,
  createStore,
  createWorker,
  hireWorker,
  sendCheck,
  startTestApi,
  startWorkplace,
  workShift,
} from '../support/scenario.js';

async function addSecondJob({ api, owner, worker }, storeFields) {
  const store = await createStore(owner, storeFields);
  const membership = await hireWorker({ owner, store, worker });
  return { api, owner, store, worker, membership };
}

async function checkInAt(workplace, time, fields) {
  await workplace.api.clock.set(`2027-03-08T${time}:00+09:00`);
  return sendCheck(workplace, 'in', fields);
}

test('a worker without a store has a total of 0', async (t) => {
  const worker = await createWorker(await startTestApi(t));
  const { stores, total } = await worker.get('/pay');
  assert.deepEqual([stores, total.expected.net], [[], 0]);
});

test('published shifts and an attainable allowance are expected, not earned', async (t) => {
  const workplace = await startWorkplace(t);
  await publishDays(workplace, 5);
  const { earned, expected } = await getStorePay(workplace);
  assert.deepEqual([earned.gross, expected.base, expected.weeklyAllowance], [0, 200_000, 40_000]);
});

test('a draft is not expected', async (t) => {
  const workplace = await startWorkplace(t);
  await addDraftShift(workplace);
  assert.equal((await getStorePay(workplace)).expected.minutes, 0);
});

test('a missed shift is not expected', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace);
  await workplace.api.clock.set('2027-03-08T13:00:00+09:00');
  assert.equal((await getStorePay(workplace)).expected.minutes, 0);
});

test('an open record is expected from its check-in to the scheduled end', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace);
  await checkInAt(workplace, '09:20');
  const { earned, expected } = await getStorePay(workplace);
  assert.deepEqual([earned.minutes, expected.minutes], [0, 220]);
});

test('open unscheduled work is expected up to the current time', async (t) => {
  const workplace = await startWorkplace(t);
  await checkInAt(workplace, '09:00', { unscheduled: true });
  await workplace.api.clock.set('2027-03-08T10:30:00+09:00');
  assert.equal((await getStorePay(workplace)).expected.minutes, 90);
});

test('a touching shift stays expected after its end while the record is open', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace);
  await addPublishedShift(workplace, { start: '13:00', end: '17:00' });
  await checkInAt(workplace, '09:00');
  await workplace.api.clock.set('2027-03-08T17:30:00+09:00');
  assert.equal((await getStorePay(workplace)).expected.minutes, 480);
});

test('pay from a flagged record is included and marked unconfirmed', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace);
  await checkInAt(workplace, '09:00');
  await workplace.api.clock.set('2027-03-08T16:00:00+09:00');
  const { earned, statements } = await getStorePay(workplace);
  assert.equal(earned.base, 60_000);
  assert.deepEqual(statements[0].unconfirmed, { recordCount: 1, minutes: 360, amount: 60_000 });
});

test('hours at two stores are summed but earn no joint allowance', async (t) => {
  const first = await startWorkplace(t);
  const second = await addSecondJob(first);
  await workDays(first, 2);
  await workDays(second, 2, { date: '2027-03-10' });
  const { earned } = (await first.worker.get('/pay')).total;
  assert.deepEqual([earned.minutes, earned.weeklyAllowance], [960, 0]);
});

test('the adjacent dates are the nearest period boundaries of any store', async (t) => {
  const workplace = await startWorkplace(t);
  await addSecondJob(workplace, { payday: 10 });
  const { previousDate, nextDate } = await workplace.worker.get('/pay');
  assert.deepEqual([previousDate, nextDate], ['2027-02-28', '2027-03-10']);
});

test('the previous date leads back to the pay of a store that the worker left', async (t) => {
  const workplace = await startWorkplace(t);
  await workShift(workplace);
  await workplace.owner.post(`/memberships/${workplace.membership.id}/end`);
  const { previousDate } = await workplace.worker.get('/pay', { date: '2027-09-01' });
  assert.equal((await getStorePay(workplace, previousDate)).earned.base, 40_000);
});

test('a re-hired worker has one store item with a statement per membership', async (t) => {
  const workplace = await startWorkplace(t);
  await workShift(workplace);
  await workplace.owner.post(`/memberships/${workplace.membership.id}/end`);
  await hireWorker(workplace, { hourlyWage: 11_000, startDate: '2027-03-15' });
  await workShift(workplace, { date: '2027-03-15' });
  const { earned, statements } = await getStorePay(workplace);
  assert.deepEqual([earned.base, statements.length], [84_000, 2]);
});

test('a worker’s pay excludes a colleague’s records', async (t) => {
  const workplace = await startWorkplace(t);
  await workShift(await addColleague(workplace));
  assert.equal((await getStorePay(workplace)).expected.minutes, 0);
});

test('an impossible date is refused', async (t) => {
  const worker = await createWorker(await startTestApi(t));
  await assert.rejects(worker.get('/pay', { date: '2027-02-30' }), { status: 422 });
});
