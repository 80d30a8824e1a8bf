/** Returns the latest closed period that intersects the dates `from` through `to`, or undefined. */
export function findClosedPeriod(db, storeId, from, to = from) {
  return db.get(
    `SELECT fromDate AS "from", toDate AS "to", closedAt FROM closedPeriods
     WHERE storeId = :storeId AND fromDate <= :to AND toDate >= :from
     ORDER BY fromDate DESC`,
    { storeId, from, to },
  );
}
