import { countRecordMinutes, isLate } from '@dangbeon/rules/attendance.js';
import { toIsoInstant } from '@dangbeon/rules/time.js';
import { findClosedPeriod } from '../periods/queries.js';
import { toShiftView } from '../schedule/views.js';
import { toPhotoUrl } from '../users/views.js';
import { listChecks, listEdits } from './queries.js';
import { isVoided } from './records.js';

export function toRecordView(record) {
  return {
    id: record.id,
    membershipId: record.membershipId,
    storeId: record.storeId,
    workerId: record.workerId,
    shiftId: record.shiftId,
    shiftStartAt: toIsoInstant(record.shiftStartAt),
    shiftEndAt: toIsoInstant(record.shiftEndAt),
    date: record.date,
    checkIn: toIsoInstant(record.checkIn),
    checkOut: toIsoInstant(record.checkOut),
    inMethod: record.inMethod,
    outMethod: record.outMethod,
    state: record.state,
    breakMin: record.breakMin,
    minutes: countRecordMinutes(record),
    late: isLate(record.shiftStartAt, record.checkIn),
    edited: record.edited,
    voided: isVoided(record),
    offline: record.offline,
    flags: record.flags,
  };
}

/** `name` is null once the worker's account is erased. */
export function toNamedRecordView(record) {
  const { name, storeName } = record;
  return { ...toRecordView(record), name, storeName };
}

function toEditView({ oldIn, oldOut, newIn, newOut, at, ...fields }) {
  return {
    ...fields,
    oldIn: toIsoInstant(oldIn),
    oldOut: toIsoInstant(oldOut),
    newIn: toIsoInstant(newIn),
    newOut: toIsoInstant(newOut),
    at: toIsoInstant(at),
  };
}

function toCheckView({ capturedAt, receivedAt, ...fields }) {
  return { ...fields, capturedAt: toIsoInstant(capturedAt), receivedAt: toIsoInstant(receivedAt) };
}

export function toRecordDetailView(db, record) {
  return {
    ...toNamedRecordView(record),
    periodClosed: findClosedPeriod(db, record.storeId, record.date) !== undefined,
    edits: listEdits(db, record.id).map(toEditView),
    checks: listChecks(db, record.id).map(toCheckView),
  };
}

function toDutyStoreView({ id, name, lat, lng, radiusM, methods, wifiBssids }) {
  return { id, name, lat, lng, radiusM, methods, wifiBssids };
}

export function toDutyView({ stores, shifts, records }) {
  return {
    stores: stores.map(toDutyStoreView),
    shifts: shifts.map((shift) => ({ ...toShiftView(shift), storeName: shift.storeName })),
    records: records.map(toNamedRecordView),
  };
}

function toBoardShiftView(shift) {
  if (!shift) return null;
  const { id, date } = shift;
  return { id, date, startAt: toIsoInstant(shift.startAt), endAt: toIsoInstant(shift.endAt) };
}

function toLastNightView(entry) {
  if (!entry) return null;
  return { status: entry.status, checkOut: toIsoInstant(entry.record?.checkOut ?? null) };
}

function toBoardItemView(row) {
  const { member, status, shift, nextShift, lastNight, record, isOverdue, wasLate } = row;
  return {
    membershipId: member.id,
    workerId: member.workerId,
    name: member.name,
    photoUrl: member.status === 'active' ? toPhotoUrl(member.photoId) : null,
    status,
    overdue: isOverdue,
    late: wasLate,
    flagged: Boolean(record?.flagged),
    attendanceId: record?.id ?? null,
    checkIn: toIsoInstant(record?.checkIn ?? null),
    checkOut: toIsoInstant(record?.checkOut ?? null),
    shift: toBoardShiftView(shift),
    nextShift: toBoardShiftView(nextShift),
    lastNight: toLastNightView(lastNight),
  };
}

export function toBoardView({ counts, waiting, rows, now, changesAt }) {
  return {
    counts,
    waiting,
    items: rows.map(toBoardItemView),
    now: toIsoInstant(now),
    changesAt: toIsoInstant(changesAt),
  };
}
