import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@dangbeon/rules/time.js';
import {
  assertRecords,
  listRecords,
  MORNING_SHIFT,
  sendCheckAt,
  setTime,
  startScheduledWorkplace,
  toIso,
  TOUCHING_SHIFTS,
} from '../support/attendance.js';
import {
  addColleague,
  addDraftShift,
  addPublishedShift,
  listPushes,
  MONDAY,
} from '../support/scenario.js';

function countPushes(api, user, title) {
  return listPushes(api, user).filter((push) => push.title === title).length;
}

test('A5: a record closes two hours after its shift, even if the job runs later', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await sendCheckAt(workplace, 'in', '09:00');
  await setTime(workplace, '14:00');
  await setTime(workplace, '20:00');
  await assertRecords(workplace, [
    { checkOut: toIso('15:00'), flags: ['autoCheckOut'], edited: false },
  ]);
});

test('A13: a check-out two days later is refused and changes nothing', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await sendCheckAt(workplace, 'in', '09:00');
  await assert.rejects(sendCheckAt(workplace, 'out', '09:00', { date: addDays(MONDAY, 2) }), {
    status: 422,
  });
  await assertRecords(workplace, [{ checkOut: toIso('15:00') }]);
});

test('a check-out later than the automatic one replaces it and stays flagged', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await sendCheckAt(workplace, 'in', '09:00');
  await sendCheckAt(workplace, 'out', '16:00');
  await assertRecords(workplace, [{ checkOut: toIso('16:00'), flags: ['lateCheckOut'] }]);
});

test('an automatic check-out asks the owner for a review once', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await sendCheckAt(workplace, 'in', '09:00');
  await setTime(workplace, '15:00');
  await setTime(workplace, '15:01');
  assert.equal(countPushes(workplace.api, workplace.owner, 'A record needs your review'), 1);
});

test('an automatic check-out resets the edited mark of an open record', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const { id } = await sendCheckAt(workplace, 'in', '09:20');
  await workplace.owner.patch(`/attendance/${id}`, { checkIn: toIso('09:00'), reason: 'Was here' });
  await setTime(workplace, '15:00');
  await assertRecords(workplace, [{ edited: false, flags: ['autoCheckOut'] }]);
});

test('a touching shift is not absent while the earlier check-in is open', async (t) => {
  const workplace = await startScheduledWorkplace(t, TOUCHING_SHIFTS);
  await sendCheckAt(workplace, 'in', '09:00');
  await setTime(workplace, '18:59');
  await assertRecords(workplace, [{ state: 'working' }]);
});

test('touching shifts close two hours after the last one', async (t) => {
  const workplace = await startScheduledWorkplace(t, TOUCHING_SHIFTS);
  await sendCheckAt(workplace, 'in', '09:00');
  await setTime(workplace, '22:00');
  await assertRecords(workplace, [
    { checkOut: toIso('13:00') },
    { checkIn: toIso('13:00'), checkOut: toIso('19:00'), flags: ['autoCheckOut'] },
  ]);
});

test('a touching shift that the worker never reached is absent', async (t) => {
  const workplace = await startScheduledWorkplace(t, TOUCHING_SHIFTS);
  await sendCheckAt(workplace, 'in', '09:00');
  await sendCheckAt(workplace, 'out', '13:00:40');
  await setTime(workplace, '17:00');
  await assertRecords(workplace, [{ minutes: 240 }, { state: 'absent' }]);
});

test('unscheduled work closes after 12 hours', async (t) => {
  const workplace = await startScheduledWorkplace(t, []);
  await sendCheckAt(workplace, 'in', '09:00', { unscheduled: true });
  await setTime(workplace, '23:00');
  await assertRecords(workplace, [
    { checkOut: toIso('21:00'), flags: ['unscheduled', 'autoCheckOut'] },
  ]);
});

test('a shift without a check-in is absent from its end', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await setTime(workplace, '12:59:59');
  await assertRecords(workplace, []);
  await setTime(workplace, '13:00');
  await assertRecords(workplace, [{ state: 'absent', minutes: 0 }]);
});

test('drafts and open shifts are never absent', async (t) => {
  const workplace = await startScheduledWorkplace(t, [{ workerId: null }]);
  await addDraftShift(workplace);
  await setTime(workplace, '14:00');
  await assertRecords(workplace, []);
});

test('a shift published weeks after its date is still marked absent', async (t) => {
  const workplace = await startScheduledWorkplace(t, []);
  await setTime(workplace, '09:00');
  await addPublishedShift(workplace, { date: '2027-02-01' });
  await setTime(workplace, '09:01');
  assert.equal((await listRecords(workplace, '2027-02-01'))[0].state, 'absent');
});

test('the owner is told of a no-show once, after 10 minutes', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const counts = [];
  for (const time of ['09:09:59', '09:10', '09:30', '14:00']) {
    await setTime(workplace, time);
    counts.push(countPushes(workplace.api, workplace.owner, 'No check-in yet'));
  }
  assert.deepEqual(counts, [0, 1, 1, 1]);
});

const SHIFT_CHANGES = {
  cancelled: ({ owner }, path) => owner.delete(path),
  moved: ({ owner }, path) => owner.patch(path, { start: '18:00', end: '22:00' }),
  async reassigned(workplace, path) {
    const { worker } = await addColleague(workplace);
    await workplace.owner.patch(path, { workerId: worker.id });
  },
};

for (const [change, changeShift] of Object.entries(SHIFT_CHANGES)) {
  test(`an absence disappears when its shift is ${change}`, async (t) => {
    const workplace = await startScheduledWorkplace(t, [MORNING_SHIFT]);
    await setTime(workplace, '14:00');
    await changeShift(workplace, `/shifts/${workplace.shifts[0].id}`);
    await assertRecords(workplace, []);
  });
}
