/**
 * Call inside `db.write`. Erases the edit reasons that the user wrote as an owner or that are about
 * them as a worker, and their check proofs. Times stay, so totals do not change.
 */
export function eraseAttendanceDetails(db, userId) {
  db.run(
    `UPDATE attendanceEdits SET reason = ''
     WHERE attendanceId IN (
       SELECT id FROM attendance WHERE workerId = :userId
       UNION ALL
       SELECT id FROM attendance WHERE storeId IN (SELECT id FROM stores WHERE ownerId = :userId))`,
    { userId },
  );
  db.run(
    'DELETE FROM checks WHERE attendanceId IN (SELECT id FROM attendance WHERE workerId = ?)',
    userId,
  );
}
