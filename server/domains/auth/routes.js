import { sessionInput, signInCodeInput } from '@dangbeon/rules/inputs/auth.js';
import { Router } from 'express';
import { getRequestLanguage } from '../../http/language.js';
import { toOwnUserView } from '../users/views.js';
import { listUserSessions } from './queries.js';
import { endOtherSessions, endOwnSession, endSession } from './sessions.js';
import { redeemSignInCode, sendSignInCode } from './signInCodes.js';
import { toSessionViews } from './views.js';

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

router.get('/me/sessions', (req, res) => {
  const sessions = listUserSessions(req.context.db, req.user.id);
  res.json({ items: toSessionViews(sessions, req.session.id) });
});

router.delete('/me/sessions/others', async (req, res) => {
  await endOtherSessions(req.context, req.session);
  res.status(204).end();
});

router.delete('/me/sessions/current', async (req, res) => {
  await endSession(req.context, req.session);
  res.status(204).end();
});

router.delete('/me/sessions/:sessionId', async (req, res) => {
  await endOwnSession(req.context, req.user.id, req.params.sessionId);
  res.status(204).end();
});
