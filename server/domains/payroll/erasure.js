/**
 * Call inside `db.write`. Erases the free text that `userId` wrote as an owner, or that can describe
 * them as a worker. Amounts stay, and payslips take the worker's name and birth date from `users`.
 */
export function erasePayrollText(db, userId) {
  const ownedStoreIds = 'SELECT id FROM stores WHERE ownerId = :userId';
  db.run(
    `UPDATE payAdjustments SET name = NULL
     WHERE storeId IN (${ownedStoreIds})
        OR membershipId IN (SELECT id FROM memberships WHERE workerId = :userId)`,
    { userId },
  );
  db.run(
    `UPDATE payslipAdjustments SET name = NULL
     WHERE payslipId IN (SELECT id FROM payslips
                         WHERE storeId IN (${ownedStoreIds}) OR workerId = :userId)`,
    { userId },
  );
  db.run(`UPDATE periodEvents SET reason = NULL WHERE storeId IN (${ownedStoreIds})`, { userId });
  // A reason for reopening often names the worker whose pay was wrong.
  db.run(
    `UPDATE periodEvents SET reason = NULL
     WHERE (storeId, fromDate) IN (SELECT storeId, fromDate FROM payslips WHERE workerId = :userId)`,
    { userId },
  );
}
