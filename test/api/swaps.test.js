import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addColleague,
  addDraftShift,
  addPublishedShift,
  createWorker,
  MONDAY,
  sendCheck,
  startWorkplace,
} from '../support/scenario.js';
import {
  agreeOnSwap,
  confirmRequest,
  listPushBodies,
  listWeekShifts,
  publishMornings,
  requestSwap,
} from '../support/scheduling.js';

/** The workplace's worker has four published mornings, 16 hours; `shift` is Monday's. */
async function createTeam(t) {
  const workplace = await startWorkplace(t);
  const colleagueJob = await addColleague(workplace, { name: 'Lee Sora' });
  const [shift] = await publishMornings(workplace, 4);
  return { ...workplace, workplace, colleagueJob, colleague: colleagueJob.worker, shift };
}

async function getHolderId({ owner }, shift) {
  return (await owner.get(`/shifts/${shift.id}`)).workerId;
}

test('a swap stays pending until the owner confirms it', async (t) => {
  const { workplace, worker, colleague, shift } = await createTeam(t);
  const { status, turn } = await agreeOnSwap(workplace, colleague, shift);
  assert.deepEqual({ status, turn }, { status: 'pending', turn: 'owner' });
  assert.equal(await getHolderId(workplace, shift), worker.id);
});

test('a confirmed swap hands the shift over', async (t) => {
  const { workplace, owner, colleague, shift } = await createTeam(t);
  await confirmRequest(owner, await agreeOnSwap(workplace, colleague, shift));
  assert.equal(await getHolderId(workplace, shift), colleague.id);
});

test('two people can exchange shifts that overlap each other', async (t) => {
  const { workplace, owner, worker, colleagueJob, colleague, shift } = await createTeam(t);
  const forShift = await addPublishedShift(colleagueJob, { start: '11:00', end: '15:00' });
  await confirmRequest(owner, await agreeOnSwap(workplace, colleague, shift, forShift));
  const [first, second] = await listWeekShifts(workplace);
  assert.deepEqual([first.workerId, second.workerId], [colleague.id, worker.id]);
});

test('the owner cannot decide before the colleague', async (t) => {
  const { workplace, owner, colleague, shift } = await createTeam(t);
  const swap = await requestSwap(workplace, colleague, shift);
  await assert.rejects(confirmRequest(owner, swap), {
    status: 409,
    message: 'The colleague must confirm first.',
  });
});

test('the colleague cannot confirm twice', async (t) => {
  const { workplace, colleague, shift } = await createTeam(t);
  const swap = await agreeOnSwap(workplace, colleague, shift);
  await assert.rejects(confirmRequest(colleague, swap), { status: 409 });
});

test('a swap counts toward the badge of the person whose turn it is', async (t) => {
  const { workplace, owner, colleague, shift } = await createTeam(t);
  const getCounts = () =>
    Promise.all(
      [colleague, owner].map(async (user) => (await user.get('/requests/waiting')).count),
    );
  const swap = await requestSwap(workplace, colleague, shift);
  assert.deepEqual(await getCounts(), [1, 0]);
  await confirmRequest(colleague, swap);
  assert.deepEqual(await getCounts(), [0, 1]);
});

test('S6: of two colleagues who both say yes, exactly one gets the shift', async (t) => {
  const { workplace, owner, colleague, shift } = await createTeam(t);
  const takers = [colleague, (await addColleague(workplace)).worker];
  const swaps = await Promise.all(takers.map((taker) => agreeOnSwap(workplace, taker, shift)));
  await Promise.allSettled(swaps.map((swap) => confirmRequest(owner, swap)));
  const { items } = await owner.get('/requests');
  assert.deepEqual(items.map((swap) => swap.status).sort(), ['cancelled', 'confirmed']);
  const confirmed = items.find((swap) => swap.status === 'confirmed');
  assert.equal(await getHolderId(workplace, shift), confirmed.toId);
});

test('S6: the person who handed a shift over is not Absent', async (t) => {
  const { workplace, api, owner, store, colleague, shift } = await createTeam(t);
  await confirmRequest(owner, await agreeOnSwap(workplace, colleague, shift));
  await api.clock.set('2027-03-08T14:00:00+09:00');
  const { items } = await owner.get(`/stores/${store.id}/attendance`, { date: MONDAY });
  assert.deepEqual(
    items.map((record) => record.workerId),
    [colleague.id],
  );
});

test('S6: a taker with a new clash is refused, and the swap stays pending', async (t) => {
  const { workplace, owner, colleagueJob, colleague, shift } = await createTeam(t);
  const swap = await agreeOnSwap(workplace, colleague, shift);
  await addDraftShift(colleagueJob, { start: '12:00', end: '16:00' });
  await assert.rejects(confirmRequest(owner, swap), { status: 409, code: 'schedule.overlap' });
  assert.equal((await owner.get(`/requests/${swap.id}`)).status, 'pending');
});

