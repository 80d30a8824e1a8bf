import { getShiftSpan } from '@dangbeon/rules/spans.js';
import { isEmployedOn } from '@dangbeon/rules/terms.js';
import { getWeekStart } from '@dangbeon/rules/time.js';
import { v7 as createId } from 'uuid';
import { ApiError } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { findActiveMembership, listActiveWorkerIds } from '../memberships/queries.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { assertPeriodOpen } from '../periods/closedPeriods.js';
import * as queries from './queries.js';

function assertNoOverlap(db, store, shift) {
  const other = queries.findOverlappingShift(db, shift);
  if (!other) return;
  // Another owner's schedule is private, so the message names neither the store nor the times.
  if (other.ownerId !== store.ownerId) throw new ApiError(409, 'schedule.overlapElsewhere');
  throw new ApiError(409, 'schedule.overlap', {
    date: other.date,
    start: other.start,
    end: other.end,
  });
}

export function listVisibleShifts(db, store, userId, weekStart) {
  const shifts = queries.listWeekShifts(db, store.id, weekStart);
  return store.ownerId === userId ? shifts : shifts.filter((shift) => shift.status === 'published');
}

export function addShift(context, store, input) {
  const { db, clock } = context;
  return db.write(() => {
    const membership = findActiveMembership(db, store.id, input.workerId);
    if (!membership || !isEmployedOn(membership, input.date)) {
      throw new ApiError(422, 'schedule.notEmployed', { date: input.date });
    }
    const shift = {
      ...input,
      ...getShiftSpan(input),
      id: createId(),
      storeId: store.id,
      membershipId: membership.id,
      weekStart: getWeekStart(input.date),
      status: 'draft',
      updatedAt: clock.now(),
    };
    assertPeriodOpen(db, store.id, shift.date);
    assertNoOverlap(db, store, shift);
    publishEvent(context, [store.ownerId], 'shift.changed', {
      storeId: store.id,
      weekStart: shift.weekStart,
    });
    return queries.insertShift(db, shift);
  });
}

export function publishWeek(context, store, weekStart) {
  const { db, clock } = context;
  return db.write(() => {
    const drafts = queries
      .listWeekShifts(db, store.id, weekStart)
      .filter((shift) => shift.status === 'draft');
    for (const draft of drafts) {
      assertPeriodOpen(db, store.id, draft.date);
      queries.updateShiftStatus(db, draft.id, 'published', clock.now());
    }
    for (const workerId of new Set(drafts.map((draft) => draft.workerId))) {
      notifyUser(context, {
        userId: workerId,
        type: 'schedule.published',
        params: { storeName: store.name, weekStart },
        link: `/schedule?weekStart=${weekStart}`,
      });
    }
    const recipientIds = [store.ownerId, ...listActiveWorkerIds(db, store.id)];
    publishEvent(context, recipientIds, 'shift.published', { storeId: store.id, weekStart });
    return queries.listWeekShifts(db, store.id, weekStart);
  });
}
