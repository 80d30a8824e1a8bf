export function findAdjustment(db, adjustmentId) {
  return db.get('SELECT * FROM payAdjustments WHERE id = ?', adjustmentId);
}

/** Ids are time-ordered, so the result is in order of entry. */
export function listAdjustments(db, membershipId, { from, to }) {
  return db.all(
    `SELECT id, kind, name, amount FROM payAdjustments
     WHERE membershipId = :membershipId AND date BETWEEN :from AND :to ORDER BY id`,
    { membershipId, from, to },
  );
}

export function hasAdjustments(db, storeId, { from, to }) {
  const sql = 'SELECT 1 FROM payAdjustments WHERE storeId = ? AND date BETWEEN ? AND ?';
  return db.get(sql, storeId, from, to) !== undefined;
}

export function insertAdjustment(db, adjustment) {
  return db.get(
    `INSERT INTO payAdjustments (id, storeId, membershipId, date, kind, name, amount, createdAt)
     VALUES (:id, :storeId, :membershipId, :date, :kind, :name, :amount, :createdAt) RETURNING *`,
    adjustment,
  );
}

export function updateAdjustment(db, { id, kind, name, amount }) {
  return db.get(
    `UPDATE payAdjustments SET kind = :kind, name = :name, amount = :amount
     WHERE id = :id RETURNING *`,
    { id, kind, name, amount },
  );
}

export function deleteAdjustment(db, adjustmentId) {
  db.run('DELETE FROM payAdjustments WHERE id = ?', adjustmentId);
}
