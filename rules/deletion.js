import { DAY_MS } from './time.js';

/** The account keeps working, and the request can be cancelled, for this long. */
export const DELETION_GRACE_PERIOD_MS = 30 * DAY_MS;

/** Returns null for an account without a deletion request. */
export function getErasureInstant(deletionRequestedAt) {
  return deletionRequestedAt === null ? null : deletionRequestedAt + DELETION_GRACE_PERIOD_MS;
}

export function isDueForErasure({ deletionRequestedAt, erasedAt }, now) {
  return (
    deletionRequestedAt !== null &&
    erasedAt === null &&
    getErasureInstant(deletionRequestedAt) <= now
  );
}
