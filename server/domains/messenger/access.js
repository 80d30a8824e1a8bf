import { ApiError, assertFound } from '../../http/ApiError.js';
import { findSharedStoreId } from '../memberships/sharedStore.js';
import { findUser, findUserByEmail } from '../users/queries.js';
import { isSupportStaff } from '../users/views.js';
import { findChannel, findChannelMember, listChannelMemberIds } from './channelQueries.js';
import { findLastSequenceBefore } from './messageQueries.js';

/**
 * Returns the channel if `user` may read it. The user sees only the messages with a sequence above
 * the result's `hiddenThroughSequence`.
 */
export function getReadableChannel({ db, settings }, channelId, user) {
  const channel = assertFound(findChannel(db, channelId));
  if (channel.kind === 'inquiry' && isSupportStaff(settings, user)) {
    return { ...channel, hiddenThroughSequence: 0 };
  }
  const member = findChannelMember(db, channelId, user.id);
  if (!member) {
    throw new ApiError(403, channel.kind === 'team' ? 'messenger.notInTeam' : 'common.forbidden');
  }
  const hiddenThroughSequence = findLastSequenceBefore(db, channelId, member.visibleFrom);
  return { ...channel, hiddenThroughSequence };
}

/** Sets `req.channel` for routes with a `:channelId` parameter. */
export function requireChannelReader(req, res, next) {
  req.channel = getReadableChannel(req.context, req.params.channelId, req.user);
  next();
}

/** Returns the other user of a direct channel, or for support staff the author of an inquiry. */
export function findPeer(db, { firstUserId, secondUserId }, userId) {
  const peerId = firstUserId === userId ? secondUserId : firstUserId;
  return peerId === null ? null : findUser(db, peerId);
}

export function canPostInChannel(db, channel, userId) {
  if (channel.kind === 'inquiry') return true;
  if (channel.kind === 'team') return channel.archivedAt === null;
  const peer = findPeer(db, channel, userId);
  return peer.erasedAt === null && findSharedStoreId(db, userId, peer.id) !== undefined;
}

export function assertCanPost(db, channel, user) {
  if (user.name === null) throw new ApiError(403, 'auth.profileIncomplete');
  if (!canPostInChannel(db, channel, user.id)) throw new ApiError(403, 'messenger.readOnly');
}

export function listReaderIds({ db, settings }, channel) {
  const memberIds = listChannelMemberIds(db, channel.id);
  if (channel.kind !== 'inquiry') return memberIds;
  const supportIds = settings.supportEmails.flatMap(
    (email) => findUserByEmail(db, email)?.id ?? [],
  );
  return [...new Set([...memberIds, ...supportIds])];
}

export function isSupportReply(channel, message) {
  return channel.kind === 'inquiry' && message.senderId !== channel.firstUserId;
}
