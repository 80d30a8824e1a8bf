import { PAGE_SIZE } from '../../http/pagination.js';
import { UNBOUNDED_DATE } from '../periods/closedPeriods.js';

const SELECT_PAYSLIPS = `
  SELECT payslips.*, users.name, users.photoId, users.birthDate
  FROM payslips JOIN users ON users.id = payslips.workerId`;

function deserializePayslip(db, { fromDate, toDate, statement, ...row }) {
  const adjustments = db.all(
    'SELECT id, kind, name, amount FROM payslipAdjustments WHERE payslipId = ? ORDER BY id',
    row.id,
  );
  return {
    ...row,
    from: fromDate,
    to: toDate,
    statement: { ...JSON.parse(statement), adjustments },
  };
}

export function findPayslip(db, payslipId) {
  const row = db.get(`${SELECT_PAYSLIPS} WHERE payslips.id = ?`, payslipId);
  return row && deserializePayslip(db, row);
}

/** Lists the payslips, withdrawn ones excluded, of the period that starts on `from`. */
export function listValidPayslips(db, storeId, from, workerId = null) {
  return db
    .all(
      `${SELECT_PAYSLIPS}
       WHERE storeId = :storeId AND fromDate = :from AND withdrawnAt IS NULL
         AND (:workerId IS NULL OR workerId = :workerId)
       ORDER BY users.name, membershipId`,
      { storeId, from, workerId },
    )
    .map((row) => deserializePayslip(db, row));
}

/** Equals the sum over `listValidPayslips`, without parsing each statement. */
export function sumPayslipGross(db, storeId, from) {
  return db.get(
    `SELECT coalesce(sum(gross), 0) AS gross FROM payslips
     WHERE storeId = ? AND fromDate = ? AND withdrawnAt IS NULL`,
    storeId,
    from,
  ).gross;
}

export function findLatestWithdrawnPayslip(db, { workerId, membershipId, from }) {
  const row = db.get(
    `${SELECT_PAYSLIPS}
     WHERE workerId = :workerId AND fromDate = :from AND membershipId = :membershipId
       AND withdrawnAt IS NOT NULL
     ORDER BY payslips.id DESC`,
    { workerId, membershipId, from },
  );
  return row && deserializePayslip(db, row);
}

/** Returns rows for `toPage`, latest period first, that follow the payslip `after`. */
export function listWorkerPayslips(db, workerId, after = { from: UNBOUNDED_DATE, id: '' }) {
  return db
    .all(
      `${SELECT_PAYSLIPS} WHERE workerId = :workerId AND (fromDate, payslips.id) < (:from, :id)
       ORDER BY fromDate DESC, payslips.id DESC LIMIT ${PAGE_SIZE + 1}`,
      { workerId, from: after.from, id: after.id },
    )
    .map((row) => deserializePayslip(db, row));
}

export function insertPayslip(db, payslip) {
  const { adjustments, ...statement } = payslip.statement;
  db.run(
    `INSERT INTO payslips (id, storeId, membershipId, workerId, storeName, fromDate, toDate,
                           payDate, issuedAt, statement)
     VALUES (:id, :storeId, :membershipId, :workerId, :storeName, :from, :to,
             :payDate, :issuedAt, :statement)`,
    { ...payslip, statement: JSON.stringify(statement) },
  );
  for (const adjustment of adjustments) {
    db.run(
      `INSERT INTO payslipAdjustments (payslipId, id, kind, name, amount)
       VALUES (:payslipId, :id, :kind, :name, :amount)`,
      { ...adjustment, payslipId: payslip.id },
    );
  }
}

/** A null `withdrawnAt` makes the payslip valid again. */
export function updateWithdrawal(db, payslipId, withdrawnAt) {
  db.run('UPDATE payslips SET withdrawnAt = ? WHERE id = ?', withdrawnAt, payslipId);
}

export function listPayslipsDueForMail(db, now, limit) {
  return db.all(
    'SELECT id, issuedAt FROM payslips WHERE mailDueAt <= ? ORDER BY mailDueAt LIMIT ?',
    now,
    limit,
  );
}

export function updateMailDueAt(db, payslipId, mailDueAt) {
  db.run('UPDATE payslips SET mailDueAt = ? WHERE id = ?', mailDueAt, payslipId);
}
