CREATE TABLE shifts (
  id TEXT PRIMARY KEY,
  storeId TEXT NOT NULL REFERENCES stores (id),
  -- Both are NULL for an open shift.
  workerId TEXT REFERENCES users (id),
  membershipId TEXT REFERENCES memberships (id),
  date TEXT NOT NULL,
  start TEXT NOT NULL,
  end TEXT NOT NULL,
  breakMin INTEGER NOT NULL CHECK (breakMin >= 0),
  weekStart TEXT NOT NULL,
  startAt INTEGER NOT NULL,
  endAt INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('draft', 'published', 'cancelled')),
  updatedAt INTEGER NOT NULL,
  -- The previous week's shift that this one is a copy of, which makes copying idempotent.
  copiedFromId TEXT REFERENCES shifts (id),
  CHECK ((workerId IS NULL) = (membershipId IS NULL)),
  CHECK (breakMin * 60000 < endAt - startAt)
) STRICT;
CREATE INDEX shiftsByStore ON shifts (storeId, date);
CREATE INDEX shiftsByWorker ON shifts (workerId, date);
