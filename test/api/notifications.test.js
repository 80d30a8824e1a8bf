import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@dangbeon/rules/time.js';
import { createSocketPushGateway } from '@dangbeon/server/gateways/push.js';
import { createApiClient, signIn } from '../../dev/apiClient.js';
import { postPhoto, postText } from '../support/messenger.js';
import {
  addPublishedShift,
  createWorkplace,
  listPushes,
  startTestApi,
  startWorkplace,
} from '../support/scenario.js';
import { openSocket } from '../support/socket.js';

async function listTitles(user, path = '/notifications', query = {}) {
  return (await user.get(path, query)).items.map((notification) => notification.title);
}

async function countUnread(user) {
  return (await user.get('/notifications/unread')).count;
}

test('notifications are listed newest first', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace);
  assert.deepEqual(await listTitles(workplace.worker), ['Schedule published', 'You are hired']);
});

test('a stored notification is listed in the reader’s language', async (t) => {
  const { api, owner, store, worker } = await startWorkplace(t);
  await postPhoto(owner, store.id);
  const koreanClient = createApiClient(api, { token: worker.token, language: 'ko' });
  const [notification] = (await koreanClient.get('/notifications')).items;
  assert.equal(notification.body, 'Park Jiyoung님이 사진을 보냈어요.');
});

test('a channel has one notification, for its latest message', async (t) => {
  const { owner, store, worker } = await startWorkplace(t);
  await postText(owner, store.id, 'One');
  await postText(owner, store.id, 'Two');
  const { items } = await worker.get('/notifications');
  const bodies = items.filter((item) => item.category === 'messenger').map((item) => item.body);
  assert.deepEqual(bodies, ['Park Jiyoung: Two']);
});

test('reading a channel reads its notification', async (t) => {
  const { owner, store, worker } = await startWorkplace(t);
  await postText(owner, store.id, 'Hello');
  await worker.post(`/channels/${store.id}/read`);
  assert.equal(await countUnread(worker), 1);
});

test('marking all as read spares notifications above throughId', async (t) => {
  const workplace = await startWorkplace(t);
  const { worker } = workplace;
  const [newest] = (await worker.get('/notifications')).items;
  await addPublishedShift(workplace);
  await worker.post('/notifications/read', { throughId: newest.id });
  assert.equal(await countUnread(worker), 1);
});

test('a user cannot mark another user’s notification as read', async (t) => {
  const { owner, worker } = await startWorkplace(t);
  const [notification] = (await worker.get('/notifications')).items;
  await assert.rejects(owner.post(`/notifications/${notification.id}/read`), { status: 403 });
});

test('a category that is switched off reaches the bell but is not pushed', async (t) => {
  const workplace = await startWorkplace(t);
  const { api, worker } = workplace;
  await worker.patch('/notifications/settings', { schedule: false });
  await addPublishedShift(workplace);
  assert.equal(await countUnread(worker), 2);
  assert.equal(listPushes(api, worker).length, 1);
  assert.deepEqual(await listTitles(worker, '/notifications/pushes', { after: 0 }), [
    'You are hired',
  ]);
});

test('an unknown category is refused', async (t) => {
  const { worker } = await startWorkplace(t);
  await assert.rejects(worker.patch('/notifications/settings', { spam: false }), { status: 422 });
});

test('without a push token the unread count still rises', async (t) => {
  const api = await startTestApi(t);
  const { worker } = await createWorkplace(api, { worker: { pushToken: null } });
  assert.deepEqual([listPushes(api, worker).length, await countUnread(worker)], [0, 1]);
});

test('a new device replays no pushes', async (t) => {
  const { worker } = await startWorkplace(t);
  assert.deepEqual(await listTitles(worker, '/notifications/pushes'), []);
});

test('a device fetches the pushes that it missed by last-seen id', async (t) => {
  const workplace = await startWorkplace(t);
  const { worker } = workplace;
  const { lastId } = await worker.get('/notifications/pushes');
  await addPublishedShift(workplace);
  const titles = await listTitles(worker, '/notifications/pushes', { after: lastId });
  assert.deepEqual(titles, ['Schedule published']);
});

test('the shipped gateway still reaches the phone after a laptop registers', async (t) => {
  const workplace = await startWorkplace(t);
  const { api, worker } = workplace;
  api.context.push = createSocketPushGateway(api.context.live);
  const phoneSocket = await openSocket(api, worker);
  const laptop = await signIn(api, worker.email);
  await laptop.patch('/me', { pushToken: 'laptop' });
  await addPublishedShift(workplace);
  assert.equal((await phoneSocket.waitForFrame('push.message')).data.title, 'Schedule published');
});

test('notifications are deleted after 90 days', async (t) => {
  const { api, worker } = await startWorkplace(t);
  await api.clock.set(api.clock.now() + 91 * DAY_MS);
  assert.deepEqual(await listTitles(await signIn(api, worker.email)), []);
});
