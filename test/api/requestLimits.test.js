import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient, signIn } from '../../dev/apiClient.js';
import { createWorker, startTestApi } from '../support/scenario.js';

const rateLimits = { perAccount: 2, perAddress: 4 };

async function exhaustAccountLimit(client) {
  for (let count = 0; count < rateLimits.perAccount; count += 1) await client.get('/me');
}

test('an account is refused beyond its requests per minute', async (t) => {
  const client = await signIn(await startTestApi(t, { rateLimits }), 'minsu@example.com');
  await exhaustAccountLimit(client);
  await assert.rejects(client.get('/me'), { status: 429, code: 'common.rateLimited' });
});

test('a colleague at the same address keeps their own limit', async (t) => {
  const api = await startTestApi(t, { rateLimits });
  const colleague = await signIn(api, 'hana@example.com');
  await exhaustAccountLimit(await signIn(api, 'minsu@example.com'));
  assert.equal((await colleague.get('/me')).email, colleague.email);
});

test('requests before sign-in are limited per address', async (t) => {
  const anonymous = createApiClient(await startTestApi(t, { rateLimits }));
  const requestOptions = () => anonymous.post('/auth/passkeys/options');
  for (let count = 0; count < rateLimits.perAddress; count += 1) await requestOptions();
  await assert.rejects(requestOptions(), { status: 429 });
});

test('a JSON body over 100 kB is refused', async (t) => {
  const worker = await createWorker(await startTestApi(t));
  await assert.rejects(worker.patch('/me', { name: 'a'.repeat(103_000) }), { status: 413 });
});

test('a form-encoded body is refused, not ignored', async (t) => {
  const worker = await createWorker(await startTestApi(t));
  const body = new URLSearchParams({ name: 'Lee Hana' });
  assert.equal((await worker.fetch('/me', { method: 'PATCH', body })).status, 422);
});
