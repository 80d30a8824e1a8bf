import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addColleague,
  addDraftShift,
  addPublishedShift,
  createOwner,
  createStore,
  hireWorker,
  listPushes,
  MONDAY,
  startWorkplace,
  workShift,
} from '../support/scenario.js';
import { grantDayOff, listPushBodies, listWeekShifts, NEXT_MONDAY } from '../support/scheduling.js';

async function addSecondJob({ api, worker }) {
  const owner = await createOwner(api);
  const job = { api, owner, worker, store: await createStore(owner, { name: 'Night Mart' }) };
  await hireWorker(job);
  return job;
}

function getPlannerWeek({ owner, store }, weekStart = MONDAY) {
  return owner.get(`/stores/${store.id}/weeks/${weekStart}`);
}

test('an overlapping shift is refused', async (t) => {
  const workplace = await startWorkplace(t);
  await addDraftShift(workplace, { start: '09:00', end: '13:00' });
  await assert.rejects(addDraftShift(workplace, { start: '12:00', end: '16:00' }), {
    status: 409,
    message: 'This overlaps their shift on Mon, Mar 8, 09:00–13:00.',
  });
});

test('touching shifts do not overlap', async (t) => {
  const workplace = await startWorkplace(t);
  await addDraftShift(workplace, { start: '09:00', end: '13:00' });
  await assert.doesNotReject(addDraftShift(workplace, { start: '13:00', end: '17:00' }));
});

const OVERNIGHT = { start: '22:00', end: '04:00' };
const EARLY_MORNING = { start: '02:00', end: '08:00' };

test('S1: an overnight shift leaves the morning of its own date free', async (t) => {
  const workplace = await startWorkplace(t);
  await addDraftShift(workplace, OVERNIGHT);
  await assert.doesNotReject(addDraftShift(workplace, EARLY_MORNING));
});

for (const [description, date, nextDate] of [
  ['the next morning', MONDAY, '2027-03-09'],
  ['the Monday of the next week', '2027-03-14', NEXT_MONDAY],
]) {
  test(`S1: an overnight shift blocks ${description}`, async (t) => {
    const workplace = await startWorkplace(t);
    await addDraftShift(workplace, { ...OVERNIGHT, date });
    await assert.rejects(addDraftShift(workplace, { ...EARLY_MORNING, date: nextDate }), {
      status: 409,
    });
  });
}

test('S1: an overlap at another owner’s store names neither the store nor the times', async (t) => {
  const workplace = await startWorkplace(t);
  await addDraftShift(await addSecondJob(workplace), OVERNIGHT);
  await assert.rejects(addDraftShift(workplace, { ...EARLY_MORNING, date: '2027-03-09' }), {
    status: 409,
    message: 'This overlaps a shift that they have elsewhere.',
  });
});

for (const [start, end, expectedMinutes] of [
  ['19:00', '09:00', 840],
  ['18:00', '00:00', 360],
  ['1800', '24:00', 360],
]) {
  test(`S2: ${start}–${end} lasts ${expectedMinutes} minutes`, async (t) => {
    const workplace = await startWorkplace(t);
    await addDraftShift(workplace, { start, end });
    assert.equal((await getPlannerWeek(workplace)).cost.minutes, expectedMinutes);
  });
}

test('S2: equal times are refused', async (t) => {
  const workplace = await startWorkplace(t);
  await assert.rejects(addDraftShift(workplace, { start: '09:00', end: '09:00' }), { status: 422 });
});

test('an edit that leaves the break as long as the shift is refused', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addDraftShift(workplace, { breakMin: 60 });
  await assert.rejects(workplace.owner.patch(`/shifts/${shift.id}`, { end: '10:00' }), {
    status: 422,
    fields: { breakMin: 'The break must be shorter than the shift.' },
  });
});

test('an edit into an overlap changes nothing', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addDraftShift(workplace);
  await addDraftShift(workplace, { start: '14:00', end: '18:00' });
  await assert.rejects(workplace.owner.patch(`/shifts/${shift.id}`, { end: '15:00' }), {
    status: 409,
  });
  assert.equal((await listWeekShifts(workplace))[0].end, '13:00');
});

test('publishing notifies each worker once', async (t) => {
  const workplace = await startWorkplace(t);
  const { api, owner, store, worker } = workplace;
  await addDraftShift(workplace, { date: '2027-03-09' });
  await addDraftShift(workplace, { date: '2027-03-10' });
  await addDraftShift(workplace, { date: '2027-03-11', workerId: null });
  const earlierCount = listPushes(api, worker).length;
  await owner.post(`/stores/${store.id}/weeks/${MONDAY}/publish`);
  const titles = listPushes(api, worker).map((push) => push.title);
  assert.deepEqual(titles.slice(earlierCount), ['Schedule published']);
});

test('publishing an open shift notifies only the staff who are free', async (t) => {
  const free = await startWorkplace(t);
  const [busy, onLeave, unavailable] = await Promise.all([1, 2, 3].map(() => addColleague(free)));
  await addPublishedShift(await addSecondJob(busy));
  await grantDayOff(onLeave, MONDAY);
  await unavailable.worker.put('/me/availability', { hourMask: '0'.repeat(24).padEnd(168, '1') });
  await addPublishedShift(free, { workerId: null });
  const pushCounts = [free, busy, onLeave, unavailable].map(
    ({ api, worker }) => listPushBodies(api, worker, 'Open shift').length,
  );
  assert.deepEqual(pushCounts, [1, 0, 0, 0]);
});

