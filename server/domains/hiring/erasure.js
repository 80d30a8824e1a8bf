import { publishEvent } from '../../live/events.js';
import { findStore } from '../stores/queries.js';

/**
 * Call inside `db.write`. Erases the user's application messages, and closes the pending applications
 * that they sent or that their stores received.
 */
export function eraseUserApplications(context, userId) {
  const { db, clock } = context;
  db.run("UPDATE applications SET message = '' WHERE workerId = ?", userId);
  const closedApplications = db.all(
    `UPDATE applications
     SET status = iif(workerId = :userId, 'withdrawn', 'rejected'), decidedAt = :now
     WHERE status = 'pending'
       AND (workerId = :userId OR storeId IN (SELECT id FROM stores WHERE ownerId = :userId))
     RETURNING storeId, workerId`,
    { userId, now: clock.now() },
  );
  for (const { storeId, workerId } of closedApplications) {
    const { ownerId } = findStore(db, storeId);
    publishEvent(context, [ownerId, workerId], 'application.changed', { storeId });
  }
}
