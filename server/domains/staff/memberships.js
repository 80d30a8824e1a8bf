import { listRedundantTerms } from '@dangbeon/rules/termHistory.js';
import { getChangedTerm, INITIAL_TERMS_DATE } from '@dangbeon/rules/terms.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { v7 as createId } from 'uuid';
import { ApiError } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import * as memberships from '../memberships/queries.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { assertPeriodOpen, UNBOUNDED_DATE } from '../periods/closedPeriods.js';
import { findWorkDateBefore } from './queries.js';

const MAX_ACTIVE_STAFF = 500;

/** Call inside `db.write`. Sends the notification `staff.<name>` to the membership's worker. */
export function notifyStaffMember(context, store, membership, { name, params, link = '/' }) {
  notifyUser(context, {
    userId: membership.workerId,
    type: `staff.${name}`,
    params: { storeName: store.name, ...params },
    link,
  });
}

/** Call inside `db.write`. Colleagues are recipients too, because their lists of people change. */
export function publishTeamChange(context, store, workerId) {
  const colleagueIds = memberships.listActiveWorkerIds(context.db, store.id);
  const recipientIds = [store.ownerId, workerId, ...colleagueIds];
  publishEvent(context, recipientIds, 'membership.changed', { storeId: store.id });
}

/** Call inside `db.write`. For a change that only the owner and the worker may know about. */
export function publishTermsChange(context, store, workerId) {
  publishEvent(context, [store.ownerId, workerId], 'membership.changed', { storeId: store.id });
}

export function canRehire(db, { storeId, workerId, erasedAt }) {
  return erasedAt === null && !memberships.findActiveMembership(db, storeId, workerId);
}

/** Call inside `db.write`. Returns the new membership. */
export function startMembership(context, store, workerId, { startDate, hourlyWage, insurance }) {
  const { db, clock } = context;
  if (memberships.listActiveWorkerIds(db, store.id).length >= MAX_ACTIVE_STAFF) {
    throw new ApiError(422, 'hiring.tooManyStaff', { limit: MAX_ACTIVE_STAFF });
  }
  const membership = memberships.insertMembership(db, {
    id: createId(),
    storeId: store.id,
    workerId,
    startDate: startDate ?? toKoreanDate(clock.now()),
    createdAt: clock.now(),
  });
  memberships.upsertMembershipTerms(db, {
    membershipId: membership.id,
    effectiveFrom: INITIAL_TERMS_DATE,
    hourlyWage,
    insurance,
  });
  notifyUser(context, {
    userId: workerId,
    type: 'hiring.accepted',
    params: { storeName: store.name, hourlyWage },
    link: '/',
  });
  publishTeamChange(context, store, workerId);
  return membership;
}

function changeStartDate(context, store, membership, startDate) {
  const { db } = context;
  if (membership.endDate !== null && startDate > membership.endDate) {
    throw new ApiError(422, 'staff.afterLastDay', { field: 'startDate', date: membership.endDate });
  }
  const workDate = findWorkDateBefore(db, membership, startDate);
  if (workDate !== null) {
    throw new ApiError(422, 'staff.workBeforeStart', { field: 'startDate', date: workDate });
  }
  notifyStaffMember(context, store, membership, { name: 'startChanged', params: { startDate } });
  return memberships.updateMembership(db, { ...membership, startDate });
}

function changeTerms(context, store, membership, effectiveFrom, changes) {
  const { db } = context;
  const { id: membershipId, startDate, endDate } = membership;
  const terms = memberships.listMembershipTerms(db, membershipId);
  const hourlyWage = getChangedTerm(terms, 'hourlyWage', effectiveFrom, changes.hourlyWage);
  const insurance = getChangedTerm(terms, 'insurance', effectiveFrom, changes.insurance);
  if (hourlyWage === null && insurance === null) return;

  if (membership.status === 'ended' && effectiveFrom > endDate) {
    throw new ApiError(422, 'staff.afterLastDay', { field: 'effectiveFrom', date: endDate });
  }
  const firstAffectedDate = effectiveFrom > startDate ? effectiveFrom : startDate;
  assertPeriodOpen(db, store.id, firstAffectedDate, endDate ?? UNBOUNDED_DATE);
  memberships.upsertMembershipTerms(db, { membershipId, effectiveFrom, hourlyWage, insurance });
  const storedTerms = memberships.listMembershipTerms(db, membershipId);
  for (const term of listRedundantTerms(storedTerms, ['hourlyWage', 'insurance'])) {
    memberships.clearMembershipTerm(db, membershipId, term.effectiveFrom, term.field);
  }

  const link = `/pay?storeId=${store.id}&date=${effectiveFrom}`;
  if (hourlyWage !== null) {
    const params = { hourlyWage, effectiveFrom };
    notifyStaffMember(context, store, membership, { name: 'wageChanged', params, link });
  }
  if (insurance !== null) {
    // i18next selects the text by `context`.
    const params = { context: insurance, effectiveFrom };
    notifyStaffMember(context, store, membership, { name: 'insuranceChanged', params, link });
  }
}

export function editMembership(context, store, membershipId, changes) {
  const { db, clock } = context;
  const { startDate, effectiveFrom = toKoreanDate(clock.now()) } = changes;
  return db.write(() => {
    let membership = memberships.findMembership(db, membershipId);
    if (startDate !== undefined && startDate !== membership.startDate) {
      membership = changeStartDate(context, store, membership, startDate);
    }
    changeTerms(context, store, membership, effectiveFrom, changes);
    publishTermsChange(context, store, membership.workerId);
  });
}
