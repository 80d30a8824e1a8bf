export function findShift(db, shiftId) {
  return db.get('SELECT * FROM shifts WHERE id = ?', shiftId);
}

/** Lists a week's draft and published shifts in start order. */
export function listWeekShifts(db, storeId, weekStart) {
  return db.all(
    `SELECT * FROM shifts
     WHERE storeId = :storeId AND date BETWEEN :weekStart AND date(:weekStart, '+6 days')
       AND status <> 'cancelled'
     ORDER BY startAt, id`,
    { storeId, weekStart },
  );
}

/** A shift lasts under 24 hours, so only shifts on adjacent dates can overlap it. */
export function findOverlappingShift(db, shift) {
  return db.get(
    `SELECT shifts.*, stores.ownerId FROM shifts JOIN stores ON stores.id = shifts.storeId
     WHERE workerId = :workerId AND date BETWEEN date(:date, '-1 day') AND date(:date, '+1 day')
       AND startAt < :endAt AND endAt > :startAt AND status <> 'cancelled' AND shifts.id <> :id`,
    shift,
  );
}

export function insertShift(db, shift) {
  return db.get(
    `INSERT INTO shifts (id, storeId, workerId, membershipId, date, start, end, breakMin, weekStart,
                         startAt, endAt, status, updatedAt)
     VALUES (:id, :storeId, :workerId, :membershipId, :date, :start, :end, :breakMin, :weekStart,
             :startAt, :endAt, :status, :updatedAt) RETURNING *`,
    shift,
  );
}

export function updateShiftStatus(db, shiftId, status, updatedAt) {
  db.run('UPDATE shifts SET status = ?, updatedAt = ? WHERE id = ?', status, updatedAt, shiftId);
}
