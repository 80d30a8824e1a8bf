import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { autoFillWeek, grantLeave, listShifts, saveNeeds } from '../support/coverage.js';
import {
  addColleague,
  addDraftShift,
  addPublishedShift,
  createWorkplace,
  hireWorker,
  MONDAY,
  startWorkplace,
} from '../support/scenario.js';
import { createDayMask, WEEK_START } from '../support/seededWeeks.js';

const MONDAY_AND_TUESDAY = { headcounts: [1, 1, 0, 0, 0, 0, 0] };
const EIGHT_HOURS_DAILY = { end: '18:00', breakMin: 60, headcounts: [1, 1, 1, 1, 1, 1, 1] };

async function createWorkplaceWithNeed(t, need, options) {
  const workplace = await startWorkplace(t, options);
  await saveNeeds(workplace, need);
  return workplace;
}

async function listReasonCodes(workplace) {
  const { openSlots } = await autoFillWeek(workplace);
  return openSlots.flatMap((slot) => slot.reasons.map((reason) => reason.code));
}

function undoAutoFill({ owner, store }) {
  return owner.delete(`/stores/${store.id}/weeks/${WEEK_START}/auto-fill`);
}

function getNeeds({ owner, store }) {
  return owner.get(`/stores/${store.id}/needs`);
}

test('needs are taken from last week until they are saved', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace);
  await addPublishedShift(await addColleague(workplace));
  await addPublishedShift(workplace, { date: '2027-03-14' });
  assert.deepEqual(await getNeeds(workplace), {
    items: [{ start: '09:00', end: '13:00', breakMin: 0, headcounts: [2, 0, 0, 0, 0, 0, 1] }],
    isSaved: false,
    sourceWeekStart: MONDAY,
  });
});

test('cover for a no-show does not double the need', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addPublishedShift(workplace, { start: '07:00', end: '11:00' });
  await workplace.owner.post(`/shifts/${shift.id}/cover`);
  assert.equal((await getNeeds(workplace)).items[0].headcounts[0], 1);
});

test('deleting the saved needs follows last week again', async (t) => {
  const workplace = await createWorkplaceWithNeed(t, { start: '10:00' });
  await addPublishedShift(workplace);
  const { items } = await workplace.owner.delete(`/stores/${workplace.store.id}/needs`);
  assert.equal(items[0].start, '09:00');
});

test('a need without a break gets the legal one', async (t) => {
  const workplace = await createWorkplaceWithNeed(t, { end: '18:00' });
  assert.equal((await getNeeds(workplace)).items[0].breakMin, 60);
});

for (const [title, needs, message] of [
  ['duplicate hours', [{}, { start: '9:00' }], /already in the list/],
  ['equal times', [{ end: '09:00' }], /must differ/],
  ['an unreadable time', [{ end: 'noon' }], /Enter a time/],
  ['six headcounts', [{ headcounts: [1, 1, 1, 1, 1, 1] }], /seven days/],
  ['a break as long as the shift', [{ breakMin: 240 }], /break must be shorter/],
]) {
  test(`needs with ${title} are refused`, async (t) => {
    const workplace = await startWorkplace(t);
    await assert.rejects(saveNeeds(workplace, ...needs), { status: 422, message });
  });
}

test('without preferences auto-fill repeats last week as drafts', async (t) => {
  const workplace = await startWorkplace(t);
  const colleague = await addColleague(workplace, { name: 'Lee Jia' });
  await addPublishedShift(colleague);
  await addPublishedShift(workplace, { date: '2027-03-09' });
  await autoFillWeek(workplace);
  const shifts = await listShifts(workplace);
  assert.deepEqual(
    shifts.map(({ date, workerId, status }) => [date, workerId, status]),
    [
      ['2027-03-15', colleague.worker.id, 'draft'],
      ['2027-03-16', workplace.worker.id, 'draft'],
    ],
  );
});

test('the owner’s own shift stays as it is and meets its need', async (t) => {
  const workplace = await createWorkplaceWithNeed(t);
  const colleague = await addColleague(workplace);
  await colleague.worker.put(`/stores/${workplace.store.id}/target-hours`, { targetHours: 4 });
  await addDraftShift(workplace, { date: WEEK_START });
  const shiftsBefore = await listShifts(workplace);
  await autoFillWeek(workplace);
  assert.deepEqual(await listShifts(workplace), shiftsBefore);
});

