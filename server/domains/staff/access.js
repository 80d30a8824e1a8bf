import { assertFound } from '../../http/ApiError.js';
import { findMembership } from '../memberships/queries.js';
import { getOwnedStore } from '../stores/access.js';

export function getOwnedMembership(db, membershipId, ownerId) {
  const membership = assertFound(findMembership(db, membershipId));
  return { membership, store: getOwnedStore(db, membership.storeId, ownerId) };
}

/** For routes with a `:membershipId` parameter. Admits the store's owner and sets `req.store`. */
export function requireEmployer(req, res, next) {
  req.store = getOwnedMembership(req.context.db, req.params.membershipId, req.user.id).store;
  next();
}
