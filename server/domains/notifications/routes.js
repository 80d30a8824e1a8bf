import {
  notificationListQuery,
  notificationSettingsInput,
  notificationsReadInput,
  pushListQuery,
} from '@dangbeon/rules/inputs/notifications.js';
import { Router } from 'express';
import { getRequestLanguage } from '../../http/language.js';
import { PAGE_SIZE, toPage } from '../../http/pagination.js';
import { listMissedPushes, markInboxRead, markNotificationRead } from './inbox.js';
import { countUnreadNotifications, listNotifications } from './queries.js';
import { editNotificationSettings, getNotificationSettings } from './settings.js';
import { toNotificationView, toPushView } from './views.js';

export const router = Router();

router.get('/notifications', (req, res) => {
  const { cursor } = notificationListQuery.parse(req.query);
  const language = getRequestLanguage(req);
  const notifications = listNotifications(req.context.db, {
    userId: req.user.id,
    beforeId: cursor,
    limit: PAGE_SIZE + 1,
  }).map((notification) => toNotificationView(notification, language));
  res.json(toPage(notifications, (notification) => notification.id));
});

router.get('/notifications/unread', (req, res) => {
  res.json({ count: countUnreadNotifications(req.context.db, req.user.id) });
});

router.get('/notifications/pushes', (req, res) => {
  const { after } = pushListQuery.parse(req.query);
  const { items, lastId } = listMissedPushes(req.context.db, req.user.id, after);
  const language = getRequestLanguage(req);
  res.json({ items: items.map((notification) => toPushView(notification, language)), lastId });
});

router.post('/notifications/read', async (req, res) => {
  await markInboxRead(req.context, req.user.id, notificationsReadInput.parse(req.body));
  res.status(204).end();
});

router.post('/notifications/:notificationId/read', async (req, res) => {
  const { notificationId } = req.params;
  const notification = await markNotificationRead(req.context, req.user.id, notificationId);
  res.json(toNotificationView(notification, getRequestLanguage(req)));
});

router.get('/notifications/settings', (req, res) => {
  res.json(getNotificationSettings(req.context.db, req.user.id));
});

router.patch('/notifications/settings', async (req, res) => {
  const changes = notificationSettingsInput.parse(req.body);
  res.json(await editNotificationSettings(req.context, req.user.id, changes));
});
