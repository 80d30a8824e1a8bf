/** Closes records and reverts automatic closes. Call each function inside `db.write`. */
import {
  countRecordMinutes,
  getAutoCheckOutAt,
  splitAtShifts,
} from '@dangbeon/rules/attendance.js';
import { BLANK_FIELDS, mergeFlags } from './records.js';

/** Flags that describe a check-out, and so lapse when the record reopens. */
const CHECK_OUT_FLAGS = ['autoCheckOut', 'missingCheckOut', 'lateCheckOut', 'longBreak'];

export function removeCheckOut(record) {
  const flags = record.flags.filter((flag) => !CHECK_OUT_FLAGS.includes(flag));
  return { ...record, checkOut: null, outMethod: null, flags };
}

/** Returns one unsaved record for each covered shift that the closed `record` reached. */
export function splitRecord(timeline, record) {
  const { inMethod, outMethod, offline, flags } = record;
  const [firstSegment, ...laterSegments] = splitAtShifts(
    record,
    timeline.listCoveredShifts(record),
  );
  const laterRecords = laterSegments.map(({ shift, checkIn, checkOut }) => ({
    ...timeline.getShiftRecord(shift),
    checkIn,
    checkOut,
    inMethod,
    outMethod,
    offline,
    flags,
    splitFromId: record.splitFromId ?? record.id,
  }));
  return [{ ...record, checkOut: firstSegment.checkOut }, ...laterRecords];
}

/**
 * Saves the segments of the closed `record` and returns the last one.
 * @param {string[]} checkOutFlags Added to the last segment only.
 */
export function saveClosedRecord(timeline, store, record, checkOutFlags) {
  const segments = splitRecord(timeline, record);
  const savedSegments = segments.map((segment) => {
    const flags = mergeFlags(
      segment.flags,
      segment === segments.at(-1) ? checkOutFlags : [],
      segment.breakMin > countRecordMinutes(segment) ? ['longBreak'] : [],
    );
    return timeline.saveRecord(store, { ...segment, flags });
  });
  return savedSegments.at(-1);
}

/** Closes the open `record` at its automatic check-out time, or at `nextCheckIn` if that is earlier. */
export function closeAutomatically(timeline, store, record, nextCheckIn = Infinity) {
  const autoCheckOutAt = getAutoCheckOutAt(record, timeline.listCoveredShifts(record));
  const checkOut = Math.min(autoCheckOutAt, nextCheckIn);
  const flag = checkOut === autoCheckOutAt ? 'autoCheckOut' : 'missingCheckOut';
  return saveClosedRecord(timeline, store, { ...record, checkOut, edited: false }, [flag]);
}

/**
 * Returns `record` as it was while open, unsaved. Touching shifts that an automatic close had filled
 * become absent, until the caller closes the result again.
 */
export function revertAutomaticClose(timeline, store, record) {
  if (record.checkOut === null) return record;
  const [firstSegment, ...laterSegments] = timeline.listSegments(record);
  for (const segment of laterSegments) timeline.saveRecord(store, { ...segment, ...BLANK_FIELDS });
  return removeCheckOut(firstSegment);
}
