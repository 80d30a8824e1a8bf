import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getCorrectionDefaults,
  listCorrectionSubjects,
  resolveCorrectionInstants,
  selectInitialSubject,
  UNRECORDED_SUBJECT,
} from '../corrections.js';
import { toInstant } from '../time.js';

const SUNDAY = '2027-03-07';
const MONDAY = '2027-03-08';
const TUESDAY = '2027-03-09';

function listSubjects(start, end, records = []) {
  return listCorrectionSubjects([{ id: 'shift', date: MONDAY, start, end, breakMin: 30 }], records);
}

test('a failed check-in inside a shift’s window selects that shift', () => {
  const checkIn = toInstant(MONDAY, '08:40');
  assert.equal(selectInitialSubject(listSubjects('09:00', '14:00'), { checkIn }).key, 'shift');
});

test('a failed check-in outside every shift selects unscheduled work', () => {
  const checkIn = toInstant(MONDAY, '18:00');
  assert.equal(
    selectInitialSubject(listSubjects('09:00', '14:00'), { checkIn }),
    UNRECORDED_SUBJECT,
  );
});

test('a failed check-out selects the record that it would have closed', () => {
  const record = { id: 'record', shiftId: null, checkIn: `${MONDAY}T18:00+09:00`, checkOut: null };
  const subjects = listSubjects('09:00', '14:00', [record]);
  const checkOut = toInstant(MONDAY, '21:00');
  assert.equal(selectInitialSubject(subjects, { checkOut }).key, 'record');
});

test('a running shift has no default check-out', () => {
  const [subject] = listSubjects('09:00', '14:00');
  assert.deepEqual(getCorrectionDefaults(subject, {}, toInstant(MONDAY, '10:00')), {
    checkIn: '09:00',
    checkOut: '',
    breakMin: 30,
  });
});

for (const [start, end, checkIn, checkInDate, checkOutDate] of [
  ['22:00', '06:00', '21:55', MONDAY, TUESDAY],
  ['22:00', '06:00', '00:30', TUESDAY, TUESDAY],
  ['00:00', '06:00', '23:50', SUNDAY, MONDAY],
]) {
  test(`${checkIn} for Monday’s ${start}–${end} is on ${checkInDate}`, () => {
    const [subject] = listSubjects(start, end);
    assert.deepEqual(resolveCorrectionInstants(subject, { date: MONDAY, checkIn, checkOut: end }), {
      checkIn: toInstant(checkInDate, checkIn),
      checkOut: toInstant(checkOutDate, end),
    });
  });
}

test('an unchanged time keeps the record’s seconds', () => {
  const record = { shiftId: 'shift', checkIn: `${MONDAY}T09:05:30+09:00`, checkOut: null };
  const [subject] = listSubjects('09:00', '14:00', [record]);
  const { checkIn } = resolveCorrectionInstants(subject, { date: MONDAY, checkIn: '09:05' });
  assert.equal(checkIn, Date.parse(record.checkIn));
});

test('an automatic check-out defaults to the scheduled end', () => {
  const record = {
    shiftId: 'shift',
    checkIn: `${MONDAY}T09:00+09:00`,
    checkOut: `${MONDAY}T16:00+09:00`,
    outMethod: null,
  };
  const [subject] = listSubjects('09:00', '14:00', [record]);
  assert.equal(getCorrectionDefaults(subject, {}, toInstant(TUESDAY)).checkOut, '14:00');
});
