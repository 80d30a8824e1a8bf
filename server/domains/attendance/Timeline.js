import { findShiftRecord, listCoveredShifts } from '@dangbeon/rules/attendance.js';
import { DAY_MS, HOUR_MS, toKoreanDate } from '@dangbeon/rules/time.js';
import { findOpenRecordDate, listWorkerRecordsSince } from './queries.js';
import { createShiftRecord, saveRecord } from './records.js';
import { listPublishedShifts } from './shiftQueries.js';

/** Covers a shift of almost 24 hours plus the 12 hours in which it can still be checked out of. */
const LOOKBACK_MS = 36 * HOUR_MS;

function getEndAt(record) {
  return record.checkOut ?? Number.MAX_SAFE_INTEGER;
}

/** One worker's published shifts and records at all stores, valid for one `db.write` callback. */
export class Timeline {
  #context;

  /** Loads what a check or an edit at `instant` can affect, which includes any open record. */
  constructor(context, workerId, instant) {
    const { db, clock } = context;
    const searchFrom = toKoreanDate(instant - LOOKBACK_MS);
    const openDate = findOpenRecordDate(db, workerId) ?? searchFrom;
    const from = openDate < searchFrom ? openDate : searchFrom;
    const to = toKoreanDate(clock.now() + DAY_MS);
    this.#context = context;
    this.shifts = listPublishedShifts(db, workerId, from, to);
    this.records = listWorkerRecordsSince(db, workerId, from);
  }

  findOpenRecord() {
    return this.records.find((record) => record.state === 'working');
  }

  /** Returns the record that the worker most recently checked in to as of `instant`. */
  findLatestRecord(instant) {
    return this.#listCheckIns().findLast(({ at }) => at <= instant)?.record;
  }

  /**
   * Returns the first check-in after `instant` to a record other than `record`, or Infinity. Only a
   * check that arrives out of order has one.
   */
  getNextCheckIn(record, instant) {
    const checkIns = this.#listCheckIns().filter((checkIn) => checkIn.record.id !== record.id);
    return checkIns.find(({ at }) => at > instant)?.at ?? Infinity;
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
    return [record, ...siblings].sort(
      (first, second) => first.checkIn - second.checkIn || getEndAt(first) - getEndAt(second),
    );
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

  /** Lists `{ record, at }` in time order. On equal instants the record that ends last is last. */
  #listCheckIns() {
    return this.records
      .flatMap((record) => [record.checkIn, record.resumedAt].map((at) => ({ record, at })))
      .filter(({ at }) => at !== null)
      .sort(
        (first, second) => first.at - second.at || getEndAt(first.record) - getEndAt(second.record),
      );
  }
}
