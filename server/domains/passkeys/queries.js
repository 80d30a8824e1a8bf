export function findPasskey(db, passkeyId) {
  return db.get('SELECT * FROM passkeys WHERE id = ?', passkeyId);
}

export function findPasskeyByCredentialId(db, credentialId) {
  return db.get('SELECT * FROM passkeys WHERE credentialId = ?', credentialId);
}

export function listUserPasskeys(db, userId) {
  return db.all('SELECT * FROM passkeys WHERE userId = ? ORDER BY rowid DESC', userId);
}

export function insertPasskey(db, passkey) {
  return db.get(
    `INSERT INTO passkeys (id, userId, credentialId, publicKey, signCount, deviceName, createdAt)
     VALUES (:id, :userId, :credentialId, :publicKey, :signCount, :deviceName, :createdAt)
     RETURNING *`,
    passkey,
  );
}

export function updatePasskeyUse(db, passkeyId, { signCount, lastUsedAt }) {
  db.run(
    'UPDATE passkeys SET signCount = max(signCount, ?), lastUsedAt = ? WHERE id = ?',
    signCount,
    lastUsedAt,
    passkeyId,
  );
}

export function deletePasskey(db, passkeyId) {
  db.run('DELETE FROM passkeys WHERE id = ?', passkeyId);
}

export function deleteUserPasskeys(db, userId) {
  db.run('DELETE FROM passkeys WHERE userId = ?', userId);
}

export function insertChallenge(db, challenge) {
  db.run(
    `INSERT INTO passkeyChallenges (challenge, userId, expiresAt)
     VALUES (:challenge, :userId, :expiresAt)`,
    challenge,
  );
}

/** Returns the deleted row, or undefined. */
export function deleteChallenge(db, challenge, userId) {
  return db.get(
    'DELETE FROM passkeyChallenges WHERE challenge = ? AND userId IS ? RETURNING *',
    challenge,
    userId,
  );
}

export function deleteExpiredChallenges(db, now) {
  db.run('DELETE FROM passkeyChallenges WHERE expiresAt <= ?', now);
}
