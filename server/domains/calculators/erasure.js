const MEMBERSHIP_IDS = 'SELECT id FROM memberships WHERE workerId = :userId';

/**
 * Call inside `db.write`. Deletes the user's own runs and the runs about them, whose inputs can hold
 * their age. A store-wide run loses their row and that part of its total.
 */
export function deleteUserCalculations(db, userId) {
  db.run(`DELETE FROM calcRuns WHERE userId = :userId OR membershipId IN (${MEMBERSHIP_IDS})`, {
    userId,
  });
  const deletedPeople = db.all(
    `DELETE FROM calcRunPeople WHERE membershipId IN (${MEMBERSHIP_IDS}) RETURNING runId, result`,
    { userId },
  );
  for (const { runId, result } of deletedPeople) {
    db.run('UPDATE calcRuns SET result = result - ? WHERE id = ?', result ?? 0, runId);
  }
}
