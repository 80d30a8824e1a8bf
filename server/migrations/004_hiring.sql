-- The code is stored as it is: the owner displays it again, and it only permits asking to join.
CREATE TABLE invites (
  id TEXT PRIMARY KEY,
  storeId TEXT NOT NULL REFERENCES stores (id),
  code TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL,
  expiresAt INTEGER NOT NULL CHECK (expiresAt > createdAt),
  revokedAt INTEGER
) STRICT;
CREATE INDEX invitesByStore ON invites (storeId, expiresAt);

CREATE TABLE applications (
  id TEXT PRIMARY KEY,
  storeId TEXT NOT NULL REFERENCES stores (id),
  workerId TEXT NOT NULL REFERENCES users (id),
  -- Set when the worker asked to join through an invite.
  inviteId TEXT REFERENCES invites (id),
  message TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'accepted', 'rejected', 'withdrawn')),
  createdAt INTEGER NOT NULL,
  decidedAt INTEGER,
  CHECK ((status = 'pending') = (decidedAt IS NULL))
) STRICT;
CREATE UNIQUE INDEX onePendingApplication ON applications (storeId, workerId)
WHERE status = 'pending';
CREATE INDEX applicationsByStore ON applications (storeId, status, id);
CREATE INDEX applicationsByWorker ON applications (workerId, id);
