import { publishEvent } from '../../live/events.js';
import { markCollapsedNotificationRead } from '../notifications/inbox.js';
import { getReadableChannel, listReaderIds } from './access.js';
import { countMessagesFromOthers, listSenderIds } from './messageQueries.js';
import { findReadMark, listChannelIdsBeyondReadMark, upsertReadMark } from './readMarkQueries.js';

function getReadSequence(db, channel, userId) {
  const readMark = findReadMark(db, channel.id, userId);
  return Math.max(readMark?.lastSequence ?? 0, channel.hiddenThroughSequence);
}

export function countUnreadInChannel(db, channel, userId) {
  const afterSequence = getReadSequence(db, channel, userId);
  return countMessagesFromOthers(db, { channelId: channel.id, userId, afterSequence });
}

export function countUnreadMessages(context, user) {
  const { db } = context;
  return listChannelIdsBeyondReadMark(db, user.id)
    .map((channelId) => getReadableChannel(context, channelId, user))
    .reduce((total, channel) => total + countUnreadInChannel(db, channel, user.id), 0);
}

/** Moves the user's read mark forward to `sequence`, by default the channel's last message. */
export function markChannelRead(context, channelId, user, { sequence = Infinity }) {
  const { db } = context;
  const userId = user.id;
  return db.write(() => {
    const channel = getReadableChannel(context, channelId, user);
    const afterSequence = getReadSequence(db, channel, userId);
    const lastSequence = Math.min(sequence, channel.lastSequence);
    if (lastSequence <= afterSequence) return;

    const firstSequence = channel.hiddenThroughSequence + 1;
    upsertReadMark(db, { channelId, userId, firstSequence, lastSequence });
    if (countUnreadInChannel(db, channel, userId) === 0) {
      markCollapsedNotificationRead(context, userId, channelId);
    }

    // Only senders display read marks. Telling every member would cost members² frames a message.
    const senderIds = new Set(listSenderIds(db, { channelId, afterSequence, lastSequence }));
    const recipientIds = listReaderIds(context, channel).filter((id) => senderIds.has(id));
    publishEvent(context, [userId, ...recipientIds], 'message.read', {
      channelId,
      storeId: channel.storeId,
      userId,
      sequence: lastSequence,
    });
  });
}
