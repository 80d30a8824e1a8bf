export function findApplication(db, applicationId) {
  return db.get('SELECT * FROM applications WHERE id = ?', applicationId);
}

export function findPendingApplication(db, storeId, workerId) {
  return db.get(
    "SELECT * FROM applications WHERE storeId = ? AND workerId = ? AND status = 'pending'",
    storeId,
    workerId,
  );
}

export function insertApplication(db, application) {
  return db.get(
    `INSERT INTO applications (id, storeId, workerId, message, status, createdAt)
     VALUES (:id, :storeId, :workerId, :message, 'pending', :createdAt) RETURNING *`,
    application,
  );
}

export function updateApplicationStatus(db, { id, status, decidedAt }) {
  return db.get(
    'UPDATE applications SET status = :status, decidedAt = :decidedAt WHERE id = :id RETURNING *',
    { id, status, decidedAt },
  );
}
