import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { reportUnexpectedError } from '../../api/errors';
import { useMarkChannelRead } from '../../api/messenger';
import { reportError } from '../../device/errorReporting';
import { useServices } from '../../device/ServicesContext';
import { useIsAppActive, useIsOnline } from '../../store/connectivity';
import { visibleChannelId } from '../../store/visibleChannel';
import { createSerialQueue } from '../../utils/serialQueue';

/** Sends one request at a time, and only for the highest sequence of a burst. */
function createReadReporter(markRead) {
  const enqueue = createSerialQueue();
  let latestSequence = 0;
  let reportedSequence = 0;

  async function sendLatestSequence() {
    const sequence = latestSequence;
    if (sequence <= reportedSequence) return;
    await markRead(sequence);
    reportedSequence = sequence;
  }

  return function reportRead(sequence) {
    latestSequence = sequence;
    return enqueue(sendLatestSequence);
  };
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
  const reportRead = useMemo(() => createReadReporter(markRead), [markRead]);
  const isVisible = isFocused && isAppActive && isAtEnd;
  const needsReadMark = isVisible && isOnline && channel.unread > 0 && syncedSequence !== null;

  useEffect(() => {
    if (!isVisible) return undefined;
    visibleChannelId.setState(channel.id);
    push.dismiss(channel.id).catch(reportError);
    return () => visibleChannelId.setState(null);
  }, [push, channel.id, isVisible]);

  useEffect(() => {
    if (needsReadMark) reportRead(syncedSequence).catch(reportUnexpectedError);
  }, [reportRead, needsReadMark, syncedSequence]);
}
