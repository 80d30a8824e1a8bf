-- One row per file in the photo directory.
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL REFERENCES users (id),
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  -- NULL while a profile or a message uses the photo. From this instant a job deletes file and row.
  expiresAt INTEGER
) STRICT;
CREATE INDEX photosByOwner ON photos (ownerId);
CREATE INDEX photosByExpiry ON photos (expiresAt) WHERE expiresAt IS NOT NULL;

CREATE TABLE channels (
  -- A team channel has its store's id.
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('team', 'direct', 'inquiry')),
  storeId TEXT REFERENCES stores (id),
  -- A direct channel has both users, in id order. An inquiry has only the first, who asks.
  firstUserId TEXT REFERENCES users (id),
  secondUserId TEXT REFERENCES users (id) CHECK (secondUserId > firstUserId),
  lastSequence INTEGER NOT NULL DEFAULT 0,
  lastMessageAt INTEGER,
  CHECK ((kind = 'inquiry') = (storeId IS NULL)),
  CHECK ((kind = 'team') = (firstUserId IS NULL)),
  CHECK ((kind = 'direct') = (secondUserId IS NOT NULL))
) STRICT;
CREATE UNIQUE INDEX oneChannelPerPair ON channels (firstUserId, secondUserId);
CREATE INDEX channelsBySecondUser ON channels (secondUserId);

CREATE TRIGGER createTeamChannel AFTER INSERT ON stores
BEGIN
  INSERT INTO channels (id, kind, storeId) VALUES (NEW.id, 'team', NEW.id);
END;

CREATE TRIGGER createOwnerWorkerChannel AFTER INSERT ON memberships
BEGIN
  INSERT INTO channels (id, kind, storeId, firstUserId, secondUserId)
  SELECT lower(hex(randomblob(16))), 'direct', id,
         min(ownerId, NEW.workerId), max(ownerId, NEW.workerId)
  FROM stores WHERE id = NEW.storeId
  ON CONFLICT (firstUserId, secondUserId) DO UPDATE SET storeId = excluded.storeId;
END;

-- The one definition of who is in a channel, apart from the support staff, who are a setting.
-- A member reads the messages created at or after visibleFrom: for staff, the Korean midnight
-- (UTC+9) before they were hired.
CREATE VIEW channelMembers (channelId, userId, visibleFrom) AS
SELECT id, ownerId, 0 FROM stores
UNION ALL
SELECT storeId, workerId, createdAt - (createdAt + 9 * 3600000) % (24 * 3600000)
FROM memberships WHERE status = 'active'
UNION ALL
SELECT id, firstUserId, 0 FROM channels WHERE firstUserId IS NOT NULL
UNION ALL
SELECT id, secondUserId, 0 FROM channels WHERE secondUserId IS NOT NULL;

CREATE TABLE messages (
  channelId TEXT NOT NULL REFERENCES channels (id) ON DELETE CASCADE,
  -- Counts up by one within the channel, so a client can detect a missed message.
  sequence INTEGER NOT NULL,
  -- Chosen by the client before its first attempt, which makes a retry idempotent.
  id TEXT NOT NULL,
  senderId TEXT NOT NULL REFERENCES users (id),
  text TEXT NOT NULL,
  photoId TEXT REFERENCES photos (id),
  createdAt INTEGER NOT NULL,
  PRIMARY KEY (channelId, sequence),
  UNIQUE (channelId, id),
  CHECK (text != '' OR photoId IS NOT NULL)
) STRICT, WITHOUT ROWID;
CREATE INDEX messagesByCreation ON messages (channelId, createdAt, sequence);
CREATE INDEX messagesBySender ON messages (senderId);
CREATE INDEX messagesByPhoto ON messages (photoId) WHERE photoId IS NOT NULL;

-- The user has read the messages from firstSequence to lastSequence, inclusive.
CREATE TABLE readMarks (
  channelId TEXT NOT NULL REFERENCES channels (id) ON DELETE CASCADE,
  userId TEXT NOT NULL REFERENCES users (id),
  firstSequence INTEGER NOT NULL,
  lastSequence INTEGER NOT NULL,
  PRIMARY KEY (channelId, userId)
) STRICT, WITHOUT ROWID;
CREATE INDEX readMarksByUser ON readMarks (userId);

CREATE TABLE inquiries (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL UNIQUE REFERENCES users (id),
  channelId TEXT NOT NULL UNIQUE REFERENCES channels (id) ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('open', 'closed')),
  -- NULL until the first message, and the support desk does not list the inquiry until then.
  lastMessageAt INTEGER
) STRICT;
CREATE INDEX inquiriesByStatus ON inquiries (status, lastMessageAt, id);

CREATE TRIGGER reopenInquiry AFTER INSERT ON messages
BEGIN
  UPDATE inquiries SET status = 'open', lastMessageAt = NEW.createdAt
  WHERE channelId = NEW.channelId;
END;
