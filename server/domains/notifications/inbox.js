import { getNotificationCategory } from '@dangbeon/rules/notificationCategories.js';
import { assertAllowed, assertFound } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import * as queries from './queries.js';

/** A phone that was closed for days shows only the newest; the bell lists the rest. */
const MAX_MISSED_PUSHES = 10;
const MAX_SCANNED_NOTIFICATIONS = 500;

function markRangeRead(context, userId, fromId, throughId) {
  const { db, clock } = context;
  const range = { userId, fromId, throughId, readAt: clock.now() };
  if (queries.updateReadAtInRange(db, range) > 0) {
    publishEvent(context, [userId], 'notification.read', {});
  }
}

export function markInboxRead(context, userId, { throughId = Number.MAX_SAFE_INTEGER }) {
  return context.db.write(() => markRangeRead(context, userId, 0, throughId));
}

export function markNotificationRead(context, userId, notificationId) {
  const { db } = context;
  return db.write(() => {
    const notification = assertFound(queries.findNotification(db, notificationId));
    assertAllowed(notification.userId === userId);
    markRangeRead(context, userId, notification.id, notification.id);
    return queries.findNotification(db, notification.id);
  });
}

/** Call inside `db.write`. */
export function markCollapsedNotificationRead(context, userId, collapseKey) {
  const id = queries.findCollapsedNotificationId(context.db, userId, collapseKey);
  if (id !== undefined) markRangeRead(context, userId, id, id);
}

/**
 * Lists, oldest first, the unread and unmuted notifications with an id above `afterId`. `lastId` is
 * the next call's `afterId`. Without `afterId` the list is empty, so a new device replays nothing.
 */
export function listMissedPushes(db, userId, afterId = Infinity) {
  const recent = queries.listNotifications(db, { userId, limit: MAX_SCANNED_NOTIFICATIONS });
  const mutedCategories = queries.listMutedCategories(db, userId);
  const items = recent
    .filter(({ id, readAt }) => id > afterId && readAt === null)
    .filter(({ type }) => !mutedCategories.includes(getNotificationCategory(type)))
    .slice(0, MAX_MISSED_PUSHES)
    .reverse();
  return { items, lastId: recent[0]?.id ?? 0 };
}
