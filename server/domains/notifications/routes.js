import { Router } from 'express';
import { countUnreadNotifications } from './queries.js';

export const router = Router();

router.get('/notifications/unread', (req, res) => {
  res.json({ count: countUnreadNotifications(req.context.db, req.user.id) });
});
