/** Returns null while the worker's availability is unset. */
export function findHourMask(db, workerId) {
  return db.get('SELECT hourMask FROM availability WHERE workerId = ?', workerId)?.hourMask ?? null;
}

export function replaceHourMask(db, workerId, hourMask) {
  db.run('DELETE FROM availability WHERE workerId = ?', workerId);
  if (hourMask === null) return;
  db.run('INSERT INTO availability (workerId, hourMask) VALUES (?, ?)', workerId, hourMask);
}

export function replaceTargetHours(db, membershipId, targetHours) {
  db.run('DELETE FROM hourTargets WHERE membershipId = ?', membershipId);
  if (targetHours === null) return;
  db.run(
    'INSERT INTO hourTargets (membershipId, targetHours) VALUES (?, ?)',
    membershipId,
    targetHours,
  );
}

/** Lists the stores at which the worker is active, each with `targetHours` or null. */
export function listWorkerTargets(db, workerId) {
  return db.all(
    `SELECT storeId, stores.name AS storeName, ownerId, targetHours
     FROM memberships
     JOIN stores ON stores.id = memberships.storeId
     LEFT JOIN hourTargets ON hourTargets.membershipId = memberships.id
     WHERE workerId = ? AND status = 'active' ORDER BY memberships.rowid`,
    workerId,
  );
}

export function listStaffAvailability(db, storeId) {
  return db.all(
    `SELECT workerId, hourMask, targetHours
     FROM memberships
     LEFT JOIN availability USING (workerId)
     LEFT JOIN hourTargets ON hourTargets.membershipId = memberships.id
     WHERE storeId = ? AND status = 'active'`,
    storeId,
  );
}

/** Call inside `db.write`. */
export function eraseAvailability(db, workerId) {
  replaceHourMask(db, workerId, null);
  db.run(
    'DELETE FROM hourTargets WHERE membershipId IN (SELECT id FROM memberships WHERE workerId = ?)',
    workerId,
  );
}
