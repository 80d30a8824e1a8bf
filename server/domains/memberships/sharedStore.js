/** Finds a store that one user owns and the other has ever worked at, or where both work now. */
export function findSharedStoreId(db, userId, peerId) {
  return db.get(
    `SELECT storeId FROM memberships JOIN stores ON stores.id = memberships.storeId
     WHERE workerId IN (:userId, :peerId) AND ownerId IN (:userId, :peerId)
     UNION ALL
     SELECT storeId FROM memberships AS own JOIN memberships AS peer USING (storeId, status)
     WHERE own.workerId = :userId AND peer.workerId = :peerId AND status = 'active'`,
    { userId, peerId },
  )?.storeId;
}
