import { Router } from 'express';
import { toOwnUserView } from '../users/views.js';
import { cancelDeletion, requestDeletion } from './deletionRequests.js';

export const router = Router();

router.post('/me/deletion', async (req, res) => {
  res.json(toOwnUserView(req.context, await requestDeletion(req.context, req.user.id)));
});

router.delete('/me/deletion', async (req, res) => {
  res.json(toOwnUserView(req.context, await cancelDeletion(req.context, req.user.id)));
});
