import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient, signIn } from '../../dev/apiClient.js';
import { assertFields, setTime, startScheduledWorkplace, toIso } from '../support/attendance.js';
import { createStore } from '../support/scenario.js';
import { connectSocket } from '../support/socket.js';

/** Signs the owner in on a second device, and turns that device into the store's display. */
async function startWithDisplay(t) {
  const workplace = await startScheduledWorkplace(t);
  const { api, owner, store } = workplace;
  const storePath = `/stores/${store.id}`;
  const tablet = await signIn(api, owner.email);
  const { token } = await tablet.post(`${storePath}/displays`, { deviceName: 'Counter iPad' });
  return { ...workplace, storePath, tablet, display: createApiClient(api, { token }) };
}

test('a display gets this minute’s code and ten more', async (t) => {
  const workplace = await startWithDisplay(t);
  await setTime(workplace, '09:00:30');
  const { items } = await workplace.display.get(`${workplace.storePath}/qr`);
  assertFields(items[0], { from: toIso('09:00'), until: toIso('09:01') });
  assert.equal(new Set(items.map((item) => item.code)).size, 11);
});

test('staff cannot fetch the codes', async (t) => {
  const { worker, storePath } = await startWithDisplay(t);
  await assert.rejects(worker.get(`${storePath}/qr`), { status: 403 });
});

test('becoming a display ends the owner’s session on that device', async (t) => {
  const { tablet } = await startWithDisplay(t);
  await assert.rejects(tablet.get('/me'), { status: 401 });
});

test('a display token reads nothing but its own store’s codes', async (t) => {
  const { owner, display, storePath } = await startWithDisplay(t);
  const otherStore = await createStore(owner);
  for (const path of [
    '/me',
    '/channels',
    storePath,
    `${storePath}/board`,
    `${storePath}/displays`,
    `/stores/${otherStore.id}/qr`,
  ]) {
    await assert.rejects(display.get(path), { status: 403 }, path);
  }
});

test('a display token cannot open a socket to the owner’s events', async (t) => {
  const { api, display } = await startWithDisplay(t);
  const { closeCode } = await connectSocket(api, display.token);
  assert.equal(await closeCode, 4403);
});

test('the owner revokes a display from the list', async (t) => {
  const { owner, display, storePath } = await startWithDisplay(t);
  const { items } = await owner.get(`${storePath}/displays`);
  await owner.delete(`${storePath}/displays/${items[0].id}`);
  await assert.rejects(display.get(`${storePath}/qr`), { status: 401 });
});

test('a display can revoke itself', async (t) => {
  const { owner, display, storePath } = await startWithDisplay(t);
  await display.delete(`${storePath}/displays/current`);
  assert.deepEqual(await owner.get(`${storePath}/displays`), { items: [] });
});
