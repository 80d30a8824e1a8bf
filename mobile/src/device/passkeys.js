import { create, get, isSupported } from 'react-native-passkeys';
import { reportError } from './errorReporting';

/**
 * @typedef {{ credential: object } | { failure: 'cancelled' | 'duplicate' | 'unavailable' }} PasskeyResult
 *   A failure's message is the translation `auth.passkeyFailure.<failure>`.
 */

/** Browsers put the cause in `name`, iOS in `code` and Android in `message`. */
function classifyFailure(error) {
  const description = `${error.name} ${error.code} ${error.message}`;
  // A browser reports "no passkey here" and a dismissed prompt alike, as NotAllowedError.
  if (/cancel|not_?allowed|NoCredentials/i.test(description)) return 'cancelled';
  // 1006 is ASAuthorizationError.matchedExcludedCredential.
  if (/invalid_?state|\b1006\b/i.test(description)) return 'duplicate';
  return 'unavailable';
}

async function runCeremony(promptUser) {
  try {
    const credential = await promptUser();
    return credential ? { credential } : { failure: 'cancelled' };
  } catch (error) {
    const failure = classifyFailure(error);
    if (failure === 'unavailable') reportError(error);
    return { failure };
  }
}

export function supportsPasskeys() {
  return isSupported();
}

/** @returns {Promise<PasskeyResult>} */
export function createPasskey(options) {
  return runCeremony(() => create(options));
}

/** @returns {Promise<PasskeyResult>} */
export function getPasskeyAssertion(options) {
  return runCeremony(() => get(options));
}
