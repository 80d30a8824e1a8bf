import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertFields,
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
import { addColleague } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';

const ZERO_COUNTS = { onDuty: 0, late: 0, absent: 0 };
const NIGHT_SHIFT = { start: '22:00', end: '06:00' };
const SPLIT_SHIFTS = [MORNING_SHIFT, { start: '18:00', end: '22:00' }];

const BOARD_CASES = [
  { title: 'no shift today is off', shifts: [], at: ['09:00'], status: 'off' },
  { title: 'within the grace period is Not yet', at: ['09:05'], status: 'notYet' },
  { title: 'a no-show is Not yet and overdue', at: ['09:06'], status: 'notYet', overdue: true },
  {
    title: 'no check-in by the end is Absent',
    at: ['13:00'],
    status: 'absent',
    counts: { absent: 1 },
  },
  {
    title: 'an on-time check-in is Working',
    checks: ['09:00'],
    at: ['10:00'],
    status: 'working',
    counts: { onDuty: 1 },
  },
  {
    title: 'late staff count as on duty too',
    checks: ['09:20'],
    at: ['10:00'],
    status: 'late',
    counts: { onDuty: 1, late: 1 },
  },
  {
    title: 'late staff stay in the late count after leaving',
    checks: ['09:20', '13:00'],
    at: ['23:59'],
    status: 'left',
    counts: { late: 1 },
  },
  {
    title: 'the counts reset at Korean midnight',
    checks: ['09:20', '13:00'],
    at: ['00:00', TUESDAY],
    status: 'off',
  },
  {
    title: 'last night’s running shift is on duty',
    shifts: [NIGHT_SHIFT],
    checks: ['22:00'],
    at: ['03:00', TUESDAY],
    status: 'working',
    counts: { onDuty: 1 },
  },
  {
    title: 'last night’s no-show is overdue until the shift ends',
    shifts: [NIGHT_SHIFT],
    at: ['03:00', TUESDAY],
    status: 'notYet',
    overdue: true,
  },
  {
    title: 'a touching shift on one check-in is neither overdue nor Absent',
    shifts: TOUCHING_SHIFTS,
    checks: ['09:00'],
    at: ['17:30'],
    status: 'working',
    counts: { onDuty: 1 },
  },
  {
    title: 'between two shifts is Left',
    shifts: SPLIT_SHIFTS,
    checks: ['09:00', '13:00'],
    at: ['17:29'],
    status: 'left',
  },
  {
    title: 'a second shift is Not yet once its window opens',
    shifts: SPLIT_SHIFTS,
    checks: ['09:00', '13:00'],
    at: ['17:30'],
    status: 'notYet',
  },
  {
    title: 'an early check-in for tomorrow’s shift is on duty',
    shifts: [{ date: TUESDAY, start: '00:00', end: '06:00' }],
    checks: ['23:45'],
    at: ['23:50'],
    status: 'working',
    counts: { onDuty: 1 },
  },
];

for (const { title, shifts, checks = [], at, status, overdue = false, counts } of BOARD_CASES) {
  test(`board: ${title}`, async (t) => {
    const workplace = await startScheduledWorkplace(t, shifts);
    await sendAlternatingChecks(workplace, checks);
    await setTime(workplace, ...at);
    const board = await getBoard(workplace);
    assertFields(board.items[0], { status, overdue });
    assert.deepEqual(board.counts, { ...ZERO_COUNTS, ...counts });
  });
}

test('the board reports last night’s absence after the shift has ended', async (t) => {
  const workplace = await startScheduledWorkplace(t, [NIGHT_SHIFT]);
  await setTime(workplace, '07:00', TUESDAY);
  const { items } = await getBoard(workplace);
  assert.deepEqual(items[0].lastNight, { status: 'absent', checkOut: null });
});

test('the board names the next instant at which time alone changes it', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  await setTime(workplace, '09:00');
  assert.equal((await getBoard(workplace)).changesAt, toIso('09:05:01'));
});

test('former staff stay on the board only if they worked today', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const colleague = await addColleague(workplace);
  await sendCheckAt(workplace, 'in', '09:00');
  for (const { owner, membership } of [workplace, colleague])
    await owner.post(`/memberships/${membership.id}/end`);
  const { items } = await getBoard(workplace);
  assert.deepEqual(
    items.map((item) => item.workerId),
    [workplace.worker.id],
  );
});

test('staff cannot read the board', async (t) => {
  const { store, worker } = await startScheduledWorkplace(t);
  await assert.rejects(worker.get(`/stores/${store.id}/board`), { status: 403 });
});

test('a check reaches the owner’s socket with its state and times', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const connection = await openSocket(workplace.api, workplace.owner);
  await sendCheckAt(workplace, 'in', '09:00');
  assertFields((await connection.waitForFrame('attendance.changed')).data, {
    storeId: workplace.store.id,
    membershipId: workplace.membership.id,
    state: 'working',
    checkIn: toIso('09:00'),
    checkOut: null,
  });
});

test('a check does not reach a colleague’s socket', async (t) => {
  const workplace = await startScheduledWorkplace(t);
  const connection = await openSocket(workplace.api, (await addColleague(workplace)).worker);
  await sendCheckAt(workplace, 'in', '09:00');
  assert.deepEqual(await connection.listReceivedTypes(), []);
});
