import { assertFound } from '../../http/ApiError.js';
import { findMembership } from '../memberships/queries.js';
import { getOwnedStore } from '../stores/access.js';

/** For routes with a `:membershipId` parameter. Admits the store's owner and sets `req.store`. */
export function requireEmployer(req, res, next) {
  const { db } = req.context;
  const { storeId } = assertFound(findMembership(db, req.params.membershipId));
  req.store = getOwnedStore(db, storeId, req.user.id);
  next();
}
