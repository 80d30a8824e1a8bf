import { randomUUID } from 'node:crypto';
import { createApiClient, getMailedCode } from '../../../dev/apiClient.js';
import { createAuthenticator, registerPasskey } from '../authenticator.js';
import { createWorker } from '../scenario.js';
import { addSession, ANY_USER, ANYONE } from './fixture.js';

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function prepareNewUser({ api }) {
  return { client: await createWorker(api) };
}

export const accountSamples = {
  'POST /auth/codes': { admits: ANYONE, prepare: () => ({ body: { email: createEmail() } }) },
  'POST /auth/sessions': {
    admits: ANYONE,
    async prepare({ api }) {
      const email = createEmail();
      await createApiClient(api).post('/auth/codes', { email });
      return { body: { email, code: getMailedCode(api, email), deviceName: 'Galaxy S25' } };
    },
  },
  'POST /auth/passkeys/options': { admits: ANYONE },
  'POST /auth/passkeys/sessions': {
    admits: ANYONE,
    async prepare({ api }) {
      const { authenticator } = await registerPasskey(api, await createWorker(api));
      const options = await createApiClient(api).post('/auth/passkeys/options');
      return { body: authenticator.createAssertion(options) };
    },
  },

  'GET /me': { caller: 'worker', admits: ANY_USER },
  'PATCH /me': {
    caller: 'worker',
    admits: ANY_USER,
    body: { name: 'Kim Minsu', birthDate: '2001-05-14', language: 'en' },
  },
  'POST /me/deletion': { admits: ANY_USER, prepare: prepareNewUser },
  'DELETE /me/deletion': { admits: ANY_USER },

  'GET /me/sessions': { caller: 'worker', admits: ANY_USER },
  'DELETE /me/sessions/current': { admits: ANY_USER, prepare: prepareNewUser },
  'DELETE /me/sessions/others': { admits: ANY_USER, prepare: prepareNewUser },
  'DELETE /me/sessions/:sessionId': {
    caller: 'worker',
    async prepare({ api, worker }) {
      const otherDevice = await addSession(api, worker);
      const { items } = await otherDevice.get('/me/sessions');
      return { params: { sessionId: items[0].id } };
    },
  },

  'GET /me/passkeys': { admits: ANY_USER },
  'POST /me/passkeys/options': { admits: ANY_USER },
  'POST /me/passkeys': {
    admits: ANY_USER,
    async prepare({ api }) {
      const client = await createWorker(api);
      const authenticator = createAuthenticator(api.context.settings.publicUrl);
      const options = await client.post('/me/passkeys/options');
      return { client, body: authenticator.createAttestation(options) };
    },
  },
  'DELETE /me/passkeys/:passkeyId': {
    async prepare({ api, owner }) {
      const { passkey } = await registerPasskey(api, owner);
      return { params: { passkeyId: passkey.id } };
    },
  },
};
