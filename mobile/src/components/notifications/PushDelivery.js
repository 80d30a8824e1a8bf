import { useLinkTo } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { reportUnexpectedError } from '../../api/errors';
import { refreshForEvents } from '../../api/invalidation';
import { usePushRegistration, useUnreadNotificationCount } from '../../api/notifications';
import { reportError } from '../../device/errorReporting';
import { useServices } from '../../device/ServicesContext';
import { useLiveEvent } from '../../store/LiveProvider';
import { createPushFeed } from '../../store/pushFeed';
import { useSessionEnd } from '../../store/SessionProvider';
import { visibleChannelId } from '../../store/visibleChannel';

const BELL_REFRESH_DELAY_MS = 500;

/** A chat message's `collapseKey` is its channel's id. */
function isForVisibleChannel({ collapseKey }) {
  return collapseKey !== null && collapseKey === visibleChannelId.getState();
}

/** Keeps the bell current when pushes arrive while the socket is down. A burst refreshes it once. */
function useBellRefresh(push) {
  const queryClient = useQueryClient();
  useEffect(() => {
    const refreshBell = () => refreshForEvents(queryClient, [{ type: 'notification.new' }]);
    let timer;
    const unsubscribe = push.onReceive(() => {
      clearTimeout(timer);
      timer = setTimeout(refreshBell, BELL_REFRESH_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [push, queryClient]);
}

/** Connects the PushGateway to the socket, the navigator and the app icon's badge. */
export function PushDelivery() {
  const services = useServices();
  const { push } = services;
  const linkTo = useLinkTo();
  const isGranted = usePushRegistration().permission === 'granted';
  const unreadCount = useUnreadNotificationCount();
  const [feed] = useState(() => createPushFeed(services, isForVisibleChannel));

  useLiveEvent('push.message', (message) => {
    if (isGranted) feed.receiveMessage(message).catch(reportError);
  });
  useLiveEvent('ready', () => {
    if (isGranted) feed.fetchMissedMessages().catch(reportUnexpectedError);
  });
  useEffect(() => {
    if (isGranted) feed.fetchMissedMessages().catch(reportUnexpectedError);
  }, [feed, isGranted]);

  const openLink = useEffectEvent((link) => linkTo(link));
  useEffect(() => push.onOpen(({ link }) => openLink(link)), [push]);

  useEffect(() => {
    if (isGranted && unreadCount !== undefined) push.setBadgeCount(unreadCount).catch(reportError);
  }, [push, isGranted, unreadCount]);

  useBellRefresh(push);
  useSessionEnd(feed.close);
  return null;
}
