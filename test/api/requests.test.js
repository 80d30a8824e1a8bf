import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@dangbeon/rules/time.js';
import {
  addColleague,
  addDraftShift,
  addPublishedShift,
  createStore,
  hireWorker,
  MONDAY,
  startWorkplace,
  workShift,
} from '../support/scenario.js';
import {
  confirmRequest,
  grantDayOff,
  listPushBodies,
  listWeekShifts,
  publishMornings,
  requestCorrection,
  requestDayOff,
} from '../support/scheduling.js';

const MONDAY_EVENING = '2027-03-08T18:00:00+09:00';

async function listMondayRecords({ owner, store }) {
  return (await owner.get(`/stores/${store.id}/attendance`, { date: MONDAY })).items;
}

/** Returns the record after the owner has confirmed the correction. */
async function correctRecord(workplace, payload) {
  const { api, owner } = workplace;
  await api.clock.set(MONDAY_EVENING);
  const confirmed = await confirmRequest(owner, await requestCorrection(workplace, payload));
  return owner.get(`/attendance/${confirmed.payload.attendanceId}`);
}

test('confirmed leave cancels that day’s shifts and drafts', async (t) => {
  const workplace = await startWorkplace(t);
  const [, tuesdayShift] = await publishMornings(workplace, 2);
  await addDraftShift(workplace, { start: '18:00', end: '22:00' });
  await grantDayOff(workplace, MONDAY);
  assert.deepEqual(await listWeekShifts(workplace), [tuesdayShift]);
});

test('leave confirmed after an Absent removes the Absent', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace);
  await workplace.api.clock.set(MONDAY_EVENING);
  await grantDayOff(workplace, MONDAY);
  assert.deepEqual(await listMondayRecords(workplace), []);
});

test('leave keeps a shift that was already worked', async (t) => {
  const workplace = await startWorkplace(t);
  const { shiftId } = await workShift(workplace);
  await addPublishedShift(workplace, { start: '18:00', end: '22:00' });
  await grantDayOff(workplace, MONDAY);
  assert.deepEqual(
    (await listWeekShifts(workplace)).map((shift) => shift.id),
    [shiftId],
  );
});

test('pending leave shows what it does to the allowance', async (t) => {
  const workplace = await startWorkplace(t);
  await publishMornings(workplace, 5);
  const [{ before, after }] = (await requestDayOff(workplace)).allowanceChanges;
  assert.deepEqual([before.amount, after.amount], [40_000, 32_000]);
});

test('a second pending leave for the same day is refused', async (t) => {
  const workplace = await startWorkplace(t);
  await requestDayOff(workplace);
  await assert.rejects(requestDayOff(workplace), { status: 409 });
});

test('a colleague cannot read a leave request', async (t) => {
  const workplace = await startWorkplace(t);
  const { worker: colleague } = await addColleague(workplace);
  const leave = await requestDayOff(workplace);
  await assert.rejects(colleague.get(`/requests/${leave.id}`), { status: 403 });
  assert.deepEqual((await colleague.get('/requests')).items, []);
});

test('the sender cannot confirm their own request', async (t) => {
  const workplace = await startWorkplace(t);
  const leave = await requestDayOff(workplace);
  await assert.rejects(confirmRequest(workplace.worker, leave), { status: 403 });
});

test('only the sender can cancel', async (t) => {
  const workplace = await startWorkplace(t);
  const path = `/requests/${(await requestDayOff(workplace)).id}/cancel`;
  await assert.rejects(workplace.owner.post(path), { status: 403 });
  assert.equal((await workplace.worker.post(path)).status, 'cancelled');
});

test('deciding twice is refused', async (t) => {
  const workplace = await startWorkplace(t);
  const leave = await grantDayOff(workplace, MONDAY);
  await assert.rejects(workplace.owner.post(`/requests/${leave.id}/decline`), { status: 409 });
});

test('declining tells the sender', async (t) => {
  const workplace = await startWorkplace(t);
  await workplace.owner.post(`/requests/${(await requestDayOff(workplace)).id}/decline`);
  assert.deepEqual(listPushBodies(workplace.api, workplace.worker, 'Request declined'), [
    'Park Jiyoung declined the request for Mon, Mar 8 at Cafe Moa.',
  ]);
});

