import { PAGE_SIZE } from '../../http/pagination.js';

const SELECT_RECORDS = `
  SELECT attendance.*, shifts.startAt AS shiftStartAt, shifts.endAt AS shiftEndAt,
         shifts.breakMin AS shiftBreakMin
  FROM attendance LEFT JOIN shifts ON shifts.id = attendance.shiftId`;

const SELECT_NAMED_RECORDS = `
  SELECT attendance.*, shifts.startAt AS shiftStartAt, shifts.endAt AS shiftEndAt,
         shifts.breakMin AS shiftBreakMin, users.name, stores.name AS storeName
  FROM attendance
  JOIN users ON users.id = attendance.workerId
  JOIN stores ON stores.id = attendance.storeId
  LEFT JOIN shifts ON shifts.id = attendance.shiftId`;

function deserializeRecord(row) {
  return {
    ...row,
    // The break is copied at check-in, so until then it follows the shift.
    breakMin: row.checkIn === null ? (row.shiftBreakMin ?? 0) : row.breakMin,
    edited: row.edited === 1,
    checkOutLocked: row.checkOutLocked === 1,
    offline: row.offline === 1,
    flags: JSON.parse(row.flags),
  };
}

export function findRecord(db, attendanceId) {
  const row = db.get(`${SELECT_NAMED_RECORDS} WHERE attendance.id = ?`, attendanceId);
  return row && deserializeRecord(row);
}

/** Returns the date of the worker's open record, or undefined. */
export function findOpenRecordDate(db, workerId) {
  return db.get("SELECT date FROM attendance WHERE workerId = ? AND state = 'working'", workerId)
    ?.date;
}

const SELECT_WORKER_RECORDS = `${SELECT_RECORDS}
  WHERE attendance.workerId = ? AND attendance.date >= ?`;

export function listWorkerRecordsSince(db, workerId, from) {
  return db.all(SELECT_WORKER_RECORDS, workerId, from).map(deserializeRecord);
}

export function listWorkerRecordsBetween(db, workerId, from, to) {
  return db
    .all(
      `${SELECT_NAMED_RECORDS} WHERE attendance.workerId = ? AND attendance.date BETWEEN ? AND ?
       ORDER BY attendance.date, coalesce(checkIn, shifts.startAt), attendance.id`,
      workerId,
      from,
      to,
    )
    .map(deserializeRecord);
}

export function listStoreRecordsOn(db, storeId, date) {
  return db
    .all(
      `${SELECT_NAMED_RECORDS} WHERE attendance.storeId = ? AND attendance.date = ?
       ORDER BY coalesce(checkIn, shifts.startAt) NULLS LAST, attendance.id`,
      storeId,
      date,
    )
    .map(deserializeRecord);
}

/** Lists one page plus one row, newest first, from after the `{ date, id }` of `position`. */
export function listFlaggedRecords(db, storeId, position) {
  return db
    .all(
      `${SELECT_NAMED_RECORDS}
       WHERE attendance.storeId = ? AND flags <> '[]' AND (attendance.date, attendance.id) < (?, ?)
       ORDER BY attendance.date DESC, attendance.id DESC LIMIT ${PAGE_SIZE + 1}`,
      storeId,
      position.date,
      position.id,
    )
    .map(deserializeRecord);
}

/**
 * Lists `limit` open records after `afterWorkerId`, as `{ workerId, isStale }`. A record is stale if
 * its shift ended by `shiftEndedBy`, or if it is unscheduled and began by `checkedInBy`.
 */
export function listOpenRecordPage(db, params) {
  return db.all(
    `SELECT attendance.workerId,
            shifts.endAt <= :shiftEndedBy OR (shiftId IS NULL AND checkIn <= :checkedInBy) AS isStale
     FROM attendance INDEXED BY oneOpenRecordPerWorker
     LEFT JOIN shifts ON shifts.id = attendance.shiftId
     WHERE state = 'working' AND attendance.workerId > :afterWorkerId
     ORDER BY attendance.workerId LIMIT :limit`,
    params,
  );
}

export function upsertRecord(db, record) {
  db.run(
    `INSERT INTO attendance (id, membershipId, storeId, workerId, shiftId, date, checkIn, checkOut,
                             breakMin, inMethod, outMethod, state, edited, editedAt, offline, flags,
                             resumedAt, awayMin, splitFromId, checkOutLocked)
     VALUES (:id, :membershipId, :storeId, :workerId, :shiftId, :date, :checkIn, :checkOut,
             :breakMin, :inMethod, :outMethod, :state, :edited, :editedAt, :offline, :flags,
             :resumedAt, :awayMin, :splitFromId, :checkOutLocked)
     ON CONFLICT (id) DO UPDATE
     SET date = :date, checkIn = :checkIn, checkOut = :checkOut, breakMin = :breakMin,
         inMethod = :inMethod, outMethod = :outMethod, state = :state, edited = :edited,
         editedAt = :editedAt, offline = :offline, flags = :flags, resumedAt = :resumedAt,
         awayMin = :awayMin, splitFromId = :splitFromId, checkOutLocked = :checkOutLocked`,
    {
      ...record,
      edited: Number(record.edited),
      checkOutLocked: Number(record.checkOutLocked),
      offline: Number(record.offline),
      flags: JSON.stringify(record.flags),
    },
  );
}

export function insertEdit(db, edit) {
  db.run(
    `INSERT INTO attendanceEdits (id, attendanceId, editorId, kind, oldIn, oldOut, oldBreakMin,
                                  newIn, newOut, newBreakMin, reason, at)
     VALUES (:id, :attendanceId, :editorId, :kind, :oldIn, :oldOut, :oldBreakMin,
             :newIn, :newOut, :newBreakMin, :reason, :at)`,
    edit,
  );
}

/** Oldest first. */
export function listEdits(db, attendanceId) {
  return db.all(
    `SELECT attendanceEdits.*, users.name AS editorName
     FROM attendanceEdits JOIN users ON users.id = editorId
     WHERE attendanceId = ? ORDER BY attendanceEdits.rowid`,
    attendanceId,
  );
}

export function findCheckResponse(db, workerId, checkId) {
  return db.get('SELECT response FROM checks WHERE id = ? AND workerId = ?', checkId, workerId)
    ?.response;
}

export function insertCheck(db, check) {
  db.run(
    `INSERT INTO checks (id, workerId, attendanceId, kind, method, distanceM, accuracyM, capturedAt,
                         receivedAt, response)
     VALUES (:id, :workerId, :attendanceId, :kind, :method, :distanceM, :accuracyM, :capturedAt,
             :receivedAt, :response)`,
    check,
  );
}

export function listChecks(db, attendanceId) {
  return db.all(
    `SELECT id, kind, method, distanceM, accuracyM, capturedAt, receivedAt FROM checks
     WHERE attendanceId = ? ORDER BY rowid`,
    attendanceId,
  );
}

/** Oldest first; a re-hired worker has several. */
export function listMembershipsAtStore(db, storeId, workerId) {
  return db.all(
    `SELECT id, storeId, workerId, startDate, endDate, endedAt FROM memberships
     WHERE workerId = ? AND storeId = ? ORDER BY rowid`,
    workerId,
    storeId,
  );
}
