import { rmSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@dangbeon/rules/time.js';
import { v4 as createId } from 'uuid';
import { encodePhoto } from './encoding.js';
import * as queries from './queries.js';

const UNUSED_PHOTO_LIFETIME_MS = HOUR_MS;

export function getPhotoFileName(photoId) {
  return `${photoId}.jpg`;
}

function getPhotoPath({ photoDirectory }, photoId) {
  return path.join(photoDirectory, getPhotoFileName(photoId));
}

/**
 * Stores an upload and returns its id. The photo expires unless `retainPhoto` follows. The row is
 * written before the file, so a crash never leaves a file that erasure cannot find.
 */
export async function storePhoto({ db, clock, settings }, { ownerId, upload, purpose }) {
  const { data, info } = await encodePhoto(upload, purpose);
  const id = createId();
  const { width, height } = info;
  const expiresAt = clock.now() + UNUSED_PHOTO_LIFETIME_MS;
  await db.write(() => queries.insertPhoto(db, { id, ownerId, width, height, expiresAt }));
  await mkdir(settings.photoDirectory, { recursive: true });
  await writeFile(getPhotoPath(settings, id), data, { flush: true });
  return id;
}

/** Call inside the `db.write` that references the photo. */
export function retainPhoto({ db }, photoId) {
  queries.updatePhotoExpiry(db, photoId, null);
}

/** Call inside `db.write`. Removes the file after the commit; if that fails, the job repeats it. */
export function discardPhoto({ db, clock, settings }, photoId) {
  queries.updatePhotoExpiry(db, photoId, clock.now());
  db.afterCommit(() => rmSync(getPhotoPath(settings, photoId), { force: true }));
}

/** Call inside the `db.write` that also deletes the user's messages. */
export function eraseUserPhotos(context, userId) {
  queries.updateProfilePhotoId(context.db, userId, null);
  queries.listUserPhotoIds(context.db, userId).forEach((id) => discardPhoto(context, id));
}

export async function deleteExpiredPhotos({ db, clock, settings }) {
  const photoIds = queries.listExpiredPhotoIds(db, clock.now());
  for (const photoId of photoIds) await rm(getPhotoPath(settings, photoId), { force: true });
  await db.write(() => photoIds.forEach((photoId) => queries.deletePhoto(db, photoId)));
}
