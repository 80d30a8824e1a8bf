import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@dangbeon/rules/time.js';
import { signIn } from '../../dev/apiClient.js';
import {
  addPublishedShift,
  createWorker,
  eraseAccount,
  listPushes,
  MONDAY,
  startTestApi,
  startWorkplace,
  STORE_INPUT,
  workShift,
} from '../support/scenario.js';

const GRACE_PERIOD_MS = 30 * DAY_MS;

async function listNearbyStores(user) {
  const { lat, lng } = STORE_INPUT;
  return (await user.get('/stores/nearby', { lat, lng, radiusKm: 1 })).items;
}

test('the account works until 30 days after the request', async (t) => {
  const { api, worker } = await startWorkplace(t);
  await worker.post('/me/deletion');
  await api.clock.set(api.clock.now() + GRACE_PERIOD_MS - 1);
  assert.equal((await worker.get('/me')).name, 'Kim Minsu');
  await api.clock.set(api.clock.now() + 1);
  await assert.rejects(worker.get('/me'), { status: 401 });
});

test('a repeated request keeps the first date', async (t) => {
  const { api, worker } = await startWorkplace(t);
  const { erasesAt } = await worker.post('/me/deletion');
  await api.clock.set(api.clock.now() + DAY_MS);
  assert.equal((await worker.post('/me/deletion')).erasesAt, erasesAt);
});

test('a cancelled request erases nothing', async (t) => {
  const { api, worker } = await startWorkplace(t);
  await worker.post('/me/deletion');
  await worker.delete('/me/deletion');
  await api.clock.set(api.clock.now() + GRACE_PERIOD_MS);
  assert.equal((await worker.get('/me')).name, 'Kim Minsu');
});

test('the request is confirmed by mail, with its date', async (t) => {
  const { api, worker } = await startWorkplace(t);
  await worker.post('/me/deletion');
  assert.match(api.mail.sent.findLast((mail) => mail.to === worker.email).text, /Apr 7, 2027/);
});

test('the employer is told the date', async (t) => {
  const { api, owner, worker } = await startWorkplace(t);
  await worker.post('/me/deletion');
  assert.match(listPushes(api, owner).at(-1).body, /From Apr 7, 2027 their records at Cafe Moa/);
});

test('an erased worker is former staff, labelled in the employer’s language', async (t) => {
  const { api, owner, store, worker } = await startWorkplace(t);
  await owner.patch('/me', { language: 'ko' });
  await eraseAccount(api, worker);
  const { items } = await owner.get(`/stores/${store.id}/memberships`, { status: 'ended' });
  assert.deepEqual(
    items.map((member) => member.name),
    ['탈퇴한 직원'],
  );
});

test('erasure cancels the worker’s later shifts', async (t) => {
  const workplace = await startWorkplace(t);
  const { api, owner, store, worker } = workplace;
  const { weekStart } = await addPublishedShift(workplace, { date: '2027-04-12' });
  await eraseAccount(api, worker);
  assert.deepEqual((await owner.get(`/stores/${store.id}/shifts`, { weekStart })).items, []);
});

test('erasure withdraws a pending application', async (t) => {
  const { api, owner, store } = await startWorkplace(t);
  const applicant = await createWorker(api);
  await applicant.post(`/stores/${store.id}/applications`, { message: 'Hello' });
  await eraseAccount(api, applicant);
  assert.deepEqual((await owner.get(`/stores/${store.id}/applications`)).items, []);
});

test('the address of an erased account starts a new account', async (t) => {
  const api = await startTestApi(t);
  const user = await signIn(api, 'minsu@example.com');
  await eraseAccount(api, user);
  assert.notEqual((await signIn(api, user.email)).id, user.id);
});

test('an owner’s stores are hidden from the request until its cancellation', async (t) => {
  const { owner, worker } = await startWorkplace(t);
  await owner.post('/me/deletion');
  assert.equal((await listNearbyStores(worker)).length, 0);
  await owner.delete('/me/deletion');
  assert.equal((await listNearbyStores(worker)).length, 1);
});

test('staff are told when their owner asks for deletion', async (t) => {
  const { api, owner, worker } = await startWorkplace(t);
  await owner.post('/me/deletion');
  assert.equal(listPushes(api, worker).at(-1).title, 'Cafe Moa is leaving Dangbeon');
});

test('erasing an owner ends the employment of their staff', async (t) => {
  const { api, owner, worker } = await startWorkplace(t);
  await eraseAccount(api, owner);
  assert.deepEqual((await worker.get('/stores')).items, []);
});

test('the staff of an erased owner keep their pay', async (t) => {
  const workplace = await startWorkplace(t);
  await workShift(workplace);
  await eraseAccount(workplace.api, workplace.owner);
  const { total } = await workplace.worker.get('/pay', { date: MONDAY });
  assert.equal(total.earned.net, 40_000);
});
