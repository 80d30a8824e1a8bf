import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCandidate,
  createDailyNeed,
  createDayMask,
  MINOR_LIMITS,
  WEEK_START,
} from '../../test/support/seededWeeks.js';
import { copyDayHours, isAvailableFor, listAvailableRanges, setHours } from '../availability.js';
import { augmentPlan } from '../coverage/augmentPlan.js';
import { getClaimableHours } from '../coverage/claims.js';
import { listWeekSlots, subtractPlannedShifts } from '../coverage/needs.js';
import { addCandidateShifts, findAutoFillObstacle } from '../coverage/obstacles.js';
import { isPlanValid } from '../coverage/plans.js';
import { getShiftSpan } from '../spans.js';
import { addDays, toInstant } from '../time.js';

const MONDAY_9_TO_13 = setHours(
  createDayMask([]),
  { weekdayIndex: 0, fromHour: 9, toHour: 13 },
  true,
);

function createShift(dayOffset, start, end, breakMin = 0) {
  const shift = { date: addDays(WEEK_START, dayOffset), start, end, breakMin };
  return { ...shift, ...getShiftSpan(shift) };
}

for (const [title, hourMask, shift, expected] of [
  ['an unset mask allows any shift', null, createShift(0, '22:00', '06:00'), true],
  ['a shift may fill the marked hours', MONDAY_9_TO_13, createShift(0, '09:00', '13:00'), true],
  ['a shift may not end a minute later', MONDAY_9_TO_13, createShift(0, '09:00', '13:01'), false],
  [
    'a shift may not start a minute earlier',
    MONDAY_9_TO_13,
    createShift(0, '08:59', '13:00'),
    false,
  ],
  [
    'a shift until midnight needs only its day',
    createDayMask([0]),
    createShift(0, '18:00', '00:00'),
    true,
  ],
  [
    'an overnight shift needs the next day',
    createDayMask([0]),
    createShift(0, '22:00', '06:00'),
    false,
  ],
  [
    'Sunday night continues on Monday',
    createDayMask([6, 0]),
    createShift(6, '22:00', '06:00'),
    true,
  ],
]) {
  test(`availability: ${title}`, () => assert.equal(isAvailableFor(hourMask, shift), expected));
}

test('copying a day gives its hours to the chosen weekdays', () => {
  const hourMask = copyDayHours(MONDAY_9_TO_13, 0, [4]);
  assert.deepEqual(listAvailableRanges(hourMask, 4), [{ start: '09:00', end: '13:00' }]);
});

for (const [title, planned, shift, expected] of [
  [
    'exactly 11 hours of rest is enough',
    createShift(0, '14:00', '22:00'),
    createShift(1, '09:00', '13:00'),
    null,
  ],
  [
    'a minute less rest is refused',
    createShift(0, '14:00', '22:01'),
    createShift(1, '09:00', '13:00'),
    'rest',
  ],
  [
    'rest before a later shift counts too',
    createShift(1, '06:00', '10:00'),
    createShift(0, '14:00', '22:00'),
    'rest',
  ],
  [
    'a split shift is one working day',
    createShift(0, '09:00', '13:00'),
    createShift(0, '18:00', '23:00'),
    null,
  ],
  [
    'a morning and that night are two working days',
    createShift(0, '06:00', '14:00'),
    createShift(0, '22:00', '06:00'),
    'rest',
  ],
  [
    'an overlap is refused',
    createShift(0, '22:00', '06:00'),
    createShift(1, '05:00', '09:00'),
    'overlap',
  ],
]) {
  test(`auto-fill: ${title}`, () => {
    const candidate = addCandidateShifts(createCandidate(), [planned]);
    assert.equal(findAutoFillObstacle(candidate, shift), expected);
  });
}

test('a minor’s daily limit counts all shifts of the day', () => {
  const minor = createCandidate({ limits: MINOR_LIMITS });
  const candidate = addCandidateShifts(minor, [createShift(0, '09:00', '13:00')]);
  assert.equal(findAutoFillObstacle(candidate, createShift(0, '14:00', '18:00')), 'dayLimit');
});

for (const [title, plan] of [
  ['overfills a slot', [[0], [0]]],
  ['gives one person overlapping slots', [[0, 1], []]],
]) {
  test(`a plan that ${title} is invalid`, () => {
    const needs = [
      createDailyNeed('09:00', '13:00', 0, 1),
      createDailyNeed('12:00', '16:00', 0, 1),
    ];
    const problem = {
      slots: listWeekSlots(needs, WEEK_START),
      candidates: [createCandidate(), createCandidate()],
    };
    assert.equal(isPlanValid(problem, plan), false);
  });
}

for (const [title, shift, expectedStarts] of [
  ['fills only the slot that it fits best', createShift(0, '10:00', '13:00'), ['09:00', '13:00']],
  ['fills a slot that it mostly covers', createShift(0, '14:00', '18:00'), ['09:00', '10:00']],
  ['fills consecutive slots', createShift(0, '09:00', '18:00'), ['10:00']],
  [
    'fills no slot that it barely touches',
    createShift(0, '17:00', '22:00'),
    ['09:00', '10:00', '13:00'],
  ],
]) {
  test(`a planned shift ${title}`, () => {
    const slots = [
      createShift(0, '09:00', '13:00'),
      createShift(0, '10:00', '13:00'),
      createShift(0, '13:00', '18:00'),
    ].map((slot) => ({ ...slot, headcount: 1 }));
    const remainingStarts = subtractPlannedShifts(slots, [shift]).map((slot) => slot.start);
    assert.deepEqual(remainingStarts, expectedStarts);
  });
}

test('augmenting moves a shift to a colleague to fill a vacancy', () => {
  const slots = [createShift(0, '15:00', '23:00'), createShift(1, '06:00', '12:00')].map(
    (slot) => ({ ...slot, headcount: 1 }),
  );
  const candidates = [createCandidate(), createCandidate({ hourMask: createDayMask([0]) })];
  assert.deepEqual(augmentPlan({ slots, candidates }, [[0], []]), [[1], [0]]);
});

test('a claim late in an overnight shift takes the next date and a shorter break', () => {
  const now = toInstant('2027-03-16', '03:02');
  assert.deepEqual(getClaimableHours(createShift(0, '22:00', '06:00', 60), now), {
    date: '2027-03-16',
    start: '03:30',
    end: '06:00',
    breakMin: 0,
  });
});
