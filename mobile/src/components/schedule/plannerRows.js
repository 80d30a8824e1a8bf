import { getDayAvailability, isAvailableFor } from '@dangbeon/rules/availability.js';
import { listShiftWarnings } from '@dangbeon/rules/shiftWarnings.js';
import { isEmployedOn } from '@dangbeon/rules/terms.js';
import { getWeekdayIndex } from '@dangbeon/rules/time.js';

const CELL_STATE_BY_AVAILABILITY = { full: 'free', partial: 'partial', none: 'unavailable' };

/** Open shifts may go to different people, so each is judged alone. */
export function listLegalWarnings(row, shifts, fivePlus) {
  if (row.workerId === null) {
    return shifts.flatMap((shift) => listShiftWarnings({ shifts: [shift], fivePlus }));
  }
  const { birthDate, leaveDates } = row;
  return listShiftWarnings({ shifts, fivePlus, birthDate, leaveDates });
}

function addWarnings(row, fivePlus) {
  const availabilityWarnings = row.shifts
    .filter((shift) => !isAvailableFor(row.hourMask, shift))
    .map((shift) => ({ code: 'unavailable', date: shift.date, shiftIds: [shift.id] }));
  const warnings = [...listLegalWarnings(row, row.shifts, fivePlus), ...availabilityWarnings];
  return { ...row, warnings };
}

/** Returns the row of open shifts and then a row per person, each with its `warnings`. */
export function buildPlannerRows(week, availability, t) {
  if (week.staff.length === 0 && week.openShifts.length === 0) return [];
  const hourMasks = new Map(availability.map(({ workerId, hourMask }) => [workerId, hourMask]));
  const openRow = {
    id: 'open',
    workerId: null,
    name: t('schedule.openRow'),
    shifts: week.openShifts,
  };
  const staffRows = week.staff.map((person) => ({
    ...person,
    id: person.membershipId,
    name: person.name ?? t('account.erasedName.worker'),
    hourMask: hourMasks.get(person.workerId),
  }));
  return [openRow, ...staffRows].map((row) => addWarnings(row, week.fivePlus));
}

export function canTakeShiftOn(row, date) {
  return row.workerId === null || (row.status === 'active' && isEmployedOn(row, date));
}

/** Returns the `state` of an EmptyCell. */
export function getEmptyCellState(row, date) {
  if (!canTakeShiftOn(row, date)) return 'blank';
  if (row.leaveDates?.includes(date)) return 'leave';
  return CELL_STATE_BY_AVAILABILITY[getDayAvailability(row.hourMask, getWeekdayIndex(date))];
}

export function listDrafts(rows) {
  return rows.flatMap((row) => row.shifts).filter((shift) => shift.status === 'draft');
}
