import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toRecordRequest } from '../inputs/attendance.js';

const date = '2027-03-08';
const RECORD = { checkIn: '2027-03-08T00:05:30.000Z', checkOut: '2027-03-08T04:00:10.000Z' };

test('unchanged times are omitted, so their seconds survive an edit', () => {
  const request = toRecordRequest({ date, checkIn: '09:05', checkOut: '13:00' }, RECORD);
  assert.deepEqual(request, { checkIn: undefined, checkOut: undefined });
});

test('a check-out before the check-in is on the next day', () => {
  const request = toRecordRequest({ date, checkIn: '22:00', checkOut: '06:00' });
  assert.equal(request.checkOut, '2027-03-08T21:00:00.000Z');
});

test('another date moves both times', () => {
  const request = toRecordRequest(
    { date: '2027-03-07', checkIn: '09:05', checkOut: '13:00' },
    RECORD,
  );
  assert.deepEqual(request, {
    checkIn: '2027-03-07T00:05:00.000Z',
    checkOut: '2027-03-07T04:00:00.000Z',
  });
});
