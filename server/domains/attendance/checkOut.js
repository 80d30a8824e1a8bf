import { getAutoCheckOutAt, getCheckOutDeadline } from '@dangbeon/rules/attendance.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';
import { revertAutomaticClose, saveClosedRecord } from './closing.js';
import { isAutoClosed, isVoided, mergeFlags, wasResumedAfter } from './records.js';

function createNothingOpenError(timeline, { storeId, at }) {
  const wasVoided = timeline.records.some(
    (record) => record.storeId === storeId && record.date === toKoreanDate(at) && isVoided(record),
  );
  return wasVoided
    ? new ApiError(409, 'attendance.editedByOwner')
    : new ApiError(422, 'attendance.notCheckedIn');
}

/**
 * Call inside `db.write`. Closes the open record, or replaces an unreviewed automatic check-out.
 * @param {import('./checks.js').VerifiedCheck} check
 * @returns {object} The record that ends at the check.
 */
export function applyCheckOut(timeline, store, check) {
  const latestRecord = timeline.findLatestRecord(check.at);
  if (latestRecord?.storeId !== store.id) throw createNothingOpenError(timeline, check);
  if (wasResumedAfter(latestRecord, check.at))
    throw new ApiError(409, 'attendance.alreadyRecorded');

  const coveredShifts = timeline.listCoveredShifts(latestRecord);
  const isPastDeadline = check.at > getCheckOutDeadline(latestRecord, coveredShifts);
  if (
    !isPastDeadline &&
    timeline.listSegments(latestRecord).some((segment) => segment.checkOutLocked)
  ) {
    throw new ApiError(409, 'attendance.editedByOwner');
  }
  if (latestRecord.checkOut !== null && !isAutoClosed(latestRecord)) {
    throw createNothingOpenError(timeline, check);
  }
  if (isPastDeadline) throw new ApiError(422, 'attendance.checkOutTooLate');

  const record = revertAutomaticClose(timeline, store, latestRecord);
  const closedRecord = {
    ...record,
    checkOut: check.at,
    outMethod: check.method,
    offline: record.offline || check.offline,
    flags: mergeFlags(record.flags, check.flags),
  };
  const isAfterAutoCheckOut = check.at > getAutoCheckOutAt(record, coveredShifts);
  return saveClosedRecord(
    timeline,
    store,
    closedRecord,
    isAfterAutoCheckOut ? ['lateCheckOut'] : [],
  );
}
