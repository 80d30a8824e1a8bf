import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@dangbeon/rules/time.js';
import { PAGE_SIZE } from '@dangbeon/server/http/pagination.js';
import {
  assertFields,
  assertRecords,
  MORNING_SHIFT,
  sendAlternatingChecks,
  sendCheckAt,
  sendQueuedCheck,
  setTime,
  startScheduledWorkplace,
  toIso,
  TOUCHING_SHIFTS,
  TUESDAY,
} from '../support/attendance.js';
import {
  addColleague,
  createOwner,
  createStore,
  hireWorker,
  listPushes,
  MONDAY,
  sendCheck,
} from '../support/scenario.js';

const reason = 'Seen on the camera';

/** Sends alternating checks at `times`, then moves the clock to 16:00. */
async function startWithRecord(t, times, shifts = [MORNING_SHIFT]) {
  const workplace = await startScheduledWorkplace(t, shifts);
  const record = await sendAlternatingChecks(workplace, times);
  await setTime(workplace, '16:00');
  return { ...workplace, path: `/attendance/${record.id}` };
}

function addRecord({ owner, store, worker }, checkIn, checkOut) {
  return owner.post(`/stores/${store.id}/attendance`, {
    workerId: worker.id,
    checkIn: toIso(checkIn),
    checkOut: toIso(checkOut),
    reason,
  });
}

test('an edit sets edited and clears the flags', async (t) => {
  const { owner, path } = await startWithRecord(t, ['09:00']);
  const record = await owner.patch(path, { checkOut: toIso('13:30'), breakMin: 30, reason });
  assertFields(record, {
    minutes: 240,
    inMethod: 'gps',
    outMethod: 'manual',
    edited: true,
    flags: [],
  });
});

test('the worker reads each edit with its old and new times', async (t) => {
  const { owner, worker, path } = await startWithRecord(t, ['09:00', '13:00']);
  await owner.patch(path, { checkOut: toIso('13:30'), reason });
  const { edits } = await worker.get(path);
  assertFields(edits[0], {
    editorId: owner.id,
    oldOut: toIso('13:00'),
    newOut: toIso('13:30'),
    reason,
  });
});

test('the worker is told the reason for an edit', async (t) => {
  const { api, owner, worker, path } = await startWithRecord(t, ['09:00', '13:00']);
  await owner.patch(path, { breakMin: 10, reason });
  assert.equal(listPushes(api, worker).at(-1).body, `Cafe Moa, Mon, Mar 8: ${reason}`);
});

for (const [description, changes, field] of [
  ['a blank reason', { reason: ' ' }, 'reason'],
  ['a check-out before the check-in', { checkOut: toIso('08:00') }, 'checkOut'],
  ['a check-in in the future', { checkIn: toIso('17:00'), checkOut: toIso('18:00') }, 'checkIn'],
  ['a check-out a day ahead', { checkOut: toIso('16:00', TUESDAY) }, 'checkOut'],
  ['a check-in days from the shift', { checkIn: toIso('09:00', '2027-03-01') }, 'checkIn'],
]) {
  test(`an edit with ${description} is refused`, async (t) => {
    const { owner, path } = await startWithRecord(t, ['09:00', '13:00']);
    await assert.rejects(
      owner.patch(path, { reason, ...changes }),
      (error) => error.status === 422 && field in error.fields,
    );
  });
}

test('an edit cannot overlap another record of the worker', async (t) => {
  const { owner, path } = await startWithRecord(t, ['09:00', '15:00'], TOUCHING_SHIFTS);
  await assert.rejects(owner.patch(path, { checkIn: toIso('12:00'), reason }), { status: 409 });
});

test('closing an open record by an edit also fills its touching shift', async (t) => {
  const workplace = await startWithRecord(t, ['09:00'], TOUCHING_SHIFTS);
  await workplace.owner.patch(workplace.path, { checkOut: toIso('15:00'), reason });
  await assertRecords(workplace, [
    { minutes: 240, edited: true },
    { minutes: 120, edited: true },
  ]);
});

test('a check-out against an owner’s edit is refused', async (t) => {
  const workplace = await startWithRecord(t, ['09:00']);
  await workplace.owner.patch(workplace.path, { checkOut: toIso('13:00'), reason });
  await assert.rejects(sendQueuedCheck(workplace, 'out', '14:00'), { status: 409 });
});

test('an edit to an open record leaves the worker free to check out and return', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const { id } = await sendCheckAt(workplace, 'in', '09:20');
  await setTime(workplace, '12:00');
  await workplace.owner.patch(`/attendance/${id}`, { checkIn: toIso('09:00'), reason });
  await sendQueuedCheck(workplace, 'out', '11:00');
  await sendQueuedCheck(workplace, 'in', '11:30');
  assertFields(await sendCheckAt(workplace, 'out', '13:00'), { minutes: 210, late: false });
});

test('a queued check-in against a record that the owner added is refused', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await setTime(workplace, '16:00');
  await addRecord(workplace, '09:00', '13:00');
  await assert.rejects(sendQueuedCheck(workplace, 'in', '08:50'), { status: 409 });
});

for (const [resolution, checkOut] of [
  ['keep', '15:00'],
  ['scheduledEnd', '13:00'],
]) {
  test(`the review "${resolution}" ends an automatic check-out at ${checkOut}`, async (t) => {
    const { owner, path } = await startWithRecord(t, ['09:00']);
    const record = await owner.post(`${path}/review`, { resolution, reason });
    assertFields(record, { checkOut: toIso(checkOut), edited: true, flags: [] });
  });
}

