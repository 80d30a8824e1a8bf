import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { reportError } from '../device/errorReporting';
import { useServices } from '../device/ServicesContext';
import { createSessionStore } from './sessionStore';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  useEffect(() => {
    store.restoreSession().catch(reportError);
  }, [store]);
  return <SessionContext value={store}>{children}</SessionContext>;
}

/** Returns the state (`credentials`) and the actions of `createSessionStore`. */
export function useSession() {
  const store = use(SessionContext);
  return { ...store, ...useSyncExternalStore(store.subscribe, store.getState) };
}

/**
 * Runs `cleanUp` on sign-out, on a 401 and on becoming a display. Unmounting is no such signal:
 * Android also unmounts the app when it destroys the activity.
 */
export function useSessionEnd(cleanUp) {
  const store = use(SessionContext);
  const handleEnd = useEffectEvent(cleanUp);
  useEffect(() => store.addEndListener(() => handleEnd()), [store]);
}
