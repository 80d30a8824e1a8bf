/**
 * A store's payroll reads thousands of these rows. Each query returns them as one JSON array, which
 * takes about half the time of the driver's row objects.
 */

/** Lists the membership's published shifts on the dates `from` through `to`. */
export function listPublishedShifts(db, { id, workerId }, { from, to }) {
  const { json } = db.get(
    `SELECT json_group_array(json_object(
       'id', id, 'date', date, 'startAt', startAt, 'endAt', endAt, 'breakMin', breakMin
     )) AS json
     FROM shifts
     WHERE workerId = :workerId AND date BETWEEN :from AND :to AND membershipId = :id
       AND status = 'published'`,
    { id, workerId, from, to },
  );
  return JSON.parse(json);
}

/** Lists the membership's open and closed records on the dates `from` through `to`. */
export function listWorkedRecords(db, { id, workerId }, { from, to }) {
  const { json } = db.get(
    `SELECT json_group_array(json_object(
       'id', id, 'shiftId', shiftId, 'date', date, 'checkIn', checkIn, 'checkOut', checkOut,
       'breakMin', breakMin, 'flagCount', json_array_length(flags)
     )) AS json
     FROM attendance
     WHERE workerId = :workerId AND date BETWEEN :from AND :to AND membershipId = :id
       AND state IN ('working', 'left')`,
    { id, workerId, from, to },
  );
  return JSON.parse(json);
}

/** Lists the membership's records as they were when the period that starts on `from` was closed. */
export function listPaidRecords(db, { id, storeId, workerId }, { from, to }) {
  return db.all(
    `SELECT id, shiftId, date, paid.checkIn, paid.checkOut, paid.breakMin, 0 AS flagCount
     FROM attendance
     JOIN paidRecords AS paid
       ON (paid.storeId, paid.fromDate, paid.attendanceId) = (:storeId, :from, attendance.id)
     WHERE workerId = :workerId AND date BETWEEN :from AND :to AND membershipId = :id`,
    { id, storeId, workerId, from, to },
  );
}

export function hasMembershipAdjustments(db, membershipId, { from, to }) {
  const sql = 'SELECT 1 FROM payAdjustments WHERE membershipId = ? AND date BETWEEN ? AND ?';
  return db.get(sql, membershipId, from, to) !== undefined;
}
