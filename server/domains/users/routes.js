import { userChangesInput } from '@dangbeon/rules/inputs/users.js';
import { Router } from 'express';
import { editProfile } from './profile.js';
import { toOwnUserView } from './views.js';

export const router = Router();

router.get('/me', (req, res) => {
  res.json(toOwnUserView(req.context, req.user));
});

router.patch('/me', async (req, res) => {
  const user = await editProfile(req.context, req.user.id, userChangesInput.parse(req.body));
  res.json(toOwnUserView(req.context, user));
});
