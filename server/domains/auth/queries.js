export function insertSignInCode(db, signInCode) {
  db.run(
    `INSERT INTO signInCodes (id, email, codeHash, remainingAttempts, createdAt)
     VALUES (:id, :email, :codeHash, :remainingAttempts, :createdAt)`,
    signInCode,
  );
}

/** Newest first. */
export function listSignInCodesAfter(db, email, createdAfter) {
  return db.all(
    'SELECT * FROM signInCodes WHERE email = ? AND createdAt > ? ORDER BY rowid DESC',
    email,
    createdAfter,
  );
}

export function updateRemainingAttempts(db, codeId, remainingAttempts) {
  db.run('UPDATE signInCodes SET remainingAttempts = ? WHERE id = ?', remainingAttempts, codeId);
}

export function deleteSignInCode(db, codeId) {
  db.run('DELETE FROM signInCodes WHERE id = ?', codeId);
}

export function deleteSignInCodesOf(db, email) {
  db.run('DELETE FROM signInCodes WHERE email = ?', email);
}

export function deleteSignInCodesBefore(db, createdBefore) {
  db.run('DELETE FROM signInCodes WHERE createdAt < ?', createdBefore);
}

export function insertSession(db, session) {
  db.run(
    `INSERT INTO sessions (id, tokenHash, userId, displayStoreId, deviceName, createdAt, lastUsedAt)
     VALUES (:id, :tokenHash, :userId, :displayStoreId, :deviceName, :createdAt, :createdAt)`,
    session,
  );
}

export function findSessionByTokenHash(db, tokenHash, usedAfter) {
  return db.get(
    `SELECT id, userId, displayStoreId, lastUsedAt FROM sessions
     WHERE tokenHash = ? AND lastUsedAt > ?`,
    tokenHash,
    usedAfter,
  );
}

export function findSession(db, sessionId) {
  return db.get('SELECT id, userId FROM sessions WHERE id = ?', sessionId);
}

/** Most recently used first. A display's session has its store's name. */
export function listUserSessions(db, userId) {
  return db.all(
    `SELECT sessions.*, stores.name AS displayStoreName
     FROM sessions LEFT JOIN stores ON stores.id = sessions.displayStoreId
     WHERE userId = ? ORDER BY lastUsedAt DESC, sessions.rowid DESC`,
    userId,
  );
}

export function listSessionsUnusedSince(db, instant) {
  return db.all('SELECT id, userId FROM sessions WHERE lastUsedAt <= ?', instant);
}

export function updateSessionLastUse(db, sessionId, lastUsedAt) {
  db.run('UPDATE sessions SET lastUsedAt = ? WHERE id = ?', lastUsedAt, sessionId);
}

export function deleteSession(db, sessionId) {
  db.run('DELETE FROM sessions WHERE id = ?', sessionId);
}
