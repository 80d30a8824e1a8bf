import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@dangbeon/rules/time.js';
import { createApiClient } from '../../dev/apiClient.js';
import { createAuthenticator, registerPasskey } from '../support/authenticator.js';
import { createWorker, startTestApi } from '../support/scenario.js';

const ANDROID_FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';
const phoneApps = {
  appId: 'kr.dangbeon.app',
  appleTeamId: 'ABCDE12345',
  androidFingerprints: [ANDROID_FINGERPRINT],
};

async function createPasskeyAccount(t) {
  const api = await startTestApi(t, { phoneApps });
  const anonymous = createApiClient(api);
  const worker = await createWorker(api);
  const { authenticator, passkey } = await registerPasskey(api, worker);
  const createAssertion = async (overrides) =>
    authenticator.createAssertion(await anonymous.post('/auth/passkeys/options'), overrides);
  const submitAssertion = (assertion) => anonymous.post('/auth/passkeys/sessions', assertion);
  return { api, worker, authenticator, passkey, createAssertion, submitAssertion };
}

test('a passkey signs in to the account that added it', async (t) => {
  const { api, worker, createAssertion, submitAssertion } = await createPasskeyAccount(t);
  const { token } = await submitAssertion(await createAssertion());
  assert.equal((await createApiClient(api, { token }).get('/me')).id, worker.id);
});

test('the origin of the configured Android app is accepted', async (t) => {
  const { worker, createAssertion, submitAssertion } = await createPasskeyAccount(t);
  const { user } = await submitAssertion(await createAssertion({ origin: ANDROID_ORIGIN }));
  assert.equal(user.id, worker.id);
});

for (const [description, overrides] of [
  ['from another origin', { origin: 'https://other.example' }],
  ['without user verification', { isVerified: false }],
]) {
  test(`an assertion ${description} is rejected`, async (t) => {
    const { createAssertion, submitAssertion } = await createPasskeyAccount(t);
    await assert.rejects(submitAssertion(await createAssertion(overrides)), {
      status: 422,
      code: 'auth.passkeyRejected',
    });
  });
}

test('an assertion with the signature of another challenge is rejected', async (t) => {
  const { createAssertion, submitAssertion } = await createPasskeyAccount(t);
  const assertion = await createAssertion();
  assertion.credential.response.signature = (await createAssertion()).credential.response.signature;
  await assert.rejects(submitAssertion(assertion), { code: 'auth.passkeyRejected' });
});

test('an assertion cannot be replayed', async (t) => {
  const { createAssertion, submitAssertion } = await createPasskeyAccount(t);
  const assertion = await createAssertion();
  await submitAssertion(assertion);
  await assert.rejects(submitAssertion(assertion), { code: 'auth.passkeyExpired' });
});

test('a challenge expires after 5 minutes', async (t) => {
  const { api, createAssertion, submitAssertion } = await createPasskeyAccount(t);
  const assertion = await createAssertion();
  await api.clock.set(api.clock.now() + 5 * MINUTE_MS);
  await assert.rejects(submitAssertion(assertion), { code: 'auth.passkeyExpired' });
});

test('a removed passkey no longer signs in', async (t) => {
  const { worker, passkey, createAssertion, submitAssertion } = await createPasskeyAccount(t);
  await worker.delete(`/me/passkeys/${passkey.id}`);
  await assert.rejects(submitAssertion(await createAssertion()), { code: 'auth.passkeyUnknown' });
});

test('a registration challenge works only for the account that requested it', async (t) => {
  const { api, worker } = await createPasskeyAccount(t);
  const options = await worker.post('/me/passkeys/options');
  const attestation = createAuthenticator(api.context.settings.publicUrl).createAttestation(
    options,
  );
  const otherWorker = await createWorker(api);
  await assert.rejects(otherWorker.post('/me/passkeys', attestation), { status: 422 });
});

test('a registered credential cannot be added to another account', async (t) => {
  const { api, authenticator } = await createPasskeyAccount(t);
  const otherWorker = await createWorker(api);
  const attestation = authenticator.createAttestation(
    await otherWorker.post('/me/passkeys/options'),
  );
  await assert.rejects(otherWorker.post('/me/passkeys', attestation), { status: 409 });
});

test('the Apple association file names the iOS app', async (t) => {
  const api = await startTestApi(t, { phoneApps });
  const response = await fetch(`${api.url}/.well-known/apple-app-site-association`);
  assert.deepEqual((await response.json()).webcredentials.apps, ['ABCDE12345.kr.dangbeon.app']);
});

test('the asset links file names the Android app', async (t) => {
  const api = await startTestApi(t, { phoneApps });
  const [statement] = await (await fetch(`${api.url}/.well-known/assetlinks.json`)).json();
  assert.deepEqual(statement.target, {
    namespace: 'android_app',
    package_name: 'kr.dangbeon.app',
    sha256_cert_fingerprints: [ANDROID_FINGERPRINT],
  });
});
