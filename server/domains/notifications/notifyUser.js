import { getNotificationCategory } from '@dangbeon/rules/notificationCategories.js';
import { publishEvent } from '../../live/events.js';
import { findRecipient, insertNotification } from './queries.js';
import { toPushView } from './views.js';

/**
 * Call inside `db.write`. Stores a notification, and pushes it after the commit unless the recipient
 * has switched its category off.
 * @param {import('../../app.js').Context} context
 * @param {object} notification
 * @param {string} notification.userId The recipient.
 * @param {string} notification.type `<domain>.<name>`; its text is the translation
 *   `<domain>.notifications.<name>.title` and `.body`. The domain decides the category.
 * @param {object} notification.params Interpolated into the text.
 * @param {string} notification.link The app path that a tap opens.
 * @param {string} [notification.actorId] Required when `params` holds a person's name or words.
 * @param {string} [notification.collapseKey] Replaces the recipient's notification with this key.
 */
export function notifyUser(
  context,
  { userId, type, params, link, actorId = null, collapseKey = null },
) {
  const { db, clock, push } = context;
  const recipient = findRecipient(db, userId, getNotificationCategory(type));
  if (!recipient) return;
  const notification = { userId, actorId, type, params, link, collapseKey, createdAt: clock.now() };
  const id = insertNotification(db, notification);
  publishEvent(context, [userId], 'notification.new', { id });
  if (recipient.pushToken === null || recipient.isMuted) return;
  db.afterCommit(() =>
    push.send({
      ...toPushView({ ...notification, id }, recipient.language),
      userId,
      token: recipient.pushToken,
    }),
  );
}
