CREATE TABLE applications (
  id TEXT PRIMARY KEY,
  storeId TEXT NOT NULL REFERENCES stores (id),
  workerId TEXT NOT NULL REFERENCES users (id),
  message TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'accepted', 'rejected', 'withdrawn')),
  createdAt INTEGER NOT NULL,
  decidedAt INTEGER,
  CHECK ((status = 'pending') = (decidedAt IS NULL))
) STRICT;
CREATE UNIQUE INDEX onePendingApplication ON applications (storeId, workerId)
WHERE status = 'pending';
CREATE INDEX applicationsByWorker ON applications (workerId);
