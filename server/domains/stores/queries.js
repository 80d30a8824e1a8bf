function deserializeStore(row) {
  return {
    ...row,
    methods: JSON.parse(row.methods),
    wifiBssids: JSON.parse(row.wifiBssids),
    openToApply: row.openToApply === 1,
  };
}

function serializeStore(store) {
  return {
    ...store,
    methods: JSON.stringify(store.methods),
    wifiBssids: JSON.stringify(store.wifiBssids),
    openToApply: Number(store.openToApply),
  };
}

export function findStore(db, storeId) {
  const row = db.get('SELECT * FROM stores WHERE id = ?', storeId);
  return row && deserializeStore(row);
}

export function isStoreOpen(db, storeId) {
  return db.get('SELECT 1 FROM openStores WHERE id = ?', storeId) !== undefined;
}

/** Lists the stores that the user owns or is an active member of. */
export function listUserStores(db, userId) {
  return db
    .all(
      `SELECT * FROM stores
       WHERE ownerId = :userId
          OR id IN (SELECT storeId FROM memberships WHERE workerId = :userId AND status = 'active')
       ORDER BY createdAt, id`,
      { userId },
    )
    .map(deserializeStore);
}

export function insertStore(db, store) {
  db.run(
    `INSERT INTO stores (id, ownerId, name, category, address, description, lat, lng, radiusM,
                         methods, wifiBssids, qrSecret, openToApply, defaultWage, createdAt)
     VALUES (:id, :ownerId, :name, :category, :address, :description, :lat, :lng, :radiusM,
             :methods, :wifiBssids, :qrSecret, :openToApply, :defaultWage, :createdAt)`,
    serializeStore(store),
  );
}

export function updateStore(db, store) {
  db.run(
    `UPDATE stores
     SET name = :name, category = :category, address = :address, description = :description,
         lat = :lat, lng = :lng, radiusM = :radiusM, methods = :methods, wifiBssids = :wifiBssids,
         openToApply = :openToApply, defaultWage = :defaultWage
     WHERE id = :id`,
    serializeStore(store),
  );
}

/** Returns rows for `resolveTerm`. */
export function listStoreTerms(db, storeId) {
  return db
    .all(
      'SELECT effectiveFrom, payday, fivePlus FROM storeTerms WHERE storeId = ? ORDER BY effectiveFrom',
      storeId,
    )
    .map((row) => ({ ...row, fivePlus: row.fivePlus === null ? null : row.fivePlus === 1 }));
}

export function upsertStoreTerms(db, { storeId, effectiveFrom, payday, fivePlus }) {
  db.run(
    `INSERT INTO storeTerms (storeId, effectiveFrom, payday, fivePlus)
     VALUES (:storeId, :effectiveFrom, :payday, :fivePlus)
     ON CONFLICT DO UPDATE SET payday = coalesce(:payday, payday),
                               fivePlus = coalesce(:fivePlus, fivePlus)`,
    { storeId, effectiveFrom, payday, fivePlus: fivePlus === null ? null : Number(fivePlus) },
  );
}

/** @param {'payday' | 'fivePlus'} column */
export function clearStoreTerm(db, storeId, effectiveFrom, column) {
  db.run(
    `UPDATE storeTerms SET ${column} = NULL WHERE storeId = ? AND effectiveFrom = ?`,
    storeId,
    effectiveFrom,
  );
}
