import { INITIAL_TERMS_DATE } from './terms.js';
import { addDays, addMonths, DAYS_PER_WEEK, getWeekStart } from './time.js';

/** @typedef {{ from: string, to: string, payDate: string }} PayPeriod Both ends are inclusive. */

/** Returns the latest occurrence of `payday` on or before `date`. */
function getLatestPayDate(payday, date) {
  const payDateThisMonth = addMonths(date, 0, payday);
  return payDateThisMonth <= date ? payDateThisMonth : addMonths(date, -1, payday);
}

/** @param {Array<{ from: string, payday: number }>} cycles Each `from` is the start of a period. */
function findPeriod(cycles, date) {
  const cycle = cycles.findLast(({ from }) => from <= date);
  const latestPayDate = getLatestPayDate(cycle.payday, date);
  const payDate = addMonths(latestPayDate, 1, cycle.payday);
  const from = latestPayDate < cycle.from ? cycle.from : latestPayDate;
  return { from, to: addDays(payDate, -1), payDate };
}

/**
 * Returns the pay period that contains `date`. A new payday never alters a running period: it applies
 * from the first period that starts on or after its `effectiveFrom`, and that period is short.
 * @param {Array<{ effectiveFrom: string, payday: number | null }>} storeTerms Ascending.
 * @returns {PayPeriod}
 */
export function getPayPeriod(storeTerms, date) {
  const [initial, ...changes] = storeTerms.filter((term) => term.payday !== null);
  const cycles = [{ from: INITIAL_TERMS_DATE, payday: initial.payday }];
  for (const { effectiveFrom, payday } of changes) {
    const runningPeriod = findPeriod(cycles, addDays(effectiveFrom, -1));
    cycles.push({ from: runningPeriod.payDate, payday });
  }
  return findPeriod(cycles, date);
}

/** Lists the Monday–Sunday weeks that contain any of the dates `from` through `to`. */
export function listOverlappingWeeks({ from, to }) {
  const weeks = [];
  for (let monday = getWeekStart(from); monday <= to; monday = addDays(monday, DAYS_PER_WEEK)) {
    weeks.push({ from: monday, to: addDays(monday, DAYS_PER_WEEK - 1) });
  }
  return weeks;
}
