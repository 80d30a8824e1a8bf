export function findPhoto(db, photoId) {
  return db.get('SELECT * FROM photos WHERE id = ?', photoId);
}

export function insertPhoto(db, photo) {
  db.run(
    `INSERT INTO photos (id, ownerId, width, height, expiresAt)
     VALUES (:id, :ownerId, :width, :height, :expiresAt)`,
    photo,
  );
}

export function updatePhotoExpiry(db, photoId, expiresAt) {
  db.run('UPDATE photos SET expiresAt = ? WHERE id = ?', expiresAt, photoId);
}

export function deletePhoto(db, photoId) {
  db.run('DELETE FROM photos WHERE id = ?', photoId);
}

export function listUserPhotoIds(db, ownerId) {
  return db.all('SELECT id FROM photos WHERE ownerId = ?', ownerId).map((row) => row.id);
}

export function listExpiredPhotoIds(db, now) {
  return db.all('SELECT id FROM photos WHERE expiresAt <= ?', now).map((row) => row.id);
}

export function updateProfilePhotoId(db, userId, photoId) {
  return db.get('UPDATE users SET photoId = ? WHERE id = ? RETURNING *', photoId, userId);
}

/** `+toId` makes SQLite use the sender's index, since an owner receives many requests. */
export function hasSharedChatOrRequest(db, userId, peerId) {
  const row = db.get(
    `SELECT 1 FROM channels
     WHERE firstUserId = min(:userId, :peerId) AND secondUserId = max(:userId, :peerId)
       AND lastSequence > 0
     UNION ALL SELECT 1 FROM requests WHERE fromId = :userId AND +toId = :peerId
     UNION ALL SELECT 1 FROM requests WHERE fromId = :peerId AND +toId = :userId`,
    { userId, peerId },
  );
  return row !== undefined;
}
