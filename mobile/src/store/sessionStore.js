import { revokeCurrentSession } from '../api/auth';
import { reportUnexpectedError } from '../api/errors';
import { buildQueryOptions } from '../api/hooks';
import { configureHttp, setAuthorization } from '../api/http';
import { openUserCache } from '../api/userCache';
import { reportError } from '../device/errorReporting';
import { createObservableState } from '../utils/observableState';
import { loadCredentials, removeCredentials, saveCredentials } from './credentials';

const SIGNED_OUT = { isRestoring: false, credentials: null, cache: null };

/** Owns who is signed in, together with that user's token and query cache. */
export function createSessionStore(services) {
  const { storage, tokenStorage } = services;
  const { getState, setState, subscribe } = createObservableState({
    ...SIGNED_OUT,
    isRestoring: true,
  });
  const endListeners = new Set();
  let pendingCleanup;
  configureHttp(services);

  async function activateSession(credentials, user) {
    const cache = await openUserCache(storage, credentials.userId);
    if (user) cache.queryClient.setQueryData(buildQueryOptions('/me').queryKey, user);
    setAuthorization({ token: credentials.token, onRejected: clearSession });
    setState({ isRestoring: false, credentials, cache });
  }

  async function restoreSession() {
    // An unreadable keychain entry leads to sign-in, which replaces it.
    const credentials = await loadCredentials(tokenStorage).catch(reportError);
    if (credentials) await activateSession(credentials);
    else setState(SIGNED_OUT);
  }

  /** Removes everything of the user from this device, except their unsent checks. */
  function clearSession() {
    const { cache } = getState();
    // A new session must not be saved before an earlier removal has finished.
    if (!cache) return pendingCleanup;
    const cleanups = [...endListeners].map(async (listener) => listener());
    setAuthorization(null);
    setState(SIGNED_OUT);
    const removals = [removeCredentials(tokenStorage), cache.wipe(), ...cleanups];
    pendingCleanup = Promise.all(removals.map((removal) => removal.catch(reportError)));
    return pendingCleanup;
  }

  async function replaceSession(credentials, user) {
    await clearSession();
    await saveCredentials(tokenStorage, credentials);
    await activateSession(credentials, user);
  }

  return {
    getState,
    subscribe,
    restoreSession,
    clearSession,
    signIn: ({ token, user }) => replaceSession({ token, userId: user.id }, user),
    replaceSession,
    signOut() {
      // Offline, the token is only forgotten; it stays listed under signed-in devices until it expires.
      revokeCurrentSession().catch(reportUnexpectedError);
      return clearSession();
    },
    addEndListener(listener) {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
  };
}
