const IN_STORE_WEEK = `storeId = :storeId AND date BETWEEN :weekStart AND date(:weekStart, '+6 days')`;

export function listSavedNeeds(db, storeId) {
  return db
    .all(
      'SELECT start, end, breakMin, headcounts FROM staffingNeeds WHERE storeId = ? ORDER BY start, end',
      storeId,
    )
    .map((row) => ({ ...row, headcounts: JSON.parse(row.headcounts) }));
}

export function replaceNeeds(db, storeId, needs) {
  db.run('DELETE FROM staffingNeeds WHERE storeId = ?', storeId);
  for (const need of needs) {
    db.run(
      `INSERT INTO staffingNeeds (storeId, start, end, breakMin, headcounts)
       VALUES (:storeId, :start, :end, :breakMin, :headcounts)`,
      { ...need, storeId, headcounts: JSON.stringify(need.headcounts) },
    );
  }
}

/** Returns the start of the store's latest week with shifts before `weekStart`, or null. */
export function findLatestPlannedWeek(db, storeId, weekStart) {
  const row = db.get(
    `SELECT weekStart FROM shifts WHERE storeId = ? AND date < ? AND status <> 'cancelled'
     ORDER BY date DESC LIMIT 1`,
    storeId,
    weekStart,
  );
  return row?.weekStart ?? null;
}

/** Lists a week as it was planned: a shift for which cover was sought counts, and its cover does not. */
export function listRegularShifts(db, storeId, weekStart) {
  return db.all(
    `SELECT workerId, date, start, end, breakMin, startAt, endAt FROM shifts
     WHERE ${IN_STORE_WEEK}
       AND NOT EXISTS (SELECT 1 FROM coverOffers WHERE shiftId = shifts.id)
       AND (status <> 'cancelled' OR EXISTS (SELECT 1 FROM coverOffers WHERE sourceShiftId = shifts.id))
     ORDER BY startAt, id`,
    { storeId, weekStart },
  );
}

export function listProposedShifts(db, storeId, weekStart) {
  return db
    .all(
      `SELECT shifts.*, reasons FROM shifts JOIN proposedShifts ON shiftId = shifts.id
       WHERE ${IN_STORE_WEEK} ORDER BY startAt, endAt`,
      { storeId, weekStart },
    )
    .map((row) => ({ ...row, reasons: JSON.parse(row.reasons) }));
}

export function insertProposedShift(db, shiftId, reasons) {
  db.run(
    'INSERT INTO proposedShifts (shiftId, reasons) VALUES (?, ?)',
    shiftId,
    JSON.stringify(reasons),
  );
}
