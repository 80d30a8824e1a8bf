import { listOverlappingWeeks } from '../payPeriods.js';
import { getLineAmounts, listPayLines } from './lines.js';
import { isAllowanceExpected } from './weeklyAllowance.js';

function sumGrossUntil(lastDate, entries, allowanceWeeks) {
  const { base, night, weeklyAllowance } = getLineAmounts(
    listPayLines(
      entries.filter((entry) => entry.work.date <= lastDate),
      allowanceWeeks.filter((week) => week.dueDate <= lastDate),
    ),
  );
  return base + night + weeklyAllowance;
}

function sumStatementsUntil(lastDate, statements) {
  const sums = { earned: 0, expected: 0 };
  for (const { breakdown, weeks } of statements) {
    const earnedWeeks = weeks.filter((week) => week.status === 'earned');
    const expectedWeeks = weeks.filter(isAllowanceExpected);
    sums.earned += sumGrossUntil(lastDate, breakdown.earned.entries, earnedWeeks);
    sums.expected += sumGrossUntil(lastDate, breakdown.expected.entries, expectedWeeks);
  }
  return sums;
}

/**
 * Splits the gross of a period's statements by week, with the first and last week clipped to the
 * period. Each week is a difference of running totals, so the weeks add up to the gross.
 * @returns {Array<{ from: string, to: string, earned: number, expected: number }>}
 */
export function listWeeklyGross(period, statements) {
  let previousSums = { earned: 0, expected: 0 };
  return listOverlappingWeeks(period).map((week) => {
    const from = week.from > period.from ? week.from : period.from;
    const to = week.to < period.to ? week.to : period.to;
    const sums = sumStatementsUntil(to, statements);
    const earned = sums.earned - previousSums.earned;
    const expected = sums.expected - previousSums.expected;
    previousSums = sums;
    return { from, to, earned, expected };
  });
}
