import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addAdjustment,
  closePayroll,
  getPayroll,
  PAYDAY_MORNING,
  startPayday,
} from '../support/payroll.js';
import {
  addColleague,
  addPublishedShift,
  createOwner,
  listPushes,
  startWorkplace,
  workShift,
} from '../support/scenario.js';

const WITHHOLDING = { terms: { insurance: 'withholding3_3' } };

async function getAmounts(workplace) {
  const { gross, deductions, net } = (await getPayroll(workplace)).total;
  return { gross, deductions, net };
}

async function getDefaultPeriodStart({ owner, store }) {
  return (await owner.get(`/stores/${store.id}/payroll`)).from;
}

test('payroll equals the payable amounts of Expected Pay', async (t) => {
  const workplace = await startWorkplace(t, {
    terms: { insurance: 'fourInsurances' },
  });
  await workShift(workplace, { start: '12:00', end: '23:00', breakMin: 60 });
  await workShift(workplace, { date: '2027-03-09', start: '09:00', end: '15:00' });
  const { earned } = (await workplace.worker.get('/pay')).total;
  assert.ok(earned.overtime > 0);
  assert.deepEqual(await getAmounts(workplace), earned.payable);
});

test('a shift that is only scheduled is not in payroll', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace);
  assert.equal((await getAmounts(workplace)).gross, 0);
});

test('the total sums every person', async (t) => {
  const workplace = await startPayday(t);
  await addAdjustment(await addColleague(workplace), { amount: 5000 });
  assert.equal((await getAmounts(workplace)).net, 45_000);
});

test('a bonus enters before deductions', async (t) => {
  const workplace = await startPayday(t, WITHHOLDING);
  await addAdjustment(workplace, { kind: 'bonus', amount: '60,000원' });
  assert.deepEqual(await getAmounts(workplace), { gross: 100_000, deductions: 3300, net: 96_700 });
});

test('an advance enters after deductions', async (t) => {
  const workplace = await startPayday(t, WITHHOLDING);
  await addAdjustment(workplace, { kind: 'advance', amount: 10_000 });
  assert.deepEqual(await getAmounts(workplace), { gross: 40_000, deductions: 11_320, net: 28_680 });
});

test('editing the amount of an adjustment keeps its name', async (t) => {
  const workplace = await startPayday(t);
  const { id } = await addAdjustment(workplace, { name: 'Opening week' });
  await workplace.owner.patch(`/adjustments/${id}`, { amount: 5000 });
  const [entry] = (await getPayroll(workplace)).items;
  assert.deepEqual(entry.adjustments, [{ id, kind: 'bonus', name: 'Opening week', amount: 5000 }]);
});

test('a removed adjustment no longer counts', async (t) => {
  const workplace = await startPayday(t);
  const { id } = await addAdjustment(workplace);
  await workplace.owner.delete(`/adjustments/${id}`);
  assert.equal((await getAmounts(workplace)).net, 40_000);
});

test('the worker is notified of an adjustment', async (t) => {
  const workplace = await startPayday(t);
  await addAdjustment(workplace, { kind: 'advance', amount: 10_000 });
  const { body } = listPushes(workplace.api, workplace.worker).at(-1);
  assert.equal(body, 'Advance, ₩10,000, at Cafe Moa.');
});

test('a former worker can get back pay in a later period', async (t) => {
  const workplace = await startWorkplace(t);
  const { api, owner, store, membership } = workplace;
  await owner.post(`/memberships/${membership.id}/end`);
  await api.clock.set(PAYDAY_MORNING);
  await addAdjustment(workplace, { date: '2027-04-01' });
  const { total } = await owner.get(`/stores/${store.id}/payroll`, { date: '2027-04-01' });
  assert.equal(total.net, 60_000);
});

test('Expected Pay lists a former store in the period of its back pay', async (t) => {
  const workplace = await startWorkplace(t);
  const { api, owner, worker, store, membership } = workplace;
  await owner.post(`/memberships/${membership.id}/end`);
  await api.clock.set(PAYDAY_MORNING);
  await addAdjustment(workplace, { date: '2027-04-01' });
  const { stores } = await worker.get('/pay');
  assert.equal(stores[0]?.storeId, store.id);
});

for (const fields of [{ amount: 0 }, { amount: 1.5 }, { kind: 'tip' }, { date: '2025-12-31' }]) {
  test(`an adjustment with ${JSON.stringify(fields)} is refused`, async (t) => {
    await assert.rejects(addAdjustment(await startPayday(t), fields), { status: 422 });
  });
}

test('a worker reads only their own entry', async (t) => {
  const workplace = await startPayday(t);
  const { worker } = await addColleague(workplace);
  const { items, total } = await getPayroll(workplace, worker);
  assert.deepEqual(
    items.map((entry) => entry.workerId),
    [worker.id],
  );
  assert.equal(total.net, 0);
});

test('a worker cannot adjust their own pay', async (t) => {
  const workplace = await startPayday(t);
  await assert.rejects(addAdjustment({ ...workplace, owner: workplace.worker }), { status: 403 });
});

test('another owner is refused on every payroll route', async (t) => {
  const workplace = await startPayday(t);
  const { api, store, membership } = workplace;
  const { id } = await addAdjustment(workplace);
  const owner = await createOwner(api);
  for (const sendRequest of [
    () => owner.get(`/stores/${store.id}/payroll`),
    () => owner.get(`/stores/${store.id}/payroll/costs`),
    () => owner.get(`/stores/${store.id}/payroll/workbook`),
    () => owner.post(`/stores/${store.id}/payroll/close`),
    () => owner.post(`/stores/${store.id}/payroll/reopen`),
    () => owner.get(`/memberships/${membership.id}/payroll`),
    () => addAdjustment({ owner, membership }),
    () => owner.patch(`/adjustments/${id}`, { amount: 1 }),
    () => owner.delete(`/adjustments/${id}`),
  ]) {
    await assert.rejects(sendRequest, { status: 403 });
  }
});

test('payroll opens on the ended period while it is not closed', async (t) => {
  const workplace = await startPayday(t);
  await workplace.api.clock.set('2027-04-20T10:00:00+09:00');
  assert.equal(await getDefaultPeriodStart(workplace), '2027-03-01');
});

test('payroll stays on a period that was just closed', async (t) => {
  const workplace = await startPayday(t);
  await closePayroll(workplace);
  assert.equal(await getDefaultPeriodStart(workplace), '2027-03-01');
});

test('payroll opens on the current period three days after closing', async (t) => {
  const workplace = await startPayday(t);
  await closePayroll(workplace);
  await workplace.api.clock.set('2027-04-04T10:00:00+09:00');
  assert.equal(await getDefaultPeriodStart(workplace), '2027-04-01');
});

test('labour costs list six periods, closed and open', async (t) => {
  const workplace = await startPayday(t);
  const { owner, store } = workplace;
  await closePayroll(workplace);
  await addAdjustment(workplace, { date: '2027-04-01' });
  const { items } = await owner.get(`/stores/${store.id}/payroll/costs`, { date: '2027-04-01' });
  assert.deepEqual(
    items.map((period) => period.gross),
    [0, 0, 0, 0, 40_000, 60_000],
  );
});
