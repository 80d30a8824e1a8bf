import { toIsoInstant } from '@dangbeon/rules/time.js';
import { toPhotoUrl } from '../users/views.js';
import { canPostInChannel, findPeer, isSupportReply } from './access.js';
import { findChannelInquiry, listChannelMemberIds } from './channelQueries.js';
import { listLatestMessages } from './messageQueries.js';
import { listReadMarksOfOthers } from './readMarkQueries.js';
import { countUnreadInChannel } from './readMarks.js';

/** An inquiry shows no profile photos, in either direction. */
function toProfilePhotoUrl(channel, photoId) {
  return channel.kind === 'inquiry' ? null : toPhotoUrl(photoId);
}

function toMessagePhotoView({ channelId, photoId, photoWidth, photoHeight }) {
  if (photoId === null) return null;
  const url = `/api/v1/channels/${channelId}/photos/${photoId}`;
  return { url, width: photoWidth, height: photoHeight };
}

export function toMessageView(channel, message) {
  return {
    id: message.id,
    channelId: channel.id,
    storeId: channel.storeId,
    sequence: message.sequence,
    senderId: message.senderId,
    // Support staff answer in the service's name.
    senderName: isSupportReply(channel, message) ? null : message.senderName,
    senderPhotoUrl: toProfilePhotoUrl(channel, message.senderPhotoId),
    text: message.text,
    photo: toMessagePhotoView(message),
    createdAt: toIsoInstant(message.createdAt),
  };
}

export function toPersonView(channel, { id, name, role, photoId }) {
  return { id, name, role, photoUrl: toProfilePhotoUrl(channel, photoId) };
}

/** @param {object} channel From `getReadableChannel` for the same user. */
export function toChannelView(db, channel, userId) {
  const peer = findPeer(db, channel, userId);
  const [lastMessage] = listLatestMessages(db, {
    channelId: channel.id,
    afterSequence: channel.hiddenThroughSequence,
    limit: 1,
  });
  return {
    id: channel.id,
    kind: channel.kind,
    storeId: channel.storeId,
    storeName: channel.storeName,
    peer: peer && toPersonView(channel, peer),
    unread: countUnreadInChannel(db, channel, userId),
    lastMessage: lastMessage ? toMessageView(channel, lastMessage) : null,
  };
}

export function toChannelDetailView(db, channel, userId) {
  return {
    ...toChannelView(db, channel, userId),
    canPost: canPostInChannel(db, channel, userId),
    memberCount: listChannelMemberIds(db, channel.id).length,
    readMarks: listReadMarksOfOthers(db, channel.id, userId),
    inquiry: findChannelInquiry(db, channel.id) ?? null,
  };
}
