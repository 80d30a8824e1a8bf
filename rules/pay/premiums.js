/** Counts the minutes that earn the night, overtime and holiday premiums of a 5+ store. */
import { isPublicHoliday } from '../holidays.js';
import { countWorkedMinutes } from '../spans.js';
import { resolveTerm } from '../terms.js';
import { MINUTE_MS, MINUTES_PER_HOUR, toInstant } from '../time.js';

export const REGULAR_DAY_MINUTES = 8 * MINUTES_PER_HOUR;
export const REGULAR_WEEK_MINUTES = 40 * MINUTES_PER_HOUR;

const DAY_MINUTES = 24 * MINUTES_PER_HOUR;
const NIGHT_LENGTH_MINUTES = 8 * MINUTES_PER_HOUR;
const REFERENCE_NIGHT_START = toInstant('1970-01-01', '22:00');

/** Counts the minutes in 22:00–06:00 from REFERENCE_NIGHT_START to `instant`. */
function countNightMinutesUntil(instant) {
  const elapsedMinutes = Math.floor((instant - REFERENCE_NIGHT_START) / MINUTE_MS);
  const dayCount = Math.floor(elapsedMinutes / DAY_MINUTES);
  const remainder = elapsedMinutes - dayCount * DAY_MINUTES;
  return dayCount * NIGHT_LENGTH_MINUTES + Math.min(remainder, NIGHT_LENGTH_MINUTES);
}

/** A break has no set time, so it is subtracted from daytime first and never underpays. */
export function countNightMinutes(span, breakMin) {
  const spanNightMinutes =
    countNightMinutesUntil(span.endAt) - countNightMinutesUntil(span.startAt);
  return Math.min(spanNightMinutes, countWorkedMinutes(span, breakMin));
}

/** Returns how many of `minutes` exceed `limit` when they follow `priorMinutes`. */
function countMinutesOverLimit(priorMinutes, minutes, limit) {
  return Math.min(minutes, Math.max(0, priorMinutes + minutes - limit));
}

/**
 * A span of work with its paid minutes by kind. All of it belongs to `date`.
 * @typedef {object} PayEntry
 * @property {import('./work.js').Work} work
 * @property {number} hourlyWage
 * @property {number} minutes
 * @property {number} nightMinutes
 * @property {number} overtimeMinutes Over 8 h in the day, or else over 40 h in the week.
 * @property {number} holidayMinutes Within the first 8 h of a public holiday.
 * @property {number} holidayOvertimeMinutes After the first 8 h of a public holiday.
 */

/**
 * @param {import('./work.js').Work[]} weekWork One membership's work in one week, in start order.
 * @returns {PayEntry[]}
 */
export function listWeekEntries(weekWork, { membershipTerms, storeTerms }) {
  const entries = [];
  let currentDate = null;
  let dayMinutes = 0;
  let weekRegularMinutes = 0;

  for (const work of weekWork) {
    if (work.date !== currentDate) {
      currentDate = work.date;
      dayMinutes = 0;
    }
    const isHoliday = isPublicHoliday(work.date);
    const minutes = countWorkedMinutes(work, work.breakMin);
    const overDay = countMinutesOverLimit(dayMinutes, minutes, REGULAR_DAY_MINUTES);
    const regularMinutes = isHoliday ? 0 : minutes - overDay;
    const overWeek = countMinutesOverLimit(
      weekRegularMinutes,
      regularMinutes,
      REGULAR_WEEK_MINUTES,
    );
    dayMinutes += minutes;
    weekRegularMinutes += regularMinutes;

    const isFivePlus = resolveTerm(storeTerms, 'fivePlus', work.date);
    entries.push({
      work,
      hourlyWage: resolveTerm(membershipTerms, 'hourlyWage', work.date),
      minutes,
      nightMinutes: isFivePlus ? countNightMinutes(work, work.breakMin) : 0,
      overtimeMinutes: isFivePlus && !isHoliday ? overDay + overWeek : 0,
      holidayMinutes: isFivePlus && isHoliday ? minutes - overDay : 0,
      holidayOvertimeMinutes: isFivePlus && isHoliday ? overDay : 0,
    });
  }
  return entries;
}
