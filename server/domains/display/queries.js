export function listDisplaySessions(db, store) {
  return db.all(
    `SELECT id, userId, deviceName, createdAt, lastUsedAt FROM sessions
     WHERE userId = ? AND displayStoreId = ? ORDER BY createdAt, id`,
    store.ownerId,
    store.id,
  );
}
