/** Middleware for routes with an `:attendanceId` parameter. Each sets `req.record`. */
import { assertAllowed, assertFound } from '../../http/ApiError.js';
import { getOwnedStore } from '../stores/access.js';
import { findStore } from '../stores/queries.js';
import { findRecord } from './queries.js';

/** Also sets `req.store`. */
export function requireRecordEditor(req, res, next) {
  req.record = assertFound(findRecord(req.context.db, req.params.attendanceId));
  req.store = getOwnedStore(req.context.db, req.record.storeId, req.user.id);
  next();
}

/** Admits the record's worker, also after their employment ended, and the store's owner. */
export function requireRecordReader(req, res, next) {
  const { db } = req.context;
  req.record = assertFound(findRecord(db, req.params.attendanceId));
  const readerIds = [req.record.workerId, findStore(db, req.record.storeId).ownerId];
  assertAllowed(readerIds.includes(req.user.id));
  next();
}
