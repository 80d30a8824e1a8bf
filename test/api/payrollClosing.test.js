import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addAdjustment,
  closePayroll,
  getPayroll,
  PAYDAY_MORNING,
  reopenPayroll,
  startPayday,
} from '../support/payroll.js';
import {
  addDraftShift,
  addPublishedShift,
  MONDAY,
  sendCheck,
  startWorkplace,
  workShift,
} from '../support/scenario.js';

const PERIOD_CLOSED = { status: 409, code: 'common.periodClosed' };
const LAST_NIGHT_SHIFT = { date: '2027-03-31', start: '22:00', end: '06:00' };

async function assertBlockedBy(workplace, expectedKind) {
  const { blockers } = await getPayroll(workplace);
  assert.deepEqual(
    blockers.map((blocker) => blocker.kind),
    [expectedKind],
  );
  await assert.rejects(closePayroll(workplace), { status: 409, code: 'payroll.unsettled' });
}

function editBreak({ owner, record }) {
  return owner.patch(`/attendance/${record.id}`, { breakMin: 30, reason: 'Lunch' });
}

/** Closes March with one absence, then syncs that shift's queued checks. */
async function startWithLateChecks(t) {
  const workplace = await startWorkplace(t);
  await workShift(workplace);
  await addPublishedShift(workplace, { date: '2027-03-31' });
  await workplace.api.clock.set(PAYDAY_MORNING);
  await closePayroll(workplace);
  await sendCheck(workplace, 'in', { capturedAt: '2027-03-31T09:00:00+09:00' });
  const record = await sendCheck(workplace, 'out', { capturedAt: '2027-03-31T13:00:00+09:00' });
  return { ...workplace, record };
}

test('a period cannot be closed on its last day', async (t) => {
  const workplace = await startWorkplace(t);
  await workplace.api.clock.set('2027-03-31T23:59:00+09:00');
  await assert.rejects(closePayroll(workplace), { status: 422, code: 'payroll.periodNotOver' });
});

test('a night shift that is still running blocks closing', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace, LAST_NIGHT_SHIFT);
  await workplace.api.clock.set('2027-04-01T01:00:00+09:00');
  await assertBlockedBy(workplace, 'runningShift');
});

test('an open record blocks closing', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace, LAST_NIGHT_SHIFT);
  await workplace.api.clock.set('2027-03-31T22:00:00+09:00');
  await sendCheck(workplace, 'in');
  await workplace.api.clock.set('2027-04-01T06:30:00+09:00');
  await assertBlockedBy(workplace, 'workingRecord');
});

test('a flagged record blocks closing', async (t) => {
  const workplace = await startWorkplace(t);
  await sendCheck(workplace, 'in', { unscheduled: true });
  await workplace.api.clock.set(PAYDAY_MORNING);
  await assertBlockedBy(workplace, 'flaggedRecord');
});

test('a pending correction blocks closing', async (t) => {
  const workplace = await startPayday(t);
  const { worker, store, record } = workplace;
  const checkOut = '2027-03-08T14:00:00+09:00';
  await worker.post('/requests', {
    storeId: store.id,
    type: 'correction',
    payload: { attendanceId: record.id, checkIn: record.checkIn, checkOut, reason: 'Stayed on' },
  });
  await assertBlockedBy(workplace, 'pendingCorrection');
});

test('a negative net blocks closing', async (t) => {
  const workplace = await startPayday(t);
  await addAdjustment(workplace, { kind: 'advance', amount: 40_001 });
  await assertBlockedBy(workplace, 'negativeNet');
});

test('of two concurrent closings, one succeeds', async (t) => {
  const workplace = await startPayday(t);
  const results = await Promise.allSettled([closePayroll(workplace), closePayroll(workplace)]);
  const outcomes = results.map(({ value, reason }) => value?.status ?? reason.code);
  assert.deepEqual(outcomes.sort(), ['closed', 'payroll.alreadyClosed']);
});

test('closing takes another pay date', async (t) => {
  const { payDate } = await closePayroll(await startPayday(t), { payDate: '2027.4.5' });
  assert.equal(payDate, '2027-04-05');
});

