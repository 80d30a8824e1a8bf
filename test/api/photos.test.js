import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY_MS } from '@dangbeon/rules/time.js';
import sharp from 'sharp';
import { createApiClient } from '../../dev/apiClient.js';
import {
  addProfilePhoto,
  createImage,
  fetchPhoto,
  postPhoto,
  postText,
  putProfilePhoto,
} from '../support/messenger.js';
import {
  addColleague,
  addPublishedShift,
  createWorker,
  startTestApi,
  startWorkplace,
} from '../support/scenario.js';

async function startTeam(t) {
  const workplace = await startWorkplace(t);
  const { worker: colleague } = await addColleague(workplace);
  const direct = await workplace.worker.post('/channels', { userId: colleague.id });
  return { ...workplace, colleague, direct };
}

function endEmployment({ owner, membership }) {
  return owner.post(`/memberships/${membership.id}/end`);
}

async function getPhotoStatus(user, photoUrl) {
  return (await fetchPhoto(user, photoUrl)).status;
}

async function countPhotoFiles(api) {
  return (await readdir(api.context.settings.photoDirectory)).length;
}

async function getServedMetadata(t, image) {
  const { store, worker } = await startTeam(t);
  const { photo } = await postPhoto(worker, store.id, { image });
  const response = await fetchPhoto(worker, photo.url);
  return sharp(await response.arrayBuffer()).metadata();
}

test('EXIF is removed', async (t) => {
  const image = createImage().withExif({ IFD3: { GPSLatitude: '37/1 33/1 44/1' } });
  assert.equal((await getServedMetadata(t, image)).exif, undefined);
});

test('the EXIF orientation is applied to the pixels', async (t) => {
  const image = createImage(800, 600).withMetadata({ orientation: 6 });
  const { width, height } = await getServedMetadata(t, image);
  assert.deepEqual([width, height], [600, 800]);
});

test('a large photo is scaled down', async (t) => {
  const { width, height } = await getServedMetadata(t, createImage(3200, 2400));
  assert.deepEqual([width, height], [1600, 1200]);
});

for (const [description, createContent, expectedStatus] of [
  ['an empty file', () => '', 422],
  ['text', () => 'not an image', 422],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 422],
  ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, 900), 422],
  ['over 15 MB', () => Buffer.alloc(15 * 1024 * 1024 + 1), 413],
  ['over 50 megapixels', () => createImage(7100, 7100).jpeg().toBuffer(), 413],
]) {
  test(`an upload that is ${description} gives ${expectedStatus}`, async (t) => {
    const worker = await createWorker(await startTestApi(t));
    assert.equal((await putProfilePhoto(worker, await createContent())).status, expectedStatus);
  });
}

test('a profile photo is visible to its user, their owner and their colleagues', async (t) => {
  const { owner, worker, colleague } = await startTeam(t);
  const photoUrl = await addProfilePhoto(worker);
  for (const viewer of [worker, owner, colleague]) {
    assert.equal(await getPhotoStatus(viewer, photoUrl), 200);
  }
});

test('a profile photo needs a token', async (t) => {
  const { api, worker } = await startTeam(t);
  assert.equal(await getPhotoStatus(createApiClient(api), await addProfilePhoto(worker)), 401);
});

test('an application reveals neither side’s profile photo', async (t) => {
  const { api, owner, store } = await startTeam(t);
  const applicant = await createWorker(api);
  await applicant.post(`/stores/${store.id}/applications`, { message: 'Hello' });
  assert.equal(await getPhotoStatus(owner, await addProfilePhoto(applicant)), 403);
  assert.equal(await getPhotoStatus(applicant, await addProfilePhoto(owner)), 403);
});

test('former colleagues who never chatted cannot see a profile photo', async (t) => {
  const team = await startTeam(t);
  await endEmployment(team);
  assert.equal(await getPhotoStatus(team.worker, await addProfilePhoto(team.colleague)), 403);
});

test('former colleagues with a shared chat can see a profile photo', async (t) => {
  const team = await startTeam(t);
  await postText(team.colleague, team.direct.id, 'Hello');
  await endEmployment(team);
  assert.equal(await getPhotoStatus(team.worker, await addProfilePhoto(team.colleague)), 200);
});

test('former colleagues with a shared request can see a profile photo', async (t) => {
  const team = await startTeam(t);
  const { store, worker, colleague } = team;
  const shift = await addPublishedShift(team);
  const payload = { shiftId: shift.id };
  await worker.post('/requests', { storeId: store.id, type: 'swap', toId: colleague.id, payload });
  await endEmployment(team);
  assert.equal(await getPhotoStatus(worker, await addProfilePhoto(colleague)), 200);
});

test('replacing a profile photo deletes the previous file', async (t) => {
  const { api, worker } = await startTeam(t);
  const previousUrl = await addProfilePhoto(worker);
  await addProfilePhoto(worker);
  assert.deepEqual(
    [await getPhotoStatus(worker, previousUrl), await countPhotoFiles(api)],
    [404, 1],
  );
});

test('removing a profile photo deletes its file', async (t) => {
  const { api, worker } = await startTeam(t);
  await addProfilePhoto(worker);
  const { photoUrl } = await worker.delete('/me/photo');
  assert.deepEqual([photoUrl, await countPhotoFiles(api)], [null, 0]);
});

test('a message’s photo is served only through its channel, to its members', async (t) => {
  const { owner, store, worker, colleague, direct } = await startTeam(t);
  const { url } = (await postPhoto(worker, direct.id)).photo;
  assert.equal(await getPhotoStatus(colleague, url), 200);
  assert.equal(await getPhotoStatus(owner, url), 403);
  assert.equal(await getPhotoStatus(owner, url.replace(direct.id, store.id)), 404);
  assert.equal(await getPhotoStatus(owner, url.replace(`/channels/${direct.id}`, '')), 404);
});

test('a team photo from before the day of joining is not served', async (t) => {
  const team = await startTeam(t);
  const { photo } = await postPhoto(team.owner, team.store.id);
  await team.api.clock.set(team.api.clock.now() + DAY_MS);
  const { worker } = await addColleague(team);
  assert.equal(await getPhotoStatus(worker, photo.url), 403);
});

test('a retried photo message stores one file', async (t) => {
  const { api, store, worker } = await startTeam(t);
  await postPhoto(worker, store.id, { id: 'same-id' });
  await postPhoto(worker, store.id, { id: 'same-id' });
  assert.equal(await countPhotoFiles(api), 1);
});

test('the job deletes only the file of a refused message', async (t) => {
  const team = await startTeam(t);
  const { api, worker, direct } = team;
  const { photo } = await postPhoto(worker, direct.id);
  await endEmployment(team);
  await postPhoto(worker, direct.id);
  await api.clock.set(api.clock.now() + DAY_MS);
  assert.deepEqual([await getPhotoStatus(worker, photo.url), await countPhotoFiles(api)], [200, 1]);
});
