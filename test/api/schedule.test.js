import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDraftShift,
  createWorkplace,
  listPushes,
  MONDAY,
  startTestApi,
} from '../support/scenario.js';

test('an overlapping shift is refused', async (t) => {
  const workplace = await createWorkplace(await startTestApi(t));
  await addDraftShift(workplace, { start: '09:00', end: '13:00' });
  await assert.rejects(addDraftShift(workplace, { start: '12:00', end: '16:00' }), {
    status: 409,
    message: 'This overlaps their shift on Mon, Mar 8, 09:00–13:00.',
  });
});

test('publishing notifies each worker once', async (t) => {
  const workplace = await createWorkplace(await startTestApi(t));
  const { api, owner, store, worker } = workplace;
  await addDraftShift(workplace, { date: '2027-03-09' });
  await addDraftShift(workplace, { date: '2027-03-10' });
  await owner.post(`/stores/${store.id}/weeks/${MONDAY}/publish`);
  const pushes = listPushes(api, worker).filter((push) => push.title === 'Schedule published');
  assert.equal(pushes.length, 1);
});
