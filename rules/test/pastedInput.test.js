import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCoordinates, parseCoordinates } from '../coordinates.js';
import { parseInviteCode } from '../invites.js';

for (const text of [
  '37.5623, 126.9255',
  '126.9255 37.5623',
  '(３７.５６２３，１２６.９２５５)',
  'https://maps.example/@37.5623,126.9255,17z',
]) {
  test(`parseCoordinates reads ${text}`, () => {
    assert.deepEqual(parseCoordinates(text), { lat: 37.5623, lng: 126.9255 });
  });
}

test('parseCoordinates reads degrees, minutes and seconds', () => {
  const point = parseCoordinates(`37°33'44.3"N 126°55'31.8"E`);
  assert.equal(formatCoordinates(point), '37.562306, 126.925500');
});

for (const text of ['37.5623', '연남동 227-15', '126.9, 127.0']) {
  test(`parseCoordinates rejects ${text}`, () => {
    assert.equal(parseCoordinates(text), null);
  });
}

for (const text of [
  '7KQ2M9XA',
  ' 7kq2-m9xa ',
  'Join us: https://example.com/join/7KQ2M9XA (today)',
]) {
  test(`parseInviteCode reads ${text}`, () => {
    assert.equal(parseInviteCode(text), '7KQ2M9XA');
  });
}

test('parseInviteCode rejects an incomplete code', () => {
  assert.equal(parseInviteCode('7KQ2-M9X'), null);
});
