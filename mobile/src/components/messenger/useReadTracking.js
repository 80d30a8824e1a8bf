import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { reportUnexpectedError } from '../../api/errors';
import { useMarkChannelRead } from '../../api/messenger';
import { reportError } from '../../device/errorReporting';
import { useServices } from '../../device/ServicesContext';
import { useIsOnline } from '../../store/connectivity';
import { visibleChannelId } from '../../store/visibleChannel';

/** A burst of messages is marked as read with one request. */
const MARK_READ_DELAY_MS = 300;

function useIsAppActive() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/**
 * While the end of the thread is on screen, marks it as read through `syncedSequence` and keeps the
 * channel's notifications out of the system tray.
 */
export function useReadTracking({ channel, syncedSequence, isAtEnd }) {
  const { push } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const markRead = useMarkChannelRead(channel.id);
  const isVisible = isFocused && isAppActive && isAtEnd;
  const needsReadMark = isVisible && isOnline && channel.unread > 0 && syncedSequence !== null;

  useEffect(() => {
    if (!isVisible) return undefined;
    visibleChannelId.setState(channel.id);
    push.dismiss(channel.id).catch(reportError);
    return () => visibleChannelId.setState(null);
  }, [push, channel.id, isVisible]);

  useEffect(() => {
    if (!needsReadMark) return undefined;
    const sendReadMark = () => markRead(syncedSequence).catch(reportUnexpectedError);
    const timer = setTimeout(sendReadMark, MARK_READ_DELAY_MS);
    return () => clearTimeout(timer);
  }, [markRead, needsReadMark, syncedSequence]);
}
