import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@dangbeon/rules/time.js';
import { createApiClient, getMailedCode, signIn } from '../../dev/apiClient.js';
import { createOwner, createStore, startTestApi } from '../support/scenario.js';
import { connectSocket, openSocket } from '../support/socket.js';

const email = 'minsu@example.com';

async function requestCode(t) {
  const api = await startTestApi(t);
  const client = createApiClient(api);
  await client.post('/auth/codes', { email });
  const code = getMailedCode(api, email);
  const redeemCode = (typedCode) => client.post('/auth/sessions', { email, code: typedCode });
  return { api, client, code, wrongCode: code === '000000' ? '000001' : '000000', redeemCode };
}

test('a mailed code creates an account without a role', async (t) => {
  const { code, redeemCode } = await requestCode(t);
  const { user } = await redeemCode(code);
  assert.deepEqual([user.email, user.role], [email, null]);
});

test('the address and the code are accepted as people type them', async (t) => {
  const { client, code } = await requestCode(t);
  const { user } = await client.post('/auth/sessions', {
    email: ' MinSu@Example.com ',
    code: ` ${code.slice(0, 3)} ${code.slice(3)} `,
  });
  assert.equal(user.email, email);
});

test('a code works once', async (t) => {
  const { code, redeemCode } = await requestCode(t);
  await redeemCode(code);
  await assert.rejects(redeemCode(code), { status: 422, code: 'auth.expiredCode' });
});

test('a code expires after 10 minutes', async (t) => {
  const { api, code, redeemCode } = await requestCode(t);
  await api.clock.set(api.clock.now() + 10 * MINUTE_MS);
  await assert.rejects(redeemCode(code), { status: 422, code: 'auth.expiredCode' });
});

test('five wrong attempts invalidate the code', async (t) => {
  const { code, wrongCode, redeemCode } = await requestCode(t);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await assert.rejects(redeemCode(wrongCode), { status: 422, code: 'auth.wrongCode' });
  }
  await assert.rejects(redeemCode(code), { status: 422, code: 'auth.expiredCode' });
});

test('the sixth code within an hour is refused', async (t) => {
  const { client } = await requestCode(t);
  for (let count = 1; count < 5; count += 1) await client.post('/auth/codes', { email });
  await assert.rejects(client.post('/auth/codes', { email }), { status: 429 });
});

test('a mail failure is reported and leaves the delivered code valid', async (t) => {
  const { api, client, code, redeemCode } = await requestCode(t);
  api.context.logger.level = 'silent';
  t.mock.method(api.mail, 'send', () => Promise.reject(new Error('ECONNREFUSED')));
  await assert.rejects(client.post('/auth/codes', { email }), {
    status: 503,
    code: 'auth.mailFailed',
  });
  assert.equal((await redeemCode(code)).user.email, email);
});

test('the session token is not stored in plain text', async (t) => {
  const api = await startTestApi(t);
  const { token } = await signIn(api, email);
  assert.ok(!JSON.stringify(api.context.db.all('SELECT * FROM sessions')).includes(token));
});

test('a session expires after 60 days without use', async (t) => {
  const api = await startTestApi(t);
  const client = await signIn(api, email);
  await api.clock.set(api.clock.now() + 60 * DAY_MS);
  await assert.rejects(client.get('/me'), { status: 401 });
});

test('using a session extends it', async (t) => {
  const api = await startTestApi(t);
  const client = await signIn(api, email);
  await api.clock.set(api.clock.now() + 59 * DAY_MS);
  await client.get('/me');
  await api.clock.set(api.clock.now() + 59 * DAY_MS);
  assert.equal((await client.get('/me')).email, email);
});

test('signing out closes the session’s socket', async (t) => {
  const api = await startTestApi(t);
  const client = await signIn(api, email);
  const connection = await openSocket(api, client);
  await client.delete('/me/sessions/current');
  assert.equal(await connection.closeCode, 4401);
});

test('a socket with an unknown token is closed', async (t) => {
  const connection = await connectSocket(await startTestApi(t), 'unknown');
  assert.equal(await connection.closeCode, 4401);
});

test('a refusal is localized by Accept-Language', async (t) => {
  const client = createApiClient(await startTestApi(t), { language: 'ko-KR,ko;q=0.9' });
  await assert.rejects(client.get('/me'), { status: 401, message: '다시 로그인해 주세요.' });
});

test('the role is locked once the account has a store', async (t) => {
  const owner = await createOwner(await startTestApi(t));
  await createStore(owner);
  await assert.rejects(owner.patch('/me', { role: 'worker' }), { status: 409 });
});

test('a profile edit leaves omitted fields unchanged', async (t) => {
  const owner = await createOwner(await startTestApi(t), { birthDate: '1990. 5. 1.' });
  assert.equal((await owner.patch('/me', { name: 'Lee' })).birthDate, '1990-05-01');
});
