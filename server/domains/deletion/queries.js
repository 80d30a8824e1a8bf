/** Lists every store that the worker ever worked at, the latest first. */
export function listEmployers(db, workerId) {
  return db.all(
    `SELECT stores.id AS storeId, stores.name AS storeName, stores.ownerId, owners.language
     FROM memberships
     JOIN stores ON stores.id = memberships.storeId
     JOIN users AS owners ON owners.id = stores.ownerId
     WHERE memberships.workerId = ?
     GROUP BY stores.id ORDER BY max(memberships.rowid) DESC`,
    workerId,
  );
}

export function listActiveStaff(db, ownerId) {
  return db.all(
    `SELECT memberships.workerId, stores.name AS storeName
     FROM stores JOIN memberships ON memberships.storeId = stores.id
     WHERE stores.ownerId = ? AND memberships.status = 'active'`,
    ownerId,
  );
}

export function listUserIdsDueForErasure(db, requestedUntil) {
  return db
    .all(
      `SELECT id FROM users WHERE deletionRequestedAt <= ? AND erasedAt IS NULL
       ORDER BY deletionRequestedAt`,
      requestedUntil,
    )
    .map((row) => row.id);
}

export function insertPendingPurge(db, userId) {
  db.run('INSERT INTO pendingPurges (userId) VALUES (?)', userId);
}

export function hasPendingPurge(db) {
  return db.get('SELECT 1 FROM pendingPurges') !== undefined;
}

export function deletePendingPurges(db) {
  db.run('DELETE FROM pendingPurges');
}

export function getDatabaseBytes(db) {
  return db.get('SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size')
    .bytes;
}

/** Lists the active memberships that the user holds, or that their stores have. */
export function listActiveMemberships(db, userId) {
  return db.all(
    `SELECT * FROM memberships
     WHERE status = 'active'
       AND (workerId = :userId OR storeId IN (SELECT id FROM stores WHERE ownerId = :userId))`,
    { userId },
  );
}
