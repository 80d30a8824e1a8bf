import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useLiveEvent } from '../store/LiveProvider';
import { useApiMutation, useApiQuery, usePagedApiQuery } from './hooks';
import { http } from './http';
import { uploadPhoto } from './photos';
import { createThreadCache, getThreadPath } from './threadCache';

const ACCESS_EVENTS = ['membership.changed', 'store.changed'];
const CHANNEL_EVENTS = ['message.new', 'message.read', ...ACCESS_EVENTS];

export function useChannels() {
  return usePagedApiQuery('/channels', { refreshOn: CHANNEL_EVENTS });
}

export function useUnreadMessageCount() {
  return useApiQuery('/channels/unread', { refreshOn: CHANNEL_EVENTS }).data?.count ?? 0;
}

export function useChannel(channelId) {
  return useApiQuery(`/channels/${channelId}`, {
    refreshOn: [...CHANNEL_EVENTS, 'inquiry.changed'],
    scope: { channelId },
  });
}

export function useChannelMembers(channelId) {
  return useApiQuery(`/channels/${channelId}/members`, { refreshOn: ACCESS_EVENTS });
}

/** The POST is idempotent, so it is cached like a read and the chat also opens offline. */
export function useDirectChannel(userId) {
  return useApiQuery('/channels', {
    params: { userId },
    queryFn: () => http.post('/channels', { userId }),
  });
}

export function useMarkChannelRead(channelId) {
  return useApiMutation(
    (sequence) => http.post(`/channels/${channelId}/read`, { sequence }),
    ['message.read', 'notification.read'],
    { channelId },
  );
}

/** Returns the query of a Thread, and the mutation that prepends its older page. */
export function useThread(channelId) {
  const queryClient = useQueryClient();
  const cache = useMemo(() => createThreadCache(queryClient, channelId), [queryClient, channelId]);
  const query = useApiQuery(getThreadPath(channelId), {
    queryFn: cache.fetchThread,
    staleTime: 0,
    refreshOn: ACCESS_EVENTS,
  });
  const olderPage = useMutation({ mutationFn: cache.fetchOlderPage });

  useLiveEvent('message.new', (message) => {
    if (message.channelId === channelId) cache.addMessage(message);
  });
  useEffect(() => cache.trimThread, [cache]);

  return { query, olderPage };
}

export function postMessage({ id, channelId, text, photo }) {
  const url = getThreadPath(channelId);
  if (!photo) return http.post(url, { id, text });
  return uploadPhoto({ method: 'post', url, photo, fields: { id, text } });
}
