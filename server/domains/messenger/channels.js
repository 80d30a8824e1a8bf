import { v7 as createId } from 'uuid';
import { ApiError } from '../../http/ApiError.js';
import { PAGE_SIZE, toPage } from '../../http/pagination.js';
import { findSharedStoreId } from '../memberships/sharedStore.js';
import { getReadableChannel } from './access.js';
import { findDirectChannelId, insertDirectChannel, listUserChannels } from './channelQueries.js';
import { toChannelView } from './views.js';

export function getChannelPage(context, user, { cursor }) {
  const { db } = context;
  const rows = listUserChannels(db, { userId: user.id, cursor, limit: PAGE_SIZE + 1 });
  const page = toPage(rows, ({ sortKey, id }) => `${sortKey}_${id}`);
  const channels = page.items.map(({ id }) => getReadableChannel(context, id, user));
  return { ...page, items: channels.map((channel) => toChannelView(db, channel, user.id)) };
}

function createDirectChannel(db, userId, peerId) {
  if (peerId === userId) throw new ApiError(422, 'messenger.selfChat', { field: 'userId' });
  const storeId = findSharedStoreId(db, userId, peerId);
  if (!storeId) throw new ApiError(403, 'messenger.noSharedStore');
  const id = createId();
  insertDirectChannel(db, { id, storeId, userId, peerId });
  return id;
}

/** Returns the one-to-one channel with `peerId`, creating it on first use. */
export function openDirectChannel(context, user, peerId) {
  const { db } = context;
  return db.write(() => {
    const channelId =
      findDirectChannelId(db, user.id, peerId) ?? createDirectChannel(db, user.id, peerId);
    return getReadableChannel(context, channelId, user);
  });
}
