import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertFields,
  assertRecords,
  getBoard,
  MORNING_SHIFT,
  sendAlternatingChecks,
  sendCheckAt,
  setTime,
  startScheduledWorkplace,
  toIso,
  TOUCHING_SHIFTS,
  TUESDAY,
} from '../support/attendance.js';
import {
  addColleague,
  addDraftShift,
  addPublishedShift,
  createWorker,
  listPushes,
  sendCheck,
} from '../support/scenario.js';

const FULL_SHIFT = { state: 'left', minutes: 240, late: false, flags: [] };

test('A1: an overnight shift is one record on its start date', async (t) => {
  const workplace = await startScheduledWorkplace(t, [
    { start: '18:00', end: '07:00' },
    { date: TUESDAY, start: '14:00', end: '20:00' },
  ]);
  await sendCheckAt(workplace, 'in', '18:30');
  await sendCheckAt(workplace, 'out', '07:10', { date: TUESDAY });
  await assertRecords(workplace, [{ minutes: 760, late: true }]);
  assert.equal((await getBoard(workplace)).items[0].status, 'notYet');
});

test('A2: three concurrent taps with one id make one open record', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await setTime(workplace, '09:00');
  await Promise.all([1, 2, 3].map(() => sendCheck(workplace, 'in', { id: 'tap' })));
  await assertRecords(workplace, [{ state: 'working' }]);
});

test('A2: check-ins from two devices make one open record', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await sendCheckAt(workplace, 'in', '09:00');
  await sendCheckAt(workplace, 'in', '09:20');
  await assertRecords(workplace, [{ state: 'working', checkIn: toIso('09:00') }]);
});

test('A3: touching shifts can be checked out of and in to at the same second', async (t) => {
  const workplace = await startScheduledWorkplace(t, TOUCHING_SHIFTS);
  await sendAlternatingChecks(workplace, ['09:00', '13:00', '13:00', '17:00']);
  await assertRecords(workplace, [FULL_SHIFT, FULL_SHIFT]);
});

test('A4: touching shifts worked on one check-in give a record each', async (t) => {
  const workplace = await startScheduledWorkplace(t, TOUCHING_SHIFTS);
  await sendAlternatingChecks(workplace, ['09:00', '17:00']);
  await assertRecords(workplace, [FULL_SHIFT, FULL_SHIFT]);
});

test('A12: a minute away just after the boundary of touching shifts is a break', async (t) => {
  const workplace = await startScheduledWorkplace(t, TOUCHING_SHIFTS);
  await sendAlternatingChecks(workplace, ['09:00', '13:02', '13:03', '17:00']);
  await assertRecords(workplace, [FULL_SHIFT, { ...FULL_SHIFT, minutes: 239 }]);
});

test('a repeated id gets the first response, even after the record changed', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const firstResponse = await sendCheckAt(workplace, 'in', '09:00', { id: 'first' });
  await sendCheckAt(workplace, 'out', '12:00');
  assert.deepEqual(await sendCheck(workplace, 'in', { id: 'first' }), firstResponse);
  await assertRecords(workplace, [{ state: 'left' }]);
});

test('two workers can use the same check id', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const colleague = await addColleague(workplace);
  await addPublishedShift(colleague);
  await sendCheckAt(workplace, 'in', '09:00', { id: 'same' });
  assert.equal((await sendCheck(colleague, 'in', { id: 'same' })).workerId, colleague.worker.id);
});

test('check-in opens exactly 30 minutes before the shift', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await assert.rejects(sendCheckAt(workplace, 'in', '08:29:59'), {
    status: 422,
    message: /opens at 08:30/,
  });
  assert.equal((await sendCheckAt(workplace, 'in', '08:30')).state, 'working');
});

for (const [time, late] of [
  ['09:05:00', false],
  ['09:05:01', true],
]) {
  test(`a check-in at ${time} for 09:00 has late = ${late}`, async (t) => {
    assertFields(await sendCheckAt(await startScheduledWorkplace(t), 'in', time), { late });
  });
}

test('a draft shift cannot be checked in to', async (t) => {
  const workplace = await startScheduledWorkplace(t, []);
  await addDraftShift(workplace);
  await assert.rejects(sendCheckAt(workplace, 'in', '09:00'), {
    status: 422,
    code: 'attendance.noShift',
  });
});

test('a check-out with nothing open is refused', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await sendAlternatingChecks(workplace, ['09:00', '13:00']);
  await assert.rejects(sendCheck(workplace, 'out'), {
    status: 422,
    code: 'attendance.notCheckedIn',
  });
});

test('a worker of no store cannot check in', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const worker = await createWorker(workplace.api);
  await assert.rejects(sendCheckAt({ ...workplace, worker }, 'in', '09:00'), { status: 403 });
});

test('the times away from a reopened record add up to its break', async (t) => {
  const workplace = await startScheduledWorkplace(t, [{ ...MORNING_SHIFT, breakMin: 30 }]);
  await sendAlternatingChecks(workplace, ['09:00', '10:00', '10:20', '11:00', '11:25', '13:00']);
  await assertRecords(workplace, [{ breakMin: 45, minutes: 195 }]);
});

test('time away that is shorter than the planned break leaves the break as planned', async (t) => {
  const workplace = await startScheduledWorkplace(t, [{ ...MORNING_SHIFT, breakMin: 30 }]);
  await sendAlternatingChecks(workplace, ['09:00', '09:10', '09:20', '13:00']);
  await assertRecords(workplace, [{ breakMin: 30, minutes: 210, flags: [] }]);
});

test('a break longer than the time worked is flagged', async (t) => {
  const workplace = await startScheduledWorkplace(t, [{ ...MORNING_SHIFT, breakMin: 60 }]);
  await sendAlternatingChecks(workplace, ['09:00', '09:20']);
  await assertRecords(workplace, [{ minutes: 0, flags: ['longBreak'] }]);
});

test('a check-in for another shift closes the record left open', async (t) => {
  const workplace = await startScheduledWorkplace(t, [
    MORNING_SHIFT,
    { start: '14:00', end: '18:00' },
  ]);
  await sendCheckAt(workplace, 'in', '09:00');
  await sendCheckAt(workplace, 'in', '13:55');
  await assertRecords(workplace, [
    { checkOut: toIso('13:55'), flags: ['missingCheckOut'] },
    { state: 'working', flags: [] },
  ]);
});

test('unscheduled work is recorded without a shift and flagged', async (t) => {
  const workplace = await startScheduledWorkplace(t, []);
  await sendCheckAt(workplace, 'in', '10:00', { unscheduled: true });
  await sendCheckAt(workplace, 'out', '12:00');
  await assertRecords(workplace, [{ shiftId: null, minutes: 120, flags: ['unscheduled'] }]);
});

test('the owner is notified once of each check that changes a record', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await sendCheckAt(workplace, 'in', '09:07');
  await sendCheck(workplace, 'in');
  await sendCheckAt(workplace, 'out', '13:00');
  const titles = listPushes(workplace.api, workplace.owner).map((push) => push.title);
  assert.deepEqual(
    titles.filter((title) => title.startsWith('Checked')),
    ['Checked in late', 'Checked out'],
  );
});
