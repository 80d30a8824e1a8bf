/**
 * The time rules of attendance. All instants are epoch milliseconds. `shifts` are one worker's
 * published shifts (`{ id, storeId, startAt, endAt }`) in start order, and `records` are that
 * worker's records (`{ shiftId, checkIn, checkOut, edited }`).
 */
import { countSpanMinutes, countWorkedMinutes } from './spans.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';

export const CHECK_IN_LEAD_MS = 30 * MINUTE_MS;
export const NO_SHOW_NOTICE_DELAY_MS = 10 * MINUTE_MS;
export const AUTO_CHECK_OUT_DELAY_MS = 2 * HOUR_MS;
export const MAX_UNSCHEDULED_DURATION_MS = 12 * HOUR_MS;
export const MAX_SYNC_DELAY_MS = 10 * MINUTE_MS;
export const MAX_CAPTURE_AGE_MS = 7 * DAY_MS;

const LATE_GRACE_MS = 5 * MINUTE_MS;
const MAX_CHECK_OUT_DELAY_MS = 12 * HOUR_MS;

export function getWindowOpenAt(shift) {
  return shift.startAt - CHECK_IN_LEAD_MS;
}

export function isWindowOpen(shift, instant) {
  return getWindowOpenAt(shift) <= instant && instant < shift.endAt;
}

/** Returns the first late instant. The whole of second 09:05:00 is on time for 09:00. */
export function getLateAt(shiftStartAt) {
  return shiftStartAt + LATE_GRACE_MS + SECOND_MS;
}

export function isLate(shiftStartAt, checkIn) {
  return shiftStartAt !== null && checkIn !== null && checkIn >= getLateAt(shiftStartAt);
}

export function findShiftRecord(records, shift) {
  return records.find((record) => record.shiftId === shift.id);
}

/** False for a missing, absent or voided record. */
export function hasCheckIn(record) {
  return record !== undefined && record.checkIn !== null;
}

/**
 * Returns the shift that a check-in at `instant` is for, or undefined: the earliest one whose window
 * is open and which has no check-in, or else the one that is being worked or can be resumed.
 */
export function selectCheckInShift(shifts, records, instant) {
  const candidates = shifts.filter((shift) => isWindowOpen(shift, instant));
  return (
    candidates.find((shift) => !hasCheckIn(findShiftRecord(records, shift))) ??
    candidates.findLast((shift) => findShiftRecord(records, shift).checkIn <= instant) ??
    candidates[0]
  );
}

/**
 * Returns the shifts that the check-in of `record` covers: its own, and each touching one at that
 * store with neither a check-in nor an edit of its own. Empty for unscheduled work.
 */
export function listCoveredShifts(record, shifts, records) {
  const coveredShifts = shifts.filter((shift) => shift.id === record.shiftId);
  if (coveredShifts.length === 0) return coveredShifts;
  for (const shift of shifts) {
    const previous = coveredShifts.at(-1);
    if (shift.storeId !== previous.storeId || shift.startAt !== previous.endAt) continue;
    const shiftRecord = findShiftRecord(records, shift);
    if (!hasCheckIn(shiftRecord) && !shiftRecord?.edited) coveredShifts.push(shift);
  }
  return coveredShifts;
}

function getExpectedEndAt(record, coveredShifts) {
  if (coveredShifts.length === 0) return record.checkIn + MAX_UNSCHEDULED_DURATION_MS;
  // The owner can move a shift's end to before its check-in.
  return Math.max(coveredShifts.at(-1).endAt, record.checkIn);
}

export function getAutoCheckOutAt(record, coveredShifts) {
  const delayMs = coveredShifts.length === 0 ? 0 : AUTO_CHECK_OUT_DELAY_MS;
  return getExpectedEndAt(record, coveredShifts) + delayMs;
}

/** Returns the last instant at which a real check-out may replace the automatic one. */
export function getCheckOutDeadline(record, coveredShifts) {
  return getExpectedEndAt(record, coveredShifts) + MAX_CHECK_OUT_DELAY_MS;
}

/**
 * Splits the time from `checkIn` to `checkOut` at the start of each further shift that it reached.
 * @returns {Array<{ shift: object | undefined, checkIn: number, checkOut: number }>}
 */
export function splitAtShifts({ checkIn, checkOut }, coveredShifts) {
  const [firstShift, ...laterShifts] = coveredShifts;
  const laterSegments = laterShifts
    .filter((shift) => shift.endAt > checkIn)
    .map((shift) => ({ shift, checkIn: Math.max(shift.startAt, checkIn) }))
    .filter((segment) => countSpanMinutes({ startAt: segment.checkIn, endAt: checkOut }) > 0);
  return [{ shift: firstShift, checkIn }, ...laterSegments].map((segment, index) => ({
    ...segment,
    checkOut: laterSegments[index]?.checkIn ?? checkOut,
  }));
}

/** Returns 0 until the record is closed. */
export function countRecordMinutes({ checkIn, checkOut, breakMin }) {
  if (checkOut === null) return 0;
  return countWorkedMinutes({ startAt: checkIn, endAt: checkOut }, breakMin);
}

/** Voided unscheduled work also has the state `absent`, but no shift was missed. */
export function isAbsence(record) {
  return record.state === 'absent' && record.shiftId !== null;
}

/** Totals records as the API gives them. */
export function summarizeRecords(records) {
  return {
    minutes: records.reduce((total, record) => total + record.minutes, 0),
    days: new Set(records.filter(hasCheckIn).map((record) => record.date)).size,
    people: new Set(records.filter(hasCheckIn).map((record) => record.workerId)).size,
    late: records.filter((record) => record.late).length,
    absent: records.filter(isAbsence).length,
  };
}
