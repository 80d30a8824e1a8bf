/** Returns the new row's id, or undefined if the user's account is erased. */
export function insertNotification(db, userId, notification) {
  const { changes, lastInsertRowid } = db.run(
    `INSERT OR REPLACE INTO notifications
       (userId, actorId, type, params, link, collapseKey, createdAt)
     SELECT id, :actorId, :type, :params, :link, :collapseKey, :createdAt FROM users
     WHERE id = :userId AND erasedAt IS NULL`,
    { userId, ...notification, params: JSON.stringify(notification.params) },
  );
  return changes === 1 ? lastInsertRowid : undefined;
}

/** Returns undefined if the user has no push token or has switched `category` off. */
export function findPushRecipient(db, userId, category) {
  return db.get(
    `SELECT pushToken, language FROM users
     WHERE id = :userId AND pushToken IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM mutedCategories WHERE userId = :userId AND category = :category)`,
    { userId, category },
  );
}

function deserializeNotification(row) {
  return { ...row, params: JSON.parse(row.params) };
}

export function findNotification(db, notificationId) {
  const row = db.get('SELECT * FROM notifications WHERE id = ?', notificationId);
  return row && deserializeNotification(row);
}

/** Newest first. */
export function listNotifications(db, { userId, beforeId = Number.MAX_SAFE_INTEGER, limit }) {
  return db
    .all(
      `SELECT * FROM notifications WHERE userId = :userId AND id < :beforeId
       ORDER BY id DESC LIMIT :limit`,
      { userId, beforeId, limit },
    )
    .map(deserializeNotification);
}

export function countUnreadNotifications(db, userId) {
  return db.get(
    'SELECT count(*) AS count FROM notifications WHERE userId = ? AND readAt IS NULL',
    userId,
  ).count;
}

/** Both bounds are inclusive. Returns the number of changed rows. */
export function updateReadAtInRange(db, { userId, fromId, throughId, readAt }) {
  return db.run(
    `UPDATE notifications SET readAt = :readAt
     WHERE userId = :userId AND id BETWEEN :fromId AND :throughId AND readAt IS NULL`,
    { userId, fromId, throughId, readAt },
  ).changes;
}

export function findCollapsedNotificationId(db, userId, collapseKey) {
  return db.get(
    'SELECT id FROM notifications WHERE userId = ? AND collapseKey = ?',
    userId,
    collapseKey,
  )?.id;
}

/** Examines the `limit` oldest rows, and returns the number that it deleted. */
export function deleteNotificationsBefore(db, instant, limit) {
  return db.run(
    `DELETE FROM notifications
     WHERE createdAt < ? AND id IN (SELECT id FROM notifications ORDER BY id LIMIT ?)`,
    instant,
    limit,
  ).changes;
}

export function listMutedCategories(db, userId) {
  return db
    .all('SELECT category FROM mutedCategories WHERE userId = ?', userId)
    .map((row) => row.category);
}

export function insertMutedCategory(db, userId, category) {
  db.run(
    'INSERT OR IGNORE INTO mutedCategories (userId, category) VALUES (?, ?)',
    userId,
    category,
  );
}

export function deleteMutedCategory(db, userId, category) {
  db.run('DELETE FROM mutedCategories WHERE userId = ? AND category = ?', userId, category);
}

/** Call inside `db.write`. Also deletes other people's notifications that name or quote the user. */
export function eraseUserNotifications(db, userId) {
  db.run('DELETE FROM notifications WHERE userId = :userId OR actorId = :userId', { userId });
  db.run('DELETE FROM mutedCategories WHERE userId = ?', userId);
}
