/**
 * An `hourMask` has one character per hour of the week from Monday 00:00, `1` where the worker is
 * available. A null or undefined mask is unset, which means always available.
 */
import { DAYS_PER_WEEK, getWeekdayIndex, MINUTES_PER_HOUR } from './time.js';

export const HOURS_PER_DAY = 24;
export const HOURS_PER_WEEK = DAYS_PER_WEEK * HOURS_PER_DAY;
export const WEEKDAY_INDEXES = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index);
export const FULL_HOUR_MASK = '1'.repeat(HOURS_PER_WEEK);

function toFractionalHour(time) {
  return Number(time.slice(0, 2)) + Number(time.slice(3)) / MINUTES_PER_HOUR;
}

function getDayMask(hourMask, weekdayIndex) {
  const offset = weekdayIndex * HOURS_PER_DAY;
  return (hourMask ?? FULL_HOUR_MASK).slice(offset, offset + HOURS_PER_DAY);
}

/** Formats 0 through 24 as `HH:00`. */
export function formatHour(hour) {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** An `hour` of 24 or more is on the next day, and Sunday wraps to Monday. */
export function isHourAvailable(hourMask, weekdayIndex, hour) {
  const index = (weekdayIndex * HOURS_PER_DAY + hour) % HOURS_PER_WEEK;
  return (hourMask ?? FULL_HOUR_MASK)[index] === '1';
}

/** True if every hour that the shift touches is available. */
export function isAvailableFor(hourMask, { date, start, end }) {
  if (!hourMask) return true;
  const weekdayIndex = getWeekdayIndex(date);
  const endHour = toFractionalHour(end) + (end < start ? HOURS_PER_DAY : 0);
  for (let hour = Math.floor(toFractionalHour(start)); hour < endHour; hour += 1) {
    if (!isHourAvailable(hourMask, weekdayIndex, hour)) return false;
  }
  return true;
}

/** @returns {'full' | 'partial' | 'none'} */
export function getDayAvailability(hourMask, weekdayIndex) {
  const dayMask = getDayMask(hourMask, weekdayIndex);
  if (!dayMask.includes('0')) return 'full';
  return dayMask.includes('1') ? 'partial' : 'none';
}

/** Lists a weekday's available hours as `{ start, end }`; the last `end` can be `24:00`. */
export function listAvailableRanges(hourMask, weekdayIndex) {
  return [...getDayMask(hourMask, weekdayIndex).matchAll(/1+/g)].map((match) => ({
    start: formatHour(match.index),
    end: formatHour(match.index + match[0].length),
  }));
}

/** Returns the mask with a weekday's hours from `fromHour` up to `toHour` set to `isAvailable`. */
export function setHours(hourMask, { weekdayIndex, fromHour, toHour }, isAvailable) {
  const offset = weekdayIndex * HOURS_PER_DAY;
  return [...hourMask].fill(isAvailable ? '1' : '0', offset + fromHour, offset + toHour).join('');
}

/** Returns the mask with the hours of `sourceIndex` on each weekday of `targetIndexes`. */
export function copyDayHours(hourMask, sourceIndex, targetIndexes) {
  return WEEKDAY_INDEXES.map((weekdayIndex) =>
    getDayMask(hourMask, targetIndexes.includes(weekdayIndex) ? sourceIndex : weekdayIndex),
  ).join('');
}
