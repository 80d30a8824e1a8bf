/** What a worker can do now, derived on the phone from cached data and its unsent checks. */
import {
  findShiftRecord,
  getAutoCheckOutAt,
  getCheckOutDeadline,
  hasCheckIn,
  isWindowOpen,
  listCoveredShifts,
  selectCheckInShift,
  splitAtShifts,
} from './attendance.js';
import { toKoreanDate } from './time.js';

/**
 * @typedef {object} Duty
 * @property {string} storeId
 * @property {object[]} shifts Empty for unscheduled work; several for touching shifts being worked.
 * @property {object} [record]
 * @property {'upcoming' | 'due' | 'working' | 'left' | 'autoClosed' | 'absent'} status
 * @property {'in' | 'out' | null} nextKind The check that the server would accept now.
 */

function isOpen(record) {
  return record.checkIn !== null && record.checkOut === null;
}

function createLocalRecord(storeId, shift, fields) {
  const state = fields.checkOut ? 'left' : 'working';
  return { storeId, shiftId: shift?.id ?? null, state, checkOut: null, outMethod: null, ...fields };
}

function closeOpenRecord(shifts, records, checkOut, outMethod) {
  const workingRecord = records.find(isOpen);
  if (!workingRecord) return records;
  const coveredShifts = listCoveredShifts(workingRecord, shifts, records);
  const segments = splitAtShifts({ checkIn: workingRecord.checkIn, checkOut }, coveredShifts).map(
    ({ shift, ...times }) =>
      createLocalRecord(workingRecord.storeId, shift, { ...times, outMethod }),
  );
  // Lookups take the first record of a shift, so the segments shadow stale absences.
  return [...segments, ...records.filter((record) => record !== workingRecord)];
}

/** The server's automatic check-out gives way to a real one, so it counts as open here. */
function reopenAutoClosedRecord(records, storeId) {
  const [latest] = records
    .filter(hasCheckIn)
    .sort((first, second) => second.checkIn - first.checkIn);
  if (latest?.storeId !== storeId || latest.outMethod !== null || latest.edited) return records;
  return records.map((record) => (record === latest ? { ...record, checkOut: null } : record));
}

function applyUnsentCheck(shifts, records, { storeId, kind, capturedAt, proof }) {
  if (kind === 'out') {
    return closeOpenRecord(
      shifts,
      reopenAutoClosedRecord(records, storeId),
      capturedAt,
      proof.method,
    );
  }
  const storeShifts = shifts.filter((shift) => shift.storeId === storeId);
  const shift = selectCheckInShift(storeShifts, records, capturedAt);
  const workingRecord = records.find(isOpen);
  // The socket can report the record before the response removes its check from the queue.
  if (workingRecord?.storeId === storeId && workingRecord.shiftId === (shift?.id ?? null))
    return records;

  const closedRecords = closeOpenRecord(shifts, records, capturedAt, null);
  const previous = shift && findShiftRecord(closedRecords, shift);
  const record = createLocalRecord(storeId, shift, { checkIn: previous?.checkIn ?? capturedAt });
  return [record, ...closedRecords.filter((other) => other !== previous)];
}

/** Returns the records as they will be once the server has `unsentChecks`. */
export function applyUnsentChecks({ shifts, records: storedRecords }, unsentChecks) {
  let records = storedRecords;
  for (const check of unsentChecks) records = applyUnsentCheck(shifts, records, check);
  return records;
}

function describeRecordDuty(record, shifts, records, now) {
  const coveredShifts = listCoveredShifts(record, shifts, records);
  const duty = {
    storeId: record.storeId,
    record,
    shifts: isOpen(record) ? coveredShifts : coveredShifts.slice(0, 1),
  };
  if (isOpen(record) && now < getAutoCheckOutAt(record, coveredShifts)) {
    return { ...duty, status: 'working', nextKind: 'out' };
  }
  const isLatest = records.every((other) => !hasCheckIn(other) || other.checkIn <= record.checkIn);
  if (isOpen(record) || (record.outMethod === null && !record.edited)) {
    const canCheckOut = isLatest && now <= getCheckOutDeadline(record, coveredShifts);
    return { ...duty, status: 'autoClosed', nextKind: canCheckOut ? 'out' : null };
  }
  const storeShifts = shifts.filter((shift) => shift.storeId === record.storeId);
  const canResume =
    !record.edited && selectCheckInShift(storeShifts, records, now)?.id === record.shiftId;
  return { ...duty, status: 'left', nextKind: canResume ? 'in' : null };
}

function describeShiftDuty(shift, now) {
  const duty = { storeId: shift.storeId, shifts: [shift] };
  if (isWindowOpen(shift, now)) return { ...duty, status: 'due', nextKind: 'in' };
  return { ...duty, status: now < shift.endAt ? 'upcoming' : 'absent', nextKind: null };
}

export function getDutyStartAt(duty) {
  return duty.shifts[0]?.startAt ?? duty.record.checkIn;
}

/** A duty that is over belongs to the day on which it ended, so that a night shift shows next morning. */
function isDutyOn(duty, date) {
  const endedAt = duty.status === 'absent' ? duty.shifts[0].endAt : duty.record?.checkOut;
  return toKoreanDate(endedAt ?? getDutyStartAt(duty)) === date;
}

/**
 * Lists today's duties in start order, with those of other days that can still take a check.
 * @param {{ shifts: object[], records: object[], unsentChecks: object[] }} data Instants in epoch ms.
 * @returns {Duty[]}
 */
export function listDuties({ shifts, records: storedRecords, unsentChecks }, now) {
  const records = applyUnsentChecks({ shifts, records: storedRecords }, unsentChecks);

  const recordDuties = records
    .filter(hasCheckIn)
    .map((record) => describeRecordDuty(record, shifts, records, now));
  const attendedShifts = recordDuties.flatMap((duty) => duty.shifts);
  const shiftDuties = shifts
    .filter((shift) => !attendedShifts.includes(shift))
    .map((shift) => describeShiftDuty(shift, now));

  return [...recordDuties, ...shiftDuties]
    .filter((duty) => duty.nextKind !== null || isDutyOn(duty, toKoreanDate(now)))
    .sort((first, second) => getDutyStartAt(first) - getDutyStartAt(second));
}
