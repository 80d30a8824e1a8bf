import { assertAllowed, assertFound } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { findSharedStoreId } from '../memberships/sharedStore.js';
import { findUser } from '../users/queries.js';
import { findPhoto, hasSharedChatOrRequest, updateProfilePhotoId } from './queries.js';
import { discardPhoto, retainPhoto, storePhoto } from './storage.js';

function replaceProfilePhoto(context, userId, photoId) {
  const { db } = context;
  return db.write(() => {
    const previousPhotoId = findUser(db, userId).photoId;
    if (previousPhotoId !== null) discardPhoto(context, previousPhotoId);
    if (photoId !== null) retainPhoto(context, photoId);
    publishEvent(context, [userId], 'user.changed', { userId });
    return updateProfilePhotoId(db, userId, photoId);
  });
}

export async function setProfilePhoto(context, userId, upload) {
  const photoId = await storePhoto(context, { ownerId: userId, upload, purpose: 'profile' });
  return replaceProfilePhoto(context, userId, photoId);
}

export function removeProfilePhoto(context, userId) {
  return replaceProfilePhoto(context, userId, null);
}

export function assertProfilePhotoVisible(db, photoId, viewerId) {
  const { ownerId } = assertFound(findPhoto(db, photoId));
  // A message's photo is served only through its channel.
  assertFound(findUser(db, ownerId).photoId === photoId);
  assertAllowed(
    ownerId === viewerId ||
      findSharedStoreId(db, viewerId, ownerId) ||
      hasSharedChatOrRequest(db, viewerId, ownerId),
  );
}