test('the owner’s list and count gather every store', async (t) => {
  const first = await startWorkplace(t);
  const second = { ...first, store: await createStore(first.owner, { name: 'Moa Bakery' }) };
  await hireWorker(second);
  await requestDayOff(first);
  await requestDayOff(second);
  const { items } = await first.owner.get('/requests', { state: 'pending' });
  assert.deepEqual(
    items.map((request) => request.storeName),
    ['Moa Bakery', 'Cafe Moa'],
  );
  assert.equal((await first.owner.get('/requests/waiting')).count, 2);
});

test('the list pages without gaps or repeats', async (t) => {
  const workplace = await startWorkplace(t);
  const dates = Array.from({ length: 55 }, (_, index) => addDays(MONDAY, index));
  await Promise.all(dates.map((date) => requestDayOff(workplace, date)));
  const firstPage = await workplace.worker.get('/requests');
  const secondPage = await workplace.worker.get('/requests', { cursor: firstPage.next });
  const listedDates = [...firstPage.items, ...secondPage.items].map((request) => request.date);
  assert.deepEqual(listedDates.sort(), dates);
});

test('a confirmed correction updates the record and writes an edit', async (t) => {
  const workplace = await startWorkplace(t);
  const { id: attendanceId } = await workShift(workplace);
  const checkOut = '2027-03-08T14:00:00+09:00';
  const { minutes, edits } = await correctRecord(workplace, { attendanceId, checkOut });
  assert.equal(minutes, 300);
  assert.deepEqual(
    edits.map((edit) => edit.reason),
    ['My phone was off'],
  );
});

test('a correction of a shift replaces its Absent', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addPublishedShift(workplace);
  await correctRecord(workplace, { shiftId: shift.id });
  assert.deepEqual(
    (await listMondayRecords(workplace)).map((record) => record.state),
    ['left'],
  );
});

test('a correction without a check-out opens a record for a running shift', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addPublishedShift(workplace);
  await workplace.api.clock.set('2027-03-08T09:30:00+09:00');
  const correction = await requestCorrection(workplace, { shiftId: shift.id, checkOut: null });
  await confirmRequest(workplace.owner, correction);
  assert.equal((await listMondayRecords(workplace))[0].state, 'working');
});

test('a correction with neither shift nor record adds unscheduled work', async (t) => {
  const { shiftId, minutes } = await correctRecord(await startWorkplace(t));
  assert.deepEqual({ shiftId, minutes }, { shiftId: null, minutes: 240 });
});

test('a pending correction shows that it restores the allowance', async (t) => {
  const workplace = await startWorkplace(t);
  const [shift] = await publishMornings(workplace, 5);
  await workplace.api.clock.set(MONDAY_EVENING);
  const correction = await requestCorrection(workplace, { shiftId: shift.id });
  const [{ before, after }] = correction.allowanceChanges;
  assert.deepEqual([before.amount, after.amount], [0, 40_000]);
});

test('a correction of a colleague’s record is refused', async (t) => {
  const workplace = await startWorkplace(t);
  const { id: attendanceId } = await workShift(await addColleague(workplace));
  await assert.rejects(requestCorrection(workplace, { attendanceId }), { status: 403 });
});

test('a correction of an open shift is refused', async (t) => {
  const workplace = await startWorkplace(t);
  const { id: shiftId } = await addPublishedShift(workplace, { workerId: null });
  await workplace.api.clock.set(MONDAY_EVENING);
  await assert.rejects(requestCorrection(workplace, { shiftId }), { status: 403 });
});

test('a correction for a time in the future is refused', async (t) => {
  await assert.rejects(requestCorrection(await startWorkplace(t)), { status: 422 });
});

test('a former worker can still have a record corrected', async (t) => {
  const workplace = await startWorkplace(t);
  const { id: attendanceId } = await workShift(workplace);
  await workplace.owner.post(`/memberships/${workplace.membership.id}/end`);
  const { minutes } = await correctRecord(workplace, { attendanceId, breakMin: 30 });
  assert.equal(minutes, 210);
});
