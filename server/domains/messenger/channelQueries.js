/** Sorts above every row of a list that is ordered by `(sortKey, id)` descending. */
export const FIRST_PAGE_CURSOR = { sortKey: Number.MAX_SAFE_INTEGER, id: '' };

export function findChannel(db, channelId) {
  return db.get(
    `SELECT channels.*, stores.name AS storeName, stores.archivedAt
     FROM channels LEFT JOIN stores ON stores.id = channels.storeId WHERE channels.id = ?`,
    channelId,
  );
}

export function findDirectChannelId(db, userId, peerId) {
  return db.get(
    `SELECT id FROM channels
     WHERE firstUserId = min(:userId, :peerId) AND secondUserId = max(:userId, :peerId)`,
    { userId, peerId },
  )?.id;
}

export function insertDirectChannel(db, channel) {
  db.run(
    `INSERT INTO channels (id, kind, storeId, firstUserId, secondUserId)
     VALUES (:id, 'direct', :storeId, min(:userId, :peerId), max(:userId, :peerId))`,
    channel,
  );
}

export function insertInquiryChannel(db, channelId, userId) {
  db.run(
    "INSERT INTO channels (id, kind, firstUserId) VALUES (?, 'inquiry', ?)",
    channelId,
    userId,
  );
}

export function findInquiryChannelId(db, userId) {
  return db.get('SELECT id FROM channels WHERE firstUserId = ? AND secondUserId IS NULL', userId)
    ?.id;
}

export function findChannelInquiry(db, channelId) {
  return db.get('SELECT id, status FROM inquiries WHERE channelId = ?', channelId);
}

/** Cascades to the channel's messages, read marks and inquiry. */
export function deleteChannel(db, channelId) {
  db.run('DELETE FROM channels WHERE id = ?', channelId);
}

/** Returns the sequence number for a new message. */
export function allocateSequence(db, channelId, now) {
  return db.get(
    `UPDATE channels SET lastSequence = lastSequence + 1, lastMessageAt = ?
     WHERE id = ? RETURNING lastSequence`,
    now,
    channelId,
  ).lastSequence;
}

/** Lists `{ id, sortKey }`: the most recently active first, then empty team channels, then the rest. */
export function listUserChannels(db, { userId, cursor = FIRST_PAGE_CURSOR, limit }) {
  return db.all(
    `SELECT id, coalesce(lastMessageAt, kind = 'team') AS sortKey FROM channels
     WHERE id IN (SELECT channelId FROM channelMembers WHERE userId = :userId)
       AND (kind != 'inquiry' OR lastSequence > 0)
       AND (sortKey, id) < (:sortKey, :id)
     ORDER BY sortKey DESC, id DESC LIMIT :limit`,
    { ...cursor, userId, limit },
  );
}

export function findChannelMember(db, channelId, userId) {
  return db.get(
    'SELECT visibleFrom FROM channelMembers WHERE channelId = ? AND userId = ?',
    channelId,
    userId,
  );
}

export function listChannelMemberIds(db, channelId) {
  return db
    .all('SELECT userId FROM channelMembers WHERE channelId = ?', channelId)
    .map((row) => row.userId);
}

/** The owner first, then the workers by name. */
export function listChannelMembers(db, channelId) {
  return db.all(
    `SELECT id, name, role, photoId FROM users
     WHERE id IN (SELECT userId FROM channelMembers WHERE channelId = ?) AND erasedAt IS NULL
     ORDER BY role = 'owner' DESC, name`,
    channelId,
  );
}
