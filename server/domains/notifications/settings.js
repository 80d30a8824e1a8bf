import { NOTIFICATION_CATEGORIES } from '@dangbeon/rules/notificationCategories.js';
import { publishEvent } from '../../live/events.js';
import { deleteMutedCategory, insertMutedCategory, listMutedCategories } from './queries.js';

/** @returns {Record<string, boolean>} Whether each category is pushed. */
export function getNotificationSettings(db, userId) {
  const mutedCategories = listMutedCategories(db, userId);
  return Object.fromEntries(
    NOTIFICATION_CATEGORIES.map((category) => [category, !mutedCategories.includes(category)]),
  );
}

export function editNotificationSettings(context, userId, changes) {
  const { db } = context;
  return db.write(() => {
    for (const [category, isEnabled] of Object.entries(changes)) {
      if (isEnabled) deleteMutedCategory(db, userId, category);
      else insertMutedCategory(db, userId, category);
    }
    publishEvent(context, [userId], 'user.changed', { userId });
    return getNotificationSettings(db, userId);
  });
}
