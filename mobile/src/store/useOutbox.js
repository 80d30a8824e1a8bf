import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { refreshForEvents } from '../api/invalidation';
import { postMessage } from '../api/messenger';
import { createThreadCache } from '../api/threadCache';
import { useMe } from '../api/users';
import { reportError } from '../device/errorReporting';
import { useServices } from '../device/ServicesContext';
import { createOutbox } from './outbox';

// Each session has its own QueryClient, so an outbox lives as long as its session.
const outboxByQueryClient = new WeakMap();

function getSessionOutbox(queryClient, storage, userId) {
  if (outboxByQueryClient.has(queryClient)) return outboxByQueryClient.get(queryClient);
  const outbox = createOutbox({
    storage,
    userId,
    postMessage,
    onPosted(message) {
      createThreadCache(queryClient, message.channelId).addMessage(message);
      refreshForEvents(queryClient, [{ type: 'message.new', data: message }]);
    },
  });
  outboxByQueryClient.set(queryClient, outbox);
  outbox.restore().catch(reportError);
  return outbox;
}

export function useOutbox() {
  return getSessionOutbox(useQueryClient(), useServices().storage, useMe().id);
}

/** @returns {import('./outbox').UnsentMessage[]} */
export function useUnsentMessages(channelId) {
  const { messages } = useOutbox();
  const items = useSyncExternalStore(messages.subscribe, messages.getState);
  return useMemo(() => items.filter((item) => item.channelId === channelId), [items, channelId]);
}

export function useDraft(channelId) {
  const { drafts } = useOutbox();
  return useSyncExternalStore(drafts.subscribe, () => drafts.getState()[channelId] ?? '');
}
