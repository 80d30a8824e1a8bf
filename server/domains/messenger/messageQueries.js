const SELECT_MESSAGES = `
  SELECT messages.*, users.name AS senderName, users.photoId AS senderPhotoId,
         photos.width AS photoWidth, photos.height AS photoHeight
  FROM messages
  JOIN users ON users.id = messages.senderId
  LEFT JOIN photos ON photos.id = messages.photoId`;

export function findMessage(db, channelId, messageId) {
  return db.get(`${SELECT_MESSAGES} WHERE channelId = ? AND messages.id = ?`, channelId, messageId);
}

export function findMessageByPhoto(db, photoId) {
  return db.get('SELECT channelId, sequence FROM messages WHERE photoId = ?', photoId);
}

/** Oldest first. */
export function listMessagesAfter(db, { channelId, afterSequence, limit }) {
  return db.all(
    `${SELECT_MESSAGES} WHERE channelId = :channelId AND sequence > :afterSequence
     ORDER BY sequence LIMIT :limit`,
    { channelId, afterSequence, limit },
  );
}

/** Newest first. Both bounds are exclusive. */
export function listLatestMessages(
  db,
  { channelId, afterSequence, beforeSequence = Number.MAX_SAFE_INTEGER, limit },
) {
  return db.all(
    `${SELECT_MESSAGES}
     WHERE channelId = :channelId AND sequence > :afterSequence AND sequence < :beforeSequence
     ORDER BY sequence DESC LIMIT :limit`,
    { channelId, afterSequence, beforeSequence, limit },
  );
}

/** Returns 0 when no message is older than `instant`. */
export function findLastSequenceBefore(db, channelId, instant) {
  const row = db.get(
    `SELECT sequence FROM messages WHERE channelId = ? AND createdAt < ?
     ORDER BY createdAt DESC, sequence DESC LIMIT 1`,
    channelId,
    instant,
  );
  return row?.sequence ?? 0;
}

export function insertMessage(db, message) {
  db.run(
    `INSERT INTO messages (channelId, sequence, id, senderId, text, photoId, createdAt)
     VALUES (:channelId, :sequence, :id, :senderId, :text, :photoId, :createdAt)`,
    message,
  );
}

export function countMessagesFromOthers(db, { channelId, userId, afterSequence }) {
  return db.get(
    `SELECT count(*) AS count FROM messages
     WHERE channelId = :channelId AND sequence > :afterSequence AND senderId != :userId`,
    { channelId, userId, afterSequence },
  ).count;
}

export function listSenderIds(db, { channelId, afterSequence, lastSequence }) {
  return db
    .all(
      `SELECT DISTINCT senderId FROM messages
       WHERE channelId = :channelId AND sequence > :afterSequence AND sequence <= :lastSequence`,
      { channelId, afterSequence, lastSequence },
    )
    .map((row) => row.senderId);
}

export function listChannelPhotoIds(db, channelId) {
  return db
    .all('SELECT photoId FROM messages WHERE channelId = ? AND photoId IS NOT NULL', channelId)
    .map((row) => row.photoId);
}

export function deleteUserMessages(db, senderId) {
  db.run('DELETE FROM messages WHERE senderId = ?', senderId);
}
