CREATE TABLE places (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL,
  region TEXT NOT NULL,
  district TEXT NOT NULL,
  -- A building's road and number. Empty for every other kind.
  street TEXT NOT NULL,
  name TEXT NOT NULL CHECK (name <> ''),
  nameEn TEXT NOT NULL,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
  -- Search results ascend by priority.
  priority INTEGER NOT NULL,
  UNIQUE (region, district, name, street)
) STRICT;

-- `names` holds two-character tokens, because the trigram tokenizer cannot find 강남. The rowid is
-- (priority << 32) + places.id, so a search reads its best matches first and stops at its LIMIT.
CREATE VIRTUAL TABLE placeSearch USING fts5 (
  names, areas,
  content = '', contentless_delete = 1, tokenize = "ascii tokenchars '_'"
);

-- Holds millions of rows and needs no text index: a search finds the road, then seeks the number.
CREATE TABLE roadAddresses (
  roadId INTEGER NOT NULL REFERENCES places (id),
  number INTEGER NOT NULL,
  subNumber INTEGER NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  PRIMARY KEY (roadId, number, subNumber)
) STRICT, WITHOUT ROWID;

-- The words of each store that is open to applicants. The triggers keep it current.
CREATE VIRTUAL TABLE storeSearch USING fts5 (storeId, words, prefix = '1 2 3');
INSERT INTO storeSearch (storeSearch, rank) VALUES ('secure-delete', 1);

CREATE TRIGGER indexInsertedStore AFTER INSERT ON stores
BEGIN
  INSERT INTO storeSearch (storeId, words)
  SELECT new.id, new.address || ' ' || new.name WHERE new.openToApply AND new.archivedAt IS NULL;
END;

CREATE TRIGGER indexUpdatedStore AFTER UPDATE OF name, address, openToApply, archivedAt ON stores
BEGIN
  DELETE FROM storeSearch WHERE storeSearch MATCH 'storeId: "' || old.id || '"' AND storeId = old.id;
  INSERT INTO storeSearch (storeId, words)
  SELECT new.id, new.address || ' ' || new.name WHERE new.openToApply AND new.archivedAt IS NULL;
END;

-- Both cover the nearby search. It seeks a range of longitudes in each band of 0.01° latitude.
CREATE INDEX openStoresByPosition
ON stores (floor(lat * 100), lng, lat, id, ownerId, openToApply, archivedAt)
WHERE openToApply = 1 AND archivedAt IS NULL;
CREATE INDEX openStoresByCategory
ON stores (category, floor(lat * 100), lng, lat, id, ownerId, openToApply, archivedAt)
WHERE openToApply = 1 AND archivedAt IS NULL;