test('a shift that stays open says whom each rule excluded', async (t) => {
  const workplace = await createWorkplaceWithNeed(t);
  await workplace.worker.put('/me/availability', { hourMask: createDayMask([5, 6]) });
  await grantLeave(await addColleague(workplace, { name: 'Lee Jia' }), WEEK_START);
  await addColleague(workplace, { name: 'Park Sora' }, { startDate: '2027-03-16' });
  const { openSlots } = await autoFillWeek(workplace);
  assert.deepEqual(openSlots[0].reasons, [
    { code: 'unavailable', count: 1, names: ['Kim Minsu'] },
    { code: 'leave', count: 1, names: ['Lee Jia'] },
    { code: 'notEmployed', count: 1, names: ['Park Sora'] },
  ]);
});

test('rest counts from Sunday night at another owner’s store', async (t) => {
  const workplace = await createWorkplaceWithNeed(t);
  const secondJob = { ...(await createWorkplace(workplace.api)), worker: workplace.worker };
  await hireWorker(secondJob);
  await addDraftShift(secondJob, { date: '2027-03-14', start: '19:00', end: '23:00' });
  assert.deepEqual(await listReasonCodes(workplace), ['rest']);
});

test('nobody gets over 52 hours at a 5+ store', async (t) => {
  const workplace = await createWorkplaceWithNeed(t, EIGHT_HOURS_DAILY);
  assert.deepEqual(await listReasonCodes(workplace), ['weekLimit']);
});

test('a smaller store has no weekly limit for adults', async (t) => {
  const workplace = await createWorkplaceWithNeed(t, EIGHT_HOURS_DAILY, {
    store: { fivePlus: false },
  });
  assert.deepEqual(await listReasonCodes(workplace), []);
});

test('a minor gets no night hours', async (t) => {
  const workplace = await createWorkplaceWithNeed(
    t,
    { start: '19:00', end: '23:00' },
    { worker: { birthDate: '2010-06-01' } },
  );
  assert.deepEqual(await listReasonCodes(workplace), ['nightLimit']);
});

test('shifts that have begun are not planned', async (t) => {
  const workplace = await createWorkplaceWithNeed(t, { ...MONDAY_AND_TUESDAY, start: '07:00' });
  await autoFillWeek(workplace, MONDAY);
  const dates = (await listShifts(workplace, MONDAY)).map((shift) => shift.date);
  assert.deepEqual(dates, ['2027-03-09']);
});

test('two simultaneous runs leave one proposal', async (t) => {
  const workplace = await createWorkplaceWithNeed(t);
  await Promise.all([autoFillWeek(workplace), autoFillWeek(workplace)]);
  assert.equal((await listShifts(workplace)).length, 1);
});

test('a second run fills what the first left open', async (t) => {
  const workplace = await createWorkplaceWithNeed(t, { headcounts: [2, 0, 0, 0, 0, 0, 0] });
  await autoFillWeek(workplace);
  await addColleague(workplace);
  const { assignedCount, openCount } = await autoFillWeek(workplace);
  assert.deepEqual([assignedCount, openCount], [2, 0]);
});

test('undo removes the proposal except for a draft that the owner edited', async (t) => {
  const workplace = await createWorkplaceWithNeed(t, MONDAY_AND_TUESDAY);
  await autoFillWeek(workplace);
  const [edited] = await listShifts(workplace);
  await workplace.owner.patch(`/shifts/${edited.id}`, { end: '12:00' });
  await undoAutoFill(workplace);
  const remainingIds = (await listShifts(workplace)).map((shift) => shift.id);
  assert.deepEqual(remainingIds, [edited.id]);
});

test('undo leaves published shifts alone', async (t) => {
  const workplace = await createWorkplaceWithNeed(t);
  await autoFillWeek(workplace);
  await workplace.owner.post(`/stores/${workplace.store.id}/weeks/${WEEK_START}/publish`);
  await undoAutoFill(workplace);
  assert.equal((await listShifts(workplace)).length, 1);
});

test('a plan is discarded if the week changes during the solve', async (t) => {
  const workplace = await createWorkplaceWithNeed(t);
  const refusal = assert.rejects(autoFillWeek(workplace), { code: 'coverage.weekChanged' });
  await once(process, 'worker');
  await workplace.worker.put('/me/availability', { hourMask: createDayMask([]) });
  await refusal;
});

test('auto-fill without needs says what is missing', async (t) => {
  const workplace = await startWorkplace(t);
  await assert.rejects(autoFillWeek(workplace), { status: 422, code: 'coverage.noNeeds' });
});

test('only the owner can auto-fill', async (t) => {
  const { store, worker } = await createWorkplaceWithNeed(t);
  await assert.rejects(autoFillWeek({ owner: worker, store }), { status: 403 });
});