test('a clash is shown to the taker and not to the sender', async (t) => {
  const { workplace, colleagueJob, colleague, shift } = await createTeam(t);
  await addPublishedShift(colleagueJob, { start: '12:00', end: '16:00' });
  const swap = await requestSwap(workplace, colleague, shift);
  assert.deepEqual(swap.conflicts, []);
  const { conflicts } = await colleague.get(`/requests/${swap.id}`);
  assert.deepEqual(conflicts, [{ workerId: colleague.id, code: 'overlap' }]);
});

test('the owner is warned when a minor would take a night shift', async (t) => {
  const { workplace, owner } = await createTeam(t);
  const { worker: minor } = await addColleague(workplace, { birthDate: '2010-01-01' });
  const nightShift = await addPublishedShift(workplace, { start: '20:00', end: '23:00' });
  const swap = await agreeOnSwap(workplace, minor, nightShift);
  const { conflicts } = await owner.get(`/requests/${swap.id}`);
  assert.deepEqual(conflicts, [{ workerId: minor.id, code: 'legalLimit' }]);
});

test('a swap is cancelled when its shift changes', async (t) => {
  const { workplace, owner, colleague, shift } = await createTeam(t);
  const swap = await agreeOnSwap(workplace, colleague, shift);
  await owner.patch(`/shifts/${shift.id}`, { end: '14:00' });
  const { status, cancelCause } = await owner.get(`/requests/${swap.id}`);
  assert.deepEqual([status, cancelCause], ['cancelled', 'shiftChanged']);
});

test('the colleague is told once that a changed shift cancelled the swap', async (t) => {
  const { workplace, api, owner, colleague, shift } = await createTeam(t);
  await requestSwap(workplace, colleague, shift);
  await owner.delete(`/shifts/${shift.id}`);
  await api.clock.set('2027-03-08T08:01:00+09:00');
  await api.clock.set('2027-03-08T08:02:00+09:00');
  assert.equal(listPushBodies(api, colleague, 'Swap cancelled').length, 1);
});

test('a swap is cancelled when its shift starts', async (t) => {
  const { workplace, api, owner, colleague, shift } = await createTeam(t);
  const swap = await agreeOnSwap(workplace, colleague, shift);
  await api.clock.set('2027-03-08T09:00:00+09:00');
  const { status, cancelCause } = await owner.get(`/requests/${swap.id}`);
  assert.deepEqual([status, cancelCause], ['cancelled', 'shiftStarted']);
});

test('a swap cannot be confirmed after an early check-in', async (t) => {
  const { workplace, api, owner, colleague, shift } = await createTeam(t);
  const swap = await agreeOnSwap(workplace, colleague, shift);
  await api.clock.set('2027-03-08T08:45:00+09:00');
  await sendCheck(workplace, 'in');
  await assert.rejects(confirmRequest(owner, swap), { status: 409, code: 'schedule.hasCheckIn' });
});

test('a worker cannot offer someone else’s shift', async (t) => {
  const { worker, colleagueJob, shift } = await createTeam(t);
  await assert.rejects(requestSwap(colleagueJob, worker, shift), { status: 403 });
});

test('a swap with someone outside the store is refused', async (t) => {
  const { workplace, api, shift } = await createTeam(t);
  await assert.rejects(requestSwap(workplace, await createWorker(api), shift), { status: 422 });
});

test('the preview shows that handing a shift over loses the allowance', async (t) => {
  const { worker, store, shift } = await createTeam(t);
  const subject = { type: 'swap', storeId: store.id, shiftId: shift.id };
  const [{ before, after }] = (await worker.get('/requests/preview', subject)).items;
  assert.deepEqual([before.amount, after.amount, after.status], [32_000, 0, 'underHours']);
});

test('each worker sees only their own allowance, and the owner sees both', async (t) => {
  const { workplace, owner, worker, colleague, shift } = await createTeam(t);
  const swap = await requestSwap(workplace, colleague, shift);
  const listVisibleIds = async (user) =>
    (await user.get(`/requests/${swap.id}`)).allowanceChanges.map((change) => change.workerId);
  assert.deepEqual(await listVisibleIds(worker), [worker.id]);
  assert.deepEqual(await listVisibleIds(colleague), [colleague.id]);
  assert.deepEqual(await listVisibleIds(owner), [worker.id, colleague.id]);
});

test('the list of colleagues reveals no draft', async (t) => {
  const { worker, colleagueJob, shift } = await createTeam(t);
  await addDraftShift(colleagueJob);
  const [{ name, isWorking, shifts }] = (await worker.get(`/shifts/${shift.id}/colleagues`)).items;
  assert.deepEqual({ name, isWorking, shifts }, { name: 'Lee Sora', isWorking: false, shifts: [] });
});
