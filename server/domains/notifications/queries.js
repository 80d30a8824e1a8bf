/** Returns the new notification's id. */
export function insertNotification(db, notification) {
  return db.run(
    `INSERT INTO notifications (userId, actorId, type, params, link, createdAt)
     VALUES (:userId, :actorId, :type, :params, :link, :createdAt)`,
    { ...notification, params: JSON.stringify(notification.params) },
  ).lastInsertRowid;
}

export function findRecipient(db, userId) {
  return db.get('SELECT pushToken, language FROM users WHERE id = ? AND erasedAt IS NULL', userId);
}

export function countUnreadNotifications(db, userId) {
  return db.get(
    'SELECT count(*) AS count FROM notifications WHERE userId = ? AND readAt IS NULL',
    userId,
  ).count;
}
