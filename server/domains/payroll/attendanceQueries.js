/** Queries on the records, shifts and requests of a store's pay period. A null `workerId` means all. */

export function hasWorkedRecords(db, storeId, { from, to }) {
  const sql =
    "SELECT 1 FROM attendance WHERE storeId = ? AND date BETWEEN ? AND ? AND state <> 'absent'";
  return db.get(sql, storeId, from, to) !== undefined;
}

export function listPeriodRecords(db, storeId, { from, to }, workerId = null) {
  return db
    .all(
      `SELECT attendance.*, users.name, shifts.startAt AS shiftStartAt, shifts.endAt AS shiftEndAt
       FROM attendance
       JOIN users ON users.id = attendance.workerId
       LEFT JOIN shifts ON shifts.id = attendance.shiftId
       WHERE attendance.storeId = :storeId AND attendance.date BETWEEN :from AND :to
         AND (:workerId IS NULL OR attendance.workerId = :workerId)
       ORDER BY users.name, attendance.workerId, attendance.date, attendance.checkIn`,
      { storeId, from, to, workerId },
    )
    .map((row) => ({ ...row, flags: JSON.parse(row.flags) }));
}

export function listPeriodEdits(db, storeId, { from, to }, workerId = null) {
  return db.all(
    `SELECT attendanceEdits.*, attendanceEdits.at AS editedAt, attendance.date, users.name
     FROM attendance
     JOIN attendanceEdits ON attendanceEdits.attendanceId = attendance.id
     JOIN users ON users.id = attendance.workerId
     WHERE attendance.storeId = :storeId AND attendance.date BETWEEN :from AND :to
       AND (:workerId IS NULL OR attendance.workerId = :workerId)
     ORDER BY users.name, attendance.workerId, attendance.date, attendanceEdits.at`,
    { storeId, from, to, workerId },
  );
}

/** Lists the records that are still open, with `kind` `workingRecord`, or flagged. */
export function listUnsettledRecords(db, storeId, { from, to }) {
  return db.all(
    `SELECT iif(state = 'working', 'workingRecord', 'flaggedRecord') AS kind,
            attendance.id, users.name, date
     FROM attendance JOIN users ON users.id = attendance.workerId
     WHERE storeId = :storeId AND date BETWEEN :from AND :to
       AND (state = 'working' OR flags <> '[]')
     ORDER BY date, users.name`,
    { storeId, from, to },
  );
}

/** Lists the shifts that can still get a check-in. A shift with an open record is listed as that. */
export function listRunningShifts(db, storeId, { from, to }, now) {
  return db.all(
    `SELECT 'runningShift' AS kind, shifts.id, users.name, date
     FROM shifts JOIN users ON users.id = shifts.workerId
     WHERE storeId = :storeId AND date BETWEEN :from AND :to AND status = 'published'
       AND endAt > :now
       AND NOT EXISTS (SELECT 1 FROM attendance WHERE shiftId = shifts.id AND state = 'working')
     ORDER BY date, users.name`,
    { storeId, from, to, now },
  );
}

export function listPendingCorrections(db, store, { from, to }) {
  return db.all(
    `SELECT 'pendingCorrection' AS kind, requests.id, users.name, date
     FROM requests JOIN users ON users.id = requests.fromId
     WHERE ownerId = :ownerId AND status = 'pending' AND storeId = :storeId
       AND type = 'correction' AND date BETWEEN :from AND :to
     ORDER BY date, users.name`,
    { ownerId: store.ownerId, storeId: store.id, from, to },
  );
}

/** Stores the times that a closing pays, so that `listUnpaidRecords` detects later checks. */
export function insertPaidRecords(db, storeId, { from, to }) {
  db.run(
    `INSERT INTO paidRecords (storeId, fromDate, attendanceId, checkIn, checkOut, breakMin)
     SELECT storeId, :from, id, checkIn, checkOut, breakMin FROM attendance
     WHERE storeId = :storeId AND date BETWEEN :from AND :to AND state = 'left'`,
    { storeId, from, to },
  );
}

/** Lists the records of a closed period that a check created or changed after the closing. */
export function listUnpaidRecords(db, storeId, { from, to }, workerId = null) {
  return db.all(
    `SELECT attendance.*, users.name, paid.checkIn AS paidCheckIn, paid.checkOut AS paidCheckOut
     FROM attendance
     JOIN users ON users.id = attendance.workerId
     LEFT JOIN paidRecords AS paid
       ON (paid.storeId, paid.fromDate, paid.attendanceId) = (:storeId, :from, attendance.id)
     WHERE attendance.storeId = :storeId AND date BETWEEN :from AND :to
       AND state IN ('working', 'left') AND (:workerId IS NULL OR workerId = :workerId)
       AND (attendance.checkIn, attendance.checkOut, attendance.breakMin)
           IS NOT (paid.checkIn, paid.checkOut, paid.breakMin)
     ORDER BY date, users.name`,
    { storeId, from, to, workerId },
  );
}
