import { v7 as createId } from 'uuid';
import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { assertRole } from '../auth/access.js';
import { findActiveMembership } from '../memberships/queries.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { canRehire, startMembership } from '../staff/memberships.js';
import { findStaffMember } from '../staff/queries.js';
import { getOwnedStore } from '../stores/access.js';
import { findStore, isStoreOpen } from '../stores/queries.js';
import { findUser } from '../users/queries.js';
import { getUsableInvite } from './invites.js';
import * as queries from './queries.js';

function createApplication(context, store, { workerId, inviteId, message }) {
  const { db, clock } = context;
  const storeId = store.id;
  const worker = findUser(db, workerId);
  assertRole(worker, 'worker');
  if (findActiveMembership(db, storeId, workerId))
    throw new ApiError(409, 'hiring.alreadyEmployed');
  if (queries.findPendingApplication(db, storeId, workerId)) {
    throw new ApiError(409, 'hiring.alreadyApplied');
  }
  const id = createId();
  queries.insertApplication(db, {
    id,
    storeId,
    workerId,
    inviteId,
    message,
    createdAt: clock.now(),
  });
  notifyUser(context, {
    userId: store.ownerId,
    actorId: workerId,
    type: inviteId === null ? 'hiring.applied' : 'hiring.askedToJoin',
    params: { name: worker.name, storeName: store.name },
    link: `/stores/${storeId}/applications`,
  });
  publishEvent(context, [store.ownerId, workerId], 'application.changed', { storeId });
  return queries.findApplication(db, id);
}

function closeApplication(context, store, application, status) {
  if (application.status !== 'pending') throw new ApiError(409, 'hiring.alreadyDecided');
  const decidedAt = context.clock.now();
  queries.updateApplicationStatus(context.db, application.id, status, decidedAt);
  const recipientIds = [store.ownerId, application.workerId];
  publishEvent(context, recipientIds, 'application.changed', { storeId: store.id });
  return { ...application, status, decidedAt };
}

function getOwnedApplication(db, applicationId, ownerId) {
  const application = assertFound(queries.findApplication(db, applicationId));
  return { application, store: getOwnedStore(db, application.storeId, ownerId) };
}

export function submitApplication(context, store, workerId, { message }) {
  const { db } = context;
  return db.write(() => {
    if (!isStoreOpen(db, store.id)) throw new ApiError(422, 'hiring.closedToApplicants');
    return createApplication(context, store, { workerId, inviteId: null, message });
  });
}

/** An invite admits an application even while the store is closed to applicants. */
export function submitInvitedApplication(context, code, workerId, { message }) {
  return context.db.write(() => {
    const { invite, store } = getUsableInvite(context, code);
    return createApplication(context, store, { workerId, inviteId: invite.id, message });
  });
}

/** Returns the new membership. */
export function acceptApplication(context, ownerId, applicationId, terms) {
  const { db } = context;
  return db.write(() => {
    const { application, store } = getOwnedApplication(db, applicationId, ownerId);
    closeApplication(context, store, application, 'accepted');
    return startMembership(context, store, application.workerId, terms);
  });
}

export function rejectApplication(context, ownerId, applicationId) {
  const { db } = context;
  return db.write(() => {
    const { application, store } = getOwnedApplication(db, applicationId, ownerId);
    const rejected = closeApplication(context, store, application, 'rejected');
    notifyUser(context, {
      userId: application.workerId,
      type: 'hiring.rejected',
      params: { storeName: store.name },
      link: '/applications',
    });
    return rejected;
  });
}

export function withdrawApplication(context, workerId, applicationId) {
  const { db } = context;
  return db.write(() => {
    const application = assertFound(queries.findApplication(db, applicationId));
    assertAllowed(application.workerId === workerId);
    return closeApplication(context, findStore(db, application.storeId), application, 'withdrawn');
  });
}

/** Starts a new membership for a former worker, which also accepts their pending application. */
export function rehireWorker(context, store, formerMembershipId, terms) {
  const { db } = context;
  return db.write(() => {
    const formerMember = findStaffMember(db, formerMembershipId);
    if (!canRehire(db, formerMember)) throw new ApiError(409, 'hiring.cannotRehire');
    const application = queries.findPendingApplication(db, store.id, formerMember.workerId);
    if (application) closeApplication(context, store, application, 'accepted');
    return startMembership(context, store, formerMember.workerId, terms);
  });
}
