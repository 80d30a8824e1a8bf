-- A row exists while that pay period is closed.
CREATE TABLE closedPeriods (
  storeId TEXT NOT NULL REFERENCES stores (id),
  fromDate TEXT NOT NULL,
  toDate TEXT NOT NULL CHECK (toDate >= fromDate),
  closedAt INTEGER NOT NULL,
  PRIMARY KEY (storeId, fromDate)
) STRICT, WITHOUT ROWID;

-- The records of a closed period as of closing. A record that differs has a late, unpaid check.
CREATE TABLE paidRecords (
  storeId TEXT NOT NULL,
  fromDate TEXT NOT NULL,
  attendanceId TEXT NOT NULL,
  checkIn INTEGER NOT NULL,
  checkOut INTEGER NOT NULL,
  breakMin INTEGER NOT NULL,
  PRIMARY KEY (storeId, fromDate, attendanceId),
  FOREIGN KEY (storeId, fromDate) REFERENCES closedPeriods ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

-- The audit log of closing and reopening.
CREATE TABLE periodEvents (
  id INTEGER PRIMARY KEY,
  storeId TEXT NOT NULL REFERENCES stores (id),
  fromDate TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('closed', 'reopened')),
  -- The sum of the payslips that the event issued or withdrew.
  net INTEGER NOT NULL,
  -- NULL for a closing, and after erasure.
  reason TEXT CHECK (reason IS NULL OR kind = 'reopened'),
  at INTEGER NOT NULL
) STRICT;
CREATE INDEX periodEventsByPeriod ON periodEvents (storeId, fromDate);

CREATE TABLE payAdjustments (
  id TEXT PRIMARY KEY,
  storeId TEXT NOT NULL REFERENCES stores (id),
  membershipId TEXT NOT NULL REFERENCES memberships (id),
  -- The adjustment belongs to the pay period that contains this date.
  date TEXT NOT NULL,
  kind TEXT NOT NULL
    CHECK (kind IN ('bonus', 'paidLeave', 'otherPay', 'advance', 'incomeTax', 'otherDeduction')),
  -- NULL means that the label of the kind is shown.
  name TEXT,
  amount INTEGER NOT NULL CHECK (amount > 0),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX payAdjustmentsByStore ON payAdjustments (storeId, date);
CREATE INDEX payAdjustmentsByMembership ON payAdjustments (membershipId, date);

CREATE TABLE payslips (
  id TEXT PRIMARY KEY,
  storeId TEXT NOT NULL REFERENCES stores (id),
  membershipId TEXT NOT NULL REFERENCES memberships (id),
  workerId TEXT NOT NULL REFERENCES users (id),
  storeName TEXT NOT NULL,
  fromDate TEXT NOT NULL,
  toDate TEXT NOT NULL CHECK (toDate >= fromDate),
  payDate TEXT NOT NULL,
  issuedAt INTEGER NOT NULL,
  -- Set by reopening. The worker keeps a withdrawn payslip as evidence.
  withdrawnAt INTEGER,
  -- The next attempt to mail it; NULL once it is mailed or the attempts have ended.
  mailDueAt INTEGER,
  -- Amounts and their formulas' operands as of closing. It holds no names and no free text.
  statement TEXT NOT NULL CHECK (json_valid(statement)),
  gross INTEGER NOT NULL AS (statement ->> 'gross') STORED
) STRICT;
CREATE UNIQUE INDEX oneValidPayslip ON payslips (membershipId, fromDate) WHERE withdrawnAt IS NULL;
CREATE INDEX payslipsByStore ON payslips (storeId, fromDate);
CREATE INDEX payslipsByWorker ON payslips (workerId, fromDate, id);
CREATE INDEX payslipsDueForMail ON payslips (mailDueAt) WHERE mailDueAt IS NOT NULL;

-- Copies of payAdjustments rows as of closing.
CREATE TABLE payslipAdjustments (
  payslipId TEXT NOT NULL REFERENCES payslips (id),
  id TEXT NOT NULL,
  kind TEXT NOT NULL,
  name TEXT,
  amount INTEGER NOT NULL CHECK (amount > 0),
  PRIMARY KEY (payslipId, id)
) STRICT, WITHOUT ROWID;
