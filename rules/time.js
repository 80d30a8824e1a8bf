/**
 * Korean calendar arithmetic. An instant is epoch milliseconds, a date is `YYYY-MM-DD` and a time is
 * `HH:mm`. Dates and times are UTC+9, which has no daylight saving, so no function here reads the
 * host's time zone.
 */

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_HOUR = 60;
export const DAYS_PER_WEEK = 7;

const KOREAN_OFFSET_MS = 9 * HOUR_MS;

function formatUtcDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function toKoreanDate(instant) {
  return formatUtcDate(instant + KOREAN_OFFSET_MS);
}

export function toKoreanTime(instant) {
  return new Date(instant + KOREAN_OFFSET_MS).toISOString().slice(11, 16);
}

export function toInstant(date, time = '00:00') {
  return Date.parse(`${date}T${time}+09:00`);
}

/** Serializes an instant for the API; null stays null. */
export function toIsoInstant(instant) {
  return instant === null ? null : new Date(instant).toISOString();
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `to` minus `from`, so equal dates give 0. */
export function countDaysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Moves by whole months to `dayOfMonth` (default: that of `date`), clamped to the month's end. */
export function addMonths(date, monthCount, dayOfMonth = Number(date.slice(8))) {
  const [year, month] = date.split('-').map(Number);
  const lastDay = Date.UTC(year, month + monthCount, 0);
  return formatUtcDate(Math.min(Date.UTC(year, month - 1 + monthCount, dayOfMonth), lastDay));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

export function getWeekStart(date) {
  return addDays(date, -getWeekdayIndex(date));
}

export function listWeekDates(weekStart) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

/** The round trip rejects dates such as 02-30, which `Date.parse` rolls over. */
export function isCalendarDate(date) {
  const epochMs = Date.parse(date);
  return !Number.isNaN(epochMs) && formatUtcDate(epochMs) === date;
}

export function getAgeInYears(birthDate, date) {
  const yearDifference = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}
