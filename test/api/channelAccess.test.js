import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listTexts, postText } from '../support/messenger.js';
import { addColleague, createWorker, startWorkplace } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';

async function startTeam(t) {
  const workplace = await startWorkplace(t);
  const { worker: colleague } = await addColleague(workplace, { name: 'Lee Hana' });
  const endEmployment = () => workplace.owner.post(`/memberships/${workplace.membership.id}/end`);
  return { ...workplace, colleague, endEmployment };
}

test('a stranger cannot read a team channel', async (t) => {
  const { api, store } = await startTeam(t);
  await assert.rejects(listTexts(await createWorker(api), store.id), { status: 403 });
});

test('a one-to-one needs a shared store', async (t) => {
  const { api, owner } = await startTeam(t);
  const stranger = await createWorker(api);
  await assert.rejects(stranger.post('/channels', { userId: owner.id }), { status: 403 });
});

test('a one-to-one with oneself is refused', async (t) => {
  const { worker } = await startTeam(t);
  await assert.rejects(worker.post('/channels', { userId: worker.id }), { status: 422 });
});

test('the owner cannot read a one-to-one between staff', async (t) => {
  const { owner, worker, colleague } = await startTeam(t);
  const direct = await worker.post('/channels', { userId: colleague.id });
  await assert.rejects(listTexts(owner, direct.id), { status: 403 });
});

test('staff read the team channel from the Korean day they joined', async (t) => {
  const team = await startTeam(t);
  const { api, owner, store } = team;
  const oldest = await postText(owner, store.id, 'Monday morning');
  await api.clock.set('2027-03-08T23:59:59+09:00');
  await postText(owner, store.id, 'Monday night');
  await api.clock.set('2027-03-09T00:00:00+09:00');
  await postText(owner, store.id, 'Tuesday');
  await api.clock.set('2027-03-09T15:00:00+09:00');
  const { worker } = await addColleague(team);

  assert.deepEqual(await listTexts(worker, store.id), ['Tuesday']);
  assert.deepEqual(await listTexts(worker, store.id, { after: oldest.id }), ['Tuesday']);
  assert.deepEqual(await worker.get('/channels/unread'), { count: 1 });
});

test('a former worker cannot post in the team channel', async (t) => {
  const { store, worker, endEmployment } = await startTeam(t);
  await endEmployment();
  await assert.rejects(postText(worker, store.id, 'Hello'), { status: 403 });
});

test('a former worker’s open socket receives no team messages', async (t) => {
  const { api, owner, store, worker, endEmployment } = await startTeam(t);
  const socket = await openSocket(api, worker);
  await endEmployment();
  await postText(owner, store.id, 'Hello');
  assert.ok(!(await socket.listReceivedTypes()).includes('message.new'));
});

test('a former worker keeps the one-to-one with the owner', async (t) => {
  const { owner, worker, endEmployment } = await startTeam(t);
  await endEmployment();
  const [channel] = (await worker.get('/channels')).items;
  await postText(worker, channel.id, 'About my last pay');
  assert.deepEqual(await listTexts(owner, channel.id), ['About my last pay']);
});

test('a one-to-one between former colleagues becomes read-only', async (t) => {
  const { worker, colleague, endEmployment } = await startTeam(t);
  const direct = await worker.post('/channels', { userId: colleague.id });
  await postText(worker, direct.id, 'Before');
  await endEmployment();
  await assert.rejects(postText(worker, direct.id, 'After'), { code: 'messenger.readOnly' });
  assert.deepEqual(await listTexts(worker, direct.id), ['Before']);
});
