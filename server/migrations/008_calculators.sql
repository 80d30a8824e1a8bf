-- A run keeps its outcome, so that later changes of rates or records do not alter it.
CREATE TABLE calcRuns (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  storeId TEXT REFERENCES stores (id),
  -- The person of an individual run. NULL when it used no store's records.
  membershipId TEXT REFERENCES memberships (id),
  kind TEXT NOT NULL CHECK (kind IN ('severance', 'weekly', 'unemployment')),
  scope TEXT NOT NULL CHECK (scope IN ('individual', 'store')),
  inputs TEXT NOT NULL CHECK (json_valid(inputs)),
  result INTEGER NOT NULL CHECK (result >= 0),
  outcome TEXT NOT NULL CHECK (json_valid(outcome)),
  at INTEGER NOT NULL,
  CHECK (scope = 'individual' OR (storeId IS NOT NULL AND membershipId IS NULL))
) STRICT;
CREATE INDEX calcRunsByUser ON calcRuns (userId, id);
CREATE INDEX calcRunsByMembership ON calcRuns (membershipId) WHERE membershipId IS NOT NULL;

-- One row for each person in a store-wide run.
CREATE TABLE calcRunPeople (
  runId TEXT NOT NULL REFERENCES calcRuns (id) ON DELETE CASCADE,
  membershipId TEXT NOT NULL REFERENCES memberships (id),
  inputs TEXT NOT NULL CHECK (json_valid(inputs)),
  -- Which days the prefilled inputs cover; JSON null for the weekly allowance.
  coverage TEXT NOT NULL CHECK (json_valid(coverage)),
  isEdited INTEGER NOT NULL CHECK (isEdited IN (0, 1)),
  -- Both are NULL when the inputs are incomplete.
  result INTEGER CHECK (result >= 0),
  outcome TEXT CHECK (outcome IS NULL OR json_valid(outcome)),
  CHECK ((result IS NULL) = (outcome IS NULL)),
  PRIMARY KEY (runId, membershipId)
) STRICT;
CREATE INDEX calcRunPeopleByMembership ON calcRunPeople (membershipId);
