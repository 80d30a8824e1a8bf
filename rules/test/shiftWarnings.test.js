import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listShiftWarnings, suggestBreakMinutes } from '../shiftWarnings.js';
import { addDays } from '../time.js';

const MONDAY = '2027-03-08';
const MINOR = { birthDate: '2010-01-01' };

function listCodes([start, end, breakMin, dayCount = 1], person) {
  const shifts = Array.from({ length: dayCount }, (_, index) => {
    return { id: String(index), date: addDays(MONDAY, index), start, end, breakMin };
  });
  return listShiftWarnings({ shifts, fivePlus: true, ...person }).map((warning) => warning.code);
}

for (const [description, pattern, person, expectedCodes] of [
  ['exactly 4 h without a break', ['09:00', '13:00', 0], {}, []],
  ['over 4 h with a 29 min break', ['09:00', '13:30', 29], {}, ['shortBreak']],
  ['7 h 59 min with a 30 min break', ['09:00', '17:29', 30], {}, []],
  ['8 h with a 30 min break', ['09:00', '17:30', 30], {}, ['shortBreak']],
  ['exactly 52 h', ['08:00', '22:00', 60, 4], {}, []],
  ['54 h at a 5+ store', ['09:00', '19:00', 60, 6], {}, ['weeklyHours']],
  ['54 h at a small store', ['09:00', '19:00', 60, 6], { fivePlus: false }, []],
  ['a minor’s 7 h a day and 35 h a week', ['09:00', '16:30', 30, 5], MINOR, []],
  ['a minor’s 7 h 30 min day', ['09:00', '17:00', 30], MINOR, ['minorDailyHours']],
  ['a minor’s 36 h week', ['09:00', '15:30', 30, 6], MINOR, ['minorWeeklyHours']],
  ['a minor until 22:00', ['18:00', '22:00', 0], MINOR, []],
  ['a minor from 06:00', ['06:00', '10:00', 0], MINOR, []],
  ['a minor until 22:01', ['19:00', '22:01', 0], MINOR, ['minorNight']],
  ['a minor until midnight', ['21:00', '00:00', 0], MINOR, ['minorNight']],
  ['a minor from 05:59', ['05:59', '09:00', 0], MINOR, ['minorNight']],
  ['a night on the 18th birthday', ['20:00', '23:00', 0], { birthDate: '2009-03-08' }, []],
  ['a day of leave', ['09:00', '13:00', 0], { leaveDates: [MONDAY] }, ['onLeave']],
]) {
  test(`${description} gives ${expectedCodes[0] ?? 'no warning'}`, () => {
    assert.deepEqual(listCodes(pattern, person), expectedCodes);
  });
}

test('a minor’s daily limit sums the day’s shifts', () => {
  const shifts = [
    { id: 'morning', date: MONDAY, start: '08:00', end: '12:00', breakMin: 0 },
    { id: 'evening', date: MONDAY, start: '17:00', end: '21:00', breakMin: 0 },
  ];
  const [{ code, shiftIds }] = listShiftWarnings({ shifts, fivePlus: false, ...MINOR });
  assert.deepEqual([code, shiftIds], ['minorDailyHours', ['morning', 'evening']]);
});

for (const [end, expectedBreakMin] of [
  ['13:00', 0],
  ['14:00', 30],
  ['17:00', 30],
  ['17:30', 60],
]) {
  test(`the suggested break for 09:00–${end} is ${expectedBreakMin} min`, () => {
    assert.equal(suggestBreakMinutes({ date: MONDAY, start: '09:00', end }), expectedBreakMin);
  });
}

test('an 8 h shift needs a 30 min break, which leaves under 8 h of work', () => {
  const shifts = [{ id: '1', date: MONDAY, start: '22:00', end: '06:00', breakMin: 0 }];
  assert.equal(listShiftWarnings({ shifts })[0].requiredBreakMin, 30);
});
