import {
  AUTO_CHECK_OUT_DELAY_MS,
  getAutoCheckOutAt,
  MAX_UNSCHEDULED_DURATION_MS,
  NO_SHOW_NOTICE_DELAY_MS,
} from '@dangbeon/rules/attendance.js';
import { DAY_MS, MINUTE_MS } from '@dangbeon/rules/time.js';
import { findStore } from '../stores/queries.js';
import { closeAutomatically } from './closing.js';
import { notifyAbsence, notifyAutoCheckOut, notifyNoShow } from './notices.js';
import { listOpenRecordPage } from './queries.js';
import { createShiftRecord, saveRecord } from './records.js';
import * as shiftQueries from './shiftQueries.js';
import { Timeline } from './Timeline.js';

/** Rows per write. Checks that arrive meanwhile wait for one batch at most. */
const BATCH_SIZE = 100;

/** An older absence, such as that of a week published in hindsight, is recorded without a notice. */
const MAX_ABSENCE_NOTICE_AGE_MS = DAY_MS;

function closeRecordIfDue(context, workerId, now) {
  const timeline = new Timeline(context, workerId, now);
  const record = timeline.findOpenRecord();
  if (!record || now < getAutoCheckOutAt(record, timeline.listCoveredShifts(record))) return;
  const store = findStore(context.db, record.storeId);
  notifyAutoCheckOut(context, store, closeAutomatically(timeline, store, record));
}

/** Returns the id of the last worker processed, or undefined if there was none. */
function closeStaleBatch(context, now, afterWorkerId) {
  const rows = listOpenRecordPage(context.db, {
    afterWorkerId,
    limit: BATCH_SIZE,
    shiftEndedBy: now - AUTO_CHECK_OUT_DELAY_MS,
    checkedInBy: now - MAX_UNSCHEDULED_DURATION_MS,
  });
  rows.filter((row) => row.isStale).forEach((row) => closeRecordIfDue(context, row.workerId, now));
  return rows.at(-1)?.workerId;
}

async function closeStaleRecords(context) {
  const now = context.clock.now();
  let lastWorkerId = '';
  do {
    lastWorkerId = await context.db.write(() => closeStaleBatch(context, now, lastWorkerId));
  } while (lastWorkerId !== undefined);
}

function recordAbsence(context, shift, now) {
  const store = findStore(context.db, shift.storeId);
  const record = saveRecord(context, store, createShiftRecord(shift));
  if (now - shift.endAt > MAX_ABSENCE_NOTICE_AGE_MS) return;
  if (!shift.ownerNotified) notifyNoShow(context, store, shift);
  notifyAbsence(context, store, record);
}

/** Returns the instant at which the shift is due again, or null once it has a record. */
function processPendingShift(context, shift, now) {
  if (shift.attendanceId !== null) return null;
  const noticeAt = Math.min(shift.startAt + NO_SHOW_NOTICE_DELAY_MS, shift.endAt);
  if (now < noticeAt) return noticeAt;

  const timeline = new Timeline(context, shift.workerId, now);
  const activeRecord = timeline.findOpenRecord();
  if (activeRecord && timeline.listCoveredShifts(activeRecord).some(({ id }) => id === shift.id)) {
    return Math.max(shift.endAt, now + MINUTE_MS);
  }
  if (now >= shift.endAt) {
    recordAbsence(context, shift, now);
    return null;
  }
  notifyNoShow(context, findStore(context.db, shift.storeId), shift);
  shiftQueries.markOwnerNotified(context.db, shift.id);
  return shift.endAt;
}

/** Returns the number of shifts processed. */
function processPendingBatch(context, now) {
  const { db } = context;
  const shifts = shiftQueries.listDuePendingShifts(db, now, BATCH_SIZE);
  for (const shift of shifts) {
    const dueAt = processPendingShift(context, shift, now);
    if (dueAt === null) shiftQueries.deletePendingShift(db, shift.id);
    else shiftQueries.deferPendingShift(db, shift.id, dueAt);
  }
  return shifts.length;
}

async function detectMissedShifts(context) {
  const now = context.clock.now();
  let processedCount;
  do {
    processedCount = await context.db.write(() => processPendingBatch(context, now));
  } while (processedCount === BATCH_SIZE);
}

// An automatic check-out creates the records of touching shifts, so it precedes the absence check.
export const jobs = [closeStaleRecords, detectMissedShifts];
