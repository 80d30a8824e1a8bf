import { METRES_PER_DEGREE } from '@dangbeon/rules/coordinates.js';

export function hasPlaces(db) {
  return db.get('SELECT 1 FROM places') !== undefined;
}

export function findPlace(db, { region, district, name, street }) {
  return db.get(
    'SELECT * FROM places WHERE region = ? AND district = ? AND name = ? AND street = ?',
    region,
    district,
    name,
    street,
  );
}

export function insertPlace(db, place) {
  return db.get(
    `INSERT INTO places (kind, region, district, street, name, nameEn, lat, lng, priority)
     VALUES (:kind, :region, :district, :street, :name, :nameEn, :lat, :lng, :priority) RETURNING *`,
    place,
  );
}

export function updatePlace(db, place) {
  db.run('UPDATE places SET nameEn = :nameEn, lat = :lat, lng = :lng WHERE id = :id', place);
}

export function replacePlaceTokens(db, { id, priority }, { names, areas }) {
  db.run(
    `INSERT OR REPLACE INTO placeSearch (rowid, names, areas)
     VALUES ((:priority << 32) | :id, :names, :areas)`,
    { id, priority, names, areas },
  );
}

/** Returns the best `limit` places that match the FTS5 `expression`. */
export function listMatchingPlaces(db, expression, limit) {
  return db.all(
    `SELECT places.* FROM placeSearch CROSS JOIN places ON places.id = placeSearch.rowid & 0xFFFFFFFF
     WHERE placeSearch MATCH ? ORDER BY placeSearch.rowid LIMIT ?`,
    expression,
    limit,
  );
}

export function upsertRoadAddress(db, roadId, { number, subNumber, lat, lng }) {
  db.run(
    `INSERT INTO roadAddresses (roadId, number, subNumber, lat, lng) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET lat = excluded.lat, lng = excluded.lng`,
    roadId,
    number,
    subNumber,
    lat,
    lng,
  );
}

/** Returns the address with this number, or else the one before it on the road, or undefined. */
export function findRoadAddressUpTo(db, roadId, { number, subNumber }) {
  return db.get(
    `SELECT * FROM roadAddresses WHERE roadId = ? AND (number, subNumber) <= (?, ?)
     ORDER BY number DESC, subNumber DESC LIMIT 1`,
    roadId,
    number,
    subNumber,
  );
}

export function listMatchingOpenStores(db, expression, limit) {
  return db.all(
    `SELECT name, address, lat, lng FROM storeSearch
     CROSS JOIN openStores ON openStores.id = storeSearch.storeId
     WHERE storeSearch MATCH ? LIMIT ?`,
    expression,
    limit,
  );
}

/** Lists the values of `floor(lat * 100)`, by which the position indexes are ordered. */
function listLatitudeBands({ south, north }) {
  const firstBand = Math.floor(south * 100);
  const bandCount = Math.floor(north * 100) - firstBand + 1;
  return Array.from({ length: bandCount }, (_, index) => firstBand + index);
}

/**
 * Returns the public columns and `distanceM` of open stores, nearest first. Ranking reads only an index.
 * @param {object} params `lat`, `lng`, `radiusM` and its bounding box, `category`, `limit`, `offset`.
 */
export function listOpenStoresWithin(db, params) {
  return db.all(
    `WITH nearest AS MATERIALIZED (
       SELECT id, ${METRES_PER_DEGREE} * sqrt(
                pow(lat - :lat, 2) + pow((lng - :lng) * cos(radians((lat + :lat) / 2)), 2)
              ) AS distanceM
       FROM openStores
       WHERE floor(lat * 100) IN (SELECT value FROM json_each(:bands))
         AND lng BETWEEN :west AND :east AND lat BETWEEN :south AND :north
         AND distanceM <= :radiusM ${params.category ? 'AND category = :category' : ''}
       ORDER BY distanceM, id LIMIT :limit OFFSET :offset
     )
     SELECT id, name, category, address, lat, lng, defaultWage, description, distanceM
     FROM nearest CROSS JOIN stores USING (id) ORDER BY distanceM, id`,
    { ...params, bands: JSON.stringify(listLatitudeBands(params)) },
  );
}
