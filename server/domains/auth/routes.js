import { sessionInput, signInCodeInput } from '@dangbeon/rules/inputs/auth.js';
import { Router } from 'express';
import { getRequestLanguage } from '../../http/language.js';
import { toOwnUserView } from '../users/views.js';
import { endSession } from './sessions.js';
import { redeemSignInCode, sendSignInCode } from './signInCodes.js';

/** Mounted under `/auth`, before authentication. */
export const signInRouter = Router();

signInRouter.post('/codes', async (req, res) => {
  const { email } = signInCodeInput.parse(req.body);
  await sendSignInCode(req.context, email, getRequestLanguage(req));
  res.status(204).end();
});

signInRouter.post('/sessions', async (req, res) => {
  const input = sessionInput.parse(req.body);
  const { token, user } = await redeemSignInCode(req.context, input, getRequestLanguage(req));
  res.status(201).json({ token, user: toOwnUserView(req.context, user) });
});

export const router = Router();

router.delete('/me/sessions/current', async (req, res) => {
  await endSession(req.context, req.session);
  res.status(204).end();
});
