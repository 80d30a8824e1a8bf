import { getNotificationCategory } from '@dangbeon/rules/notificationCategories.js';
import { publishEvent } from '../../live/events.js';
import { findPushRecipient, insertNotification } from './queries.js';
import { toPushView } from './views.js';

/**
 * @typedef {object} NotificationInput
 * @property {string} type `<domain>.<name>`; its text is the translation
 *   `<domain>.notifications.<name>.title` and `.body`. The domain decides the category.
 * @property {object} params Interpolated into the text.
 * @property {string} link The app path that a tap opens.
 * @property {string} [actorId] Required when `params` holds a person's name or words.
 * @property {string} [collapseKey] Replaces the recipient's notification with this key.
 */

/**
 * Call inside `db.write`. Stores a notification for each user, and after the commit pushes it to
 * those who have not switched its category off.
 * @param {import('../../app.js').Context} context
 * @param {string[]} userIds
 * @param {NotificationInput} input
 */
export function notifyUsers(
  context,
  userIds,
  { type, params, link, actorId = null, collapseKey = null },
) {
  const { db, clock, push } = context;
  const notification = { type, params, link, actorId, collapseKey, createdAt: clock.now() };
  const category = getNotificationCategory(type);
  const viewByLanguage = {};

  for (const userId of new Set(userIds)) {
    const id = insertNotification(db, userId, notification);
    if (id === undefined) continue;
    publishEvent(context, [userId], 'notification.new', { id });
    const recipient = findPushRecipient(db, userId, category);
    if (!recipient) continue;
    const { language, pushToken: token } = recipient;
    db.afterCommit(() => {
      viewByLanguage[language] ??= toPushView(notification, language);
      return push.send({ ...viewByLanguage[language], id, userId, token });
    });
  }
}

/**
 * Call inside `db.write`.
 * @param {NotificationInput & { userId: string }} input
 */
export function notifyUser(context, { userId, ...notification }) {
  notifyUsers(context, [userId], notification);
}