test('editing a published shift tells its worker the old and new times', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addPublishedShift(workplace);
  await workplace.owner.patch(`/shifts/${shift.id}`, { end: '12:00' });
  const [body] = listPushBodies(workplace.api, workplace.worker, 'Shift changed');
  assert.match(body, /09:00–13:00 is now Mon, Mar 8, 09:00–12:00/);
});

test('editing and deleting a draft notify nobody', async (t) => {
  const workplace = await startWorkplace(t);
  const { api, owner } = workplace;
  const shift = await addDraftShift(workplace);
  const earlierCount = api.push.sent.length;
  await owner.patch(`/shifts/${shift.id}`, { end: '12:00' });
  await owner.delete(`/shifts/${shift.id}`);
  assert.equal(api.push.sent.length, earlierCount);
});

test('cancelling a published shift notifies its worker', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addPublishedShift(workplace);
  await workplace.owner.delete(`/shifts/${shift.id}`);
  assert.equal(listPushBodies(workplace.api, workplace.worker, 'Shift cancelled').length, 1);
});

test('reassigning a published shift notifies both workers', async (t) => {
  const workplace = await startWorkplace(t);
  const { api, owner, worker: colleague } = await addColleague(workplace);
  const shift = await addPublishedShift(workplace);
  await owner.patch(`/shifts/${shift.id}`, { workerId: colleague.id });
  assert.equal(listPushBodies(api, workplace.worker, 'Shift cancelled').length, 1);
  assert.equal(listPushBodies(api, colleague, 'New shift').length, 1);
});

test('a shift with a check-in cannot be cancelled, reassigned or moved', async (t) => {
  const workplace = await startWorkplace(t);
  const { owner } = workplace;
  const path = `/shifts/${(await workShift(workplace)).shiftId}`;
  const refusal = { status: 409, code: 'schedule.hasCheckIn' };
  await assert.rejects(owner.delete(path), refusal);
  await assert.rejects(owner.patch(path, { workerId: null }), refusal);
  await assert.rejects(owner.patch(path, { date: '2027-03-09' }), refusal);
});

test('changing the times of a shift with a check-in needs a reason', async (t) => {
  const workplace = await startWorkplace(t);
  const { shiftId } = await workShift(workplace);
  await assert.rejects(workplace.owner.patch(`/shifts/${shiftId}`, { end: '12:00' }), {
    status: 422,
    code: 'schedule.reasonRequired',
  });
});

test('the worker is told the reason for a change', async (t) => {
  const workplace = await startWorkplace(t);
  const { shiftId } = await workShift(workplace);
  await workplace.owner.patch(`/shifts/${shiftId}`, { end: '12:00', reason: 'Closed early' });
  const [body] = listPushBodies(workplace.api, workplace.worker, 'Shift changed');
  assert.match(body, /Reason: Closed early$/);
});

test('only the store’s owner can plan', async (t) => {
  const workplace = await startWorkplace(t);
  const path = `/shifts/${(await addPublishedShift(workplace)).id}`;
  for (const user of [workplace.worker, await createOwner(workplace.api)]) {
    await assert.rejects(user.patch(path, { end: '12:00' }), { status: 403 });
    await assert.rejects(user.delete(path), { status: 403 });
    await assert.rejects(getPlannerWeek({ ...workplace, owner: user }), { status: 403 });
  }
});

test('staff see their colleagues’ published shifts and no drafts', async (t) => {
  const workplace = await startWorkplace(t);
  const colleague = await addColleague(workplace, { name: 'Lee Sora' });
  await addPublishedShift(colleague);
  await addDraftShift(workplace);
  const shifts = await listWeekShifts({ ...workplace, owner: workplace.worker });
  assert.deepEqual(
    shifts.map((shift) => shift.workerName),
    ['Lee Sora'],
  );
});

test('a worker’s own list has their published shifts at every store', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace);
  await addPublishedShift(await addSecondJob(workplace), OVERNIGHT);
  await addDraftShift(workplace, { date: '2027-03-10' });
  const { items } = await workplace.worker.get('/me/shifts', { from: MONDAY, to: '2027-03-14' });
  assert.deepEqual(
    items.map((shift) => shift.storeName),
    ['Cafe Moa', 'Night Mart'],
  );
});

test('the week’s cost includes drafts, the allowance and premiums', async (t) => {
  const workplace = await startWorkplace(t);
  await addDraftShift(workplace, { start: '14:00', end: '24:00', repeatDates: ['2027-03-09'] });
  assert.deepEqual((await getPlannerWeek(workplace)).cost, {
    minutes: 1200,
    base: 200_000,
    night: 20_000,
    weeklyAllowance: 40_000,
    overtime: 20_000,
    holiday: 0,
    total: 280_000,
  });
});

test('the usual shifts start with the store’s most frequent one', async (t) => {
  const workplace = await startWorkplace(t);
  await addDraftShift(workplace, { start: '07:00', end: '11:00' });
  await addDraftShift(workplace, { ...OVERNIGHT, breakMin: 30, repeatDates: ['2027-03-10'] });
  const { usualShifts } = await getPlannerWeek(workplace, NEXT_MONDAY);
  assert.deepEqual(usualShifts[0], { ...OVERNIGHT, breakMin: 30 });
});

test('discarding drafts keeps the published shifts', async (t) => {
  const workplace = await startWorkplace(t);
  const published = await addPublishedShift(workplace);
  await addDraftShift(workplace, { date: '2027-03-09' });
  await workplace.owner.delete(`/stores/${workplace.store.id}/weeks/${MONDAY}/drafts`);
  assert.deepEqual(await listWeekShifts(workplace), [published]);
});
