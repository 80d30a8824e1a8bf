import { MAX as MAX_ID } from 'uuid';
import { PAGE_SIZE } from '../../http/pagination.js';

const SELECT_STAFF = `
  SELECT memberships.*, users.name, users.photoId, users.birthDate, users.erasedAt
  FROM memberships JOIN users ON users.id = memberships.workerId`;

export function findStaffMember(db, membershipId) {
  return db.get(`${SELECT_STAFF} WHERE memberships.id = ?`, membershipId);
}

export function listActiveStaff(db, storeId) {
  return db.all(
    `${SELECT_STAFF} WHERE storeId = ? AND status = 'active' ORDER BY users.name, memberships.id`,
    storeId,
  );
}

/** Returns rows for `toPage`, the latest hire first. */
export function listFormerStaff(db, storeId, cursor = MAX_ID) {
  return db.all(
    `${SELECT_STAFF} WHERE storeId = ? AND status = 'ended' AND memberships.id < ?
     ORDER BY memberships.id DESC LIMIT ${PAGE_SIZE + 1}`,
    storeId,
    cursor,
  );
}

/** Returns the earliest date before `date` with a shift or a check-in, or null. */
export function findWorkDateBefore(db, membership, date) {
  return db.get(
    `SELECT min(date) AS date FROM (
       SELECT date FROM shifts
       WHERE workerId = :workerId AND date < :date AND membershipId = :id AND status <> 'cancelled'
       UNION ALL
       SELECT date FROM attendance
       WHERE workerId = :workerId AND date < :date AND membershipId = :id
         AND state IN ('working', 'left'))`,
    { ...membership, date },
  ).date;
}

/** Returns the latest date after `date` with a check-in, or null. */
export function findCheckInDateAfter(db, membership, date) {
  return db.get(
    `SELECT max(date) AS date FROM attendance
     WHERE workerId = :workerId AND date > :date AND membershipId = :id
       AND state IN ('working', 'left')`,
    { ...membership, date },
  ).date;
}
