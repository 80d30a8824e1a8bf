/** The owner's changes to records. Each needs a reason, is kept as history and is told to the worker. */
import { CHECK_IN_LEAD_MS, hasCheckIn } from '@dangbeon/rules/attendance.js';
import { doSpansOverlap } from '@dangbeon/rules/spans.js';
import { isEmployedOn } from '@dangbeon/rules/terms.js';
import { toInstant, toKoreanDate } from '@dangbeon/rules/time.js';
import { v7 as createId } from 'uuid';
import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { findMembership } from '../memberships/queries.js';
import { assertPeriodOpen } from '../periods/closedPeriods.js';
import { findShift } from '../schedule/queries.js';
import { splitRecord } from './closing.js';
import { assertValidTimes } from './editValidation.js';
import { notifyEdit } from './notices.js';
import { findRecord, insertEdit, listMembershipsAtStore } from './queries.js';
import { BLANK_FIELDS, createUnscheduledRecord, saveRecord } from './records.js';
import { Timeline } from './Timeline.js';

/** @param {{ kind: string, reason: string }} edit */
function saveEdit(context, store, fields, edit) {
  const { db, clock } = context;
  const previous = findRecord(db, fields.id) ?? { ...fields, ...BLANK_FIELDS };
  const at = clock.now();
  const record = saveRecord(context, store, {
    ...fields,
    edited: true,
    editedAt: at,
    checkOutLocked: fields.checkOut !== null,
    flags: [],
  });
  insertEdit(db, {
    ...edit,
    id: createId(),
    attendanceId: record.id,
    editorId: store.ownerId,
    oldIn: previous.checkIn,
    oldOut: previous.checkOut,
    oldBreakMin: previous.breakMin,
    newIn: record.checkIn,
    newOut: record.checkOut,
    newBreakMin: record.breakMin,
    at,
  });
  // The requests domain tells the worker that their correction was confirmed.
  if (edit.kind !== 'correction') notifyEdit(context, store, record, edit);
  return findRecord(db, record.id);
}

function mergeChanges(record, changes) {
  const checkIn = changes.checkIn ?? record.checkIn;
  const checkOut = changes.checkOut ?? record.checkOut;
  const breakMin = changes.breakMin ?? record.breakMin;
  const isCheckInChanged = checkIn !== record.checkIn;
  return {
    ...record,
    checkIn,
    checkOut,
    breakMin,
    date: isCheckInChanged && record.shiftId === null ? toKoreanDate(checkIn) : record.date,
    inMethod: isCheckInChanged ? 'manual' : record.inMethod,
    outMethod: checkOut === record.checkOut ? record.outMethod : 'manual',
    resumedAt: record.resumedAt > checkIn ? record.resumedAt : null,
  };
}

/** Validates `changes` and returns the unsaved records that result from them. */
function planChanges(context, record, changes) {
  const { db, clock } = context;
  const changed = mergeChanges(record, changes);
  assertPeriodOpen(db, record.storeId, record.date);
  const hasSameTimes = changed.checkIn === record.checkIn && changed.checkOut === record.checkOut;
  if (hasSameTimes && hasCheckIn(record)) return [changed];

  if (changed.date !== record.date) {
    assertPeriodOpen(db, record.storeId, changed.date);
    if (!isEmployedOn(findMembership(db, record.membershipId), changed.date)) {
      throw new ApiError(422, 'attendance.notEmployed', { date: changed.date });
    }
  }
  const timeline = new Timeline(context, record.workerId, toInstant(changed.date));
  assertValidTimes(changed, timeline.records, clock.now());
  // A record's first check-out stands in for the worker's own, so it also fills touching shifts.
  const isClosing = record.checkOut === null && changed.checkOut !== null;
  return isClosing ? splitRecord(timeline, changed) : [changed];
}

function applyChanges(context, store, record, { reason, ...changes }, kind) {
  const savedRecords = planChanges(context, record, changes).map((fields) =>
    saveEdit(context, store, fields, { kind, reason }),
  );
  return savedRecords[0];
}

