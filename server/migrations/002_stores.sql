CREATE TABLE stores (
  id TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL REFERENCES users (id),
  name TEXT NOT NULL,
  category TEXT NOT NULL,
  address TEXT NOT NULL,
  description TEXT NOT NULL,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radiusM INTEGER NOT NULL CHECK (radiusM BETWEEN 50 AND 500),
  methods TEXT NOT NULL CHECK (json_array_length(methods) > 0),
  wifiBssids TEXT NOT NULL CHECK (json_valid(wifiBssids)),
  qrSecret TEXT NOT NULL,
  openToApply INTEGER NOT NULL CHECK (openToApply IN (0, 1)),
  defaultWage INTEGER NOT NULL CHECK (defaultWage > 0),
  createdAt INTEGER NOT NULL,
  archivedAt INTEGER
) STRICT;
CREATE INDEX storesByOwner ON stores (ownerId);

-- The one definition of a store that searches show and that takes applications.
CREATE VIEW openStores AS
SELECT * FROM stores
WHERE openToApply = 1 AND archivedAt IS NULL
  -- An erased owner's stores are archived, so the list holds only pending deletions.
  AND ownerId NOT IN (SELECT id FROM users WHERE deletionRequestedAt IS NOT NULL AND erasedAt IS NULL);

-- In both terms tables, NULL means that the row leaves that term unchanged.
CREATE TABLE storeTerms (
  storeId TEXT NOT NULL REFERENCES stores (id),
  effectiveFrom TEXT NOT NULL,
  payday INTEGER CHECK (payday BETWEEN 1 AND 31),
  fivePlus INTEGER CHECK (fivePlus IN (0, 1)),
  PRIMARY KEY (storeId, effectiveFrom)
) STRICT, WITHOUT ROWID;

CREATE TABLE memberships (
  id TEXT PRIMARY KEY,
  storeId TEXT NOT NULL REFERENCES stores (id),
  workerId TEXT NOT NULL REFERENCES users (id),
  startDate TEXT NOT NULL,
  -- The last day of employment. The membership stays active until a future endDate is over.
  endDate TEXT,
  status TEXT NOT NULL CHECK (status IN ('active', 'ended')),
  createdAt INTEGER NOT NULL,
  endedAt INTEGER,
  CHECK ((status = 'ended') = (endedAt IS NOT NULL)),
  CHECK (status = 'active' OR endDate IS NOT NULL)
) STRICT;
CREATE UNIQUE INDEX oneActiveMembership ON memberships (storeId, workerId) WHERE status = 'active';
CREATE INDEX membershipsByStore ON memberships (storeId, status, id);
CREATE INDEX membershipsByLastDay ON memberships (endDate)
WHERE status = 'active' AND endDate IS NOT NULL;
CREATE INDEX membershipsByWorker ON memberships (workerId, storeId);

CREATE TABLE membershipTerms (
  membershipId TEXT NOT NULL REFERENCES memberships (id),
  effectiveFrom TEXT NOT NULL,
  hourlyWage INTEGER CHECK (hourlyWage > 0),
  insurance TEXT CHECK (insurance IN ('none', 'withholding3_3', 'fourInsurances')),
  PRIMARY KEY (membershipId, effectiveFrom)
) STRICT, WITHOUT ROWID;
