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
