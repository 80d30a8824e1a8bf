import {
  getAutoCheckOutAt,
  getWindowOpenAt,
  isWindowOpen,
  selectCheckInShift,
} from '@dangbeon/rules/attendance.js';
import { countSpanMinutes } from '@dangbeon/rules/spans.js';
import { isEmployedOn } from '@dangbeon/rules/terms.js';
import { DAY_MS, toKoreanDate } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';
import { findStore } from '../stores/queries.js';
import { closeAutomatically, removeCheckOut, revertAutomaticClose } from './closing.js';
import {
  createUnscheduledRecord,
  isAutoClosed,
  isVoided,
  mergeFlags,
  wasResumedAfter,
} from './records.js';
import { listShiftsCancelledAfter } from './shiftQueries.js';

function assertNoOwnerEdit(hasOwnerEdit) {
  if (hasOwnerEdit) throw new ApiError(409, 'attendance.editedByOwner');
}

function assertNotRecorded(isRecorded) {
  if (isRecorded) throw new ApiError(409, 'attendance.alreadyRecorded');
}

/** True if the check is for work that `record` already holds. */
function isRepeatedCheckIn(timeline, record, shift, check) {
  if (record.storeId !== check.storeId) return false;
  const coveredShifts = timeline.listCoveredShifts(record);
  if (check.at >= (record.checkOut ?? getAutoCheckOutAt(record, coveredShifts))) return false;
  if (shift) return coveredShifts.includes(shift);
  return record.shiftId === null || !check.unscheduled;
}

/** A phone that is offline cannot learn that the shift it checks in to was cancelled afterwards. */
function wasShiftCancelledSince(db, { workerId, storeId, at }) {
  return listShiftsCancelledAfter(db, workerId, toKoreanDate(at - DAY_MS), at).some(
    (shift) => shift.storeId === storeId && isWindowOpen(shift, at),
  );
}

function createNoShiftError(storeShifts, instant) {
  const date = toKoreanDate(instant);
  const nextShift = storeShifts.find((shift) => shift.date === date && shift.startAt > instant);
  if (!nextShift) return new ApiError(422, 'attendance.noShift');
  return new ApiError(422, 'attendance.tooEarly', { opensAt: getWindowOpenAt(nextShift) });
}

function prepareUnscheduledRecord(db, membership, storeShifts, check) {
  if (!check.unscheduled && !wasShiftCancelledSince(db, check)) {
    throw createNoShiftError(storeShifts, check.at);
  }
  const date = toKoreanDate(check.at);
  if (!isEmployedOn(membership, date)) throw new ApiError(422, 'attendance.notEmployed', { date });
  return { ...createUnscheduledRecord(membership, date), flags: ['unscheduled'] };
}

/** Ends `record` at `instant` if the worker had not checked out of it by then. */
function closePreviousRecord(db, timeline, record, instant) {
  if (record.checkOut !== null && record.checkOut <= instant) return;
  const hasRealCheckOut =
    record.checkOut !== null && !timeline.listSegments(record).every(isAutoClosed);
  assertNotRecorded(hasRealCheckOut || wasResumedAfter(record, instant));
  const store = findStore(db, record.storeId);
  closeAutomatically(timeline, store, revertAutomaticClose(timeline, store, record), instant);
}

function resumeRecord(record, instant) {
  const awayMin = record.awayMin + countSpanMinutes({ startAt: record.checkOut, endAt: instant });
  return {
    ...removeCheckOut(record),
    resumedAt: instant,
    awayMin,
    breakMin: Math.max(record.breakMin, awayMin),
    splitFromId: null,
  };
}

/** Returns `record` with the check applied, unsaved. */
function addCheckIn(record, check) {
  if (record.checkIn === null) {
    assertNoOwnerEdit(isVoided(record) && check.at <= record.editedAt);
    return { ...record, checkIn: check.at, inMethod: check.method };
  }
  if (check.at < record.checkIn) {
    // A queued check-in arrived after a later one from another device.
    assertNoOwnerEdit(record.editedAt !== null);
    const resumedAt = record.resumedAt ?? record.checkIn;
    return { ...record, checkIn: check.at, inMethod: check.method, resumedAt };
  }
  assertNotRecorded(record.checkOut === null || check.at < record.checkOut);
  assertNoOwnerEdit(record.checkOutLocked);
  return resumeRecord(record, check.at);
}

/** A check-in that arrives after a later one to another record is closed by that later one. */
function saveCheckedInRecord(timeline, store, record, instant) {
  const nextCheckIn = timeline.getNextCheckIn(record, instant);
  assertNotRecorded(wasResumedAfter(record, nextCheckIn));
  if (record.checkOut !== null || nextCheckIn === Infinity)
    return timeline.saveRecord(store, record);
  return closeAutomatically(timeline, store, record, nextCheckIn);
}

/**
 * Call inside `db.write`.
 * @param {import('./checks.js').VerifiedCheck} check
 * @returns {{ record: object, isRepeat: boolean }}
 */
export function applyCheckIn(db, timeline, { store, membership }, check) {
  const storeShifts = timeline.shifts.filter((shift) => shift.storeId === store.id);
  const shift = selectCheckInShift(storeShifts, timeline.records, check.at);
  const previousRecord = timeline.findLatestRecord(check.at);
  if (previousRecord && isRepeatedCheckIn(timeline, previousRecord, shift, check)) {
    assertNoOwnerEdit(previousRecord.checkOutLocked);
    return { record: previousRecord, isRepeat: true };
  }

  const unscheduledRecord = shift
    ? null
    : prepareUnscheduledRecord(db, membership, storeShifts, check);
  if (previousRecord) closePreviousRecord(db, timeline, previousRecord, check.at);
  const target = unscheduledRecord ?? timeline.getShiftRecord(shift);
  const fields = {
    ...addCheckIn({ ...target, flags: mergeFlags(target.flags, check.flags) }, check),
    offline: target.offline || check.offline,
  };

  return { record: saveCheckedInRecord(timeline, store, fields, check.at), isRepeat: false };
}
