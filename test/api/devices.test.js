import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../../dev/apiClient.js';
import { createOwner, startTestApi } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';

async function signInTwice(t) {
  const api = await startTestApi(t);
  const phone = await createOwner(api);
  const laptop = await signIn(api, phone.email);
  const { items: sessions } = await phone.get('/me/sessions');
  return { api, phone, laptop, sessions };
}

test('the list of devices starts with the current one', async (t) => {
  const { sessions } = await signInTwice(t);
  assert.deepEqual(
    sessions.map((session) => session.isCurrent),
    [true, false],
  );
});

test('signing out a device revokes its token', async (t) => {
  const { phone, laptop, sessions } = await signInTwice(t);
  await phone.delete(`/me/sessions/${sessions[1].id}`);
  await assert.rejects(laptop.get('/me'), { status: 401 });
});

test('signing out a device closes its socket', async (t) => {
  const { api, phone, laptop, sessions } = await signInTwice(t);
  const connection = await openSocket(api, laptop);
  await phone.delete(`/me/sessions/${sessions[1].id}`);
  assert.equal(await connection.closeCode, 4401);
});

test('signing out the other devices keeps the current one', async (t) => {
  const { phone, sessions } = await signInTwice(t);
  await phone.delete('/me/sessions/others');
  assert.deepEqual((await phone.get('/me/sessions')).items, [sessions[0]]);
});
