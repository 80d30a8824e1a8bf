import { assertFound } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { createSession, revokeSession } from '../auth/sessions.js';
import { listDisplaySessions } from './queries.js';

/** Revokes the owner's `session` and returns a token that can only fetch the store's QR codes. */
export function exchangeSessionForDisplay(context, store, session, { deviceName }) {
  return context.db.write(() => {
    revokeSession(context, session);
    publishEvent(context, [store.ownerId], 'store.changed', { storeId: store.id });
    return createSession(context, { userId: store.ownerId, displayStoreId: store.id, deviceName });
  });
}

export function revokeDisplay(context, store, displayId) {
  const { db } = context;
  return db.write(() => {
    const session = listDisplaySessions(db, store).find(({ id }) => id === displayId);
    revokeSession(context, assertFound(session));
    publishEvent(context, [store.ownerId], 'store.changed', { storeId: store.id });
  });
}
