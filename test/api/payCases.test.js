import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toInstant } from '@dangbeon/rules/time.js';
import { getStorePay, workDays } from '../support/pay.js';
import {
  addPublishedShift,
  createWorkplace,
  sendCheck,
  startTestApi,
  workShift,
} from '../support/scenario.js';

async function startDatedWorkplace(t, { today = '2027-03-08', ...options } = {}) {
  return createWorkplace(await startTestApi(t, { now: toInstant(today) }), options);
}

async function getEarned(workplace, date) {
  return (await getStorePay(workplace, date)).earned;
}

function listDeductionAmounts({ statements: [statement] }) {
  return statement.deductions.map((deduction) => deduction.amount);
}

for (const [start, end, night] of [
  ['01:00', '09:00', 25_000],
  ['05:00', '23:00', 10_000],
]) {
  test(`P1: ${start}–${end} earns a night premium of ${night}`, async (t) => {
    const workplace = await startDatedWorkplace(t);
    await workShift(workplace, { start, end });
    assert.equal((await getEarned(workplace)).night, night);
  });
}

test('P2: the break is subtracted from daytime first', async (t) => {
  const workplace = await startDatedWorkplace(t);
  await workShift(workplace, { start: '18:00', end: '02:00', breakMin: 60 });
  const { base, night } = await getEarned(workplace);
  assert.deepEqual({ base, night }, { base: 70_000, night: 20_000 });
});

test('P2: a store with fewer than five employees pays no night premium', async (t) => {
  const workplace = await startDatedWorkplace(t, { store: { fivePlus: false } });
  await workShift(workplace, { start: '18:00', end: '02:00', breakMin: 60 });
  const { base, night } = await getEarned(workplace);
  assert.deepEqual({ base, night }, { base: 70_000, night: 0 });
});

test('P3: an overnight shift is paid in the period of its start date', async (t) => {
  const workplace = await startDatedWorkplace(t);
  await workShift(workplace, { date: '2027-03-31', start: '22:00', end: '06:00' });
  const march = await getEarned(workplace, '2027-03-31');
  const april = await getEarned(workplace, '2027-04-01');
  assert.deepEqual([march.base, march.night, april.gross], [80_000, 40_000, 0]);
});

test('P4: payday 31 falls on the last day of February', async (t) => {
  const workplace = await startDatedWorkplace(t, { store: { payday: 31 } });
  const first = await getStorePay(workplace, '2027-02-27');
  const second = await getStorePay(workplace, '2027-02-28');
  assert.deepEqual([first.from, first.to], ['2027-01-31', '2027-02-27']);
  assert.deepEqual([second.from, second.to], ['2027-02-28', '2027-03-30']);
});

test('P5: a raise applies only from its date', async (t) => {
  const workplace = await startDatedWorkplace(t, { today: '2027-02-10' });
  for (const date of ['2027-02-10', '2027-03-10', '2027-03-20']) {
    await workShift(workplace, { date });
  }
  await workplace.owner.patch(`/memberships/${workplace.membership.id}`, {
    hourlyWage: 12_000,
    effectiveFrom: '2027-03-16',
  });
  assert.equal((await getEarned(workplace, '2027-02-10')).base, 40_000);
  assert.equal((await getEarned(workplace, '2027-03-10')).base, 88_000);
});

test('P6: ten minutes are paid exactly', async (t) => {
  const workplace = await startDatedWorkplace(t, { terms: { hourlyWage: 10_320 } });
  await workShift(workplace, { end: '09:10' });
  assert.equal((await getEarned(workplace)).base, 1720);
});

test('P6: three records of twenty minutes equal one hour', async (t) => {
  const workplace = await startDatedWorkplace(t, { terms: { hourlyWage: 10_320 } });
  await workDays(workplace, 3, { end: '09:20' });
  assert.equal((await getEarned(workplace)).base, 10_320);
});

test('P7: a week across a payday is paid once, in the period of its Sunday', async (t) => {
  const workplace = await startDatedWorkplace(t, { today: '2027-02-08', store: { payday: 10 } });
  await workDays(workplace, 5, { date: '2027-02-08' });
  assert.equal((await getEarned(workplace, '2027-02-09')).weeklyAllowance, 0);
  assert.equal((await getEarned(workplace, '2027-02-10')).weeklyAllowance, 40_000);
});

test('P8: breaks do not count toward the 15 hours', async (t) => {
  const workplace = await startDatedWorkplace(t);
  await workDays(workplace, 3, { end: '14:00', breakMin: 30 });
  const { earned, statements } = await getStorePay(workplace);
  const [{ status, scheduledMinutes }] = statements[0].weeks;
  assert.deepEqual([earned.weeklyAllowance, status, scheduledMinutes], [0, 'underHours', 810]);
});

test('P9: 3.3% is income tax plus local tax, each truncated to 10 won', async (t) => {
  const terms = { hourlyWage: 2_156_880 / 4, insurance: 'withholding3_3' };
  const workplace = await startDatedWorkplace(t, { terms });
  await workShift(workplace);
  const pay = await getStorePay(workplace);
  assert.deepEqual(listDeductionAmounts(pay), [64_700, 6470]);
  assert.equal(pay.earned.net, 2_085_710);
});

test('P10: the four insurances use the rates of the period', async (t) => {
  const terms = { hourlyWage: 2_000_000 / 4, insurance: 'fourInsurances' };
  const workplace = await startDatedWorkplace(t, { today: '2026-10-12', terms });
  await workShift(workplace, { date: '2026-10-12' });
  const pay = await getStorePay(workplace);
  assert.deepEqual(listDeductionAmounts(pay), [95_000, 71_900, 9440, 18_000]);
});

for (const [title, date, overtime, holiday] of [
  ['hours over 8 add overtime outside gross', '2027-05-04', 10_700, 0],
  ['a public holiday adds its premium instead of overtime', '2027-05-05', 0, 64_200],
]) {
  test(`P11: ${title}`, async (t) => {
    const workplace = await startDatedWorkplace(t, { today: date, terms: { hourlyWage: 10_700 } });
    await workShift(workplace, { date, end: '20:00', breakMin: 60 });
    const earned = await getEarned(workplace);
    assert.deepEqual(
      [earned.gross, earned.overtime, earned.holiday, earned.payable.gross],
      [107_000, overtime, holiday, 107_000 + overtime + holiday],
    );
  });
}

test('P12: a late sync that replaces an absence restores the allowance', async (t) => {
  const workplace = await startDatedWorkplace(t);
  await workDays(workplace, 4);
  await addPublishedShift(workplace, { date: '2027-03-12' });
  await workplace.api.clock.set('2027-03-12T16:00:00+09:00');
  assert.equal((await getStorePay(workplace)).expected.weeklyAllowance, 0);

  await sendCheck(workplace, 'in', { capturedAt: '2027-03-12T09:00:00+09:00' });
  await sendCheck(workplace, 'out', { capturedAt: '2027-03-12T13:00:00+09:00' });
  assert.equal((await getEarned(workplace)).weeklyAllowance, 40_000);
});
