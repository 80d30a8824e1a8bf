import { findShiftRecord, listCoveredShifts } from '@dangbeon/rules/attendance.js';
import { DAY_MS, toKoreanDate } from '@dangbeon/rules/time.js';
import { findOpenRecordDate, listWorkerRecordsSince } from './queries.js';
import { createShiftRecord, saveRecord } from './records.js';
import { listPublishedShifts } from './shiftQueries.js';

/** Covers a shift of almost 24 hours plus the 12 hours in which it can still be checked out of. */
const SEARCH_RADIUS_MS = 2 * DAY_MS;

function getLastCheckIn(record) {
  return record.resumedAt ?? record.checkIn;
}

/** One worker's published shifts and records at all stores, valid for one `db.write` callback. */
export class Timeline {
  #context;

  /** Loads what a check or an edit at `instant` can affect, which includes any open record. */
  constructor(context, workerId, instant) {
    const { db, clock } = context;
    const searchFrom = toKoreanDate(instant - SEARCH_RADIUS_MS);
    const openDate = findOpenRecordDate(db, workerId) ?? searchFrom;
    const from = openDate < searchFrom ? openDate : searchFrom;
    const to = toKoreanDate(clock.now() + SEARCH_RADIUS_MS);
    this.#context = context;
    this.shifts = listPublishedShifts(db, workerId, from, to);
    this.records = listWorkerRecordsSince(db, workerId, from);
  }

  findOpenRecord() {
    return this.records.find((record) => record.state === 'working');
  }

  /** Returns the record that the worker most recently checked in to as of `instant`. */
  findLatestRecord(instant) {
    return this.#listByLastCheckIn().findLast((record) => getLastCheckIn(record) <= instant);
  }

  /** Returns the check-in that follows `record`. Only a check that arrives out of order has one. */
  findNextCheckIn(record) {
    const [nextCheckIn] = this.records
      .filter((other) => other.id !== record.id)
      .flatMap((other) => [other.checkIn, other.resumedAt])
      .filter((checkIn) => checkIn !== null && checkIn > getLastCheckIn(record))
      .sort((first, second) => first - second);
    return nextCheckIn;
  }

  /** Returns the shift's stored record, or an unsaved blank one. */
  getShiftRecord(shift) {
    return findShiftRecord(this.records, shift) ?? createShiftRecord(shift);
  }

  /** Lists `record`, which may be unsaved, and those that share its check-in, in time order. */
  listSegments(record) {
    const firstId = record.splitFromId ?? record.id;
    const siblings = this.records
      .filter(({ id, splitFromId }) => id === firstId || splitFromId === firstId)
      .filter(({ id, checkIn }) => id !== record.id && checkIn !== null);
    return [record, ...siblings].sort((first, second) => first.checkIn - second.checkIn);
  }

  /** Lists the shifts that the check-in behind `record` covers, whether or not it is split yet. */
  listCoveredShifts(record) {
    const segments = this.listSegments(record);
    const otherRecords = this.records.filter((other) => !segments.includes(other));
    return listCoveredShifts(segments[0], this.shifts, otherRecords);
  }

  saveRecord(store, fields) {
    const record = saveRecord(this.#context, store, fields);
    this.records = [...this.records.filter(({ id }) => id !== record.id), record];
    return record;
  }

  /** On equal instants the open record sorts last. */
  #listByLastCheckIn() {
    return this.records
      .filter((record) => record.checkIn !== null)
      .sort(
        (first, second) =>
          getLastCheckIn(first) - getLastCheckIn(second) ||
          Number(first.checkOut === null) - Number(second.checkOut === null),
      );
  }
}
