import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { cacheDutyRecord, postCheck } from '../api/checks';
import { refreshForEvents } from '../api/invalidation';
import { reportError } from '../device/errorReporting';
import { useServices } from '../device/ServicesContext';
import { createCheckQueue } from './checkQueue';
import { useLiveEvent } from './LiveProvider';
import { useSession } from './SessionProvider';

/** Covers outages that no connectivity event ends, such as a 429 or a 5xx. */
const RETRY_INTERVAL_MS = 20_000;

const CheckQueueContext = createContext(null);

/** Sends the user's unsent checks on launch, reconnection and return to the foreground. */
export function CheckQueueProvider({ children }) {
  const { storage } = useServices();
  const { credentials } = useSession();
  const queryClient = useQueryClient();

  async function sendCheck(check, options) {
    const record = await postCheck(credentials.token, check, options);
    cacheDutyRecord(queryClient, record);
    refreshForEvents(queryClient, [{ type: 'attendance.changed' }]);
    return record;
  }

  const [queue] = useState(() =>
    createCheckQueue({
      storage,
      userId: credentials.userId,
      sendCheck,
      isOnline: () => onlineManager.isOnline(),
    }),
  );

  useEffect(() => {
    queue.open().catch(reportError);
    const retryTimer = setInterval(queue.flush, RETRY_INTERVAL_MS);
    const unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe(queue.flush),
    );
    return () => {
      clearInterval(retryTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      queue.close();
    };
  }, [queue]);
  useLiveEvent('ready', queue.flush);

  return <CheckQueueContext value={queue}>{children}</CheckQueueContext>;
}

/** Returns the queue's actions and state. `unsentChecks` is `pending` without a first attempt in flight. */
export function useCheckQueue() {
  const queue = use(CheckQueueContext);
  const { pending, refused, liveCheckId } = useSyncExternalStore(queue.subscribe, queue.getState);
  const unsentChecks = useMemo(
    () => pending.filter((check) => check.id !== liveCheckId),
    [pending, liveCheckId],
  );
  return { ...queue, refused, unsentChecks };
}
