CREATE TABLE requests (
  id TEXT PRIMARY KEY,
  storeId TEXT NOT NULL REFERENCES stores (id),
  -- Copied from the store, so that one index orders an owner's requests across stores.
  ownerId TEXT NOT NULL REFERENCES users (id),
  fromId TEXT NOT NULL REFERENCES users (id),
  -- The colleague for a swap, otherwise the owner.
  toId TEXT NOT NULL REFERENCES users (id),
  type TEXT NOT NULL CHECK (type IN ('swap', 'correction', 'leave')),
  status TEXT NOT NULL CHECK (status IN ('pending', 'confirmed', 'declined', 'cancelled')),
  -- The day of the leave, shift or record concerned.
  date TEXT NOT NULL,
  shiftId TEXT REFERENCES shifts (id),
  forShiftId TEXT REFERENCES shifts (id),
  -- An absent record is deleted when its shift changes.
  attendanceId TEXT REFERENCES attendance (id) ON DELETE SET NULL,
  checkIn INTEGER,
  checkOut INTEGER CHECK (checkOut > checkIn),
  breakMin INTEGER CHECK (breakMin >= 0),
  reason TEXT NOT NULL,
  -- The { id, date, start, end, breakMin } of the shifts concerned, which later edits do not alter.
  shiftSnapshots TEXT NOT NULL CHECK (json_valid(shiftSnapshots)),
  colleagueConfirmedAt INTEGER,
  -- The start of a swap's earlier shift.
  expiresAt INTEGER,
  createdAt INTEGER NOT NULL,
  decidedAt INTEGER,
  decidedById TEXT REFERENCES users (id),
  -- Set when the server, not the sender, cancelled the request.
  cancelCause TEXT CHECK (cancelCause IN ('shiftChanged', 'shiftStarted', 'employmentEnded')),
  isNotificationDue INTEGER NOT NULL DEFAULT 0 CHECK (isNotificationDue IN (0, 1)),
  CHECK ((status = 'pending') = (decidedAt IS NULL)),
  CHECK (type <> 'swap' OR (shiftId IS NOT NULL AND expiresAt IS NOT NULL)),
  CHECK ((type = 'correction') = (checkIn IS NOT NULL))
) STRICT;
CREATE INDEX requestsByOwner ON requests (ownerId, id);
CREATE INDEX requestsBySender ON requests (fromId, id);
CREATE INDEX requestsByRecipient ON requests (toId, id);
CREATE INDEX requestsByRecord ON requests (attendanceId) WHERE attendanceId IS NOT NULL;
CREATE INDEX pendingRequestsByOwner ON requests (ownerId, id) WHERE status = 'pending';
CREATE INDEX pendingRequestsByShift ON requests (shiftId) WHERE status = 'pending';
CREATE INDEX pendingRequestsByForShift ON requests (forShiftId) WHERE status = 'pending';
CREATE INDEX pendingRequestsByExpiry ON requests (expiresAt) WHERE status = 'pending';
CREATE INDEX requestsDueForNotification ON requests (id) WHERE isNotificationDue = 1;
CREATE INDEX confirmedLeaveByStore ON requests (storeId, date, fromId)
WHERE type = 'leave' AND status = 'confirmed';

CREATE VIEW confirmedLeave AS
SELECT id AS requestId, storeId, fromId AS workerId, date
FROM requests WHERE type = 'leave' AND status = 'confirmed';

-- Nobody may be held to a swap of a shift that changed after they agreed, whichever domain changed
-- it. A job sends the notifications.
CREATE TRIGGER cancelSwapsOfChangedShift
AFTER UPDATE OF workerId, startAt, endAt, breakMin, status ON shifts
WHEN OLD.status = 'published'
 AND (NEW.workerId, NEW.startAt, NEW.endAt, NEW.breakMin, NEW.status)
     IS NOT (OLD.workerId, OLD.startAt, OLD.endAt, OLD.breakMin, OLD.status)
BEGIN
  UPDATE requests
  SET status = 'cancelled', cancelCause = 'shiftChanged', decidedAt = NEW.updatedAt,
      isNotificationDue = 1
  WHERE type = 'swap' AND id IN (
    SELECT id FROM requests WHERE status = 'pending' AND shiftId = NEW.id
    UNION ALL
    SELECT id FROM requests WHERE status = 'pending' AND forShiftId = NEW.id
  );
END;
