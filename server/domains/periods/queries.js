/** Returns the latest closed period that intersects the dates `from` through `to`, or undefined. */
export function findClosedPeriod(db, storeId, from, to = from) {
  return db.get(
    `SELECT fromDate AS "from", toDate AS "to", closedAt FROM closedPeriods
     WHERE storeId = :storeId AND fromDate <= :to AND toDate >= :from
     ORDER BY fromDate DESC`,
    { storeId, from, to },
  );
}

export function insertClosedPeriod(db, { storeId, from, to, closedAt }) {
  db.run(
    `INSERT INTO closedPeriods (storeId, fromDate, toDate, closedAt)
     VALUES (:storeId, :from, :to, :closedAt)`,
    { storeId, from, to, closedAt },
  );
}

export function deleteClosedPeriod(db, storeId, from) {
  db.run('DELETE FROM closedPeriods WHERE storeId = ? AND fromDate = ?', storeId, from);
}

export function insertPeriodEvent(db, { storeId, from, kind, net, reason = null, at }) {
  db.run(
    `INSERT INTO periodEvents (storeId, fromDate, kind, net, reason, at)
     VALUES (:storeId, :from, :kind, :net, :reason, :at)`,
    { storeId, from, kind, net, reason, at },
  );
}

/** Lists the closings and reopenings of the period that starts on `from`, newest first. */
export function listPeriodEvents(db, storeId, from) {
  return db.all(
    `SELECT id, kind, net, reason, at FROM periodEvents
     WHERE storeId = ? AND fromDate = ? ORDER BY id DESC`,
    storeId,
    from,
  );
}
