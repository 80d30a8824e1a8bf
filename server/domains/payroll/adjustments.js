import { v7 as createId } from 'uuid';
import { ApiError, assertFound } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { getStorePayPeriod } from '../pay/statements.js';
import { assertPeriodOpen } from '../periods/closedPeriods.js';
import { getOwnedMembership } from '../staff/access.js';
import * as queries from './adjustmentQueries.js';

function getEditableAdjustment(db, adjustmentId, ownerId) {
  const adjustment = assertFound(queries.findAdjustment(db, adjustmentId));
  const { membership, store } = getOwnedMembership(db, adjustment.membershipId, ownerId);
  assertPeriodOpen(db, store.id, adjustment.date);
  return { adjustment, membership, store };
}

function announceAdjustment(context, { store, membership, adjustment }, type) {
  notifyUser(context, {
    userId: membership.workerId,
    type,
    params: { storeName: store.name, kind: adjustment.kind, amount: adjustment.amount },
    link: `/pay?storeId=${store.id}&date=${adjustment.date}`,
  });
  publishEvent(context, [store.ownerId, membership.workerId], 'payroll.changed', {
    storeId: store.id,
  });
}

export function addAdjustment(context, ownerId, membershipId, { date, kind, name = null, amount }) {
  const { db, clock } = context;
  return db.write(() => {
    const { membership, store } = getOwnedMembership(db, membershipId, ownerId);
    const period = getStorePayPeriod(db, store.id, date);
    assertPeriodOpen(db, store.id, period.from);
    // A later period is allowed, because back pay can follow the last day of employment.
    if (period.to < membership.startDate) throw new ApiError(422, 'payroll.notYetEmployed');
    const adjustment = queries.insertAdjustment(db, {
      id: createId(),
      storeId: store.id,
      membershipId,
      date: period.from,
      kind,
      name,
      amount,
      createdAt: clock.now(),
    });
    announceAdjustment(context, { store, membership, adjustment }, 'payroll.adjustmentAdded');
    return adjustment;
  });
}

export function editAdjustment(context, ownerId, adjustmentId, changes) {
  const { db } = context;
  return db.write(() => {
    const target = getEditableAdjustment(db, adjustmentId, ownerId);
    const adjustment = queries.updateAdjustment(db, { ...target.adjustment, ...changes });
    announceAdjustment(context, { ...target, adjustment }, 'payroll.adjustmentEdited');
    return adjustment;
  });
}

export function removeAdjustment(context, ownerId, adjustmentId) {
  const { db } = context;
  return db.write(() => {
    const target = getEditableAdjustment(db, adjustmentId, ownerId);
    queries.deleteAdjustment(db, adjustmentId);
    announceAdjustment(context, target, 'payroll.adjustmentRemoved');
  });
}
