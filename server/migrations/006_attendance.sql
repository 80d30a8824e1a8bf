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
  -- NULL on a closed record means that the server closed it.
  outMethod TEXT CHECK (outMethod IN ('gps', 'wifi', 'qr', 'manual')),
  state TEXT NOT NULL CHECK (state IN ('working', 'left', 'absent')),
  -- An absent record that is edited was voided by the owner.
  edited INTEGER NOT NULL DEFAULT 0 CHECK (edited IN (0, 1)),
  editedAt INTEGER,
  -- The owner set or approved the check-out, so no check may change it.
  checkOutLocked INTEGER NOT NULL DEFAULT 0 CHECK (checkOutLocked IN (0, 1)),
  offline INTEGER NOT NULL DEFAULT 0 CHECK (offline IN (0, 1)),
  flags TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(flags)),
  -- The latest check-in that reopened the record, and the minutes away before all of them.
  resumedAt INTEGER,
  awayMin INTEGER NOT NULL DEFAULT 0 CHECK (awayMin >= 0),
  -- For a touching shift, the id of the record that holds the real check-in.
  splitFromId TEXT,
  CHECK ((state = 'absent') = (checkIn IS NULL)),
  CHECK ((state = 'left') = (checkOut IS NOT NULL)),
  CHECK (checkOut >= checkIn)
) STRICT;
CREATE UNIQUE INDEX oneRecordPerShift ON attendance (shiftId) WHERE shiftId IS NOT NULL;
CREATE UNIQUE INDEX oneOpenRecordPerWorker ON attendance (workerId) WHERE state = 'working';
CREATE INDEX attendanceByStore ON attendance (storeId, date);
-- Covers the pay query. In the table, each of a worker's records is on a different page.
CREATE INDEX attendanceByWorker
ON attendance (workerId, date, id, membershipId, shiftId, state, checkIn, checkOut, breakMin, flags);
CREATE INDEX flaggedAttendance ON attendance (storeId, date, id) WHERE flags <> '[]';

CREATE TABLE attendanceEdits (
  id TEXT PRIMARY KEY,
  attendanceId TEXT NOT NULL REFERENCES attendance (id),
  editorId TEXT NOT NULL REFERENCES users (id),
  kind TEXT NOT NULL CHECK (kind IN ('edit', 'add', 'void', 'review', 'correction')),
  oldIn INTEGER,
  oldOut INTEGER,
  oldBreakMin INTEGER NOT NULL,
  newIn INTEGER,
  newOut INTEGER,
  newBreakMin INTEGER NOT NULL,
  reason TEXT NOT NULL,
  at INTEGER NOT NULL
) STRICT;
CREATE INDEX attendanceEditsByRecord ON attendanceEdits (attendanceId);

-- Every accepted check. A GPS proof leaves its distance and accuracy here, never its coordinates.
CREATE TABLE checks (
  -- Chosen by the phone, so it is unique only per worker.
  id TEXT NOT NULL,
  workerId TEXT NOT NULL REFERENCES users (id),
  attendanceId TEXT NOT NULL REFERENCES attendance (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('in', 'out')),
  method TEXT NOT NULL CHECK (method IN ('gps', 'wifi', 'qr')),
  distanceM INTEGER,
  accuracyM INTEGER,
  -- The phone's time; NULL for a live check.
  capturedAt INTEGER,
  receivedAt INTEGER NOT NULL,
  -- The JSON body of the first response, which a repeat receives again.
  response TEXT NOT NULL,
  PRIMARY KEY (id, workerId)
) STRICT;
CREATE INDEX checksByRecord ON checks (attendanceId);

-- The absence job's queue: published shifts whose outcome is not known yet. The triggers below fill
-- it, so the job never scans past shifts and still sees one that is published or moved afterwards.
CREATE TABLE pendingShifts (
  shiftId TEXT PRIMARY KEY REFERENCES shifts (id) ON DELETE CASCADE,
  dueAt INTEGER NOT NULL,
  ownerNotified INTEGER NOT NULL DEFAULT 0 CHECK (ownerNotified IN (0, 1))
) STRICT, WITHOUT ROWID;
CREATE INDEX pendingShiftsByDueAt ON pendingShifts (dueAt);

CREATE TRIGGER enqueueInsertedShift AFTER INSERT ON shifts
WHEN NEW.status = 'published' AND NEW.workerId IS NOT NULL
BEGIN
  INSERT INTO pendingShifts (shiftId, dueAt) VALUES (NEW.id, NEW.startAt);
END;

-- An absence holds only for the shift as it was. A voided record is detached, to keep its history.
CREATE TRIGGER resetChangedShift AFTER UPDATE OF status, workerId, startAt, endAt ON shifts
WHEN (OLD.status, OLD.workerId, OLD.startAt, OLD.endAt)
  IS NOT (NEW.status, NEW.workerId, NEW.startAt, NEW.endAt)
BEGIN
  DELETE FROM attendance WHERE shiftId = NEW.id AND state = 'absent' AND edited = 0;
  UPDATE attendance SET shiftId = NULL WHERE shiftId = NEW.id AND state = 'absent';
  DELETE FROM pendingShifts WHERE shiftId = NEW.id;
  INSERT INTO pendingShifts (shiftId, dueAt)
  SELECT NEW.id, NEW.startAt WHERE NEW.status = 'published' AND NEW.workerId IS NOT NULL;
END;
