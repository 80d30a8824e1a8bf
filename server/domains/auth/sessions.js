import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@dangbeon/rules/time.js';
import { v7 as createId } from 'uuid';
import { assertAllowed, assertFound } from '../../http/ApiError.js';
import * as queries from './queries.js';

const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;

/** `lastUsedAt` is this coarse so that reads rarely cause a write. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;

function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** Call inside `db.write`. Returns the bearer token, of which only the hash is stored. */
export function createSession({ db, clock }, { userId, deviceName = null, displayStoreId = null }) {
  const token = randomBytes(32).toString('base64url');
  queries.insertSession(db, {
    id: createId(),
    tokenHash: hashToken(token),
    userId,
    displayStoreId,
    deviceName,
    createdAt: clock.now(),
  });
  return token;
}

/** Call inside `db.write`. Also closes the session's sockets. */
export function revokeSession({ db, live }, session) {
  queries.deleteSession(db, session.id);
  db.afterCommit(() => live.closeSession(session));
}

export function findValidSession({ db, clock }, token) {
  return queries.findSessionByTokenHash(
    db,
    hashToken(token),
    clock.now() - SESSION_IDLE_TIMEOUT_MS,
  );
}

/** Extends the session's idle timeout without delaying the request that used it. */
export function recordSessionUse({ db, clock, logger }, session) {
  const now = clock.now();
  if (now - session.lastUsedAt < LAST_USE_RESOLUTION_MS) return;
  db.write(() => queries.updateSessionLastUse(db, session.id, now)).catch((error) =>
    logger.error({ err: error }, 'Updating sessions.lastUsedAt failed'),
  );
}

export function endSession(context, session) {
  return context.db.write(() => revokeSession(context, session));
}

export function endOwnSession(context, userId, sessionId) {
  return context.db.write(() => {
    const session = assertFound(queries.findSession(context.db, sessionId));
    assertAllowed(session.userId === userId);
    revokeSession(context, session);
  });
}

/** QR displays stay signed in, because staff cannot check in without them. */
export function endOtherSessions(context, currentSession) {
  return context.db.write(() => {
    queries
      .listUserSessions(context.db, currentSession.userId)
      .filter((session) => session.id !== currentSession.id && session.displayStoreId === null)
      .forEach((session) => revokeSession(context, session));
  });
}

export function revokeIdleSessions(context) {
  const { db, clock } = context;
  return db.write(() => {
    const sessions = queries.listSessionsUnusedSince(db, clock.now() - SESSION_IDLE_TIMEOUT_MS);
    sessions.forEach((session) => revokeSession(context, session));
  });
}
