import { addDays, addMonths, toKoreanDate } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';
import { toPage } from '../../http/pagination.js';
import { UNBOUNDED_DATE } from '../periods/closedPeriods.js';
import { findStore, listUserStores } from '../stores/queries.js';
import * as queries from './queries.js';
import { listDutyShifts } from './shiftQueries.js';

const DUTY_HORIZON_DAYS = 14;

/** A store that the worker has left stays listed while a record there is open. */
function listDutyStores(db, workerId, records) {
  const stores = listUserStores(db, workerId);
  const activeRecord = records.find((record) => record.state === 'working');
  if (!activeRecord || stores.some((store) => store.id === activeRecord.storeId)) return stores;
  return [...stores, findStore(db, activeRecord.storeId)];
}

/** Returns what a phone needs to decide on a check while it is offline. */
export function getDuty({ db, clock }, workerId) {
  const today = toKoreanDate(clock.now());
  const [from] = [addDays(today, -1), queries.findOpenRecordDate(db, workerId) ?? today].sort();
  const to = addDays(today, DUTY_HORIZON_DAYS);
  const records = queries.listWorkerRecordsBetween(db, workerId, from, to);
  return {
    stores: listDutyStores(db, workerId, records),
    shifts: listDutyShifts(db, workerId, from, to),
    records,
  };
}

/** The owner sees everyone's records, and a worker only their own. `date` defaults to today. */
export function listVisibleRecords({ db, clock }, store, userId, date = toKoreanDate(clock.now())) {
  if (store.ownerId === userId) return queries.listStoreRecordsOn(db, store.id, date);
  const ownRecords = queries.listWorkerRecordsBetween(db, userId, date, date);
  return ownRecords.filter((record) => record.storeId === store.id);
}

/** Lists the worker's records at all stores in the calendar month of `date`. */
export function listMonthRecords({ db, clock }, workerId, date = toKoreanDate(clock.now())) {
  const lastDay = addDays(addMonths(date, 1, 1), -1);
  return queries.listWorkerRecordsBetween(db, workerId, addMonths(date, 0, 1), lastDay);
}

/** @param {string} [cursor] The id of the last record of the previous page. */
export function getFlaggedPage(db, storeId, cursor) {
  const position = cursor
    ? queries.findRecord(db, cursor)
    : { storeId, date: UNBOUNDED_DATE, id: '' };
  if (position?.storeId !== storeId) {
    throw new ApiError(422, 'attendance.invalidCursor', { field: 'cursor' });
  }
  return toPage(queries.listFlaggedRecords(db, storeId, position), (record) => record.id);
}
