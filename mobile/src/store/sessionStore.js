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
  configureHttp(services);

  async function activateSession(credentials, user) {
    const cache = await openUserCache(storage, credentials.userId);
    if (user) cache.queryClient.setQueryData(buildQueryOptions('/me').queryKey, user);
    setAuthorization({ token: credentials.token, onRejected: expireSession });
    setState({ isRestoring: false, credentials, cache });
  }

  async function restoreSession() {
    // An unreadable keychain entry leads to sign-in, which replaces it.
    const credentials = await loadCredentials(tokenStorage).catch(reportError);
    if (credentials) await activateSession(credentials);
    else setState(SIGNED_OUT);
  }

  /** Removes everything of the user from this device, except their unsent checks. */
  async function clearSession() {
    const { cache } = getState();
    if (!cache) return;
    const cleanups = [...endListeners].map(async (listener) => listener());
    setAuthorization(null);
    setState(SIGNED_OUT);
    await Promise.all([
      removeCredentials(tokenStorage),
      cache.wipe(),
      ...cleanups.map((cleanup) => cleanup.catch(reportError)),
    ]);
  }

  function expireSession() {
    clearSession().catch(reportError);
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
    expireSession,
    signIn: ({ token, user }) => replaceSession({ token, userId: user.id }, user),
    becomeDisplay: (token, displayStore) =>
      replaceSession({ token, userId: getState().credentials.userId, displayStore }),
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
