import { REGULAR_WEEK_MINUTES } from '../pay/premiums.js';
import { MINUTES_PER_HOUR } from '../time.js';

/** Typed hours count to four decimals, which is finer than a minute. */
export const HOUR_SCALE = 10_000;

/** 40 h ÷ 8 h. */
export const WORKDAYS_PER_WEEK = 5;

export function capWeeklyHours(weeklyHours) {
  return Math.min(weeklyHours, REGULAR_WEEK_MINUTES / MINUTES_PER_HOUR);
}

/** Returns `hours` × HOUR_SCALE as an integer, so that later products are exact. */
export function scaleHours(hours) {
  return Math.round(hours * HOUR_SCALE);
}

export function convertMinutesToHours(minutes) {
  return scaleHours(minutes / MINUTES_PER_HOUR) / HOUR_SCALE;
}
