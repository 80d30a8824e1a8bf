import { v7 as createId } from 'uuid';
import { assertFound } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { listReaderIds } from '../messenger/access.js';
import { findChannel, insertInquiryChannel } from '../messenger/channelQueries.js';
import { findUserInquiry, insertInquiry, updateInquiryStatus } from './queries.js';

/** Returns the user's one inquiry, creating it and its channel on first use. */
export function openInquiry({ db }, userId) {
  return db.write(() => {
    const inquiry = findUserInquiry(db, userId);
    if (inquiry) return inquiry;
    const channelId = createId();
    insertInquiryChannel(db, channelId, userId);
    return insertInquiry(db, { id: createId(), userId, channelId });
  });
}

/** The `reopenInquiry` trigger reverts this when the channel receives a message. */
export function closeInquiry(context, inquiryId) {
  const { db } = context;
  return db.write(() => {
    const inquiry = assertFound(updateInquiryStatus(db, inquiryId, 'closed'));
    const { channelId } = inquiry;
    const readerIds = listReaderIds(context, findChannel(db, channelId));
    publishEvent(context, readerIds, 'inquiry.changed', { inquiryId, channelId });
    return inquiry;
  });
}
