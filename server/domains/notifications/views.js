import { getTranslator } from '@dangbeon/locales';
import { getNotificationCategory } from '@dangbeon/rules/notificationCategories.js';
import { toIsoInstant } from '@dangbeon/rules/time.js';

export function toPushView({ id, type, params, link, collapseKey }, language) {
  const t = getTranslator(language);
  const key = type.replace('.', '.notifications.');
  return {
    id,
    category: getNotificationCategory(type),
    title: t(`${key}.title`, params),
    body: t(`${key}.body`, params),
    link,
    collapseKey,
  };
}

export function toNotificationView(notification, language) {
  return {
    ...toPushView(notification, language),
    type: notification.type,
    createdAt: toIsoInstant(notification.createdAt),
    readAt: toIsoInstant(notification.readAt),
  };
}
