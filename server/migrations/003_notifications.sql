CREATE TABLE notifications (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  userId TEXT NOT NULL REFERENCES users (id),
  -- The person whose name or words are in params. Erasing that person deletes the notification.
  actorId TEXT REFERENCES users (id),
  type TEXT NOT NULL,
  params TEXT NOT NULL CHECK (json_valid(params)),
  link TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  readAt INTEGER
) STRICT;
CREATE INDEX notificationsByUser ON notifications (userId, id);
