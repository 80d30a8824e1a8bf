import { MAX as MAX_ID } from 'uuid';
import { PAGE_SIZE } from '../../http/pagination.js';

const SELECT_APPLICATIONS = `
  SELECT applications.*, stores.name AS storeName, users.name, users.birthDate,
         (SELECT max(endDate) FROM memberships
          WHERE workerId = applications.workerId AND storeId = applications.storeId
            AND endedAt <= applications.createdAt) AS formerEndDate
  FROM applications
  JOIN stores ON stores.id = applications.storeId
  JOIN users ON users.id = applications.workerId`;

const NEWEST_PAGE = `AND applications.id < :cursor ORDER BY applications.id DESC LIMIT ${PAGE_SIZE + 1}`;

export function findApplication(db, applicationId) {
  return db.get(`${SELECT_APPLICATIONS} WHERE applications.id = ?`, applicationId);
}

export function findPendingApplication(db, storeId, workerId) {
  return db.get(
    `${SELECT_APPLICATIONS} WHERE storeId = ? AND workerId = ? AND status = 'pending'`,
    storeId,
    workerId,
  );
}

/** Returns rows for `toPage`. */
export function listStoreApplications(db, storeId, { status, cursor = MAX_ID }) {
  return db.all(
    `${SELECT_APPLICATIONS} WHERE storeId = :storeId AND status = :status ${NEWEST_PAGE}`,
    { storeId, status, cursor },
  );
}

/** Returns rows for `toPage`, of one store if `storeId` is given. */
export function listWorkerApplications(db, workerId, { storeId = null, cursor = MAX_ID }) {
  return db.all(
    `${SELECT_APPLICATIONS}
     WHERE workerId = :workerId AND (:storeId IS NULL OR storeId = :storeId) ${NEWEST_PAGE}`,
    { workerId, storeId, cursor },
  );
}

export function countPendingApplications(db, storeId) {
  return db.get(
    "SELECT count(*) AS rowCount FROM applications WHERE storeId = ? AND status = 'pending'",
    storeId,
  ).rowCount;
}

export function insertApplication(db, application) {
  db.run(
    `INSERT INTO applications (id, storeId, workerId, inviteId, message, status, createdAt)
     VALUES (:id, :storeId, :workerId, :inviteId, :message, 'pending', :createdAt)`,
    application,
  );
}

export function updateApplicationStatus(db, applicationId, status, decidedAt) {
  db.run(
    'UPDATE applications SET status = ?, decidedAt = ? WHERE id = ?',
    status,
    decidedAt,
    applicationId,
  );
}

export function findInvite(db, inviteId) {
  return db.get('SELECT * FROM invites WHERE id = ?', inviteId);
}

/** An invite also stops working once the store's owner has asked for account deletion. */
export function findUsableInvite(db, code, now) {
  return db.get(
    `SELECT invites.* FROM invites
     JOIN stores ON stores.id = invites.storeId
     JOIN users AS owners ON owners.id = stores.ownerId
     WHERE code = ? AND expiresAt > ? AND revokedAt IS NULL
       AND stores.archivedAt IS NULL AND owners.deletionRequestedAt IS NULL`,
    code,
    now,
  );
}

export function listActiveInvites(db, storeId, now) {
  return db.all(
    'SELECT * FROM invites WHERE storeId = ? AND expiresAt > ? AND revokedAt IS NULL ORDER BY id DESC',
    storeId,
    now,
  );
}

/** Returns undefined if the code is taken. */
export function insertInvite(db, invite) {
  return db.get(
    `INSERT INTO invites (id, storeId, code, createdAt, expiresAt)
     VALUES (:id, :storeId, :code, :createdAt, :expiresAt)
     ON CONFLICT (code) DO NOTHING RETURNING *`,
    invite,
  );
}

export function markInviteRevoked(db, inviteId, revokedAt) {
  return db.get(
    'UPDATE invites SET revokedAt = coalesce(revokedAt, ?) WHERE id = ? RETURNING *',
    revokedAt,
    inviteId,
  );
}
