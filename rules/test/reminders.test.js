import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listShiftReminders } from '../reminders.js';
import { toInstant, toKoreanTime } from '../time.js';

const DATE = '2027-03-08';
const MORNING = { id: 'morning', storeId: 'cafe', date: DATE, start: '09:00', end: '13:00' };
const AFTERNOON = { ...MORNING, id: 'afternoon', start: '13:00', end: '17:00' };

function describeReminders({ shifts, morningState, time = '06:00' }) {
  const records = morningState ? [{ shiftId: MORNING.id, state: morningState }] : [];
  return listShiftReminders({ shifts, records }, toInstant(DATE, time)).map(
    ({ kind, at }) => `${kind} ${toKoreanTime(at)}`,
  );
}

for (const [title, input, expected] of [
  [
    'a shift is reminded 30 minutes ahead and at its end',
    { shifts: [MORNING] },
    ['start 08:30', 'end 13:00'],
  ],
  ['a past reminder is left out', { shifts: [MORNING], time: '08:30' }, ['end 13:00']],
  [
    'checking out early cancels the end reminder',
    { shifts: [MORNING], morningState: 'left', time: '12:00' },
    [],
  ],
  [
    'touching shifts are reminded as one',
    { shifts: [MORNING, AFTERNOON] },
    ['start 08:30', 'end 17:00'],
  ],
  [
    'checking out of the first touching shift restores the second one’s start reminder',
    { shifts: [MORNING, AFTERNOON], morningState: 'left', time: '12:00' },
    ['start 12:30', 'end 17:00'],
  ],
  [
    'touching shifts at two stores are reminded separately',
    { shifts: [MORNING, { ...AFTERNOON, storeId: 'bakery' }] },
    ['start 08:30', 'start 12:30', 'end 13:00', 'end 17:00'],
  ],
]) {
  test(title, () => assert.deepEqual(describeReminders(input), expected));
}
