/** Prefills a correction request and turns its times of day into instants. */
import { CHECK_IN_LEAD_MS } from './attendance.js';
import { getShiftSpan } from './spans.js';
import { DAY_MS, toInstant, toKoreanDate, toKoreanTime } from './time.js';

/**
 * The work that a correction is about.
 * @typedef {object} Subject
 * @property {string} key
 * @property {object} [shift] With `startAt` and `endAt`.
 * @property {object} [record] With `checkIn` and `checkOut` in epoch milliseconds, or null.
 */

/** Unscheduled work whose check failed has neither a shift nor a record. */
export const UNRECORDED_SUBJECT = { key: 'unrecorded' };

function parseRecord(record) {
  const [checkIn, checkOut] = [record.checkIn, record.checkOut].map(
    (iso) => iso && Date.parse(iso),
  );
  return { ...record, checkIn, checkOut };
}

/**
 * @param {object[]} shifts One worker's shifts at one store on one date, as the API gives them.
 * @param {object[]} records Their records there on that date, likewise.
 * @returns {Subject[]}
 */
export function listCorrectionSubjects(shifts, records) {
  const parsedRecords = records.map(parseRecord);
  const scheduled = shifts.map((shift) => ({
    key: shift.id,
    shift: { ...shift, ...getShiftSpan(shift) },
    record: parsedRecords.find((record) => record.shiftId === shift.id),
  }));
  const unscheduled = parsedRecords
    .filter((record) => record.shiftId === null)
    .map((record) => ({ key: record.id, record }));
  return [...scheduled, ...unscheduled, UNRECORDED_SUBJECT];
}

function isSubjectOfCheck({ shift, record }, { checkIn, checkOut }) {
  const isBefore = (instant) => shift && shift.startAt - CHECK_IN_LEAD_MS <= instant;
  if (checkIn) return isBefore(checkIn) && checkIn < shift.endAt;
  return record?.checkIn ? record.checkIn < checkOut : isBefore(checkOut);
}

/** Selects the subject that the ids, or else the instants of a failed check, refer to. */
export function selectInitialSubject(subjects, prefill) {
  const { shiftId, attendanceId, checkIn, checkOut } = prefill;
  const named = subjects.find(
    ({ shift, record }) =>
      (record && record.id === attendanceId) || (shift && shift.id === shiftId),
  );
  if (named) return named;
  if (!checkIn && !checkOut) return subjects[0];
  return subjects.findLast((subject) => isSubjectOfCheck(subject, prefill)) ?? UNRECORDED_SUBJECT;
}

/** The time of an unreviewed automatic check-out says nothing about when the worker left. */
function getRealCheckOut(record) {
  return record?.outMethod === null && !record.edited ? null : record?.checkOut;
}

/** Returns the form's text. A failed check's instant wins over the record, and that over the plan. */
export function getCorrectionDefaults({ shift, record }, failedCheck, now) {
  const plannedEnd = shift && shift.endAt <= now ? shift.endAt : null;
  const checkIn = failedCheck.checkIn ?? record?.checkIn ?? shift?.startAt;
  const checkOut = failedCheck.checkOut ?? getRealCheckOut(record) ?? plannedEnd;
  return {
    checkIn: checkIn ? toKoreanTime(checkIn) : '',
    checkOut: checkOut ? toKoreanTime(checkOut) : '',
    breakMin: (record?.checkIn ? record : shift)?.breakMin ?? 0,
  };
}

function resolveCheckIn({ shift }, date, time) {
  const instant = toInstant(date, time);
  if (!shift) return instant;
  // A check-in at 23:50 for a shift at 00:00, or at 00:30 for one at 22:00, is on an adjacent date.
  const midpoint = (shift.startAt + shift.endAt) / 2;
  return instant + Math.round((midpoint - instant) / DAY_MS) * DAY_MS;
}

function resolveCheckOut(checkIn, time) {
  return getShiftSpan({ date: toKoreanDate(checkIn), start: toKoreanTime(checkIn), end: time })
    .endAt;
}

/** Keeps the seconds of an unchanged time, on which lateness and the check method depend. */
function keepIfUnchanged(storedInstant, time) {
  return storedInstant && toKoreanTime(storedInstant) === time ? storedInstant : null;
}

/** @returns {{ checkIn: number, checkOut: number | null }} */
export function resolveCorrectionInstants(subject, times) {
  const { record } = subject;
  const checkIn =
    keepIfUnchanged(record?.checkIn, times.checkIn) ??
    resolveCheckIn(subject, times.date, times.checkIn);
  if (!times.checkOut) return { checkIn, checkOut: null };
  const checkOut =
    keepIfUnchanged(record?.checkOut, times.checkOut) ?? resolveCheckOut(checkIn, times.checkOut);
  return { checkIn, checkOut };
}
