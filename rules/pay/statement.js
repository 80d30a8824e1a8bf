/** Calculates one membership's itemised pay for a range of dates. */
import { listOverlappingWeeks } from '../payPeriods.js';
import { getRatesOn } from '../rates.js';
import { resolveTerm } from '../terms.js';
import { addDays } from '../time.js';
import { getLineAmounts, listPayLines } from './lines.js';
import { listWeekEntries } from './premiums.js';
import { listSegmentAmounts } from './segments.js';
import { calculatePay } from './totals.js';
import {
  assessWeeklyAllowance,
  isAllowanceExpected,
  toAllowanceSegment,
} from './weeklyAllowance.js';
import { listShiftOutcomes, listWork } from './work.js';

/**
 * Prepares what all of a store's statements for `period` share. Allowance and overtime are judged by
 * whole weeks, so `sourceRange` names the wider range of dates whose shifts and records are required.
 * @param {{ period: { from: string, to: string }, storeTerms: object[], rates: object, now: number }} options
 */
export function createStatementScope({ period: { from, to }, storeTerms, rates, now }) {
  const weeks = listOverlappingWeeks({ from, to });
  // A record opened on the preceding Sunday can cover a touching shift on the first Monday.
  const sourceRange = { from: addDays(weeks[0].from, -1), to: weeks.at(-1).to };
  const ratesRow = getRatesOn(rates, to);
  return { period: { from, to }, weeks, sourceRange, storeTerms, ratesRow, now };
}

function isInRange(date, { from, to }) {
  return from <= date && date <= to;
}

/** An allowance is due on its Sunday, or on the last day of employment if that is in its week. */
function getAllowanceDueDate(week, { endDate }) {
  return endDate !== null && isInRange(endDate, week) ? endDate : week.to;
}

function listPeriodEntries({ period, weeks, storeTerms }, membershipTerms, allWork) {
  const entries = [];
  for (const week of weeks) {
    const weekWork = allWork.filter((work) => isInRange(work.date, week));
    entries.push(...listWeekEntries(weekWork, { membershipTerms, storeTerms }));
  }
  return entries.filter((entry) => isInRange(entry.work.date, period));
}

/** Lists the weeks that have shifts and are not paid in an earlier period. */
function listAllowanceWeeks({ period, weeks }, { membership, membershipTerms }, outcomes) {
  return weeks
    .map((week) => {
      const dueDate = getAllowanceDueDate(week, membership);
      const allowance = assessWeeklyAllowance(
        outcomes.filter(({ shift }) => isInRange(shift.date, week)),
        resolveTerm(membershipTerms, 'hourlyWage', week.to),
      );
      return {
        from: week.from,
        to: week.to,
        dueDate,
        isDeferred: dueDate > period.to,
        ...allowance,
      };
    })
    .filter((week) => week.shiftCount > 0 && week.dueDate >= period.from);
}

/** Adjusts each `amount` in place by at most 1 won, so that the weeks add up to their line. */
function alignWeekAmounts(paidWeeks) {
  listSegmentAmounts(paidWeeks.map(toAllowanceSegment)).forEach((amount, index) => {
    paidWeeks[index].amount = amount;
  });
}

function summarizeUnconfirmedPay(entries) {
  const flagged = entries.filter((entry) => entry.work.isFlagged);
  const { minutes, base, night } = getLineAmounts(listPayLines(flagged, []));
  return { recordCount: flagged.length, minutes, amount: base + night };
}

/**
 * `earned` counts closed records and earned allowances. `expected` adds open records, pending shifts
 * and attainable allowances. A week with `isDeferred` is paid in the next period.
 * @param {object} scope The result of `createStatementScope`.
 * @param {object} source One membership's rows within `scope.sourceRange`.
 * @param {{ id: string, workerId: string, endDate: string | null }} source.membership
 * @param {object[]} source.membershipTerms
 * @param {object[]} source.shifts Published shifts.
 * @param {object[]} source.records Open and closed records, each with its `flagCount`.
 */
export function calculateStatement(scope, source) {
  const { period, ratesRow, now } = scope;
  const { membership, membershipTerms, shifts, records } = source;
  const outcomes = listShiftOutcomes(shifts, records, now);
  const expectedWork = listWork(outcomes, records, now);
  const earnedWork = expectedWork.filter((work) => work.status === 'closed');

  const weeks = listAllowanceWeeks(scope, source, outcomes);
  const expectedWeeks = weeks.filter((week) => !week.isDeferred && isAllowanceExpected(week));
  const earnedWeeks = expectedWeeks.filter((week) => week.status === 'earned');
  alignWeekAmounts(expectedWeeks);

  const insurance = resolveTerm(membershipTerms, 'insurance', period.to);
  const earnedEntries = listPeriodEntries(scope, membershipTerms, earnedWork);
  const hasWorkToCome = expectedWork.length > earnedWork.length;
  const expectedEntries = hasWorkToCome
    ? listPeriodEntries(scope, membershipTerms, expectedWork)
    : earnedEntries;
  const earned = calculatePay(earnedEntries, earnedWeeks, { insurance, ratesRow });
  const expected = calculatePay(expectedEntries, expectedWeeks, { insurance, ratesRow });

  return {
    membershipId: membership.id,
    workerId: membership.workerId,
    from: period.from,
    to: period.to,
    hourlyWage: resolveTerm(membershipTerms, 'hourlyWage', period.to),
    insurance,
    earned: earned.totals,
    expected: expected.totals,
    breakdown: { earned: earned.breakdown, expected: expected.breakdown },
    weeks,
    unconfirmed: summarizeUnconfirmedPay(expectedEntries),
  };
}
