import { ApiError, assertAllowed, assertFound } from '../../http/ApiError.js';
import { PAGE_SIZE, toPage } from '../../http/pagination.js';
import * as queries from './messageQueries.js';

function getNewerPage(db, channel, sequence) {
  const rows = queries.listMessagesAfter(db, {
    channelId: channel.id,
    afterSequence: Math.max(sequence, channel.hiddenThroughSequence),
    limit: PAGE_SIZE + 1,
  });
  return toPage(rows, (message) => `after_${message.sequence}`);
}

function getOlderPage(db, channel, beforeSequence) {
  const rows = queries.listLatestMessages(db, {
    channelId: channel.id,
    afterSequence: channel.hiddenThroughSequence,
    beforeSequence,
    limit: PAGE_SIZE + 1,
  });
  const page = toPage(rows, (message) => `before_${message.sequence}`);
  return { ...page, items: page.items.toReversed() };
}

/**
 * Returns a page of messages, oldest first. With `after` (a message id) the pages run forward from
 * that message; otherwise they run backward from the newest.
 */
export function getMessagePage(db, channel, { after, cursor }) {
  if (cursor?.direction === 'after') return getNewerPage(db, channel, cursor.sequence);
  if (cursor || !after) return getOlderPage(db, channel, cursor?.sequence);
  const lastSeenMessage = queries.findMessage(db, channel.id, after);
  if (!lastSeenMessage) throw new ApiError(404, 'messenger.unknownMessage', { field: 'after' });
  return getNewerPage(db, channel, lastSeenMessage.sequence);
}

export function assertMessagePhotoVisible(db, channel, photoId) {
  const message = queries.findMessageByPhoto(db, photoId);
  assertFound(message?.channelId === channel.id);
  assertAllowed(message.sequence > channel.hiddenThroughSequence);
}
