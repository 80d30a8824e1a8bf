import { hasCheckIn } from '@dangbeon/rules/attendance.js';
import { HOUR_MS } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';

/** The longest shift plus the time in which it can still be checked out of. */
const MAX_RECORD_HOURS = 36;

/** How far a check-in may lie outside its shift, and a check-out ahead of the clock. */
const TOLERANCE_MS = 12 * HOUR_MS;

function measureOverlapMs(first, second) {
  if (!hasCheckIn(first) || !hasCheckIn(second)) return 0;
  const endAt = Math.min(first.checkOut ?? Infinity, second.checkOut ?? Infinity);
  return Math.max(0, endAt - Math.max(first.checkIn, second.checkIn));
}

function assertValidCheckIn({ checkIn, shiftId, shiftStartAt, shiftEndAt }, now) {
  const params = { field: 'checkIn' };
  if (checkIn === null) throw new ApiError(422, 'attendance.checkInRequired', params);
  if (checkIn > now) throw new ApiError(422, 'attendance.futureTime', params);
  if (shiftId === null) return;
  if (checkIn < shiftStartAt - TOLERANCE_MS || checkIn > shiftEndAt + TOLERANCE_MS) {
    throw new ApiError(422, 'attendance.outsideShift', params);
  }
}

function assertValidCheckOut({ checkIn, checkOut }, now) {
  const params = { field: 'checkOut', maxHours: MAX_RECORD_HOURS };
  if (checkOut === null) return;
  if (checkOut <= checkIn) throw new ApiError(422, 'attendance.checkOutBeforeCheckIn', params);
  if (checkOut - checkIn > MAX_RECORD_HOURS * HOUR_MS) {
    throw new ApiError(422, 'attendance.recordTooLong', params);
  }
  if (checkOut > now + TOLERANCE_MS) throw new ApiError(422, 'attendance.futureTime', params);
}

/** A resumed record can already span work done during its time away, which its break excludes. */
function assertNoNewOverlap(record, workerRecords) {
  const storedRecord = workerRecords.find(({ id }) => id === record.id);
  const conflict = workerRecords
    .filter((other) => other.id !== record.id)
    .find((other) => measureOverlapMs(record, other) > measureOverlapMs(storedRecord, other));
  if (!conflict) return;
  // A record at another store is private, so the message names neither the store nor the times.
  if (conflict.storeId !== record.storeId) throw new ApiError(409, 'attendance.overlapElsewhere');
  throw new ApiError(409, 'attendance.overlap', { checkIn: conflict.checkIn });
}

/** Refuses manually entered times that are impossible, or that would pay the same minutes twice. */
export function assertValidTimes(record, workerRecords, now) {
  assertValidCheckIn(record, now);
  assertValidCheckOut(record, now);
  assertNoNewOverlap(record, workerRecords);
}
