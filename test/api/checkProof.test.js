import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EARTH_RADIUS_M, toRadians } from '@dangbeon/rules/geo.js';
import {
  assertFields,
  getQrProof,
  MORNING_SHIFT,
  sendCheckAt,
  setTime,
  startScheduledWorkplace,
} from '../support/attendance.js';
import { createStore, GPS_PROOF, sendCheck } from '../support/scenario.js';

const PLACEHOLDER_BSSID = '02:00:00:00:00:00';

async function startAtShiftStart(t, store) {
  const workplace = await startScheduledWorkplace(t, [MORNING_SHIFT], { store });
  await setTime(workplace, '09:00');
  return workplace;
}

function createGpsProof(distanceM, fields) {
  return {
    ...GPS_PROOF,
    lat: GPS_PROOF.lat + distanceM / EARTH_RADIUS_M / toRadians(1),
    ...fields,
  };
}

function assertRefused(workplace, proof, expected) {
  return assert.rejects(sendCheck(workplace, 'in', { proof }), { status: 422, ...expected });
}

test('a fix outside the radius is refused with its distance', async (t) => {
  await assertRefused(await startAtShiftStart(t), createGpsProof(300), {
    message: 'Too far (300 m)',
  });
});

test('a fix with an accuracy worse than 100 m is refused, even at the pin', async (t) => {
  await assertRefused(await startAtShiftStart(t), createGpsProof(0, { accuracyM: 101 }), {
    message: /^Too far \(0 m\).*accuracy is 101 m/,
  });
});

test('an accepted fix leaves its distance and accuracy, and no coordinates', async (t) => {
  const workplace = await startAtShiftStart(t);
  const record = await sendCheck(workplace, 'in', {
    proof: createGpsProof(99, { accuracyM: 100 }),
  });
  const { checks } = await workplace.owner.get(`/attendance/${record.id}`);
  assertFields(checks[0], { distanceM: 99, accuracyM: 100, lat: undefined, lng: undefined });
});

test('a mocked fix is accepted and flagged', async (t) => {
  const proof = createGpsProof(0, { mocked: true });
  assertFields(await sendCheck(await startAtShiftStart(t), 'in', { proof }), {
    flags: ['mockedLocation'],
  });
});

test('a refused id can be tried again with another proof', async (t) => {
  const workplace = await startAtShiftStart(t);
  await assert.rejects(sendCheck(workplace, 'in', { id: 'tap', proof: createGpsProof(300) }));
  const proof = await getQrProof(workplace);
  assertFields(await sendCheck(workplace, 'in', { id: 'tap', proof }), { inMethod: 'qr' });
});

test('A9: a BSSID matches in any case and without leading zeros', async (t) => {
  const workplace = await startAtShiftStart(t, { wifiBssids: ['1E:2F:3A:04:0B:C0'] });
  const proof = { method: 'wifi', bssid: '1e:2f:3a:4:b:c0' };
  assertFields(await sendCheck(workplace, 'in', { proof }), { inMethod: 'wifi' });
});

test('another network is refused', async (t) => {
  const proof = { method: 'wifi', bssid: '1e:2f:3a:04:0b:c1' };
  await assertRefused(await startAtShiftStart(t), proof, { code: 'attendance.wifiMismatch' });
});

test('A10: the placeholder BSSID from a phone means that it cannot read Wi-Fi', async (t) => {
  const proof = { method: 'wifi', bssid: PLACEHOLDER_BSSID };
  await assertRefused(await startAtShiftStart(t), proof, { message: /cannot read Wi-Fi/ });
});

test('A11: a check without proof is refused', async (t) => {
  await assertRefused(await startAtShiftStart(t), undefined, { message: /needs proof/ });
});

test('A11: a method that the store has off is refused', async (t) => {
  const workplace = await startAtShiftStart(t, { methods: ['qr'] });
  await assertRefused(workplace, GPS_PROOF, { code: 'attendance.methodDisabled' });
});

test('A11: the code of another store is refused', async (t) => {
  const workplace = await startAtShiftStart(t);
  const proof = await getQrProof({ ...workplace, store: await createStore(workplace.owner) });
  await assertRefused(workplace, proof, { code: 'attendance.qrOtherStore' });
});

test('a code with another store’s signature is refused', async (t) => {
  const workplace = await startAtShiftStart(t);
  const otherStore = await createStore(workplace.owner);
  const { code } = await getQrProof({ ...workplace, store: otherStore });
  const proof = { method: 'qr', code: code.replace(otherStore.id, workplace.store.id) };
  await assertRefused(workplace, proof, { code: 'attendance.qrInvalid' });
});

test('the code of the previous slot is accepted', async (t) => {
  const workplace = await startAtShiftStart(t);
  const proof = await getQrProof(workplace);
  assertFields(await sendCheckAt(workplace, 'in', '09:01:59', { proof }), { flags: [] });
});

test('a code that is two slots old is refused', async (t) => {
  const workplace = await startAtShiftStart(t);
  const proof = await getQrProof(workplace);
  await setTime(workplace, '09:02');
  await assertRefused(workplace, proof, { code: 'attendance.qrExpired' });
});

test('a prefetched code is refused before its slot', async (t) => {
  const workplace = await startAtShiftStart(t);
  const { items } = await workplace.owner.get(`/stores/${workplace.store.id}/qr`);
  await assertRefused(
    workplace,
    { method: 'qr', code: items[1].code },
    { code: 'attendance.qrNotYetValid' },
  );
});

test('a check-out needs valid proof too', async (t) => {
  const workplace = await startAtShiftStart(t);
  await sendCheck(workplace, 'in');
  await assert.rejects(sendCheck(workplace, 'out', { proof: createGpsProof(300) }), {
    code: 'attendance.tooFar',
  });
});
