import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { SUPPORT_EMAIL } from '../../dev/server/localServer.js';
import { createWorker } from './scenario.js';

/** A team channel's id is its store's id. */
export function postText(sender, channelId, text, id = randomUUID()) {
  return sender.post(`/channels/${channelId}/messages`, { id, text });
}

export async function listTexts(reader, channelId, query) {
  const { items } = await reader.get(`/channels/${channelId}/messages`, query);
  return items.map((message) => message.text);
}

export function createSupportAgent(api) {
  return createWorker(api, { email: SUPPORT_EMAIL, name: 'Han Sori' });
}

/** Fills an empty channel with `Message 1` to `Message <count>`, with the ids `m1` to `m<count>`. */
export function seedMessages(api, { channelId, senderId, count }) {
  const { db } = api.context;
  const params = { channelId, senderId, count, now: api.clock.now() };
  return db.write(() => {
    db.run(
      `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < :count)
       INSERT INTO messages (channelId, sequence, id, senderId, text, createdAt)
       SELECT :channelId, n, 'm' || n, :senderId, 'Message ' || n, :now FROM numbers`,
      params,
    );
    db.run(
      'UPDATE channels SET lastSequence = :count, lastMessageAt = :now WHERE id = :channelId',
      params,
    );
  });
}

/** Returns a sharp pipeline for a single-colour image. */
export function createImage(width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

function toPhotoForm(content, fields = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('photo', new Blob([content]), 'photo.jpg');
  return form;
}

/** Returns the raw Response. */
export function putProfilePhoto(user, content) {
  return user.fetch('/me/photo', { method: 'PUT', body: toPhotoForm(content) });
}

/** Returns the photo's URL. */
export async function addProfilePhoto(user) {
  const response = await putProfilePhoto(user, await createImage().jpeg().toBuffer());
  return (await response.json()).photoUrl;
}

export async function postPhoto(
  sender,
  channelId,
  { image = createImage(), id = randomUUID() } = {},
) {
  const body = toPhotoForm(await image.jpeg().toBuffer(), { id });
  const response = await sender.fetch(`/channels/${channelId}/messages`, { method: 'POST', body });
  return response.json();
}

export function fetchPhoto(user, photoUrl) {
  return user.fetch(photoUrl.replace('/api/v1', ''));
}
