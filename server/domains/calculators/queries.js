import { MAX as MAX_ID } from 'uuid';
import { PAGE_SIZE } from '../../http/pagination.js';

const SELECT_RUNS = `
  SELECT calcRuns.*, stores.name AS storeName, users.name AS workerName,
         (SELECT count(*) FROM calcRunPeople WHERE runId = calcRuns.id AND result IS NULL)
           AS incompleteCount
  FROM calcRuns
  LEFT JOIN stores ON stores.id = calcRuns.storeId
  LEFT JOIN memberships ON memberships.id = calcRuns.membershipId
  LEFT JOIN users ON users.id = memberships.workerId`;

function deserializeRow(row) {
  return { ...row, inputs: JSON.parse(row.inputs), outcome: JSON.parse(row.outcome) };
}

function serializeRow(row) {
  const outcome = row.outcome === null ? null : JSON.stringify(row.outcome);
  return { ...row, inputs: JSON.stringify(row.inputs), outcome };
}

export function findRun(db, runId) {
  const row = db.get(`${SELECT_RUNS} WHERE calcRuns.id = ?`, runId);
  return row && deserializeRow(row);
}

/** Lists a page of the user's runs, newest first. */
export function listRuns(db, userId, cursor = MAX_ID) {
  return db
    .all(
      `${SELECT_RUNS} WHERE userId = ? AND calcRuns.id < ?
       ORDER BY calcRuns.id DESC LIMIT ${PAGE_SIZE + 1}`,
      userId,
      cursor,
    )
    .map(deserializeRow);
}

export function listRunPeople(db, runId) {
  return db
    .all(
      `SELECT calcRunPeople.*, memberships.workerId, users.name FROM calcRunPeople
       JOIN memberships ON memberships.id = calcRunPeople.membershipId
       JOIN users ON users.id = memberships.workerId
       WHERE runId = ? ORDER BY users.name, memberships.id`,
      runId,
    )
    .map((row) => ({
      ...deserializeRow(row),
      coverage: JSON.parse(row.coverage),
      isEdited: row.isEdited === 1,
    }));
}

export function insertRun(db, run) {
  db.run(
    `INSERT INTO calcRuns (id, userId, storeId, membershipId, kind, scope, inputs, result, outcome, at)
     VALUES (:id, :userId, :storeId, :membershipId, :kind, :scope, :inputs, :result, :outcome, :at)`,
    serializeRow(run),
  );
}

export function insertRunPerson(db, person) {
  db.run(
    `INSERT INTO calcRunPeople (runId, membershipId, inputs, coverage, isEdited, result, outcome)
     VALUES (:runId, :membershipId, :inputs, :coverage, :isEdited, :result, :outcome)`,
    {
      ...serializeRow(person),
      coverage: JSON.stringify(person.coverage),
      isEdited: Number(person.isEdited),
    },
  );
}

export function deleteRun(db, runId) {
  db.run('DELETE FROM calcRuns WHERE id = ?', runId);
}

/** Returns the date of the membership's first closed record, or null. */
export function findFirstRecordDate(db, membership) {
  const row = db.get(
    `SELECT date FROM attendance WHERE workerId = ? AND membershipId = ? AND state = 'left'
     ORDER BY date LIMIT 1`,
    membership.workerId,
    membership.id,
  );
  return row?.date ?? null;
}

/** Lists the worker's jobs, current ones first. */
export function listMembershipSummaries(db, workerId) {
  return db.all(
    `SELECT memberships.id, storeId, stores.name AS storeName, startDate, endDate, status
     FROM memberships JOIN stores ON stores.id = memberships.storeId
     WHERE workerId = ? ORDER BY status = 'ended', memberships.rowid DESC`,
    workerId,
  );
}
