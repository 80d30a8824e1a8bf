/** Lists the membership's published shifts on the dates `from` through `to`, in start order. */
export function listPublishedShifts(db, membership, { from, to }) {
  return db.all(
    `SELECT id, date, startAt, endAt, breakMin FROM shifts
     WHERE workerId = ? AND date BETWEEN ? AND ? AND membershipId = ? AND status = 'published'
     ORDER BY date, startAt`,
    membership.workerId,
    from,
    to,
    membership.id,
  );
}

/** Lists the membership's open and closed records on the dates `from` through `to`. */
export function listWorkedRecords(db, membership, { from, to }) {
  return db.all(
    `SELECT id, shiftId, date, checkIn, checkOut, breakMin, json_array_length(flags) AS flagCount
     FROM attendance
     WHERE workerId = ? AND date BETWEEN ? AND ? AND membershipId = ?
       AND state IN ('working', 'left')`,
    membership.workerId,
    from,
    to,
    membership.id,
  );
}
