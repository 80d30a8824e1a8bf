import { getReadableChannel } from '../messenger/access.js';
import { toChannelView } from '../messenger/views.js';

export function toInquiryView(context, { id, userId, channelId, status }, viewer) {
  const channel = getReadableChannel(context, channelId, viewer);
  return { id, userId, channelId, status, channel: toChannelView(context.db, channel, viewer.id) };
}
