import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listTexts, postText, seedMessages } from '../support/messenger.js';
import { addColleague, createStore, listPushes, startWorkplace } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';

test('hiring gives the worker the team channel and a one-to-one with the owner', async (t) => {
  const { owner, store, worker } = await startWorkplace(t);
  const { items } = await worker.get('/channels');
  assert.deepEqual(
    items.map(({ kind, storeId, unread, peer }) => [kind, storeId, unread, peer?.id]),
    [
      ['team', store.id, 0, undefined],
      ['direct', store.id, 0, owner.id],
    ],
  );
});

test('the channel with the newest message is listed first, with that message', async (t) => {
  const { owner, worker } = await startWorkplace(t);
  const direct = await owner.post('/channels', { userId: worker.id });
  await postText(owner, direct.id, 'Hello');
  const [first] = (await worker.get('/channels')).items;
  assert.deepEqual([first.id, first.lastMessage.text], [direct.id, 'Hello']);
});

test('the channel list pages without gaps or repeats', async (t) => {
  const { owner } = await startWorkplace(t);
  await Promise.all(Array.from({ length: 55 }, () => createStore(owner)));
  const firstPage = await owner.get('/channels');
  const secondPage = await owner.get('/channels', { cursor: firstPage.next });
  const ids = [...firstPage.items, ...secondPage.items].map((channel) => channel.id);
  assert.deepEqual([ids.length, new Set(ids).size], [57, 57]);
});

test('a message reaches the other members over the socket', async (t) => {
  const { api, owner, store, worker } = await startWorkplace(t);
  const socket = await openSocket(api, worker);
  const message = await postText(owner, store.id, 'Hello');
  assert.deepEqual((await socket.waitForFrame('message.new')).data, message);
});

test('a repeated message id is stored and pushed once', async (t) => {
  const { api, owner, store, worker } = await startWorkplace(t);
  await Promise.all([1, 2, 3].map(() => postText(owner, store.id, 'Hello', 'same-id')));
  assert.deepEqual(await listTexts(worker, store.id), ['Hello']);
  assert.equal(listPushes(api, worker).filter((push) => push.category === 'messenger').length, 1);
});

test('another sender’s message id is a conflict', async (t) => {
  const { owner, store, worker } = await startWorkplace(t);
  await postText(owner, store.id, 'Hello', 'same-id');
  await assert.rejects(postText(worker, store.id, 'Hi', 'same-id'), { status: 409 });
});

test('a message can have 2,000 code points', async (t) => {
  const { owner, store } = await startWorkplace(t);
  const text = '😀'.repeat(2000);
  assert.equal((await postText(owner, store.id, text)).text, text);
});

for (const [description, text] of [
  ['blank', ' \n '],
  ['too long', 'a'.repeat(2001)],
  ['not a string', 7],
]) {
  test(`text that is ${description} is refused`, async (t) => {
    const { owner, store } = await startWorkplace(t);
    await assert.rejects(postText(owner, store.id, text), { status: 422 });
  });
}

test('pages run backward from the newest message', async (t) => {
  const { api, owner, store, worker } = await startWorkplace(t);
  await seedMessages(api, { channelId: store.id, senderId: owner.id, count: 52 });
  const { items, next } = await worker.get(`/channels/${store.id}/messages`);
  assert.deepEqual([items[0].text, items.at(-1).text], ['Message 3', 'Message 52']);
  assert.deepEqual(await listTexts(worker, store.id, { cursor: next }), ['Message 1', 'Message 2']);
});

test('pages run forward from the last-seen id', async (t) => {
  const { api, owner, store, worker } = await startWorkplace(t);
  await seedMessages(api, { channelId: store.id, senderId: owner.id, count: 53 });
  const { items, next } = await worker.get(`/channels/${store.id}/messages`, { after: 'm2' });
  assert.equal(items[0].text, 'Message 3');
  assert.deepEqual(await listTexts(worker, store.id, { after: 'm2', cursor: next }), [
    'Message 53',
  ]);
});

for (const [query, status] of [
  ['cursor=junk', 422],
  ['after=a&after=b', 422],
  ['after=unknown', 404],
]) {
  test(`listing messages with ${query} gives ${status}`, async (t) => {
    const { store, worker } = await startWorkplace(t);
    await assert.rejects(listTexts(worker, store.id, query), { status });
  });
}

test('the unread count sums other people’s messages over all channels', async (t) => {
  const { owner, store, worker } = await startWorkplace(t);
  const direct = await owner.post('/channels', { userId: worker.id });
  await postText(owner, direct.id, 'One');
  await postText(owner, store.id, 'Two');
  await postText(worker, store.id, 'Own message');
  assert.deepEqual(await worker.get('/channels/unread'), { count: 2 });
});

test('a read mark leaves later messages unread', async (t) => {
  const { owner, store, worker } = await startWorkplace(t);
  const { sequence } = await postText(owner, store.id, 'One');
  await postText(owner, store.id, 'Two');
  await worker.post(`/channels/${store.id}/read`, { sequence });
  assert.equal((await worker.get(`/channels/${store.id}`)).unread, 1);
});

test('a read mark never moves backward', async (t) => {
  const { owner, store, worker } = await startWorkplace(t);
  await postText(owner, store.id, 'One');
  await worker.post(`/channels/${store.id}/read`);
  await worker.post(`/channels/${store.id}/read`, { sequence: 0 });
  assert.equal((await worker.get(`/channels/${store.id}`)).unread, 0);
});

test('a read mark cannot cover future messages', async (t) => {
  const { owner, store, worker } = await startWorkplace(t);
  await worker.post(`/channels/${store.id}/read`, { sequence: 99 });
  await postText(owner, store.id, 'One');
  assert.equal((await worker.get(`/channels/${store.id}`)).unread, 1);
});

test('the sender is told when a message is read', async (t) => {
  const { api, owner, store, worker } = await startWorkplace(t);
  const socket = await openSocket(api, owner);
  await postText(owner, store.id, 'Hello');
  await worker.post(`/channels/${store.id}/read`);
  const { data } = await socket.waitForFrame('message.read');
  assert.deepEqual([data.channelId, data.userId, data.sequence], [store.id, worker.id, 1]);
});

test('both colleagues open the same one-to-one', async (t) => {
  const workplace = await startWorkplace(t);
  const { worker } = workplace;
  const { worker: colleague } = await addColleague(workplace);
  const [first, second] = await Promise.all([
    worker.post('/channels', { userId: colleague.id }),
    colleague.post('/channels', { userId: worker.id }),
  ]);
  assert.equal(first.id, second.id);
});
