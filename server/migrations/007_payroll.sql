-- A row exists while that pay period is closed.
CREATE TABLE closedPeriods (
  storeId TEXT NOT NULL REFERENCES stores (id),
  fromDate TEXT NOT NULL,
  toDate TEXT NOT NULL CHECK (toDate >= fromDate),
  closedAt INTEGER NOT NULL,
  PRIMARY KEY (storeId, fromDate)
) STRICT, WITHOUT ROWID;
