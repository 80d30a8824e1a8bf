import { MAX_CAPTURE_AGE_MS, MAX_SYNC_DELAY_MS } from '@dangbeon/rules/attendance.js';
import { judgeProof } from '@dangbeon/rules/checkProof.js';
import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { verifyQrSignature } from '../display/qrCodes.js';
import { findClosedPeriod } from '../periods/queries.js';
import { findStore } from '../stores/queries.js';
import { applyCheckIn } from './checkIn.js';
import { applyCheckOut } from './checkOut.js';
import { notifyCheck } from './notices.js';
import { findCheckResponse, insertCheck, listMembershipsAtStore } from './queries.js';
import { mergeFlags, saveRecord } from './records.js';
import { Timeline } from './Timeline.js';
import { toRecordView } from './views.js';

/**
 * @typedef {object} VerifiedCheck
 * @property {string} workerId
 * @property {string} storeId
 * @property {number} at The server's time, or the capture time of a queued check if that is earlier.
 * @property {'gps' | 'wifi' | 'qr'} method
 * @property {boolean} unscheduled
 * @property {boolean} offline
 * @property {string[]} flags
 */

function listCheckFlags(store, { proof, capturedAt }, now) {
  const flags = [];
  if (Math.abs(now - (capturedAt ?? now)) > MAX_SYNC_DELAY_MS) flags.push('delayedSync');
  if (proof.method === 'qr' && judgeProof(store, proof, now).refusal) flags.push('expiredQr');
  if (proof.mocked) flags.push('mockedLocation');
  return flags;
}

/** @returns {VerifiedCheck} */
function verifyCheck(store, workerId, input, now) {
  const { id, kind, proof, unscheduled, capturedAt } = input;
  const at = Math.min(capturedAt ?? now, now);
  if (now - at > MAX_CAPTURE_AGE_MS) throw new ApiError(422, 'attendance.captureTooOld');

  const { refusal, distanceM = null, accuracyM = null } = judgeProof(store, proof, at);
  if (refusal) throw new ApiError(422, `attendance.${refusal}`, { distanceM, accuracyM });
  if (proof.method === 'qr' && !verifyQrSignature(store, proof.code)) {
    throw new ApiError(422, 'attendance.qrInvalid');
  }
  return {
    id,
    workerId,
    storeId: store.id,
    kind,
    at,
    method: proof.method,
    distanceM,
    accuracyM,
    capturedAt,
    receivedAt: now,
    unscheduled,
    offline: capturedAt !== null,
    flags: listCheckFlags(store, input, now),
  };
}

function applyCheck(context, store, memberships, check) {
  const timeline = new Timeline(context, check.workerId, check.at);
  // A record that is open when employment ends can still be closed.
  if (check.kind === 'out')
    return { record: applyCheckOut(timeline, store, check), isRepeat: false };
  const membership = memberships.find(({ endedAt }) => endedAt === null || check.at < endedAt);
  if (!membership) throw new ApiError(403, 'attendance.employmentEnded');
  return applyCheckIn(context.db, timeline, { store, membership }, check);
}

/** A check that arrives after payroll was closed is kept, but is unpaid until the owner reopens it. */
function flagIfPeriodClosed(context, store, record) {
  if (!findClosedPeriod(context.db, store.id, record.date)) return record;
  return saveRecord(context, store, {
    ...record,
    flags: mergeFlags(record.flags, ['periodClosed']),
  });
}

/**
 * Applies a check exactly once per `input.id`. A refusal is not stored, so the same id can be tried
 * again with another proof.
 * @returns {Promise<string>} The record's view as JSON; for a repeated id, the first response.
 */
export function submitCheck(context, worker, input) {
  const { db, clock } = context;
  return db.write(() => {
    const firstResponse = findCheckResponse(db, worker.id, input.id);
    if (firstResponse) return firstResponse;

    const store = assertFound(findStore(db, input.storeId));
    const memberships = listMembershipsAtStore(db, store.id, worker.id);
    assertAllowed(memberships.length > 0);
    const check = verifyCheck(store, worker.id, input, clock.now());
    const result = applyCheck(context, store, memberships, check);
    const record =
      check.offline && !result.isRepeat
        ? flagIfPeriodClosed(context, store, result.record)
        : result.record;
    if (!result.isRepeat) notifyCheck(context, { store, worker, record, check });

    const response = JSON.stringify(toRecordView(record));
    insertCheck(db, { ...check, attendanceId: record.id, response });
    return response;
  });
}
