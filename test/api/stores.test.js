import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createOwner,
  createStore,
  createWorker,
  startTestApi,
  startWorkplace,
} from '../support/scenario.js';

test('no view of a store contains qrSecret', async (t) => {
  const { api, owner, worker, store } = await startWorkplace(t);
  for (const viewer of [owner, worker, await createWorker(api)]) {
    assert.ok(!('qrSecret' in (await viewer.get(`/stores/${store.id}`))));
  }
});

test('the public view omits the check settings', async (t) => {
  const { api, store } = await startWorkplace(t);
  const view = await (await createWorker(api)).get(`/stores/${store.id}`);
  assert.deepEqual([view.view, view.wifiBssids, view.radiusM], ['public', undefined, undefined]);
});

test('a worker lists the stores that employ them', async (t) => {
  const { owner, worker, store } = await startWorkplace(t);
  await createStore(owner, { name: 'Second branch' });
  const { items } = await worker.get('/stores');
  assert.deepEqual(
    items.map((item) => item.id),
    [store.id],
  );
});

test('each invalid field is named with its own message', async (t) => {
  const owner = await createOwner(await startTestApi(t));
  await assert.rejects(createStore(owner, { name: ' ', radiusM: 49, defaultWage: '10,32' }), {
    status: 422,
    fields: {
      name: 'Fill this in.',
      radiusM: 'Enter a number from 50 to 500.',
      defaultWage: 'Enter a number, such as 10,320.',
    },
  });
});

test('A10: the placeholder BSSID cannot be saved on a store', async (t) => {
  const owner = await createOwner(await startTestApi(t));
  await assert.rejects(createStore(owner, { wifiBssids: ['02:00:00:00:00:00'] }), { status: 422 });
});

test('a term changed from a future date applies on that date', async (t) => {
  const { api, owner, store } = await startWorkplace(t);
  const edited = await owner.patch(`/stores/${store.id}`, {
    fivePlus: false,
    effectiveFrom: '2027-03-10',
  });
  assert.equal(edited.fivePlus, true);
  await api.clock.set('2027-03-10T00:00:00+09:00');
  assert.equal((await owner.get(`/stores/${store.id}`)).fivePlus, false);
});

test('an edit leaves omitted fields unchanged', async (t) => {
  const { owner, store } = await startWorkplace(t);
  const edited = await owner.patch(`/stores/${store.id}`, { defaultWage: '₩10,700' });
  assert.deepEqual(edited, { ...store, defaultWage: 10_700 });
});
