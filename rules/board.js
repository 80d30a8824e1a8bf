/** Derives today's attendance board. Shifts and records are as in `attendance.js`, with `date`. */
import {
  findShiftRecord,
  getLateAt,
  getWindowOpenAt,
  hasCheckIn,
  isLate,
  isWindowOpen,
  listCoveredShifts,
} from './attendance.js';
import { addDays, toInstant, toKoreanDate } from './time.js';

/**
 * @typedef {object} Entry One stretch of a worker's day.
 * @property {'notYet' | 'working' | 'late' | 'left' | 'absent' | 'off'} status
 * @property {object} [shift] Touching shifts that are being worked appear as one.
 * @property {object} [record]
 */

function isEntryLate({ shift, record }) {
  return isLate(shift?.startAt ?? null, record?.checkIn ?? null);
}

function getEntryStartAt({ shift, record }) {
  return record?.checkIn ?? shift.startAt;
}

function createOpenEntry(record, coveredShifts) {
  const shift = coveredShifts[0] && { ...coveredShifts[0], endAt: coveredShifts.at(-1).endAt };
  return { status: isEntryLate({ shift, record }) ? 'late' : 'working', shift, record };
}

function createShiftEntry(shift, record, now) {
  if (hasCheckIn(record)) return { status: 'left', shift, record };
  return { status: now < shift.endAt ? 'notYet' : 'absent', shift, record };
}

/** Today includes last night's shift until it ends, and an open record of any date. */
function listTodayEntries(shifts, records, now, today) {
  const activeRecord = records.find((record) => record.state === 'working');
  const coveredShifts = activeRecord ? listCoveredShifts(activeRecord, shifts, records) : [];
  const shiftEntries = shifts
    .filter((shift) => shift.date === today || (shift.date < today && now < shift.endAt))
    .filter((shift) => !coveredShifts.includes(shift))
    .map((shift) => createShiftEntry(shift, findShiftRecord(records, shift), now));
  const unscheduledEntries = records
    .filter((record) => record.shiftId === null && record.state === 'left' && record.date === today)
    .map((record) => ({ status: 'left', record }));
  const openEntries = activeRecord ? [createOpenEntry(activeRecord, coveredShifts)] : [];
  return [...shiftEntries, ...unscheduledEntries, ...openEntries].sort(
    (first, second) => getEntryStartAt(first) - getEntryStartAt(second),
  );
}

/** A worker who checked out of last night's shift shows as Left, though it counts for yesterday. */
function findOvernightEntry(shifts, records, today) {
  const record = records.findLast(
    ({ checkOut, outMethod }) => outMethod !== null && checkOut >= toInstant(today),
  );
  if (!record) return undefined;
  return { status: 'left', shift: shifts.find((shift) => shift.id === record.shiftId), record };
}

/** Last night's shift once it has ended. It is in none of today's counts. */
function findLastNightEntry(shifts, records, now, today) {
  const shift = shifts.find(
    ({ date, endAt }) => date < today && toInstant(today) <= endAt && endAt <= now,
  );
  return shift && createShiftEntry(shift, findShiftRecord(records, shift), now);
}

function buildRow({ member, shifts, records }, now, today) {
  const entries = listTodayEntries(shifts, records, now, today);
  const upcomingEntries = entries.filter((entry) => entry.status === 'notYet');
  const currentEntry =
    entries.find((entry) => entry.record?.state === 'working') ??
    upcomingEntries.find((entry) => isWindowOpen(entry.shift, now)) ??
    entries.findLast((entry) => entry.status !== 'notYet') ??
    upcomingEntries[0] ??
    findOvernightEntry(shifts, records, today);
  const isIdle = currentEntry === undefined || currentEntry.status === 'notYet';
  return {
    member,
    status: 'off',
    ...currentEntry,
    nextShift: upcomingEntries.find((entry) => entry !== currentEntry)?.shift,
    lastNight: isIdle ? findLastNightEntry(shifts, records, now, today) : undefined,
    isOverdue: currentEntry?.status === 'notYet' && isLate(currentEntry.shift.startAt, now),
    wasLate: entries.some(isEntryLate),
    wasAbsent: entries.some((entry) => entry.status === 'absent'),
  };
}

function getNextChangeAt(shifts, now, today) {
  return shifts
    .flatMap((shift) => [getWindowOpenAt(shift), getLateAt(shift.startAt), shift.endAt])
    .filter((instant) => instant > now)
    .reduce((earliest, instant) => Math.min(earliest, instant), toInstant(addDays(today, 1)));
}

/**
 * @param {Array<{ member: object, shifts: object[], records: object[] }>} staff
 * @returns {{ rows: object[], counts: object, changesAt: number }} `counts` are of people.
 *   `changesAt` is the next instant at which the result can change without a check.
 */
export function buildBoard(staff, now) {
  const today = toKoreanDate(now);
  const rows = staff.map((person) => buildRow(person, now, today));
  const countRows = (predicate) => rows.filter(predicate).length;
  const shifts = staff.flatMap((person) => person.shifts);
  return {
    rows,
    counts: {
      onDuty: countRows((row) => row.record?.state === 'working'),
      late: countRows((row) => row.wasLate),
      absent: countRows((row) => row.wasAbsent),
    },
    changesAt: getNextChangeAt(shifts, now, today),
  };
}
