import { PAGE_SIZE } from '../../http/pagination.js';

const IS_OPEN = "shifts.workerId IS NULL AND shifts.status = 'published'";

/** An offer lapses when the person whom it would cover checks in after all. */
const IS_LAPSED_OFFER = `EXISTS (
  SELECT 1 FROM coverOffers JOIN attendance ON attendance.shiftId = coverOffers.sourceShiftId
  WHERE coverOffers.shiftId = shifts.id AND attendance.checkIn IS NOT NULL
)`;

/** Lists the open shifts of the worker's stores that have not ended, after the shift `afterId`. */
export function listOpenShifts(db, { workerId, now, afterId = '' }) {
  return db.all(
    `SELECT shifts.*, stores.name AS storeName
     FROM memberships
     JOIN stores ON stores.id = memberships.storeId
     JOIN shifts INDEXED BY openShiftsByStore ON shifts.storeId = memberships.storeId
     WHERE memberships.workerId = :workerId AND memberships.status = 'active'
       AND ${IS_OPEN} AND endAt > :now AND NOT ${IS_LAPSED_OFFER}
       AND (startAt, shifts.id) > (coalesce((SELECT startAt FROM shifts WHERE id = :afterId), 0), :afterId)
     ORDER BY startAt, shifts.id LIMIT ${PAGE_SIZE + 1}`,
    { workerId, now, afterId },
  );
}

export function isLapsedOffer(db, shiftId) {
  return db.get(`SELECT 1 FROM shifts WHERE id = ? AND ${IS_LAPSED_OFFER}`, shiftId) !== undefined;
}

export function listLapsedOffers(db, now) {
  return db.all(
    `SELECT * FROM shifts INDEXED BY openShiftsByEnd
     WHERE ${IS_OPEN} AND endAt > ? AND ${IS_LAPSED_OFFER}`,
    now,
  );
}

/** Returns the uncancelled shift that covers `sourceShiftId`, with its `workerName`, or undefined. */
export function findCoverShift(db, sourceShiftId) {
  return db.get(
    `SELECT shifts.*, users.name AS workerName
     FROM coverOffers
     JOIN shifts ON shifts.id = coverOffers.shiftId
     LEFT JOIN users ON users.id = shifts.workerId
     WHERE sourceShiftId = ? AND status <> 'cancelled'`,
    sourceShiftId,
  );
}

export function insertCoverOffer(db, shiftId, sourceShiftId) {
  db.run('INSERT INTO coverOffers (shiftId, sourceShiftId) VALUES (?, ?)', shiftId, sourceShiftId);
}
