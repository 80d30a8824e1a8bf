import { PAGE_SIZE } from '../../http/pagination.js';

const SELECT_REQUESTS = `
  SELECT requests.*, stores.name AS storeName,
         senders.name AS fromName, senders.photoId AS fromPhotoId,
         recipients.name AS toName, recipients.photoId AS toPhotoId
  FROM requests
  JOIN stores ON stores.id = requests.storeId
  JOIN users AS senders ON senders.id = requests.fromId
  JOIN users AS recipients ON recipients.id = requests.toId`;

const PARTY_FILTERS = {
  owner: 'requests.ownerId = :userId',
  worker: '(fromId = :userId OR toId = :userId)',
};

const STATE_FILTERS = {
  all: 'TRUE',
  pending: "status = 'pending'",
  closed: "status <> 'pending'",
};

/** Sorts after every UUID, so it starts the first page. */
const FIRST_CURSOR = 'g';

/** The row also has `storeName`, and the name and photo id of both people. */
export function findRequest(db, requestId) {
  return db.get(`${SELECT_REQUESTS} WHERE requests.id = ?`, requestId);
}

/** Lists the requests that `user` is a party to, newest first: ids are time-ordered. */
export function listRequestPage(db, user, { state, storeId = null, cursor = FIRST_CURSOR }) {
  return db.all(
    `${SELECT_REQUESTS}
     WHERE ${PARTY_FILTERS[user.role ?? 'worker']} AND ${STATE_FILTERS[state]}
       AND (:storeId IS NULL OR storeId = :storeId) AND requests.id < :cursor
     ORDER BY requests.id DESC LIMIT ${PAGE_SIZE + 1}`,
    { userId: user.id, storeId, cursor },
  );
}

/** Lists the pending requests that `user` is a party to, without names. */
export function listPendingRequests(db, user) {
  return db.all(
    `SELECT * FROM requests WHERE ${PARTY_FILTERS[user.role ?? 'worker']} AND status = 'pending'`,
    { userId: user.id },
  );
}

/** Returns the sender's record that a correction names, directly or through its shift. */
export function findCorrectedRecord(db, { attendanceId, shiftId, fromId }) {
  const record = db.get(
    'SELECT * FROM attendance WHERE id = ? OR shiftId = ?',
    attendanceId,
    shiftId,
  );
  return record?.workerId === fromId ? record : undefined;
}

export function listExpiredSwaps(db, now) {
  return db.all("SELECT * FROM requests WHERE status = 'pending' AND expiresAt <= ?", now);
}

export function listRequestsDueForNotification(db) {
  return db.all(`${SELECT_REQUESTS} WHERE isNotificationDue = 1`);
}

export function insertRequest(db, request) {
  db.run(
    `INSERT INTO requests (id, storeId, ownerId, fromId, toId, type, status, date, shiftId,
                           forShiftId, attendanceId, checkIn, checkOut, breakMin, reason,
                           shiftSnapshots, expiresAt, createdAt)
     VALUES (:id, :storeId, :ownerId, :fromId, :toId, :type, :status, :date, :shiftId,
             :forShiftId, :attendanceId, :checkIn, :checkOut, :breakMin, :reason,
             :shiftSnapshots, :expiresAt, :createdAt)`,
    request,
  );
  return findRequest(db, request.id);
}

export function updateRequest(db, request) {
  db.run(
    `UPDATE requests
     SET status = :status, attendanceId = :attendanceId, shiftSnapshots = :shiftSnapshots,
         colleagueConfirmedAt = :colleagueConfirmedAt, decidedAt = :decidedAt,
         decidedById = :decidedById, cancelCause = :cancelCause,
         isNotificationDue = :isNotificationDue
     WHERE id = :id`,
    request,
  );
  return findRequest(db, request.id);
}

export function clearReasons(db, senderId) {
  db.run("UPDATE requests SET reason = '' WHERE fromId = ?", senderId);
}
