import { applyCorrection, previewCorrection } from '../attendance/edits.js';
import { findShift } from '../schedule/queries.js';
import { findStore } from '../stores/queries.js';
import { assertNotPending } from './guards.js';
import { serializeShifts } from './snapshots.js';

function isSameSubject(first, second) {
  if (first.shiftId !== null) return first.shiftId === second.shiftId;
  if (first.attendanceId !== null) return first.attendanceId === second.attendanceId;
  return first.checkIn === second.checkIn;
}

export function prepareCorrection(context, request, payload) {
  const { db } = context;
  const { attendanceId = null, checkIn, checkOut = null, breakMin = null, reason } = payload;
  const { date, shiftId } = previewCorrection(context, {
    ...payload,
    store: findStore(db, request.storeId),
    workerId: request.fromId,
  });
  const columns = { date, shiftId, attendanceId, checkIn, checkOut, breakMin, reason };
  assertNotPending(db, request, (other) => isSameSubject(columns, other));
  return { ...columns, shiftSnapshots: serializeShifts(shiftId ? [findShift(db, shiftId)] : []) };
}

export function applyCorrectionRequest(context, store, request) {
  const { fromId, attendanceId, shiftId, checkIn, checkOut, breakMin, reason } = request;
  const changes = { attendanceId, shiftId, checkIn, checkOut, breakMin, reason };
  const record = applyCorrection(context, { ...changes, store, workerId: fromId });
  return { attendanceId: record.id };
}
