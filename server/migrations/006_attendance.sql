CREATE TABLE attendance (
  id TEXT PRIMARY KEY,
  membershipId TEXT NOT NULL REFERENCES memberships (id),
  storeId TEXT NOT NULL REFERENCES stores (id),
  workerId TEXT NOT NULL REFERENCES users (id),
  -- NULL for unscheduled work.
  shiftId TEXT REFERENCES shifts (id),
  -- The shift's start date, or the check-in date of unscheduled work.
  date TEXT NOT NULL,
  checkIn INTEGER,
  checkOut INTEGER,
  breakMin INTEGER NOT NULL CHECK (breakMin >= 0),
  inMethod TEXT CHECK (inMethod IN ('gps', 'wifi', 'qr', 'manual')),
  outMethod TEXT CHECK (outMethod IN ('gps', 'wifi', 'qr', 'manual')),
  state TEXT NOT NULL CHECK (state IN ('working', 'left', 'absent')),
  edited INTEGER NOT NULL DEFAULT 0 CHECK (edited IN (0, 1)),
  offline INTEGER NOT NULL DEFAULT 0 CHECK (offline IN (0, 1)),
  flags TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(flags)),
  CHECK ((state = 'absent') = (checkIn IS NULL)),
  CHECK ((state = 'left') = (checkOut IS NOT NULL)),
  CHECK (checkOut >= checkIn)
) STRICT;
CREATE UNIQUE INDEX oneRecordPerShift ON attendance (shiftId) WHERE shiftId IS NOT NULL;
CREATE INDEX attendanceByStore ON attendance (storeId, date);
CREATE INDEX attendanceByWorker ON attendance (workerId, date);
