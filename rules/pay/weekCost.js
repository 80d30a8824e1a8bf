import { resolveTerm } from '../terms.js';
import { addDays, DAYS_PER_WEEK } from '../time.js';
import { getLineAmounts, listPayLines } from './lines.js';
import { sumBy } from './money.js';
import { listWeekEntries } from './premiums.js';
import { assessWeeklyAllowance, isAllowanceExpected } from './weeklyAllowance.js';
import { compareByStart } from './work.js';

/**
 * Returns one person's pay before deductions if they work exactly `shifts` in that week.
 * @param {object} options
 * @param {Array<{ date: string, startAt: number, endAt: number, breakMin: number }>} options.shifts
 * @returns {{ minutes: number, base: number, night: number, weeklyAllowance: number,
 *   overtime: number, holiday: number, total: number }}
 */
export function calculateWeekCost({ weekStart, shifts, membershipTerms, storeTerms }) {
  const sortedShifts = [...shifts].sort(compareByStart);
  const entries = listWeekEntries(sortedShifts, { membershipTerms, storeTerms });
  const allowance = assessWeeklyAllowance(
    shifts.map((shift) => ({ shift, outcome: 'pending' })),
    resolveTerm(membershipTerms, 'hourlyWage', addDays(weekStart, DAYS_PER_WEEK - 1)),
  );
  const lines = listPayLines(entries, isAllowanceExpected(allowance) ? [allowance] : []);
  return { total: sumBy(lines, 'amount'), ...getLineAmounts(lines) };
}
