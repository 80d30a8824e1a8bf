import { getClaimableHours } from '@dangbeon/rules/coverage/claims.js';
import { isFreeFor } from '@dangbeon/rules/coverage/obstacles.js';
import { ApiError, assertFound } from '../../http/ApiError.js';
import { listCandidates } from '../schedule/candidates.js';
import { notifyFreeStaff } from '../schedule/openShifts.js';
import { findShift, hasConfirmedLeave } from '../schedule/queries.js';
import { cancelShift, placeShift, publishShiftChanges } from '../schedule/shiftWrites.js';
import { getOwnedStore } from '../stores/access.js';
import { findCoverShift, insertCoverOffer } from './openShiftQueries.js';

function getOwnedSource(db, shiftId, ownerId) {
  const source = assertFound(findShift(db, shiftId));
  return { source, store: getOwnedStore(db, source.storeId, ownerId) };
}

/** Returns the error code of why `source` cannot be offered, or null. */
function findOfferRefusal({ db, clock }, source) {
  const isNoShow =
    source.status === 'published' &&
    source.workerId !== null &&
    source.startAt <= clock.now() &&
    !source.hasCheckIn;
  const isOnLeave = source.status === 'cancelled' && hasConfirmedLeave(db, source);
  if (!isNoShow && !isOnLeave) return 'coverage.noCoverNeeded';
  return getClaimableHours(source, clock.now()) ? null : 'coverage.tooLate';
}

function loadCover(context, source) {
  const offer = findCoverShift(context.db, source.id);
  const isNeeded = !offer?.workerId && findOfferRefusal(context, source) === null;
  const staff = isNeeded ? listCandidates(context.db, source) : [];
  const freeStaff = staff.filter((candidate) => isFreeFor(candidate, source));
  return { source, offer, isNeeded, freeStaff };
}

export function getCover(context, ownerId, shiftId) {
  return loadCover(context, getOwnedSource(context.db, shiftId, ownerId).source);
}

/**
 * Publishes an open shift with the hours of a missed one, or of one that leave cancelled. A missed
 * shift stays with its worker, who can still arrive late or be marked Absent. A repeat adds nothing.
 */
export function offerCover(context, ownerId, shiftId) {
  const { db } = context;
  return db.write(() => {
    const { source, store } = getOwnedSource(db, shiftId, ownerId);
    if (findCoverShift(db, source.id)) return loadCover(context, source);
    const refusalCode = findOfferRefusal(context, source);
    if (refusalCode) throw new ApiError(409, refusalCode);
    const offer = placeShift(context, store, { ...source, workerId: null, status: 'published' });
    insertCoverOffer(db, offer.id, source.id);
    notifyFreeStaff(context, store, [offer], source.workerId);
    publishShiftChanges(context, store, [offer]);
    return loadCover(context, source);
  });
}

/** Refuses once someone has claimed the offer, so a late tap never cancels their shift. */
export function withdrawCover(context, ownerId, shiftId) {
  const { db } = context;
  return db.write(() => {
    const { source, store } = getOwnedSource(db, shiftId, ownerId);
    const offer = findCoverShift(db, source.id);
    if (!offer) throw new ApiError(409, 'coverage.notOffered');
    if (offer.workerId !== null) throw new ApiError(409, 'coverage.alreadyClaimed');
    publishShiftChanges(context, store, [cancelShift(context, offer)]);
    return loadCover(context, source);
  });
}
