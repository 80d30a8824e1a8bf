import { CHECK_IN_LEAD_MS } from '../attendance.js';
import { suggestBreakMinutes } from '../shiftWarnings.js';
import { MINUTE_MS, toKoreanDate, toKoreanTime } from '../time.js';

const START_STEP_MS = 5 * MINUTE_MS;

/**
 * Returns the hours that a claim at `now` takes, or null if it is too late. A shift that has begun
 * starts up to 30 minutes after the claim, so its taker can check in at once and is not late on the way.
 */
export function getClaimableHours({ date, start, end, breakMin, startAt, endAt }, now) {
  if (now < startAt) return { date, start, end, breakMin };
  const arrivalAt = Math.floor((now + CHECK_IN_LEAD_MS) / START_STEP_MS) * START_STEP_MS;
  if (arrivalAt >= endAt) return null;
  const hours = { date: toKoreanDate(arrivalAt), start: toKoreanTime(arrivalAt), end };
  return { ...hours, breakMin: Math.min(breakMin, suggestBreakMinutes(hours)) };
}
