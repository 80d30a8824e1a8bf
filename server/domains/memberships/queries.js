export function findMembership(db, membershipId) {
  return db.get('SELECT * FROM memberships WHERE id = ?', membershipId);
}

export function findActiveMembership(db, storeId, workerId) {
  return db.get(
    "SELECT * FROM memberships WHERE storeId = ? AND workerId = ? AND status = 'active'",
    storeId,
    workerId,
  );
}

/** Returns the worker's newest membership at the store, active or ended. */
export function findLatestMembership(db, storeId, workerId) {
  return db.get(
    'SELECT * FROM memberships WHERE storeId = ? AND workerId = ? ORDER BY rowid DESC',
    storeId,
    workerId,
  );
}

/** Lists active and ended memberships, each with the worker's `name`, `photoId` and `birthDate`. */
export function listStoreMemberships(db, storeId) {
  return db.all(
    `SELECT memberships.*, users.name, users.photoId, users.birthDate
     FROM memberships JOIN users ON users.id = memberships.workerId
     WHERE storeId = ? ORDER BY users.name, memberships.rowid`,
    storeId,
  );
}

export function listWorkerMemberships(db, workerId) {
  return db.all('SELECT * FROM memberships WHERE workerId = ? ORDER BY rowid', workerId);
}

export function listActiveWorkerIds(db, storeId) {
  return db
    .all("SELECT workerId FROM memberships WHERE storeId = ? AND status = 'active'", storeId)
    .map((row) => row.workerId);
}

export function insertMembership(db, membership) {
  return db.get(
    `INSERT INTO memberships (id, storeId, workerId, startDate, status, createdAt)
     VALUES (:id, :storeId, :workerId, :startDate, 'active', :createdAt) RETURNING *`,
    membership,
  );
}

export function updateMembership(db, membership) {
  return db.get(
    `UPDATE memberships
     SET startDate = :startDate, endDate = :endDate, status = :status, endedAt = :endedAt
     WHERE id = :id RETURNING *`,
    membership,
  );
}

/** Returns rows for `resolveTerm`. */
export function listMembershipTerms(db, membershipId) {
  return db.all(
    `SELECT effectiveFrom, hourlyWage, insurance FROM membershipTerms
     WHERE membershipId = ? ORDER BY effectiveFrom`,
    membershipId,
  );
}

export function upsertMembershipTerms(
  db,
  { membershipId, effectiveFrom, hourlyWage = null, insurance = null },
) {
  db.run(
    `INSERT INTO membershipTerms (membershipId, effectiveFrom, hourlyWage, insurance)
     VALUES (:membershipId, :effectiveFrom, :hourlyWage, :insurance)
     ON CONFLICT DO UPDATE SET hourlyWage = coalesce(:hourlyWage, hourlyWage),
                               insurance = coalesce(:insurance, insurance)`,
    { membershipId, effectiveFrom, hourlyWage, insurance },
  );
}

/** @param {'hourlyWage' | 'insurance'} column */
export function clearMembershipTerm(db, membershipId, effectiveFrom, column) {
  db.run(
    `UPDATE membershipTerms SET ${column} = NULL WHERE membershipId = ? AND effectiveFrom = ?`,
    membershipId,
    effectiveFrom,
  );
}
