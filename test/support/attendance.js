/** Attendance helpers on top of `scenario.js`. A `time` is `HH:mm` or `HH:mm:ss`, Korean. */
import assert from 'node:assert/strict';
import { addPublishedShift, MONDAY, sendCheck, startWorkplace } from './scenario.js';

export const TUESDAY = '2027-03-09';
export const MORNING_SHIFT = { start: '09:00', end: '13:00' };
export const TOUCHING_SHIFTS = [MORNING_SHIFT, { start: '13:00', end: '17:00' }];

/** Returns the instant in the form that the API gives. */
export function toIso(time, date = MONDAY) {
  return new Date(`${date}T${time}+09:00`).toISOString();
}

/** Starts an API and returns a workplace whose worker has the published `shifts`. */
export async function startScheduledWorkplace(t, shiftInputs = [MORNING_SHIFT], options) {
  const workplace = await startWorkplace(t, options);
  const shifts = [];
  for (const input of shiftInputs) shifts.push(await addPublishedShift(workplace, input));
  return { ...workplace, shifts };
}

export function setTime({ api }, time, date) {
  return api.clock.set(toIso(time, date));
}

/** Moves the clock to `time` and sends a live check. */
export async function sendCheckAt(workplace, kind, time, { date, ...fields } = {}) {
  await setTime(workplace, time, date);
  return sendCheck(workplace, kind, fields);
}

/** Sends live checks at `times`, alternating in and out. Returns the last response. */
export async function sendAlternatingChecks(workplace, times) {
  let record;
  for (const [index, time] of times.entries()) {
    record = await sendCheckAt(workplace, index % 2 === 0 ? 'in' : 'out', time);
  }
  return record;
}

/** Sends a check captured at `time`, without moving the clock. */
export function sendQueuedCheck(workplace, kind, time, fields) {
  return sendCheck(workplace, kind, { capturedAt: toIso(time), ...fields });
}

export async function listRecords({ owner, store }, date = MONDAY) {
  return (await owner.get(`/stores/${store.id}/attendance`, { date })).items;
}

export function getBoard({ owner, store }) {
  return owner.get(`/stores/${store.id}/board`);
}

export async function getQrProof({ owner, store }) {
  const { items } = await owner.get(`/stores/${store.id}/qr`);
  return { method: 'qr', code: items[0].code };
}

export function pickFields(object, keys) {
  return Object.fromEntries(keys.map((key) => [key, object[key]]));
}

/** Compares only the fields that `expected` has. */
export function assertFields(actual, expected) {
  assert.deepEqual(pickFields(actual, Object.keys(expected)), expected);
}

/** Asserts the number of Monday's records, and the given fields of each. */
export async function assertRecords(workplace, expectedRecords) {
  const records = await listRecords(workplace);
  assert.equal(records.length, expectedRecords.length, 'record count');
  expectedRecords.forEach((expected, index) => assertFields(records[index], expected));
}
