/** Call inside `db.write`. The name and address stay, because they identify the workers' employer. */
export function archiveOwnedStores({ db, clock }, ownerId) {
  db.run(
    `UPDATE stores SET archivedAt = ?, openToApply = 0, description = '', wifiBssids = '[]'
     WHERE ownerId = ?`,
    clock.now(),
    ownerId,
  );
}
