import { toIsoInstant } from '@dangbeon/rules/time.js';
import { v7 as createId } from 'uuid';
import { publishEvent } from '../../live/events.js';
import { upsertRecord } from './queries.js';

/** The fields of a record that holds no check, which is how an absent or voided one is stored. */
export const BLANK_FIELDS = {
  checkIn: null,
  checkOut: null,
  inMethod: null,
  outMethod: null,
  checkOutLocked: false,
  offline: false,
  flags: [],
  resumedAt: null,
  awayMin: 0,
  splitFromId: null,
};

function createBlankRecord(fields) {
  return { id: createId(), edited: false, editedAt: null, ...BLANK_FIELDS, ...fields };
}

export function createShiftRecord(shift) {
  return createBlankRecord({
    membershipId: shift.membershipId,
    storeId: shift.storeId,
    workerId: shift.workerId,
    shiftId: shift.id,
    shiftStartAt: shift.startAt,
    shiftEndAt: shift.endAt,
    date: shift.date,
    breakMin: shift.breakMin,
  });
}

export function createUnscheduledRecord(membership, date) {
  return createBlankRecord({
    membershipId: membership.id,
    storeId: membership.storeId,
    workerId: membership.workerId,
    shiftId: null,
    shiftStartAt: null,
    shiftEndAt: null,
    date,
    breakMin: 0,
  });
}

export function mergeFlags(...flagLists) {
  return [...new Set(flagLists.flat())];
}

export function isVoided(record) {
  return record.edited && record.checkIn === null;
}

/** True if the server closed the record and the owner has not reviewed it. */
export function isAutoClosed(record) {
  return record.checkOut !== null && record.outMethod === null && !record.edited;
}

export function wasResumedAfter(record, instant) {
  return record.resumedAt !== null && record.resumedAt > instant;
}

function deriveState({ checkIn, checkOut }) {
  if (checkIn === null) return 'absent';
  return checkOut === null ? 'working' : 'left';
}

/** Call inside `db.write`. Stores the record, announces it to the owner and worker, and returns it. */
export function saveRecord(context, store, fields) {
  const record = { ...fields, state: deriveState(fields) };
  upsertRecord(context.db, record);
  publishEvent(context, [store.ownerId, record.workerId], 'attendance.changed', {
    storeId: record.storeId,
    membershipId: record.membershipId,
    workerId: record.workerId,
    attendanceId: record.id,
    date: record.date,
    state: record.state,
    checkIn: toIsoInstant(record.checkIn),
    checkOut: toIsoInstant(record.checkOut),
  });
  return record;
}
