import { getRequestTurn, isTurnOf } from '@dangbeon/rules/requests.js';
import { toIsoInstant } from '@dangbeon/rules/time.js';
import { isPublished } from '../schedule/shifts.js';
import { toPhotoUrl } from '../users/views.js';
import { listAllowanceChanges } from './allowance.js';
import { listShiftsDuringLeave } from './leave.js';
import { findCorrectedRecord } from './queries.js';
import { toShiftSnapshot } from './snapshots.js';
import { listSwapConflicts } from './swaps.js';

function toPayloadView(request) {
  const { type, shiftId, forShiftId, attendanceId, date, breakMin, reason } = request;
  if (type === 'swap') return { shiftId, forShiftId };
  if (type === 'leave') return { date, reason };
  const [checkIn, checkOut] = [request.checkIn, request.checkOut].map(toIsoInstant);
  return { shiftId, attendanceId, checkIn, checkOut, breakMin, reason };
}

function toRecordSummary({ state, checkIn, checkOut, breakMin }) {
  return { state, checkIn: toIsoInstant(checkIn), checkOut: toIsoInstant(checkOut), breakMin };
}

/** What confirming would do now. A worker sees only the part about themselves. */
function toConsequencesView(context, request, viewerId) {
  const { db } = context;
  const isVisible = ({ workerId }) => viewerId === request.ownerId || viewerId === workerId;
  const allowanceChanges = listAllowanceChanges(context, request).filter(isVisible);
  if (request.type === 'swap') {
    return { allowanceChanges, conflicts: listSwapConflicts(db, request).filter(isVisible) };
  }
  if (request.type === 'leave') {
    const shifts = listShiftsDuringLeave(db, request).filter(isPublished);
    return { allowanceChanges, shifts: shifts.map(toShiftSnapshot) };
  }
  const record = findCorrectedRecord(db, request);
  return { allowanceChanges, record: record ? toRecordSummary(record) : null };
}

/** @param {object} request A row of `findRequest`. */
export function toRequestView(context, request, viewerId) {
  const { id, storeId, storeName, fromId, fromName, toId, toName, type, status, date } = request;
  return {
    id,
    storeId,
    storeName,
    fromId,
    fromName,
    fromPhotoUrl: toPhotoUrl(request.fromPhotoId),
    toId,
    toName,
    toPhotoUrl: toPhotoUrl(request.toPhotoId),
    type,
    payload: toPayloadView(request),
    status,
    turn: getRequestTurn(request),
    isMyTurn: isTurnOf(request, viewerId),
    date,
    createdAt: toIsoInstant(request.createdAt),
    colleagueConfirmedAt: toIsoInstant(request.colleagueConfirmedAt),
    decidedAt: toIsoInstant(request.decidedAt),
    decidedById: request.decidedById,
    cancelCause: request.cancelCause,
    shifts: JSON.parse(request.shiftSnapshots),
    allowanceChanges: [],
    conflicts: [],
    record: null,
    ...(status === 'pending' && toConsequencesView(context, request, viewerId)),
  };
}

export function toSwapCandidateView({ workerId, name, photoId, isWorking, shifts }) {
  const photoUrl = toPhotoUrl(photoId);
  return { workerId, name, photoUrl, isWorking, shifts: shifts.map(toShiftSnapshot) };
}
