export function findUser(db, userId) {
  return db.get('SELECT * FROM users WHERE id = ?', userId);
}

export function findUserByEmail(db, email) {
  return db.get('SELECT * FROM users WHERE email = ?', email);
}

export function insertUser(db, user) {
  return db.get(
    `INSERT INTO users (id, email, language, createdAt)
     VALUES (:id, :email, :language, :createdAt) RETURNING *`,
    user,
  );
}

export function updateProfileColumns(db, user) {
  return db.get(
    `UPDATE users
     SET role = :role, name = :name, birthDate = :birthDate, pushToken = :pushToken,
         language = :language
     WHERE id = :id RETURNING *`,
    user,
  );
}

export function releasePushToken(db, pushToken) {
  db.run('UPDATE users SET pushToken = NULL WHERE pushToken = ?', pushToken);
}

export function hasRoleSpecificRows(db, userId) {
  const row = db.get(
    `SELECT 1 FROM stores WHERE ownerId = :userId
     UNION ALL SELECT 1 FROM applications WHERE workerId = :userId
     UNION ALL SELECT 1 FROM memberships WHERE workerId = :userId`,
    { userId },
  );
  return row !== undefined;
}

export function updateDeletionRequest(db, userId, deletionRequestedAt) {
  return db.get(
    'UPDATE users SET deletionRequestedAt = ? WHERE id = ? RETURNING *',
    deletionRequestedAt,
    userId,
  );
}

/** The row stays for the records that refer to it, with `name` as its label. */
export function anonymizeUser(db, userId, { name, erasedAt }) {
  db.run(
    `UPDATE users SET email = NULL, name = ?, birthDate = NULL, pushToken = NULL, erasedAt = ?
     WHERE id = ?`,
    name,
    erasedAt,
    userId,
  );
}
