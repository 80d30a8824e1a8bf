import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumBy } from '../pay/money.js';
import { countNightMinutes } from '../pay/premiums.js';
import { sumPayTotals } from '../pay/totals.js';
import { calculateWeekCost } from '../pay/weekCost.js';
import { listWeeklyGross } from '../pay/weeklyGross.js';
import { getPayPeriod } from '../payPeriods.js';
import { countWorkedMinutes } from '../spans.js';
import { addDays, getWeekStart, MINUTE_MS, toInstant, toKoreanTime } from '../time.js';
import { buildStatement, createMembershipTerms, createStoreTerms } from './payFixtures.js';

// The range includes a 28-day month and five public holidays.
const FIRST_DATE = '2027-01-25';
const DAY_COUNT = 70;

const anyDate = fc.nat(DAY_COUNT - 1).map((offset) => addDays(FIRST_DATE, offset));
const anyPayday = fc.integer({ min: 1, max: 31 });
const anyWage = fc.integer({ min: 9000, max: 30_000 });

const anyShift = fc
  .record({
    id: fc.uuid(),
    date: anyDate,
    startMinute: fc.nat(1439),
    lengthMinutes: fc.integer({ min: 1, max: 1439 }),
    breakMin: fc.nat(120),
  })
  .map(({ startMinute, lengthMinutes, ...shift }) => {
    const startAt = toInstant(shift.date) + startMinute * MINUTE_MS;
    return { ...shift, startAt, endAt: startAt + lengthMinutes * MINUTE_MS };
  });

const anyPaydayChanges = fc
  .array(fc.record({ effectiveFrom: anyDate, payday: anyPayday }), { maxLength: 3 })
  .map((changes) => changes.toSorted((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom)));

const anyEmployment = fc.record({
  shifts: fc.uniqueArray(anyShift, { selector: (shift) => shift.id, maxLength: 60, size: 'max' }),
  endDate: fc.option(anyDate),
  storeTerms: fc
    .tuple(anyPayday, anyPaydayChanges)
    .map(([payday, changes]) => createStoreTerms({ payday }, ...changes)),
  membershipTerms: fc
    .tuple(
      fc.record({
        hourlyWage: anyWage,
        insurance: fc.constantFrom('none', 'withholding3_3', 'fourInsurances'),
      }),
      fc.record({ effectiveFrom: anyDate, hourlyWage: anyWage }),
    )
    .map(([initial, change]) => createMembershipTerms(initial, change)),
});

function assertProperty(arbitrary, predicate, numRuns = 100) {
  fc.assert(fc.property(arbitrary, predicate), { seed: 20_270_308, numRuns });
}

function listPeriods(storeTerms) {
  const periods = [getPayPeriod(storeTerms, FIRST_DATE)];
  while (periods.at(-1).to < addDays(FIRST_DATE, DAY_COUNT)) {
    periods.push(getPayPeriod(storeTerms, addDays(periods.at(-1).to, 1)));
  }
  return periods;
}

function listStatements(employment) {
  return listPeriods(employment.storeTerms).map((period) =>
    buildStatement({ ...employment, period }),
  );
}

function sumWorkedMinutes(shifts) {
  return shifts.reduce((sum, shift) => sum + countWorkedMinutes(shift, shift.breakMin), 0);
}

function assertPeriodsPartitionDates(storeTerms) {
  const periods = listPeriods(storeTerms);
  for (let offset = 0; offset < DAY_COUNT; offset += 1) {
    const date = addDays(FIRST_DATE, offset);
    const containing = periods.filter(({ from, to }) => from <= date && date <= to);
    assert.deepEqual(containing, [getPayPeriod(storeTerms, date)]);
  }
}

test('every date is in exactly one period, for every payday and change of payday', () => {
  for (let payday = 1; payday <= 31; payday += 1) {
    assertPeriodsPartitionDates(createStoreTerms({ payday }));
  }
  assertProperty(anyEmployment, ({ storeTerms }) => assertPeriodsPartitionDates(storeTerms));
});

test('every worked minute is paid exactly once', () => {
  assertProperty(anyEmployment, (employment) => {
    const total = sumPayTotals(listStatements(employment).map((statement) => statement.earned));
    assert.equal(total.minutes, sumWorkedMinutes(employment.shifts));
  });
});

