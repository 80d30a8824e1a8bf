import { publishEvent } from '../../live/events.js';
import { listActiveWorkerIds } from '../memberships/queries.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { assertPeriodOpen } from '../periods/closedPeriods.js';
import { groupByFreeWorker, notifyOfOpenShifts } from './openShifts.js';
import * as queries from './queries.js';
import { cancelShift, publishShiftChanges } from './shiftWrites.js';

function listDrafts(db, storeId, weekStart) {
  return queries.listWeekShifts(db, storeId, weekStart).filter((shift) => shift.status === 'draft');
}

/** Each worker gets one notification, so an assignee's also mentions the open shifts. */
function notifyOfPublication(context, store, weekStart, shifts) {
  const assigneeIds = new Set(shifts.map((shift) => shift.workerId).filter(Boolean));
  const openShiftsByWorkerId = groupByFreeWorker(
    context,
    shifts.filter((shift) => shift.workerId === null),
  );
  for (const userId of assigneeIds) {
    notifyUser(context, {
      userId,
      type: openShiftsByWorkerId.has(userId) ? 'schedule.publishedWithOpen' : 'schedule.published',
      params: { storeName: store.name, weekStart },
      link: `/schedule?weekStart=${weekStart}`,
    });
  }
  for (const [workerId, openShifts] of openShiftsByWorkerId) {
    if (!assigneeIds.has(workerId)) notifyOfOpenShifts(context, store, workerId, openShifts);
  }
}

/** Publishes the week's drafts and returns all of its shifts. */
export function publishWeek(context, store, weekStart) {
  const { db, clock } = context;
  return db.write(() => {
    const drafts = listDrafts(db, store.id, weekStart);
    for (const draft of drafts) {
      assertPeriodOpen(db, store.id, draft.date);
      queries.updateShiftStatus(db, draft.id, 'published', clock.now());
    }
    notifyOfPublication(context, store, weekStart, drafts);
    const recipientIds = [store.ownerId, ...listActiveWorkerIds(db, store.id)];
    publishEvent(context, recipientIds, 'shift.published', { storeId: store.id, weekStart });
    return queries.listWeekShifts(db, store.id, weekStart);
  });
}

export function discardDrafts(context, store, weekStart) {
  return context.db.write(() => {
    const drafts = listDrafts(context.db, store.id, weekStart);
    drafts.forEach((draft) => cancelShift(context, draft));
    publishShiftChanges(context, store, drafts);
  });
}
