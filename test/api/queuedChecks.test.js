import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertFields,
  assertRecords,
  getQrProof,
  MORNING_SHIFT,
  sendCheckAt,
  sendQueuedCheck,
  setTime,
  startScheduledWorkplace,
  toIso,
  TOUCHING_SHIFTS,
} from '../support/attendance.js';

const SEPARATE_SHIFTS = [MORNING_SHIFT, { start: '14:00', end: '18:00' }];

async function endEmploymentAt(workplace, time) {
  await setTime(workplace, time);
  await workplace.owner.post(`/memberships/${workplace.membership.id}/end`);
}

test('A6: queued checks replace an absence with one flagged record', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await setTime(workplace, '16:00');
  await sendQueuedCheck(workplace, 'in', '09:00');
  await sendQueuedCheck(workplace, 'out', '13:00');
  await assertRecords(workplace, [
    { state: 'left', minutes: 240, offline: true, flags: ['delayedSync'] },
  ]);
});

for (const [arrivalTime, flags] of [
  ['09:10:00', []],
  ['09:10:01', ['delayedSync']],
]) {
  test(`a check captured at 09:00 that arrives at ${arrivalTime} has ${flags.length} flag(s)`, async (t) => {
    const workplace = await startScheduledWorkplace(t);
    await setTime(workplace, arrivalTime);
    assertFields(await sendQueuedCheck(workplace, 'in', '09:00'), { offline: true, flags });
  });
}

test('a capture time in the future becomes the server’s time, flagged', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await sendCheckAt(workplace, 'in', '09:00');
  await setTime(workplace, '11:00');
  assertFields(await sendQueuedCheck(workplace, 'out', '13:00'), {
    checkOut: toIso('11:00'),
    flags: ['delayedSync'],
  });
});

test('a capture over 7 days old is refused', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await setTime(workplace, '09:01', '2027-03-15');
  await assert.rejects(sendQueuedCheck(workplace, 'in', '09:00'), {
    status: 422,
    code: 'attendance.captureTooOld',
  });
});

test('a queued code is judged at capture time, and flagged if it expired since', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await setTime(workplace, '09:00');
  const proof = await getQrProof(workplace);
  await setTime(workplace, '09:03');
  assertFields(await sendQueuedCheck(workplace, 'in', '09:00', { proof }), {
    flags: ['expiredQr'],
  });
});

test('a queued check-out undoes the automatic split of touching shifts', async (t) => {
  const workplace = await startScheduledWorkplace(t, TOUCHING_SHIFTS);
  await sendCheckAt(workplace, 'in', '09:00');
  await setTime(workplace, '22:00');
  await sendQueuedCheck(workplace, 'out', '13:00');
  await assertRecords(workplace, [
    { minutes: 240, flags: ['delayedSync'] },
    { state: 'absent', flags: [] },
  ]);
});

test('checks that arrive after a later shift began leave that shift open', async (t) => {
  const workplace = await startScheduledWorkplace(t, SEPARATE_SHIFTS);
  await sendCheckAt(workplace, 'in', '14:00');
  await sendQueuedCheck(workplace, 'in', '09:00');
  await sendQueuedCheck(workplace, 'out', '13:00');
  await assertRecords(workplace, [{ minutes: 240, flags: ['delayedSync'] }, { state: 'working' }]);
});

test('an earlier queued check-in replaces a later one from another device', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await sendCheckAt(workplace, 'in', '09:30');
  await sendQueuedCheck(workplace, 'in', '09:00');
  await assertRecords(workplace, [
    { state: 'working', checkIn: toIso('09:00'), flags: ['delayedSync'] },
  ]);
});

test('a check-in to a shift that was cancelled after the capture is unscheduled work', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await setTime(workplace, '09:05');
  await workplace.owner.delete(`/shifts/${workplace.shifts[0].id}`);
  assertFields(await sendQueuedCheck(workplace, 'in', '09:00'), {
    shiftId: null,
    flags: ['unscheduled'],
  });
});

test('checks captured before employment ended still sync', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await endEmploymentAt(workplace, '14:00');
  await sendQueuedCheck(workplace, 'in', '09:00');
  assertFields(await sendQueuedCheck(workplace, 'out', '13:00'), { minutes: 240 });
});

test('a check-in after employment ended is refused', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await endEmploymentAt(workplace, '09:05');
  await assert.rejects(sendCheckAt(workplace, 'in', '09:05'), { status: 403 });
});

test('a record that is open when employment ends can still be closed', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await sendCheckAt(workplace, 'in', '09:00');
  await endEmploymentAt(workplace, '10:00');
  assertFields(await sendCheckAt(workplace, 'out', '11:00'), { minutes: 120 });
});

test('a former store stays in the worker’s duty only while a record there is open', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const countDutyStores = async () => (await workplace.worker.get('/me/duty')).stores.length;
  await sendCheckAt(workplace, 'in', '09:00');
  await endEmploymentAt(workplace, '10:00');
  assert.equal(await countDutyStores(), 1);
  await sendCheckAt(workplace, 'out', '11:00');
  assert.equal(await countDutyStores(), 0);
});

test('a check that replaces an absence takes the break that the shift has now', async (t) => {
  const workplace = await startScheduledWorkplace(t, [{ ...MORNING_SHIFT, breakMin: 60 }]);
  await setTime(workplace, '16:00');
  await workplace.owner.patch(`/shifts/${workplace.shifts[0].id}`, { breakMin: 0 });
  await sendQueuedCheck(workplace, 'in', '09:00');
  assertFields(await sendQueuedCheck(workplace, 'out', '13:00'), { breakMin: 0, minutes: 240 });
});
