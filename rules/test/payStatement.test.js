import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getHolidayKey } from '../holidays.js';
import { getPayPeriod } from '../payPeriods.js';
import { HOUR_MS, SECOND_MS } from '../time.js';
import {
  buildStatement,
  createMembershipTerms,
  createShifts,
  createStoreTerms,
  toClosedRecord,
} from './payFixtures.js';

const MONDAY = '2027-03-08';
const APRIL = { from: '2027-04-01', to: '2027-04-30' };
const TWENTY_HOUR_WEEK = createShifts(MONDAY, 5, '09:00', '13:00');

test('a line is rounded once, not per record', () => {
  const shifts = createShifts(MONDAY, 3, '09:00', '09:20');
  assert.equal(buildStatement({ shifts }).earned.base, 10_000);
});

test('half a won is rounded up', () => {
  const shifts = createShifts(MONDAY, 1, '09:00', '09:03');
  const membershipTerms = createMembershipTerms({ hourlyWage: 10_030 });
  assert.equal(buildStatement({ shifts, membershipTerms }).earned.base, 502);
});

test('seconds are dropped from both timestamps', () => {
  const [shift] = TWENTY_HOUR_WEEK;
  const records = [{ ...toClosedRecord(shift), checkIn: shift.startAt + 59 * SECOND_MS }];
  assert.equal(buildStatement({ shifts: [shift], records }).earned.minutes, 240);
});

test('a line has one segment per wage', () => {
  const membershipTerms = createMembershipTerms(
    {},
    { effectiveFrom: '2027-03-11', hourlyWage: 12_000 },
  );
  const { breakdown } = buildStatement({ shifts: TWENTY_HOUR_WEEK, membershipTerms });
  assert.deepEqual(breakdown.earned.lines[0].segments, [
    { minutes: 720, hourlyWage: 10_000, percent: 100, amount: 120_000 },
    { minutes: 480, hourlyWage: 12_000, percent: 100, amount: 96_000 },
  ]);
});

test('the 5+ flag applies from its date', () => {
  const storeTerms = createStoreTerms(
    { fivePlus: false },
    { effectiveFrom: '2027-03-09', fivePlus: true },
  );
  const shifts = createShifts(MONDAY, 2, '22:00', '23:00');
  assert.equal(buildStatement({ shifts, storeTerms }).earned.night, 5000);
});

test('deductions use the insurance type of the period’s last day', () => {
  const change = { effectiveFrom: '2027-03-31', insurance: 'withholding3_3' };
  const membershipTerms = createMembershipTerms({}, change);
  const { earned } = buildStatement({ shifts: TWENTY_HOUR_WEEK, membershipTerms });
  assert.equal(earned.deductions, 7200 + 720);
});

test('the allowance uses Sunday’s wage', () => {
  const membershipTerms = createMembershipTerms(
    {},
    { effectiveFrom: '2027-03-14', hourlyWage: 12_000 },
  );
  const { earned } = buildStatement({ shifts: TWENTY_HOUR_WEEK, membershipTerms });
  assert.equal(earned.weeklyAllowance, 48_000);
});

test('late check-ins do not reduce the allowance', () => {
  const records = TWENTY_HOUR_WEEK.map((shift) =>
    toClosedRecord({ ...shift, startAt: shift.startAt + 2 * HOUR_MS }),
  );
  assert.equal(
    buildStatement({ shifts: TWENTY_HOUR_WEEK, records }).earned.weeklyAllowance,
    40_000,
  );
});

test('a week with a missed shift names its date', () => {
  const records = TWENTY_HOUR_WEEK.slice(1).map(toClosedRecord);
  const [week] = buildStatement({ shifts: TWENTY_HOUR_WEEK, records }).weeks;
  assert.deepEqual([week.status, week.missedDates, week.amount], ['absent', [MONDAY], 0]);
});

test('a week that ends in the next period is listed as deferred', () => {
  const { weeks, earned } = buildStatement({
    shifts: createShifts('2027-03-29', 3, '09:00', '14:00'),
  });
  assert.deepEqual(
    [weeks[0].isDeferred, weeks[0].amount, earned.weeklyAllowance],
    [true, 30_000, 0],
  );
});

test('the last week’s allowance is paid in the period of the last day', () => {
  const shifts = createShifts('2027-03-29', 3, '09:00', '14:00');
  assert.equal(buildStatement({ shifts, endDate: '2027-03-31' }).earned.weeklyAllowance, 30_000);
});

test('two records on one day share the 8-hour limit', () => {
  const shifts = [
    ...createShifts(MONDAY, 1, '07:00', '12:00'),
    ...createShifts(MONDAY, 1, '14:00', '19:00'),
  ];
  assert.equal(buildStatement({ shifts }).earned.overtime, 2 * 5000);
});

test('daily overtime is not counted again as weekly overtime', () => {
  const shifts = createShifts(MONDAY, 6, '09:00', '18:00');
  assert.equal(buildStatement({ shifts }).earned.overtime, (54 - 40) * 5000);
});

test('weekly overtime counts the days before the period', () => {
  const shifts = createShifts('2027-03-29', 6, '09:00', '17:00');
  assert.equal(buildStatement({ shifts, period: APRIL }).earned.overtime, 8 * 5000);
});

test('holiday minutes do not count toward the 40 hours', () => {
  const { earned } = buildStatement({ shifts: createShifts('2027-03-01', 6, '09:00', '17:00') });
  assert.deepEqual([earned.holiday, earned.overtime], [8 * 5000, 0]);
});

test('the law adds nothing at a store with fewer than five employees', () => {
  const shifts = createShifts('2027-03-01', 6, '09:00', '20:00');
  const { earned } = buildStatement({ shifts, storeTerms: createStoreTerms({ fivePlus: false }) });
  assert.equal(earned.payable.gross, earned.gross);
});

test('a new payday starts with one short period after the running one', () => {
  const storeTerms = createStoreTerms({}, { effectiveFrom: MONDAY, payday: 15 });
  const periods = ['2027-03-20', '2027-04-01', '2027-04-15'].map((date) =>
    getPayPeriod(storeTerms, date),
  );
  assert.deepEqual(periods, [
    { from: '2027-03-01', to: '2027-03-31', payDate: '2027-04-01' },
    { from: '2027-04-01', to: '2027-04-14', payDate: '2027-04-15' },
    { from: '2027-04-15', to: '2027-05-14', payDate: '2027-05-15' },
  ]);
});

for (const [title, date, key] of [
  ['a lunar holiday', '2027-09-15', 'chuseok'],
  ['a substitute holiday', '2027-02-09', 'substitute'],
  ['an ordinary Sunday', '2027-03-14', null],
  ['a fixed holiday in an unpublished year', '2090-05-05', 'children'],
]) {
  test(`${title} has the holiday key ${key}`, () => {
    assert.equal(getHolidayKey(date), key);
  });
}
