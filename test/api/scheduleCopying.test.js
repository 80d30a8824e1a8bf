import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addColleague,
  addDraftShift,
  addPublishedShift,
  createWorkplace,
  startTestApi,
  startWorkplace,
} from '../support/scenario.js';
import { copyWeek, grantDayOff, NEXT_MONDAY, publishMornings } from '../support/scheduling.js';

/** Of five shifts, Monday's clashes next week, Tuesday's falls on leave and Friday's is a leaver's. */
async function createObstructedWeek(t) {
  const workplace = await startWorkplace(t);
  const leaver = await addColleague(workplace);
  await publishMornings(workplace, 4);
  await addPublishedShift(leaver, { date: '2027-03-12' });
  await addDraftShift(workplace, { date: NEXT_MONDAY, start: '12:00', end: '16:00' });
  await grantDayOff(workplace, '2027-03-16');
  await workplace.owner.post(`/memberships/${leaver.membership.id}/end`, { endDate: '2027-03-14' });
  return workplace;
}

test('S5: copying makes drafts and gives a reason for each skipped shift', async (t) => {
  const { items, skipped } = await copyWeek(await createObstructedWeek(t));
  assert.deepEqual(
    items.map(({ date, status }) => `${date} ${status}`),
    ['2027-03-17 draft', '2027-03-18 draft'],
  );
  assert.deepEqual(
    skipped.map(({ date, reason }) => `${date} ${reason}`),
    ['2027-03-15 overlap', '2027-03-16 leave', '2027-03-19 notEmployed'],
  );
});

test('S5: copying again adds nothing', async (t) => {
  const workplace = await createObstructedWeek(t);
  await copyWeek(workplace);
  assert.deepEqual((await copyWeek(workplace)).items, []);
});

test('copying again does not restore a copy that was moved', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace);
  const [copy] = (await copyWeek(workplace)).items;
  await workplace.owner.patch(`/shifts/${copy.id}`, { date: '2027-03-16' });
  assert.deepEqual((await copyWeek(workplace)).items, []);
});

test('identical open shifts are each copied once', async (t) => {
  const workplace = await startWorkplace(t);
  await addDraftShift(workplace, { workerId: null });
  await addDraftShift(workplace, { workerId: null });
  const results = await Promise.all([copyWeek(workplace), copyWeek(workplace)]);
  assert.equal(results.flatMap((result) => result.items).length, 2);
});

test('the cover for a no-show is not copied', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addPublishedShift(workplace);
  await workplace.api.clock.set('2027-03-08T09:15:00+09:00');
  await workplace.owner.post(`/shifts/${shift.id}/cover`);
  assert.equal((await copyWeek(workplace)).items.length, 1);
});

test('S4: copying into the week of 01-04 takes 12-28 through 01-03', async (t) => {
  const workplace = await createWorkplace(await startTestApi(t, { now: '2027-01-03T10:00+09:00' }));
  for (const date of ['2026-12-27', '2026-12-28', '2027-01-03']) {
    await addDraftShift(workplace, { date });
  }
  const { items } = await copyWeek(workplace, '2027-01-04');
  assert.deepEqual(
    items.map((shift) => shift.date),
    ['2027-01-04', '2027-01-10'],
  );
});

test('repeating a shift skips the days on which it would overlap', async (t) => {
  const workplace = await startWorkplace(t);
  await addDraftShift(workplace, { date: '2027-03-09', start: '12:00', end: '16:00' });
  const { repeats } = await addDraftShift(workplace, { repeatDates: ['2027-03-09', '2027-03-10'] });
  assert.deepEqual(
    repeats.items.map((shift) => shift.date),
    ['2027-03-10'],
  );
  assert.deepEqual(
    repeats.skipped.map((shift) => shift.reason),
    ['overlap'],
  );
});
