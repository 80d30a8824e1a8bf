import { ApiError, assertAllowed } from '../../http/ApiError.js';
import { findUser } from '../users/queries.js';
import { findValidSession, recordSessionUse } from './sessions.js';

/** Sets `req.session` and `req.user` from the bearer token. */
export function authenticateRequest(req, res, next) {
  const token = /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  const session = token && findValidSession(req.context, token);
  if (!session) throw new ApiError(401, 'common.unauthenticated');
  recordSessionUse(req.context, session);
  req.session = session;
  req.user = findUser(req.context.db, session.userId);
  next();
}

export function rejectDisplaySession(req, res, next) {
  assertAllowed(req.session.displayStoreId === null);
  next();
}

/** A role can change until its first use, so that write repeats this check on a fresh `user` row. */
export function assertRole(user, role) {
  if (user.role === null || user.name === null) throw new ApiError(403, 'auth.profileIncomplete');
  if (user.role !== role) {
    throw new ApiError(403, role === 'owner' ? 'common.ownersOnly' : 'common.workersOnly');
  }
}

export function requireOwner(req, res, next) {
  assertRole(req.user, 'owner');
  next();
}

export function requireWorker(req, res, next) {
  assertRole(req.user, 'worker');
  next();
}
