CREATE TABLE passkeys (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  credentialId TEXT NOT NULL UNIQUE,
  publicKey BLOB NOT NULL,
  signCount INTEGER NOT NULL CHECK (signCount >= 0),
  deviceName TEXT,
  createdAt INTEGER NOT NULL,
  lastUsedAt INTEGER
) STRICT;
CREATE INDEX passkeysByUser ON passkeys (userId);

CREATE TABLE passkeyChallenges (
  challenge TEXT PRIMARY KEY,
  -- Set for a registration, NULL for a sign-in.
  userId TEXT REFERENCES users (id),
  expiresAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX passkeyChallengesByExpiry ON passkeyChallenges (expiresAt);
