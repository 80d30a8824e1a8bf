-- A worker without a row is always available.
CREATE TABLE availability (
  workerId TEXT PRIMARY KEY REFERENCES users (id),
  -- One character per hour of the week from Monday 00:00; 1 means available.
  hourMask TEXT NOT NULL CHECK (length(hourMask) = 168 AND hourMask NOT GLOB '*[^01]*')
) STRICT, WITHOUT ROWID;

-- The weekly hours that a worker asks for at one store.
CREATE TABLE hourTargets (
  membershipId TEXT PRIMARY KEY REFERENCES memberships (id),
  targetHours INTEGER NOT NULL CHECK (targetHours >= 0)
) STRICT, WITHOUT ROWID;

-- A store without rows takes its needs from its latest planned week.
CREATE TABLE staffingNeeds (
  storeId TEXT NOT NULL REFERENCES stores (id),
  start TEXT NOT NULL,
  end TEXT NOT NULL CHECK (end <> start),
  breakMin INTEGER NOT NULL CHECK (breakMin >= 0),
  -- The number of people for Monday through Sunday.
  headcounts TEXT NOT NULL CHECK (json_array_length(headcounts) = 7),
  PRIMARY KEY (storeId, start, end)
) STRICT, WITHOUT ROWID;

-- The drafts that auto-fill made and may still undo or replace.
CREATE TABLE proposedShifts (
  shiftId TEXT PRIMARY KEY REFERENCES shifts (id) ON DELETE CASCADE,
  -- Why the shift stayed open: [{ code, count, workerIds }].
  reasons TEXT NOT NULL CHECK (json_valid(reasons))
) STRICT, WITHOUT ROWID;

-- A proposed shift becomes the owner's own once it is edited, published or cancelled.
CREATE TRIGGER deleteProposalOnShiftUpdate AFTER UPDATE ON shifts
BEGIN
  DELETE FROM proposedShifts WHERE shiftId = OLD.id;
END;

-- Links an open shift to the missed or cancelled shift whose hours it offers.
CREATE TABLE coverOffers (
  shiftId TEXT PRIMARY KEY REFERENCES shifts (id) ON DELETE CASCADE,
  sourceShiftId TEXT NOT NULL REFERENCES shifts (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX coverOffersBySource ON coverOffers (sourceShiftId);

CREATE INDEX openShiftsByStore ON shifts (storeId, endAt)
WHERE workerId IS NULL AND status = 'published';
CREATE INDEX openShiftsByEnd ON shifts (endAt) WHERE workerId IS NULL AND status = 'published';
