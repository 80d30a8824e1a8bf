import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWorker, startTestApi, startWorkplace } from '../support/scenario.js';
import { createDayMask } from '../support/seededWeeks.js';
import { openSocket } from '../support/socket.js';

const hourMask = createDayMask([5, 6]);

test('the owner sees a worker’s availability and target hours', async (t) => {
  const { owner, store, worker } = await startWorkplace(t);
  await worker.put('/me/availability', { hourMask });
  await worker.put(`/stores/${store.id}/target-hours`, { targetHours: 16 });
  const { items } = await owner.get(`/stores/${store.id}/availability`);
  assert.deepEqual(items, [{ workerId: worker.id, hourMask, targetHours: 16 }]);
});

test('null unsets the availability', async (t) => {
  const { worker } = await startWorkplace(t);
  await worker.put('/me/availability', { hourMask });
  await worker.put('/me/availability', { hourMask: null });
  assert.equal((await worker.get('/me/availability')).hourMask, null);
});

test('null unsets the target hours', async (t) => {
  const { store, worker } = await startWorkplace(t);
  await worker.put(`/stores/${store.id}/target-hours`, { targetHours: 16 });
  const { stores } = await worker.put(`/stores/${store.id}/target-hours`, { targetHours: null });
  assert.equal(stores[0].targetHours, null);
});

test('a change of availability reaches the owner live', async (t) => {
  const { api, owner, store, worker } = await startWorkplace(t);
  const socket = await openSocket(api, owner);
  await worker.put('/me/availability', { hourMask });
  assert.equal((await socket.waitForFrame('availability.changed')).data.storeId, store.id);
});

test('staff cannot read their colleagues’ availability', async (t) => {
  const { store, worker } = await startWorkplace(t);
  await assert.rejects(worker.get(`/stores/${store.id}/availability`), { status: 403 });
});

test('only a member can set target hours at a store', async (t) => {
  const { api, store } = await startWorkplace(t);
  const nonMember = await createWorker(api);
  await assert.rejects(nonMember.put(`/stores/${store.id}/target-hours`, { targetHours: 8 }), {
    status: 403,
  });
});

test('a mask of the wrong length is refused', async (t) => {
  const worker = await createWorker(await startTestApi(t));
  await assert.rejects(worker.put('/me/availability', { hourMask: '0101' }), {
    status: 422,
    message: /168 digits/,
  });
});
