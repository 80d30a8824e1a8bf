import { getRequestTurn, isTurnOf } from '@dangbeon/rules/requests.js';
import { v7 as createId } from 'uuid';
import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { findLatestMembership } from '../memberships/queries.js';
import { findStore } from '../stores/queries.js';
import { announceRequest, listInformedPartyIds } from './announcements.js';
import { announceTriggeredCancellations } from './cancellation.js';
import { applyCorrectionRequest, prepareCorrection } from './corrections.js';
import { applyLeave, prepareLeave } from './leave.js';
import * as queries from './queries.js';
import { applySwap, prepareSwap } from './swaps.js';

/** `prepare` validates a new request and `apply` executes a confirmed one. Both return columns. */
const HANDLERS = {
  swap: { prepare: prepareSwap, apply: applySwap },
  leave: { prepare: prepareLeave, apply: applyLeave },
  correction: { prepare: prepareCorrection, apply: applyCorrectionRequest },
};

const DEFAULT_COLUMNS = {
  status: 'pending',
  shiftId: null,
  forShiftId: null,
  attendanceId: null,
  checkIn: null,
  checkOut: null,
  breakMin: null,
  reason: '',
  shiftSnapshots: '[]',
  expiresAt: null,
};

export function getVisibleRequest(db, requestId, userId) {
  const request = assertFound(queries.findRequest(db, requestId));
  assertAllowed([request.fromId, request.toId, request.ownerId].includes(userId));
  return request;
}

/** Counts the requests that wait for the user's decision, in all and per store id. */
export function countWaitingRequests(db, user) {
  const waiting = queries.listPendingRequests(db, user).filter((row) => isTurnOf(row, user.id));
  const countByStoreId = {};
  for (const { storeId } of waiting) countByStoreId[storeId] = (countByStoreId[storeId] ?? 0) + 1;
  return { count: waiting.length, countByStoreId };
}

function announceToOthers(context, request, actor, name) {
  const userIds = listInformedPartyIds(request).filter((userId) => userId !== actor.id);
  announceRequest(context, request, { name, userIds, actor });
}

export function createRequest(context, sender, { storeId, type, toId, payload }) {
  const { db, clock } = context;
  return db.write(() => {
    const { ownerId, archivedAt } = assertFound(findStore(db, storeId));
    assertAllowed(findLatestMembership(db, storeId, sender.id));
    if (archivedAt !== null) throw new ApiError(422, 'stores.archived');
    const parties = { storeId, type, ownerId, fromId: sender.id, toId: toId ?? ownerId };
    const request = queries.insertRequest(db, {
      ...DEFAULT_COLUMNS,
      ...parties,
      ...HANDLERS[type].prepare(context, parties, payload),
      id: createId(),
      createdAt: clock.now(),
    });
    announceToOthers(context, request, sender, `${type}Sent`);
    return request;
  });
}

function assertPending(request) {
  if (request.status !== 'pending') throw new ApiError(409, 'requests.notPending');
}

function getRequestToDecide(db, requestId, userId) {
  const request = getVisibleRequest(db, requestId, userId);
  assertAllowed(userId !== request.fromId);
  assertPending(request);
  if (!isTurnOf(request, userId)) {
    throw new ApiError(409, `requests.turnOf.${getRequestTurn(request)}`);
  }
  return request;
}

function closeRequest({ db, clock }, request, status, user) {
  return queries.updateRequest(db, {
    ...request,
    status,
    decidedAt: clock.now(),
    decidedById: user.id,
  });
}

function confirmAsColleague(context, swap, colleague) {
  const { db, clock } = context;
  const accepted = queries.updateRequest(db, { ...swap, colleagueConfirmedAt: clock.now() });
  announceToOthers(context, accepted, colleague, 'swapAccepted');
  return accepted;
}

function confirmAsOwner(context, request, owner) {
  const { db } = context;
  // Closed first: changing a shift cancels every swap of it that is still pending.
  const closed = closeRequest(context, request, 'confirmed', owner);
  const columns = HANDLERS[request.type].apply(context, findStore(db, request.storeId), closed);
  const confirmed = queries.updateRequest(db, { ...closed, ...columns });
  announceToOthers(context, confirmed, owner, `${request.type}Confirmed`);
  announceTriggeredCancellations(context);
  return confirmed;
}

export function confirmRequest(context, user, requestId) {
  const { db, clock } = context;
  return db.write(() => {
    const request = getRequestToDecide(db, requestId, user.id);
    // The job that cancels an expired swap may not have run yet.
    if (request.expiresAt !== null && request.expiresAt <= clock.now()) {
      throw new ApiError(409, 'requests.shiftStarted');
    }
    const confirm = getRequestTurn(request) === 'colleague' ? confirmAsColleague : confirmAsOwner;
    return confirm(context, request, user);
  });
}

export function declineRequest(context, user, requestId) {
  return context.db.write(() => {
    const request = getRequestToDecide(context.db, requestId, user.id);
    const declined = closeRequest(context, request, 'declined', user);
    announceToOthers(context, declined, user, 'declined');
    return declined;
  });
}

export function cancelRequest(context, user, requestId) {
  return context.db.write(() => {
    const request = getVisibleRequest(context.db, requestId, user.id);
    assertAllowed(user.id === request.fromId);
    assertPending(request);
    const cancelled = closeRequest(context, request, 'cancelled', user);
    announceToOthers(context, cancelled, user, 'cancelled');
    return cancelled;
  });
}
