/** Lists the worker's published shifts at all stores, in start order. */
export function listPublishedShifts(db, workerId, from, to) {
  return db.all(
    `SELECT id, storeId, workerId, membershipId, date, breakMin, startAt, endAt FROM shifts
     WHERE workerId = ? AND date BETWEEN ? AND ? AND status = 'published' ORDER BY startAt`,
    workerId,
    from,
    to,
  );
}

/** Like `listPublishedShifts`, with every column and `storeName`. */
export function listDutyShifts(db, workerId, from, to) {
  return db.all(
    `SELECT shifts.*, stores.name AS storeName FROM shifts JOIN stores ON stores.id = shifts.storeId
     WHERE workerId = ? AND date BETWEEN ? AND ? AND status = 'published' ORDER BY startAt`,
    workerId,
    from,
    to,
  );
}

export function listShiftsCancelledAfter(db, workerId, from, instant) {
  return db.all(
    `SELECT storeId, startAt, endAt FROM shifts
     WHERE workerId = ? AND date >= ? AND status = 'cancelled' AND updatedAt > ?`,
    workerId,
    from,
    instant,
  );
}

export function listDuePendingShifts(db, now, limit) {
  return db.all(
    `SELECT shifts.*, pendingShifts.ownerNotified, attendance.id AS attendanceId
     FROM pendingShifts
     JOIN shifts ON shifts.id = pendingShifts.shiftId
     LEFT JOIN attendance ON attendance.shiftId = pendingShifts.shiftId
     WHERE dueAt <= ? ORDER BY dueAt LIMIT ?`,
    now,
    limit,
  );
}

export function deferPendingShift(db, shiftId, dueAt) {
  db.run('UPDATE pendingShifts SET dueAt = ? WHERE shiftId = ?', dueAt, shiftId);
}

export function markOwnerNotified(db, shiftId) {
  db.run('UPDATE pendingShifts SET ownerNotified = 1 WHERE shiftId = ?', shiftId);
}

export function deletePendingShift(db, shiftId) {
  db.run('DELETE FROM pendingShifts WHERE shiftId = ?', shiftId);
}
