-- In every table, instants are epoch milliseconds and dates are Korean YYYY-MM-DD text.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT UNIQUE,
  role TEXT CHECK (role IN ('owner', 'worker')),
  name TEXT,
  photoId TEXT,
  birthDate TEXT,
  pushToken TEXT UNIQUE,
  language TEXT NOT NULL CHECK (language IN ('en', 'ko')),
  createdAt INTEGER NOT NULL,
  deletionRequestedAt INTEGER,
  erasedAt INTEGER,
  CHECK ((email IS NULL) = (erasedAt IS NOT NULL))
) STRICT;
CREATE INDEX usersAwaitingErasure ON users (deletionRequestedAt)
WHERE deletionRequestedAt IS NOT NULL AND erasedAt IS NULL;

-- A row exists from a user's erasure until the database files no longer hold their old bytes.
CREATE TABLE pendingPurges (
  userId TEXT PRIMARY KEY REFERENCES users (id)
) STRICT, WITHOUT ROWID;

CREATE TABLE signInCodes (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL,
  codeHash TEXT NOT NULL,
  remainingAttempts INTEGER NOT NULL CHECK (remainingAttempts >= 0),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX signInCodesByEmail ON signInCodes (email, createdAt);
CREATE INDEX signInCodesByCreation ON signInCodes (createdAt);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  tokenHash TEXT NOT NULL UNIQUE,
  userId TEXT NOT NULL REFERENCES users (id),
  -- Set for a store's QR display, whose token can only fetch that store's codes.
  displayStoreId TEXT REFERENCES stores (id),
  deviceName TEXT,
  createdAt INTEGER NOT NULL,
  lastUsedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX sessionsByUser ON sessions (userId);
CREATE INDEX sessionsByLastUse ON sessions (lastUsedAt);
