/** Limits of the Labor Standards Act. The planner warns about them and never blocks a shift. */
import { countSpanMinutes, countWorkedMinutes, getShiftSpan } from './spans.js';
import { getAgeInYears, MINUTES_PER_HOUR } from './time.js';

export const HOUR_LIMITS = { fivePlusWeekly: 52, minorWeekly: 35, minorDaily: 7 };

const ADULT_AGE = 18;
const NIGHT_START = '22:00';
const NIGHT_END = '06:00';
const SHORT_BREAK = { workHours: 4, breakMin: 30 };
const LONG_BREAK = { workHours: 8, breakMin: 60 };

/** A person without a birth date counts as an adult. */
export function isMinorOn(birthDate, date) {
  return Boolean(birthDate) && getAgeInYears(birthDate, date) < ADULT_AGE;
}

export function touchesNightHours({ start, end }) {
  return end < start || start < NIGHT_END || end > NIGHT_START;
}

/** Sums the shifts' minutes net of breaks. */
export function sumShiftMinutes(shifts) {
  return shifts.reduce(
    (total, shift) => total + countWorkedMinutes(getShiftSpan(shift), shift.breakMin),
    0,
  );
}

function getRequiredBreakMinutes(workedMinutes) {
  if (workedMinutes >= LONG_BREAK.workHours * MINUTES_PER_HOUR) return LONG_BREAK.breakMin;
  return workedMinutes > SHORT_BREAK.workHours * MINUTES_PER_HOUR ? SHORT_BREAK.breakMin : 0;
}

/** Returns the shortest of the usual breaks (0, 30 or 60 minutes) that raises no warning. */
export function suggestBreakMinutes(shift) {
  const spanMinutes = countSpanMinutes(getShiftSpan(shift));
  return [0, SHORT_BREAK.breakMin, LONG_BREAK.breakMin].find(
    (breakMin) => breakMin >= getRequiredBreakMinutes(spanMinutes - breakMin),
  );
}

function listLimitWarnings(shifts, warning) {
  const minutes = sumShiftMinutes(shifts);
  if (minutes <= warning.limitHours * MINUTES_PER_HOUR) return [];
  return [{ ...warning, minutes, shiftIds: shifts.map((shift) => shift.id) }];
}

function listWeeklyWarnings(shifts, minorShifts, fivePlus) {
  return [
    ...listLimitWarnings(fivePlus ? shifts : [], {
      code: 'weeklyHours',
      limitHours: HOUR_LIMITS.fivePlusWeekly,
    }),
    ...listLimitWarnings(minorShifts, {
      code: 'minorWeeklyHours',
      limitHours: HOUR_LIMITS.minorWeekly,
    }),
  ];
}

function listDailyWarnings(minorShifts) {
  const dates = new Set(minorShifts.map((shift) => shift.date));
  return [...dates].flatMap((date) =>
    listLimitWarnings(
      minorShifts.filter((shift) => shift.date === date),
      { code: 'minorDailyHours', limitHours: HOUR_LIMITS.minorDaily, date },
    ),
  );
}

function listSingleShiftWarnings(shift, birthDate, leaveDates) {
  const subject = { date: shift.date, shiftIds: [shift.id] };
  const warnings = [];
  if (shift.breakMin < getRequiredBreakMinutes(sumShiftMinutes([shift]))) {
    warnings.push({ code: 'shortBreak', requiredBreakMin: suggestBreakMinutes(shift), ...subject });
  }
  if (isMinorOn(birthDate, shift.date) && touchesNightHours(shift)) {
    warnings.push({ code: 'minorNight', ...subject });
  }
  if (leaveDates.includes(shift.date)) warnings.push({ code: 'onLeave', ...subject });
  return warnings;
}

/**
 * @param {object} week
 * @param {object[]} week.shifts One person's drafts and published shifts at one store in one week.
 * @param {string[]} [week.leaveDates] That person's days of confirmed leave.
 * @returns {Array<{ code: string, shiftIds: string[], date?: string }>} A warning about the whole
 *   week has no `date`.
 */
export function listShiftWarnings({ shifts, fivePlus, birthDate = null, leaveDates = [] }) {
  const minorShifts = shifts.filter((shift) => isMinorOn(birthDate, shift.date));
  return [
    ...listWeeklyWarnings(shifts, minorShifts, fivePlus),
    ...listDailyWarnings(minorShifts),
    ...shifts.flatMap((shift) => listSingleShiftWarnings(shift, birthDate, leaveDates)),
  ];
}
