import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDuties } from '../duty.js';
import { getShiftSpan } from '../spans.js';
import { toInstant } from '../time.js';

const MONDAY = '2027-03-08';

function createShift(start, end, storeId = 'cafe') {
  return { id: start, storeId, ...getShiftSpan({ date: MONDAY, start, end }) };
}

function createCheck(kind, time) {
  return { storeId: 'cafe', kind, capturedAt: toInstant(MONDAY, time), proof: { method: 'wifi' } };
}

function summarizeDuties(data, time, date = MONDAY) {
  const duties = listDuties({ records: [], unsentChecks: [], ...data }, toInstant(date, time));
  return duties.map((duty) => `${duty.status}:${duty.nextKind}`);
}

const shifts = [createShift('09:00', '13:00')];
const touchingShifts = [...shifts, createShift('13:00', '17:00')];
const checkIn = createCheck('in', '09:00');

test('check-in is offered from 30 minutes before the shift', () => {
  assert.deepEqual(summarizeDuties({ shifts }, '08:29'), ['upcoming:null']);
  assert.deepEqual(summarizeDuties({ shifts }, '08:30'), ['due:in']);
});

test('a missed night shift is listed as absent the next morning', () => {
  const data = { shifts: [createShift('22:00', '06:00')] };
  assert.deepEqual(summarizeDuties(data, '07:00', '2027-03-09'), ['absent:null']);
});

test('an unsent check-in makes check-out the next action', () => {
  assert.deepEqual(summarizeDuties({ shifts, unsentChecks: [checkIn] }, '10:00'), ['working:out']);
});

test('a shift that was left early can be resumed until its end', () => {
  const unsentChecks = [checkIn, createCheck('out', '11:00')];
  assert.deepEqual(summarizeDuties({ shifts, unsentChecks }, '12:00'), ['left:in']);
  assert.deepEqual(summarizeDuties({ shifts, unsentChecks }, '13:00'), ['left:null']);
});

test('touching shifts are one duty while they are worked', () => {
  assert.deepEqual(summarizeDuties({ shifts: touchingShifts, unsentChecks: [checkIn] }, '14:00'), [
    'working:out',
  ]);
});

test('an unsent check-out closes each touching shift that it reached', () => {
  const unsentChecks = [checkIn, createCheck('out', '17:00')];
  assert.deepEqual(summarizeDuties({ shifts: touchingShifts, unsentChecks }, '17:01'), [
    'left:null',
    'left:null',
  ]);
});

test('an open record does not block a check-in at another store', () => {
  const data = {
    shifts: [...shifts, createShift('14:00', '18:00', 'mart')],
    unsentChecks: [checkIn],
  };
  assert.deepEqual(summarizeDuties(data, '13:50'), ['working:out', 'due:in']);
});

test('last night’s running shift is listed after midnight', () => {
  const data = {
    shifts: [createShift('22:00', '06:00')],
    unsentChecks: [createCheck('in', '22:00')],
  };
  assert.deepEqual(summarizeDuties(data, '05:00', '2027-03-09'), ['working:out']);
});

test('a real check-out replaces an automatic one', () => {
  const record = {
    storeId: 'cafe',
    shiftId: '09:00',
    checkIn: checkIn.capturedAt,
    checkOut: toInstant(MONDAY, '15:00'),
    outMethod: null,
  };
  const data = { shifts, records: [record] };
  assert.deepEqual(summarizeDuties(data, '16:00'), ['autoClosed:out']);
  assert.deepEqual(
    summarizeDuties({ ...data, unsentChecks: [createCheck('out', '16:00')] }, '16:00'),
    ['left:null'],
  );
});
