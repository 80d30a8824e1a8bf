CREATE TABLE notifications (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  userId TEXT NOT NULL REFERENCES users (id),
  -- The person whose name or words are in params. Erasing that person deletes the notification.
  actorId TEXT REFERENCES users (id),
  type TEXT NOT NULL,
  params TEXT NOT NULL CHECK (json_valid(params)),
  link TEXT NOT NULL,
  -- A notification replaces the recipient's earlier one with the same key.
  collapseKey TEXT,
  createdAt INTEGER NOT NULL,
  readAt INTEGER
) STRICT;
-- Every check replaces a notification, so each index here costs it one more page write.
CREATE INDEX notificationsByUser ON notifications (userId, id, readAt);
CREATE INDEX notificationsByActor ON notifications (actorId) WHERE actorId IS NOT NULL;
CREATE UNIQUE INDEX oneNotificationPerCollapseKey ON notifications (userId, collapseKey)
WHERE collapseKey IS NOT NULL;

CREATE TABLE mutedCategories (
  userId TEXT NOT NULL REFERENCES users (id),
  category TEXT NOT NULL,
  PRIMARY KEY (userId, category)
) STRICT, WITHOUT ROWID;
