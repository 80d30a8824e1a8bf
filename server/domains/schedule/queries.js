const IN_STORE_WEEK = `storeId = :storeId
  AND date BETWEEN :weekStart AND date(:weekStart, '+6 days')`;

const HAS_CHECK_IN = `EXISTS (
  SELECT 1 FROM attendance WHERE shiftId = shifts.id AND state IN ('working', 'left')
)`;

/** The row also has `hasCheckIn`, as 0 or 1. */
export function findShift(db, shiftId) {
  return db.get(`SELECT *, ${HAS_CHECK_IN} AS hasCheckIn FROM shifts WHERE id = ?`, shiftId);
}

/** Lists a week's draft and published shifts in start order, each with its `workerName`. */
export function listWeekShifts(db, storeId, weekStart) {
  return db.all(
    `SELECT shifts.*, users.name AS workerName, ${HAS_CHECK_IN} AS hasCheckIn
     FROM shifts LEFT JOIN users ON users.id = shifts.workerId
     WHERE ${IN_STORE_WEEK} AND status <> 'cancelled'
     ORDER BY startAt, shifts.id`,
    { storeId, weekStart },
  );
}

/** Lists a worker's draft and published shifts at every store, each with its record's state. */
export function listWorkerShifts(db, workerId, { from, to }) {
  return db.all(
    `SELECT shifts.*, stores.name AS storeName, ${HAS_CHECK_IN} AS hasCheckIn,
            records.id AS attendanceId, records.state AS attendanceState
     FROM shifts
     JOIN stores ON stores.id = shifts.storeId
     LEFT JOIN attendance AS records ON records.shiftId = shifts.id
     WHERE shifts.workerId = :workerId AND shifts.date BETWEEN :from AND :to
       AND shifts.status <> 'cancelled'
     ORDER BY shifts.startAt`,
    { workerId, from, to },
  );
}

export function listCancellableShifts(db, { storeId, membershipId, fromDate, fromInstant }) {
  return db.all(
    `SELECT * FROM shifts
     WHERE storeId = :storeId AND date >= :fromDate AND membershipId = :membershipId
       AND startAt >= :fromInstant AND status <> 'cancelled' AND NOT ${HAS_CHECK_IN}`,
    { storeId, membershipId, fromDate, fromInstant },
  );
}

/** A shift lasts under 24 hours, so only shifts on adjacent dates can overlap it. */
export function findOverlappingShift(db, shift) {
  return db.get(
    `SELECT shifts.*, stores.ownerId, stores.name AS storeName
     FROM shifts JOIN stores ON stores.id = shifts.storeId
     WHERE workerId = :workerId AND date BETWEEN date(:date, '-1 day') AND date(:date, '+1 day')
       AND startAt < :endAt AND endAt > :startAt AND status <> 'cancelled' AND shifts.id <> :id`,
    shift,
  );
}

/** True for a shift that covered a no-show, whose own shift is still in the schedule. */
export function isNoShowCover(db, shiftId) {
  const row = db.get(
    `SELECT 1 FROM coverOffers JOIN shifts ON shifts.id = sourceShiftId
     WHERE shiftId = ? AND status <> 'cancelled'`,
    shiftId,
  );
  return row !== undefined;
}

export function hasConfirmedLeave(db, { storeId, workerId, date }) {
  const row = db.get(
    'SELECT 1 FROM confirmedLeave WHERE storeId = ? AND date = ? AND workerId = ?',
    storeId,
    date,
    workerId,
  );
  return row !== undefined;
}

export function listWeekLeave(db, storeId, weekStart) {
  return db.all(
    `SELECT workerId, date FROM confirmedLeave
     WHERE ${IN_STORE_WEEK}`,
    { storeId, weekStart },
  );
}

/** Lists the `limit` most frequent combinations of start, end and break between two dates. */
export function listFrequentTimes(db, storeId, { from, to, limit }) {
  return db.all(
    `SELECT start, end, breakMin, count(*) AS useCount FROM shifts
     WHERE storeId = :storeId AND date BETWEEN :from AND :to AND status <> 'cancelled'
     GROUP BY start, end, breakMin ORDER BY useCount DESC, start LIMIT :limit`,
    { storeId, from, to, limit },
  );
}

export function insertShift(db, shift) {
  return db.get(
    `INSERT INTO shifts (id, storeId, workerId, membershipId, date, start, end, breakMin, weekStart,
                         startAt, endAt, status, updatedAt, copiedFromId)
     VALUES (:id, :storeId, :workerId, :membershipId, :date, :start, :end, :breakMin, :weekStart,
             :startAt, :endAt, :status, :updatedAt, :copiedFromId) RETURNING *`,
    shift,
  );
}

export function updateShift(db, shift) {
  return db.get(
    `UPDATE shifts
     SET workerId = :workerId, membershipId = :membershipId, date = :date, start = :start,
         end = :end, breakMin = :breakMin, weekStart = :weekStart, startAt = :startAt,
         endAt = :endAt, updatedAt = :updatedAt
     WHERE id = :id RETURNING *`,
    shift,
  );
}

export function updateShiftStatus(db, shiftId, status, updatedAt) {
  return db.get(
    'UPDATE shifts SET status = ?, updatedAt = ? WHERE id = ? RETURNING *',
    status,
    updatedAt,
    shiftId,
  );
}
