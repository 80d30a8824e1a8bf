import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countSpanMinutes, getShiftSpan } from '../spans.js';
import { addMonths, getAgeInYears, getWeekStart, toInstant, toKoreanDate } from '../time.js';

test('the Korean date changes at 15:00 UTC', () => {
  assert.equal(toKoreanDate(Date.parse('2027-03-07T14:59:59Z')), '2027-03-07');
  assert.equal(toKoreanDate(Date.parse('2027-03-07T15:00:00Z')), '2027-03-08');
});

test('a Sunday belongs to the week of the previous Monday', () => {
  assert.equal(getWeekStart('2027-01-03'), '2026-12-28');
});

test('addMonths clamps to the end of a shorter month', () => {
  assert.equal(addMonths('2027-05-31', -3), '2027-02-28');
});

test('age increases on the birthday', () => {
  assert.equal(getAgeInYears('2009-03-08', '2027-03-07'), 17);
  assert.equal(getAgeInYears('2009-03-08', '2027-03-08'), 18);
});

test('a shift whose end precedes its start ends on the next day', () => {
  const span = getShiftSpan({ date: '2027-03-08', start: '19:00', end: '09:00' });
  assert.equal(span.endAt, toInstant('2027-03-09', '09:00'));
});

test('span minutes drop the seconds of both instants', () => {
  const startAt = toInstant('2027-03-08', '09:00:59');
  assert.equal(countSpanMinutes({ startAt, endAt: toInstant('2027-03-08', '09:10:01') }), 10);
});
