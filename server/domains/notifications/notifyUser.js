import { getTranslator } from '@dangbeon/locales';
import { publishEvent } from '../../live/events.js';
import { findRecipient, insertNotification } from './queries.js';

function translateNotification({ type, params }, language) {
  const t = getTranslator(language);
  const key = type.replace('.', '.notifications.');
  return { title: t(`${key}.title`, params), body: t(`${key}.body`, params) };
}

/**
 * Call inside `db.write`. Stores a notification, and pushes it after the commit.
 * @param {import('../../app.js').Context} context
 * @param {object} notification
 * @param {string} notification.userId The recipient.
 * @param {string} notification.type `<domain>.<name>`; its text is the translation
 *   `<domain>.notifications.<name>.title` and `.body`. The domain is the category in settings.
 * @param {object} notification.params Interpolated into the text.
 * @param {string} notification.link The app path that a tap opens.
 * @param {string} [notification.actorId] Required when `params` holds a person's name or words.
 */
export function notifyUser(context, { userId, type, params, link, actorId = null }) {
  const { db, clock, push } = context;
  const recipient = findRecipient(db, userId);
  if (!recipient) return;
  const id = insertNotification(db, {
    userId,
    actorId,
    type,
    params,
    link,
    createdAt: clock.now(),
  });
  publishEvent(context, [userId], 'notification.new', { id });
  if (recipient.pushToken === null) return;
  const text = translateNotification({ type, params }, recipient.language);
  db.afterCommit(() => push.send({ id, userId, token: recipient.pushToken, link, ...text }));
}
