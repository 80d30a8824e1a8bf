import { getErasureInstant } from '@dangbeon/rules/deletion.js';
import { toIsoInstant } from '@dangbeon/rules/time.js';
import { hasRoleSpecificRows } from './queries.js';

/** Returns a server-relative URL that needs the bearer token, or null without a photo. */
export function toPhotoUrl(photoId) {
  return photoId === null ? null : `/api/v1/photos/${photoId}`;
}

export function isSupportStaff(settings, user) {
  return settings.supportEmails.includes(user.email);
}

/** A user as they see themselves. */
export function toOwnUserView({ db, settings }, user) {
  return {
    id: user.id,
    email: user.email,
    role: user.role,
    canChangeRole: !hasRoleSpecificRows(db, user.id),
    name: user.name,
    photoUrl: toPhotoUrl(user.photoId),
    birthDate: user.birthDate,
    pushToken: user.pushToken,
    language: user.language,
    isSupport: isSupportStaff(settings, user),
    createdAt: toIsoInstant(user.createdAt),
    deletionRequestedAt: toIsoInstant(user.deletionRequestedAt),
    erasesAt: toIsoInstant(getErasureInstant(user.deletionRequestedAt)),
  };
}
