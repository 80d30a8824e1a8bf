/** Lists active staff, and former staff who can still have a record on the board. */
export function listBoardMembers(db, storeId, endedAfter) {
  return db.all(
    `SELECT memberships.id, memberships.workerId, status, users.name, users.photoId,
            attendance.date AS openRecordDate
     FROM memberships
     JOIN users ON users.id = memberships.workerId
     LEFT JOIN attendance INDEXED BY oneOpenRecordPerWorker
       ON attendance.workerId = memberships.workerId AND attendance.state = 'working'
     WHERE memberships.storeId = ? AND (endedAt IS NULL OR endedAt > ?)
     ORDER BY users.name, memberships.rowid`,
    storeId,
    endedAfter,
  );
}

export function listBoardShifts(db, storeId, from, to) {
  return db.all(
    `SELECT id, storeId, membershipId, date, startAt, endAt FROM shifts
     WHERE storeId = ? AND date BETWEEN ? AND ? AND status = 'published' ORDER BY startAt`,
    storeId,
    from,
    to,
  );
}

export function listBoardRecords(db, storeId, from) {
  return db.all(
    `SELECT id, membershipId, shiftId, date, checkIn, checkOut, outMethod, state, edited,
            flags <> '[]' AS flagged
     FROM attendance WHERE storeId = ? AND date >= ? ORDER BY checkIn`,
    storeId,
    from,
  );
}

/** Counts what waits for the owner's decision. A swap waits for the colleague first. */
export function countWaitingWork(db, store) {
  return db.get(
    `SELECT
       (SELECT count(*) FROM applications WHERE storeId = :id AND status = 'pending')
         AS applications,
       (SELECT count(*) FROM requests
        WHERE ownerId = :ownerId AND status = 'pending' AND storeId = :id
          AND (type <> 'swap' OR colleagueConfirmedAt IS NOT NULL)) AS requests,
       (SELECT count(*) FROM attendance INDEXED BY flaggedAttendance
        WHERE storeId = :id AND flags <> '[]') AS flagged`,
    store,
  );
}
