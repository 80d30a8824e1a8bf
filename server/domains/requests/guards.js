import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { findShift } from '../schedule/queries.js';
import { listPendingRequests } from './queries.js';

/** Returns a published shift of the store. To staff, a draft does not exist. */
export function getPublishedShift(db, storeId, shiftId) {
  const shift = findShift(db, shiftId);
  assertFound(shift && shift.status !== 'draft');
  assertAllowed(shift.storeId === storeId);
  if (shift.status === 'cancelled') throw new ApiError(409, 'schedule.alreadyCancelled');
  return shift;
}

export function getSenderShift(db, { storeId, fromId }, shiftId) {
  const shift = getPublishedShift(db, storeId, shiftId);
  assertAllowed(shift.workerId === fromId);
  return shift;
}

/** Refuses a request if the sender has a pending one of its type for which `isSame` holds. */
export function assertNotPending(db, { storeId, fromId, type }, isSame) {
  const isDuplicate = listPendingRequests(db, { id: fromId, role: 'worker' }).some(
    (other) =>
      other.storeId === storeId && other.fromId === fromId && other.type === type && isSame(other),
  );
  if (isDuplicate) throw new ApiError(409, 'requests.alreadyPending');
}
