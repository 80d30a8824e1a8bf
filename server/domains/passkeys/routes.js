import { passkeyRegistrationInput, passkeySignInInput } from '@dangbeon/rules/inputs/passkeys.js';
import { Router } from 'express';
import { toOwnUserView } from '../users/views.js';
import { listUserPasskeys } from './queries.js';
import { finishRegistration, removePasskey, startRegistration } from './registration.js';
import { finishSignIn, startSignIn } from './signIn.js';
import { toPasskeyView } from './views.js';

export const router = Router();

router.get('/me/passkeys', (req, res) => {
  res.json({ items: listUserPasskeys(req.context.db, req.user.id).map(toPasskeyView) });
});

router.post('/me/passkeys/options', async (req, res) => {
  res.json(await startRegistration(req.context, req.user));
});

router.post('/me/passkeys', async (req, res) => {
  const input = passkeyRegistrationInput.parse(req.body);
  res.status(201).json(toPasskeyView(await finishRegistration(req.context, req.user.id, input)));
});

router.delete('/me/passkeys/:passkeyId', async (req, res) => {
  await removePasskey(req.context, req.user.id, req.params.passkeyId);
  res.status(204).end();
});

/** Mounted under `/auth`, before authentication. */
export const signInRouter = Router();

signInRouter.post('/passkeys/options', async (req, res) => {
  res.json(await startSignIn(req.context));
});

signInRouter.post('/passkeys/sessions', async (req, res) => {
  const { token, user } = await finishSignIn(req.context, passkeySignInInput.parse(req.body));
  res.status(201).json({ token, user: toOwnUserView(req.context, user) });
});
