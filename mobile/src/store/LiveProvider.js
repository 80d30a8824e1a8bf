import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { createEventBatcher, refreshQueries } from '../api/invalidation';
import { openLiveConnection } from '../api/liveConnection';
import { useServices } from '../device/ServicesContext';
import { createEmitter } from '../utils/emitter';
import { useSession } from './SessionProvider';

const LiveEmitterContext = createContext(null);

/** Keeps the user's socket open and refreshes the queries that its events make stale. */
export function LiveProvider({ children }) {
  const { serverUrl, createSocket } = useServices();
  const { credentials, clearSession } = useSession();
  const queryClient = useQueryClient();
  const [emitter] = useState(createEmitter);

  useEffect(() => {
    const batcher = createEventBatcher(queryClient);
    const connection = openLiveConnection({
      createSocket,
      url: `${serverUrl.replace('http', 'ws')}/api/v1/live`,
      token: credentials.token,
      onUnauthenticated: clearSession,
      onEvent(event) {
        if (event.type === 'ready')
          refreshQueries(queryClient, (query) => Boolean(query.meta?.refreshOn));
        else batcher.addEvent(event);
        emitter.emit(event);
      },
    });
    const unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isActive) => isActive && connection.verify()),
    );
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      connection.close();
      batcher.stop();
    };
  }, [createSocket, serverUrl, credentials, clearSession, queryClient, emitter]);

  return <LiveEmitterContext value={emitter}>{children}</LiveEmitterContext>;
}

/** Calls `handler(data)` for each event of `type`. The type `ready` follows every (re)connection. */
export function useLiveEvent(type, handler) {
  const emitter = use(LiveEmitterContext);
  const handleData = useEffectEvent(handler);
  useEffect(
    () => emitter.subscribe((event) => event.type === type && handleData(event.data)),
    [emitter, type],
  );
}