test('every week of 15 hours or more is paid exactly once', () => {
  assertProperty(anyEmployment, (employment) => {
    const { shifts } = employment;
    const weekStarts = [...new Set(shifts.map((shift) => getWeekStart(shift.date)))].sort();
    const eligibleWeekStarts = weekStarts.filter(
      (weekStart) =>
        sumWorkedMinutes(shifts.filter(({ date }) => getWeekStart(date) === weekStart)) >= 900,
    );
    const paidWeekStarts = listStatements(employment)
      .flatMap((statement) => statement.weeks)
      .filter((week) => !week.isDeferred && week.amount > 0)
      .map((week) => week.from);
    assert.deepEqual(paidWeekStarts, eligibleWeekStarts);
  });
});

test('period boundaries change no record’s premium minutes', () => {
  assertProperty(anyEmployment, (employment) => {
    const period = { from: FIRST_DATE, to: addDays(FIRST_DATE, DAY_COUNT) };
    assert.deepEqual(
      listStatements(employment).flatMap(({ breakdown }) => breakdown.earned.entries),
      buildStatement({ ...employment, period }).breakdown.earned.entries,
    );
  });
});

test('night minutes never exceed worked minutes', () => {
  assertProperty(anyShift, (shift) => {
    assert.ok(
      countNightMinutes(shift, shift.breakMin) <= countWorkedMinutes(shift, shift.breakMin),
    );
  });
});

test('night minutes equal a minute-by-minute count', () => {
  assertProperty(anyShift, (shift) => {
    let minuteCount = 0;
    for (let instant = shift.startAt; instant < shift.endAt; instant += MINUTE_MS) {
      const time = toKoreanTime(instant);
      if (time >= '22:00' || time < '06:00') minuteCount += 1;
    }
    assert.equal(countNightMinutes(shift, 0), minuteCount);
  });
});

test('the lines and deductions add up to the net', () => {
  assertProperty(anyEmployment, (employment) => {
    const { earned, breakdown } = buildStatement(employment);
    const { lines, deductions, payableDeductions } = breakdown.earned;
    assert.equal(earned.net, sumBy(lines.slice(0, 3), 'amount') - sumBy(deductions, 'amount'));
    assert.equal(earned.payable.net, sumBy(lines, 'amount') - sumBy(payableDeductions, 'amount'));
  });
});

test('each line is the sum of its formulas, rounded once', () => {
  assertProperty(anyEmployment, (employment) => {
    for (const { amount, segments } of buildStatement(employment).breakdown.earned.lines) {
      const scaledSum = segments.reduce(
        (sum, { minutes, hourlyWage, percent }) => sum + minutes * hourlyWage * percent,
        0,
      );
      assert.equal(amount, Math.round(scaledSum / 6000));
    }
  });
});

test('the weeks add up to the allowance line', () => {
  assertProperty(anyEmployment, (employment) => {
    const { weeks, expected } = buildStatement(employment);
    const paidWeeks = weeks.filter((week) => !week.isDeferred);
    assert.equal(sumBy(paidWeeks, 'amount'), expected.weeklyAllowance);
  });
});

test('the weekly chart adds up to the gross', () => {
  assertProperty(anyEmployment, (employment) => {
    const statement = buildStatement(employment);
    const weeks = listWeeklyGross(statement, [statement]);
    assert.equal(sumBy(weeks, 'expected'), statement.expected.gross);
  });
});

test('a planned week costs what working it pays', () => {
  assertProperty(anyEmployment, (employment) => {
    const period = { from: '2027-03-01', to: '2027-03-07' };
    const shifts = employment.shifts.filter(({ date }) => getWeekStart(date) === period.from);
    assert.equal(
      calculateWeekCost({ ...employment, shifts, weekStart: period.from }).total,
      buildStatement({ ...employment, period }).earned.payable.gross,
    );
  });
});

test('the host’s time zone changes no statement', (t) => {
  const hostTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  t.after(() => {
    process.env.TZ = hostTimeZone;
  });
  assertProperty(
    anyEmployment,
    (employment) => {
      process.env.TZ = 'Asia/Seoul';
      const expectedStatements = listStatements(employment);
      for (const timeZone of ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
        process.env.TZ = timeZone;
        assert.deepEqual(listStatements(employment), expectedStatements);
      }
    },
    20,
  );
});