function resolveShiftRecord(context, shiftId) {
  const shift = assertFound(findShift(context.db, shiftId));
  if (shift.status !== 'published') throw new ApiError(409, 'attendance.shiftNotPublished');
  return new Timeline(context, shift.workerId, shift.startAt).getShiftRecord(shift);
}

/** Times that overlap an unattended shift fill that shift; any others are unscheduled work. */
function resolveRecordByTime(context, store, { workerId, checkIn, checkOut }) {
  const date = toKoreanDate(checkIn);
  const timeline = new Timeline(context, workerId, checkIn);
  const span = { startAt: checkIn, endAt: checkOut ?? checkIn + CHECK_IN_LEAD_MS };
  const shiftRecord = timeline.shifts
    .filter((shift) => shift.storeId === store.id && doSpansOverlap(shift, span))
    .map((shift) => timeline.getShiftRecord(shift))
    .find((record) => !hasCheckIn(record));
  if (shiftRecord) return shiftRecord;

  const memberships = listMembershipsAtStore(context.db, store.id, workerId);
  const membership = memberships.findLast((candidate) => isEmployedOn(candidate, date));
  if (!membership) throw new ApiError(422, 'attendance.notEmployed', { date });
  return createUnscheduledRecord(membership, date);
}

/** Returns the stored or unsaved record of `workerId` that the ids, or else the times, refer to. */
function resolveRecord(context, store, target) {
  const { attendanceId, shiftId, workerId } = target;
  if (!attendanceId && !shiftId) return resolveRecordByTime(context, store, target);
  const record = attendanceId
    ? assertFound(findRecord(context.db, attendanceId))
    : resolveShiftRecord(context, shiftId);
  assertAllowed(record.storeId === store.id && record.workerId === workerId);
  return record;
}

/**
 * @typedef {object} Correction An omitted or null time or break keeps its stored value.
 * @property {object} store Its owner is recorded as the editor.
 * @property {string} workerId
 * @property {string} [attendanceId]
 * @property {string} [shiftId] May name a shift that has no record. With neither id, `checkIn` is
 *   required and selects the shift.
 * @property {number} [checkIn]
 * @property {number} [checkOut]
 * @property {number} [breakMin]
 * @property {string} reason
 */

/** Returns the record as `correction` would leave it, or throws as `applyCorrection` would. */
export function previewCorrection(context, { store, ...correction }) {
  return planChanges(context, resolveRecord(context, store, correction), correction)[0];
}

/** Call inside `db.write`. Applies a correction that the store's owner confirmed. */
export function applyCorrection(context, { store, ...correction }) {
  const record = resolveRecord(context, store, correction);
  return applyChanges(context, store, record, correction, 'correction');
}

export function addRecord(context, store, input) {
  return context.db.write(() => {
    const record = resolveRecord(context, store, input);
    if (hasCheckIn(record))
      throw new ApiError(409, 'attendance.overlap', { checkIn: record.checkIn });
    return applyChanges(context, store, record, input, 'add');
  });
}

export function editRecord(context, store, attendanceId, input) {
  const { db } = context;
  return db.write(() => {
    const record = assertFound(findRecord(db, attendanceId));
    return applyChanges(context, store, record, input, 'edit');
  });
}

export function voidRecord(context, store, attendanceId, { reason }) {
  const { db } = context;
  return db.write(() => {
    const record = assertFound(findRecord(db, attendanceId));
    if (!hasCheckIn(record)) throw new ApiError(409, 'attendance.nothingToVoid');
    assertPeriodOpen(db, store.id, record.date);
    return saveEdit(context, store, { ...record, ...BLANK_FIELDS }, { kind: 'void', reason });
  });
}

export function reviewRecord(context, store, attendanceId, { resolution, reason }) {
  const { db } = context;
  return db.write(() => {
    const record = assertFound(findRecord(db, attendanceId));
    if (record.flags.length === 0) throw new ApiError(409, 'attendance.notFlagged');
    // Keeping a record changes no pay, so it is also allowed in a closed period.
    if (resolution === 'keep') return saveEdit(context, store, record, { kind: 'review', reason });
    if (record.shiftId === null) throw new ApiError(422, 'attendance.noScheduledEnd');
    return applyChanges(context, store, record, { checkOut: record.shiftEndAt, reason }, 'review');
  });
}
