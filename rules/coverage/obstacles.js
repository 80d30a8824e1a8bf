import { isAvailableFor } from '../availability.js';
import { HOUR_LIMITS, isMinorOn, sumShiftMinutes, touchesNightHours } from '../shiftWarnings.js';
import { doSpansOverlap } from '../spans.js';
import { isEmployedOn } from '../terms.js';
import { HOUR_MS, MINUTES_PER_HOUR } from '../time.js';

/**
 * A member of staff, as seen from one store in one week.
 * @typedef {object} Candidate
 * @property {string} workerId
 * @property {string} startDate
 * @property {string | null} endDate
 * @property {string | null} hourMask
 * @property {number | null} targetHours The weekly hours that they ask for at this store.
 * @property {string[]} leaveDates
 * @property {{ weekMinutes: number, dayMinutes: number, allowsNight: boolean }} limits
 * @property {object[]} weekShifts Their shifts at this store in this week, which count as hours.
 * @property {object[]} nearbyShifts Their shifts at every store in and next to this week.
 */

export const MIN_REST_HOURS = 11;

/** Shifts of one date that stretch over more than this count as two working days. */
const MAX_WORKING_DAY_HOURS = 16;

function isRestTooShort(first, second) {
  const gapMs = Math.max(first.startAt, second.startAt) - Math.min(first.endAt, second.endAt);
  const extentMs = Math.max(first.endAt, second.endAt) - Math.min(first.startAt, second.startAt);
  const isOneWorkingDay = first.date === second.date && extentMs <= MAX_WORKING_DAY_HOURS * HOUR_MS;
  return !isOneWorkingDay && gapMs < MIN_REST_HOURS * HOUR_MS;
}

/** True if auto-fill may not give both shifts to one person. */
export function doShiftsConflict(first, second) {
  return doSpansOverlap(first, second) || isRestTooShort(first, second);
}

/** The planner's hour limits for one week. Someone who turns 18 during it counts as a minor. */
export function getHourLimits({ birthDate, fivePlus, weekStart }) {
  const isMinor = isMinorOn(birthDate, weekStart);
  const adultWeekHours = fivePlus ? HOUR_LIMITS.fivePlusWeekly : Infinity;
  return {
    weekMinutes: (isMinor ? HOUR_LIMITS.minorWeekly : adultWeekHours) * MINUTES_PER_HOUR,
    dayMinutes: (isMinor ? HOUR_LIMITS.minorDaily : Infinity) * MINUTES_PER_HOUR,
    allowsNight: !isMinor,
  };
}

function findExceededLimit({ limits, weekShifts }, shift) {
  const shifts = [...weekShifts, shift];
  const dayShifts = shifts.filter((other) => other.date === shift.date);
  if (!limits.allowsNight && touchesNightHours(shift)) return 'nightLimit';
  if (sumShiftMinutes(dayShifts) > limits.dayMinutes) return 'dayLimit';
  if (sumShiftMinutes(shifts) > limits.weekMinutes) return 'weekLimit';
  return null;
}

/** Returns the code of what forbids the candidate to take `shift` even by choice, or null. */
export function findClaimObstacle(candidate, shift) {
  if (!isEmployedOn(candidate, shift.date)) return 'notEmployed';
  if (candidate.leaveDates.includes(shift.date)) return 'leave';
  if (candidate.nearbyShifts.some((other) => doSpansOverlap(other, shift))) return 'overlap';
  return findExceededLimit(candidate, shift);
}

/** Free staff are those who are told about an open shift. */
export function isFreeFor(candidate, shift) {
  return isAvailableFor(candidate.hourMask, shift) && findClaimObstacle(candidate, shift) === null;
}

/** Returns the code of what forbids auto-fill to give `shift` to the candidate, or null. */
export function findAutoFillObstacle(candidate, shift) {
  if (!isAvailableFor(candidate.hourMask, shift)) return 'unavailable';
  const lacksRest = candidate.nearbyShifts.some((other) => isRestTooShort(other, shift));
  return findClaimObstacle(candidate, shift) ?? (lacksRest ? 'rest' : null);
}

/** Returns a copy of the candidate who also works `shifts`. */
export function addCandidateShifts(candidate, shifts) {
  return {
    ...candidate,
    weekShifts: [...candidate.weekShifts, ...shifts],
    nearbyShifts: [...candidate.nearbyShifts, ...shifts],
  };
}
