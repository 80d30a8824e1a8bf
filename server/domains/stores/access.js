/** Middleware for routes with a `:storeId` parameter. Each sets `req.store`. */
import { assertAllowed, assertFound } from '../../http/ApiError.js';
import { findActiveMembership, findLatestMembership } from '../memberships/queries.js';
import { findStore } from './queries.js';

/** For routes that reach a store through another row, such as a shift or a record. */
export function getOwnedStore(db, storeId, userId) {
  const store = assertFound(findStore(db, storeId));
  assertAllowed(store.ownerId === userId);
  return store;
}

export function loadStore(req, res, next) {
  req.store = assertFound(findStore(req.context.db, req.params.storeId));
  next();
}

export function requireStoreOwner(req, res, next) {
  req.store = getOwnedStore(req.context.db, req.params.storeId, req.user.id);
  next();
}

function createMembershipGuard(findMembership) {
  return (req, res, next) => {
    const { store, user, context } = req;
    assertAllowed(store.ownerId === user.id || findMembership(context.db, store.id, user.id));
    next();
  };
}

/** Admits the owner and active staff. */
export const requireStoreMember = [loadStore, createMembershipGuard(findActiveMembership)];

/** Also admits former staff, who keep their own records and pay. */
export const requireCurrentOrFormerMember = [
  loadStore,
  createMembershipGuard(findLatestMembership),
];
