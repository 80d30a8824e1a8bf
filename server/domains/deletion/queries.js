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