test('a pay date before the period is refused', async (t) => {
  await assert.rejects(closePayroll(await startPayday(t), { payDate: '2026-04-01' }), {
    code: 'payroll.payDateTooEarly',
  });
});

for (const [change, sendRequest] of Object.entries({
  'a record edit': editBreak,
  'a new shift': addDraftShift,
  'an adjustment': addAdjustment,
  'a backdated wage': ({ owner, membership }) =>
    owner.patch(`/memberships/${membership.id}`, { hourlyWage: 12_000, effectiveFrom: MONDAY }),
  'a backdated 5+ flag': ({ owner, store }) =>
    owner.patch(`/stores/${store.id}`, { fivePlus: false, effectiveFrom: MONDAY }),
  'a backdated last day': ({ owner, membership }) =>
    owner.post(`/memberships/${membership.id}/end`, { endDate: MONDAY }),
})) {
  test(`a closed period refuses ${change}`, async (t) => {
    const workplace = await startPayday(t);
    await closePayroll(workplace);
    await assert.rejects(sendRequest(workplace), PERIOD_CLOSED);
  });
}

test('a closed period also locks the earlier days of its first week', async (t) => {
  const workplace = await startWorkplace(t, { store: { payday: 10 } });
  const record = await workShift(workplace);
  await workplace.api.clock.set('2027-04-10T10:00:00+09:00');
  await closePayroll(workplace, { date: '2027-03-10' });
  await assert.rejects(editBreak({ ...workplace, record }), PERIOD_CLOSED);
});

test('a draft left in a closed period can be deleted', async (t) => {
  const workplace = await startPayday(t);
  const draft = await addDraftShift(workplace, { date: '2027-03-30' });
  await closePayroll(workplace);
  assert.equal((await workplace.owner.delete(`/shifts/${draft.id}`)).status, 'cancelled');
});

test('reopening requires a reason', async (t) => {
  const workplace = await startPayday(t);
  await closePayroll(workplace);
  await assert.rejects(reopenPayroll(workplace, { reason: ' ' }), { status: 422 });
});

test('an open period cannot be reopened', async (t) => {
  await assert.rejects(reopenPayroll(await startPayday(t)), { code: 'payroll.notClosed' });
});

test('the history records each closing and the reason for reopening', async (t) => {
  const workplace = await startPayday(t);
  await closePayroll(workplace);
  await reopenPayroll(workplace, { reason: 'The break was wrong' });
  await editBreak(workplace);
  const { events } = await closePayroll(workplace);
  assert.deepEqual(
    events.map(({ kind, net, reason }) => [kind, net, reason]),
    [
      ['closed', 35_000, null],
      ['reopened', 40_000, 'The break was wrong'],
      ['closed', 40_000, null],
    ],
  );
});

test('a worker does not get the history', async (t) => {
  const workplace = await startPayday(t);
  await closePayroll(workplace);
  assert.deepEqual((await getPayroll(workplace, workplace.worker)).events, []);
});

test('a queued check after closing is listed as unpaid for both sides', async (t) => {
  const workplace = await startWithLateChecks(t);
  for (const user of [workplace.owner, workplace.worker]) {
    const { unpaidRecords, total } = await getPayroll(workplace, user);
    assert.deepEqual(
      unpaidRecords.map((record) => record.id),
      [workplace.record.id],
    );
    assert.equal(total.net, 40_000);
  }
});

test('Expected Pay of a closed period excludes a check that arrived after closing', async (t) => {
  const { worker } = await startWithLateChecks(t);
  const { total } = await worker.get('/pay', { date: '2027-03-08' });
  assert.equal(total.expected.net, 40_000);
});

test('payroll defaults to the closed period while it has an unpaid check', async (t) => {
  const { api, owner, store } = await startWithLateChecks(t);
  await api.clock.set('2027-04-20T10:00:00+09:00');
  assert.equal((await owner.get(`/stores/${store.id}/payroll`)).from, '2027-03-01');
});

test('reopening pays a check that arrived after closing', async (t) => {
  const { unpaidRecords, total } = await reopenPayroll(await startWithLateChecks(t));
  assert.deepEqual(unpaidRecords, []);
  assert.equal(total.net, 80_000);
});
