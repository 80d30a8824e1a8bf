import { findShiftRecord, getWindowOpenAt } from './attendance.js';
import { getShiftSpan } from './spans.js';

function areTouching(earlierShift, laterShift) {
  return earlierShift.storeId === laterShift.storeId && earlierShift.endAt === laterShift.startAt;
}

/**
 * Lists a worker's future reminders in time order: when a shift's check-in window opens, and when
 * the shift ends. Touching shifts are worked on one check-in, so they are reminded as one.
 * @param {{ shifts: object[], records: object[] }} duty The response of `GET /me/duty`.
 * @returns {Array<{ kind: 'start' | 'end', at: number, shift: object }>}
 */
export function listShiftReminders(duty, now) {
  const shifts = duty.shifts.map((shift) => ({ ...shift, ...getShiftSpan(shift) }));
  const getState = (shift) => findShiftRecord(duty.records, shift)?.state ?? 'notYet';
  const unfinishedShifts = shifts.filter((shift) =>
    ['notYet', 'working'].includes(getState(shift)),
  );

  const startReminders = unfinishedShifts
    .filter((shift) => getState(shift) === 'notYet')
    .filter((shift) => !unfinishedShifts.some((other) => areTouching(other, shift)))
    .map((shift) => ({ kind: 'start', at: getWindowOpenAt(shift), shift }));
  const endReminders = unfinishedShifts
    .filter((shift) => !unfinishedShifts.some((other) => areTouching(shift, other)))
    .map((shift) => ({ kind: 'end', at: shift.endAt, shift }));

  return [...startReminders, ...endReminders]
    .filter((reminder) => reminder.at > now)
    .sort((first, second) => first.at - second.at);
}