test('a record is reviewed only once', async (t) => {
  const { owner, path } = await startWithRecord(t, ['09:00']);
  await owner.post(`${path}/review`, { resolution: 'keep', reason });
  await assert.rejects(owner.post(`${path}/review`, { resolution: 'keep', reason }), {
    status: 409,
  });
});

test('an added record replaces the absence of the shift that it overlaps', async (t) => {
  const workplace = await startScheduledWorkplace(t, [{ ...MORNING_SHIFT, breakMin: 30 }]);
  await setTime(workplace, '16:00');
  await addRecord(workplace, '09:00', '13:00');
  await assertRecords(workplace, [
    { shiftId: workplace.shifts[0].id, minutes: 210, inMethod: 'manual' },
  ]);
});

test('an added record that spans touching shifts attends both', async (t) => {
  const workplace = await startScheduledWorkplace(t, TOUCHING_SHIFTS);
  await setTime(workplace, '18:00');
  await addRecord(workplace, '09:00', '17:00');
  await assertRecords(workplace, [{ minutes: 240 }, { minutes: 240 }]);
});

test('an added record outside every shift is unscheduled work', async (t) => {
  const workplace = await startWithRecord(t, ['09:00', '13:00']);
  assertFields(await addRecord(workplace, '14:00', '15:00'), { shiftId: null, minutes: 60 });
});

test('the same hours cannot be added twice', async (t) => {
  const workplace = await startWithRecord(t, ['09:00', '13:00']);
  await assert.rejects(addRecord(workplace, '09:00', '13:00'), { status: 409 });
});

test('a voided record earns no pay', async (t) => {
  const { owner, worker, path } = await startWithRecord(t, ['09:00', '13:00']);
  await owner.post(`${path}/void`, { reason });
  assert.equal((await worker.get('/pay')).total.earned.gross, 0);
});

test('a voided record keeps its history after its shift is cancelled', async (t) => {
  const { owner, path, shifts } = await startWithRecord(t, ['09:00', '13:00']);
  await owner.post(`${path}/void`, { reason });
  await owner.delete(`/shifts/${shifts[0].id}`);
  assertFields((await owner.get(path)).edits[0], {
    kind: 'void',
    oldIn: toIso('09:00'),
    newIn: null,
  });
});

test('after a void, only a check-in made later is accepted', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const { id } = await sendCheckAt(workplace, 'in', '09:00');
  await workplace.owner.post(`/attendance/${id}/void`, { reason });
  await setTime(workplace, '09:30');
  await assert.rejects(sendQueuedCheck(workplace, 'in', '08:55'), { status: 409 });
  assertFields(await sendCheck(workplace, 'in'), { id, state: 'working' });
});

test('a worker cannot edit their own record', async (t) => {
  const { worker, path } = await startWithRecord(t, ['09:00', '13:00']);
  await assert.rejects(worker.patch(path, { checkOut: toIso('14:00'), reason }), { status: 403 });
});

test('neither a colleague nor another owner can read a record', async (t) => {
  const workplace = await startWithRecord(t, ['09:00', '13:00']);
  for (const user of [(await addColleague(workplace)).worker, await createOwner(workplace.api)]) {
    await assert.rejects(user.get(workplace.path), { status: 403 });
  }
});

test('a worker’s list of a day leaves out their colleagues', async (t) => {
  const { store, worker } = await addColleague(await startWithRecord(t, ['09:00', '13:00']));
  assert.deepEqual(await worker.get(`/stores/${store.id}/attendance`, { date: MONDAY }), {
    items: [],
  });
});

test('flagged records are paged, newest first', async (t) => {
  const workplace = await startScheduledWorkplace(t, []);
  const dates = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => addDays(MONDAY, index));
  for (const date of dates)
    await sendCheckAt(workplace, 'in', '09:00', { date, unscheduled: true });
  const path = `/stores/${workplace.store.id}/attendance/flagged`;
  const firstPage = await workplace.owner.get(path);
  const secondPage = await workplace.owner.get(path, { cursor: firstPage.next });
  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map((record) => record.date),
    dates.reverse(),
  );
});

test('a record that is voided and added again does not keep its time away', async (t) => {
  const workplace = await startWithRecord(t, ['09:00', '10:00', '11:00', '13:00']);
  await workplace.owner.post(`${workplace.path}/void`, { reason });
  assertFields(await addRecord(workplace, '09:00', '13:00'), { breakMin: 0, minutes: 240 });
});

test('a check-out keeps an edited record whose check-in lies in the next touching shift', async (t) => {
  const workplace = await startWithRecord(t, ['09:00'], TOUCHING_SHIFTS);
  await workplace.owner.patch(workplace.path, { checkIn: toIso('13:00'), reason });
  await setTime(workplace, '20:00');
  await sendQueuedCheck(workplace, 'out', '17:00');
  await assertRecords(workplace, [
    { state: 'left', minutes: 0 },
    { state: 'left', minutes: 240 },
  ]);
});

test('a record can be edited after its worker helped out at another store meanwhile', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const otherWorkplace = { ...workplace, store: await createStore(workplace.owner) };
  await hireWorker(otherWorkplace);
  await sendAlternatingChecks(workplace, ['09:00', '10:00']);
  await sendCheckAt(otherWorkplace, 'in', '10:10', { unscheduled: true });
  await sendCheckAt(otherWorkplace, 'out', '10:50');
  const { id } = await sendAlternatingChecks(workplace, ['11:00', '14:00']);
  const changes = { checkOut: toIso('13:00'), reason };
  assert.equal((await workplace.owner.patch(`/attendance/${id}`, changes)).minutes, 180);
});
