import { countWorkedMinutes } from '../spans.js';
import { MINUTES_PER_HOUR } from '../time.js';
import { REGULAR_DAY_MINUTES, REGULAR_WEEK_MINUTES } from './premiums.js';
import { listSegmentAmounts } from './segments.js';

export const MIN_ALLOWANCE_MINUTES = 15 * MINUTES_PER_HOUR;

/** Hours ÷ 40 × 8 equals 20% of the hours. */
const ALLOWANCE_PERCENT = (100 * REGULAR_DAY_MINUTES) / REGULAR_WEEK_MINUTES;

/** @returns {import('./segments.js').Segment} */
export function toAllowanceSegment({ scheduledMinutes, hourlyWage }) {
  const minutes = Math.min(scheduledMinutes, REGULAR_WEEK_MINUTES);
  return { minutes, hourlyWage, percent: ALLOWANCE_PERCENT };
}

export function isAllowanceExpected({ status }) {
  return status === 'earned' || status === 'attainable';
}

function getAllowanceStatus(scheduledMinutes, outcomes) {
  if (scheduledMinutes < MIN_ALLOWANCE_MINUTES) return 'underHours';
  if (outcomes.some(({ outcome }) => outcome === 'missed')) return 'absent';
  return outcomes.every(({ outcome }) => outcome === 'attended') ? 'earned' : 'attainable';
}

/**
 * @typedef {object} WeeklyAllowance
 * @property {'earned' | 'attainable' | 'underHours' | 'absent'} status
 * @property {number} scheduledMinutes Net of breaks.
 * @property {number} shiftCount
 * @property {number} attendedCount
 * @property {string[]} missedDates
 * @property {number} hourlyWage
 * @property {number} amount 0 unless the status is `earned` or `attainable`.
 */

/**
 * @param {import('./work.js').ShiftOutcome[]} outcomes One membership's shifts in one week.
 * @param {number} hourlyWage The wage in force on that week's Sunday.
 * @returns {WeeklyAllowance}
 */
export function assessWeeklyAllowance(outcomes, hourlyWage) {
  const scheduledMinutes = outcomes.reduce(
    (sum, { shift }) => sum + countWorkedMinutes(shift, shift.breakMin),
    0,
  );
  const status = getAllowanceStatus(scheduledMinutes, outcomes);
  const [amount] = listSegmentAmounts([toAllowanceSegment({ scheduledMinutes, hourlyWage })]);
  const missed = outcomes.filter(({ outcome }) => outcome === 'missed');
  return {
    status,
    scheduledMinutes,
    shiftCount: outcomes.length,
    attendedCount: outcomes.filter(({ outcome }) => outcome === 'attended').length,
    missedDates: [...new Set(missed.map(({ shift }) => shift.date))],
    hourlyWage,
    amount: isAllowanceExpected({ status }) ? amount : 0,
  };
}
