import { ApiError } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { notifyUsers } from '../notifications/notifyUser.js';
import { retainPhoto, storePhoto } from '../photos/storage.js';
import { assertCanPost, getReadableChannel, isSupportReply, listReaderIds } from './access.js';
import { allocateSequence } from './channelQueries.js';
import { findMessage, insertMessage } from './messageQueries.js';
import { toMessageView } from './views.js';

const MAX_PREVIEW_LENGTH = 120;

const NOTIFICATION_TYPE_BY_KIND = {
  team: 'messenger.team',
  direct: 'messenger.direct',
  inquiry: 'support.asked',
};

function truncateText(text) {
  const characters = [...text];
  if (characters.length <= MAX_PREVIEW_LENGTH) return text;
  return `${characters.slice(0, MAX_PREVIEW_LENGTH).join('')}…`;
}

function announceMessage(context, channel, message) {
  const readerIds = listReaderIds(context, channel);
  publishEvent(context, readerIds, 'message.new', toMessageView(channel, message));

  const notification = {
    type: isSupportReply(channel, message)
      ? 'support.answered'
      : NOTIFICATION_TYPE_BY_KIND[channel.kind],
    actorId: message.senderId,
    params: {
      name: message.senderName,
      storeName: channel.storeName,
      text: truncateText(message.text),
      // The i18next context selects the `body_photo` translation.
      context: message.text === '' ? 'photo' : undefined,
    },
    link: `/channels/${channel.id}`,
    collapseKey: channel.id,
  };
  notifyUsers(
    context,
    readerIds.filter((userId) => userId !== message.senderId),
    notification,
  );
}

/**
 * Posts a message. A repeated `id` returns the stored message and has no other effect.
 * @param {{ id: string, text: string, upload?: Buffer }} input
 */
export async function postMessage(context, channelId, sender, { id, text, upload }) {
  const { db, clock } = context;
  const isNewPhoto = upload && !findMessage(db, channelId, id);
  const photoId = isNewPhoto
    ? await storePhoto(context, { ownerId: sender.id, upload, purpose: 'message' })
    : null;

  return db.write(() => {
    const channel = getReadableChannel(context, channelId, sender);
    const storedMessage = findMessage(db, channelId, id);
    if (storedMessage?.senderId === sender.id) return storedMessage;
    if (storedMessage) throw new ApiError(409, 'messenger.duplicateId', { field: 'id' });
    assertCanPost(db, channel, sender);

    const createdAt = clock.now();
    const sequence = allocateSequence(db, channelId, createdAt);
    insertMessage(db, { channelId, sequence, id, senderId: sender.id, text, photoId, createdAt });
    if (photoId !== null) retainPhoto(context, photoId);
    const message = findMessage(db, channelId, id);
    announceMessage(context, channel, message);
    return message;
  });
}
