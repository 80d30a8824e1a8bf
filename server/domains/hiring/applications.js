import { INITIAL_TERMS_DATE } from '@dangbeon/rules/terms.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { v7 as createId } from 'uuid';
import { ApiError, assertFound } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { assertRole } from '../auth/access.js';
import * as memberships from '../memberships/queries.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { getOwnedStore } from '../stores/access.js';
import { isStoreOpen } from '../stores/queries.js';
import { findUser } from '../users/queries.js';
import * as queries from './queries.js';

const MAX_ACTIVE_STAFF = 500;

export function submitApplication(context, store, workerId, { message }) {
  const { db, clock } = context;
  const storeId = store.id;
  return db.write(() => {
    const worker = findUser(db, workerId);
    assertRole(worker, 'worker');
    if (!isStoreOpen(db, storeId)) throw new ApiError(422, 'hiring.closedToApplicants');
    if (memberships.findActiveMembership(db, storeId, workerId)) {
      throw new ApiError(409, 'hiring.alreadyEmployed');
    }
    if (queries.findPendingApplication(db, storeId, workerId)) {
      throw new ApiError(409, 'hiring.alreadyApplied');
    }
    notifyUser(context, {
      userId: store.ownerId,
      actorId: workerId,
      type: 'hiring.applied',
      params: { name: worker.name, storeName: store.name },
      link: `/stores/${storeId}/applications`,
    });
    publishEvent(context, [store.ownerId, workerId], 'application.changed', { storeId });
    return queries.insertApplication(db, {
      id: createId(),
      storeId,
      workerId,
      message,
      createdAt: clock.now(),
    });
  });
}

/** Returns the new membership. */
export function acceptApplication(context, ownerId, applicationId, { startDate, ...terms }) {
  const { db, clock } = context;
  return db.write(() => {
    const { storeId, workerId, status } = assertFound(queries.findApplication(db, applicationId));
    const store = getOwnedStore(db, storeId, ownerId);
    if (status !== 'pending') throw new ApiError(409, 'hiring.alreadyDecided');
    if (memberships.listActiveWorkerIds(db, storeId).length >= MAX_ACTIVE_STAFF) {
      throw new ApiError(422, 'hiring.tooManyStaff', { limit: MAX_ACTIVE_STAFF });
    }

    const now = clock.now();
    queries.updateApplicationStatus(db, { id: applicationId, status: 'accepted', decidedAt: now });
    const membership = memberships.insertMembership(db, {
      id: createId(),
      storeId,
      workerId,
      startDate: startDate ?? toKoreanDate(now),
      createdAt: now,
    });
    memberships.upsertMembershipTerms(db, {
      ...terms,
      membershipId: membership.id,
      effectiveFrom: INITIAL_TERMS_DATE,
    });

    notifyUser(context, {
      userId: workerId,
      type: 'hiring.accepted',
      params: { storeName: store.name, hourlyWage: terms.hourlyWage },
      link: '/',
    });
    publishEvent(context, [ownerId, workerId], 'application.changed', { storeId });
    publishEvent(context, [ownerId, workerId], 'membership.changed', { storeId });
    return membership;
  });
}
