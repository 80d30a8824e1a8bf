import { discardPhoto } from '../photos/storage.js';
import { deleteChannel, findInquiryChannelId } from './channelQueries.js';
import { deleteUserMessages, listChannelPhotoIds } from './messageQueries.js';
import { deleteUserReadMarks } from './readMarkQueries.js';

/** Call inside `db.write`. Also deletes the user's inquiry, including the support staff's replies. */
export function eraseUserMessages(context, userId) {
  const { db } = context;
  deleteUserMessages(db, userId);
  deleteUserReadMarks(db, userId);
  const inquiryChannelId = findInquiryChannelId(db, userId);
  if (!inquiryChannelId) return;
  listChannelPhotoIds(db, inquiryChannelId).forEach((photoId) => discardPhoto(context, photoId));
  deleteChannel(db, inquiryChannelId);
}
