import { createPasskey, getPasskeyAssertion } from '../device/passkeys';
import { getDeviceName } from './auth';
import { useApiMutation, useApiQuery } from './hooks';
import { http } from './http';

/** Fetches a challenge, has the device answer it and submits that. Returns `{ body }` or `{ failure }`. */
async function completeCeremony({ optionsPath, promptUser, resultPath }) {
  const options = await http.post(optionsPath);
  const { credential, failure } = await promptUser(options);
  if (failure) return { failure };
  const input = { challenge: options.challenge, credential, deviceName: getDeviceName() };
  return { body: await http.post(resultPath, input) };
}

export function createPasskeySession() {
  return completeCeremony({
    optionsPath: '/auth/passkeys/options',
    promptUser: getPasskeyAssertion,
    resultPath: '/auth/passkeys/sessions',
  });
}

function registerPasskey() {
  return completeCeremony({
    optionsPath: '/me/passkeys/options',
    promptUser: createPasskey,
    resultPath: '/me/passkeys',
  });
}

export function usePasskeys() {
  return useApiQuery('/me/passkeys', { refreshOn: ['user.changed'] });
}

export function useAddPasskey() {
  return useApiMutation(registerPasskey, ['user.changed']);
}

export function useRemovePasskey() {
  return useApiMutation((passkeyId) => http.delete(`/me/passkeys/${passkeyId}`), ['user.changed']);
}
