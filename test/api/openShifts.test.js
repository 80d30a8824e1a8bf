import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addOpenShift, grantLeave, listShifts } from '../support/coverage.js';
import {
  addColleague,
  addDraftShift,
  addPublishedShift,
  createWorker,
  listPushes,
  MONDAY,
  sendCheck,
  startWorkplace,
} from '../support/scenario.js';
import { createDayMask } from '../support/seededWeeks.js';

const MINOR = { birthDate: '2010-06-01' };

function claimShift({ worker }, shift) {
  return worker.post(`/shifts/${shift.id}/claim`);
}

function countOffers({ api, worker }) {
  return listPushes(api, worker).filter((push) => push.title === 'Open shift').length;
}

/** The worker has missed the first 12 minutes of Monday 09:00–13:00, and a colleague is free. */
async function createNoShow(t) {
  const workplace = await startWorkplace(t);
  const colleague = await addColleague(workplace, { name: 'Lee Jia' });
  const shift = await addPublishedShift(workplace);
  await workplace.api.clock.set('2027-03-08T09:12:00+09:00');
  return { ...workplace, colleague, coverPath: `/shifts/${shift.id}/cover` };
}

test('twenty simultaneous claims leave exactly one holder', async (t) => {
  const workplace = await startWorkplace(t);
  const staff = await Promise.all(Array.from({ length: 20 }, () => addColleague(workplace)));
  const shift = await addOpenShift(workplace);
  const results = await Promise.allSettled(staff.map((member) => claimShift(member, shift)));
  const winners = staff.filter((_, index) => results[index].status === 'fulfilled');
  const refusals = results.filter(({ reason }) => reason?.code === 'coverage.alreadyClaimed');
  assert.deepEqual([winners.length, refusals.length], [1, 19]);
  const holderIds = (await listShifts(workplace, MONDAY)).map(({ workerId }) => workerId);
  assert.deepEqual(holderIds, [winners[0].worker.id]);
});

test('publishing an open shift notifies only the staff who are free', async (t) => {
  const free = await startWorkplace(t);
  const unavailable = await addColleague(free);
  const occupied = await addColleague(free);
  const onLeave = await addColleague(free);
  const minor = await addColleague(free, MINOR);
  await unavailable.worker.put('/me/availability', { hourMask: createDayMask([5, 6]) });
  await addPublishedShift(occupied, { start: '17:00', end: '21:00' });
  await grantLeave(onLeave, MONDAY);
  await addOpenShift(free, { start: '19:00', end: '23:00' });
  assert.deepEqual([free, unavailable, occupied, onLeave, minor].map(countOffers), [1, 0, 0, 0, 0]);
});

test('a repeated claim tells the owner once', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addOpenShift(workplace);
  await claimShift(workplace, shift);
  await claimShift(workplace, shift);
  const pushes = listPushes(workplace.api, workplace.owner).filter(
    (push) => push.title === 'Open shift claimed',
  );
  assert.deepEqual(
    pushes.map((push) => push.body),
    ['Kim Minsu took Mon, Mar 8, 09:00–13:00 at Cafe Moa.'],
  );
});

test('a worker may claim outside their own availability', async (t) => {
  const workplace = await startWorkplace(t);
  await workplace.worker.put('/me/availability', { hourMask: createDayMask([]) });
  const claimed = await claimShift(workplace, await addOpenShift(workplace));
  assert.equal(claimed.workerId, workplace.worker.id);
});

test('a claim that overlaps the worker’s own shift is refused', async (t) => {
  const workplace = await startWorkplace(t);
  await addPublishedShift(workplace, { start: '12:00', end: '16:00' });
  const shift = await addOpenShift(workplace);
  await assert.rejects(claimShift(workplace, shift), { status: 409, code: 'coverage.overlap' });
});

test('a minor cannot claim night hours', async (t) => {
  const workplace = await startWorkplace(t, { worker: MINOR });
  const shift = await addOpenShift(workplace, { start: '19:00', end: '23:00' });
  await assert.rejects(claimShift(workplace, shift), { status: 422, code: 'coverage.nightLimit' });
});

test('an open draft cannot be claimed', async (t) => {
  const workplace = await startWorkplace(t);
  const draft = await addDraftShift(workplace, { workerId: null });
  await assert.rejects(claimShift(workplace, draft), { code: 'coverage.notOffered' });
});

test('only staff of the store can claim', async (t) => {
  const workplace = await startWorkplace(t);
  const worker = await createWorker(workplace.api);
  await assert.rejects(claimShift({ worker }, await addOpenShift(workplace)), { status: 403 });
});

test('a shift that is almost over cannot be claimed', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addOpenShift(workplace);
  await workplace.api.clock.set('2027-03-08T12:30:00+09:00');
  await assert.rejects(claimShift(workplace, shift), { code: 'coverage.tooLate' });
});

test('the list of open shifts pages without gaps or repeats', async (t) => {
  const workplace = await startWorkplace(t);
  await Promise.all(Array.from({ length: 54 }, () => addDraftShift(workplace, { workerId: null })));
  await addOpenShift(workplace, { date: '2027-03-09' });
  const first = await workplace.worker.get('/me/open-shifts');
  const second = await workplace.worker.get('/me/open-shifts', { cursor: first.next });
  assert.deepEqual(
    [...first.items, ...second.items].map((shift) => shift.id),
    (await listShifts(workplace, MONDAY)).map((shift) => shift.id),
  );
});

test('cover for a no-show is offered once, to the free colleague', async (t) => {
  const noShow = await createNoShow(t);
  await noShow.owner.post(noShow.coverPath);
  await noShow.owner.post(noShow.coverPath);
  assert.deepEqual([noShow, noShow.colleague].map(countOffers), [0, 1]);
});

test('whoever covers a running shift has time to arrive without being late', async (t) => {
  const { api, owner, colleague, coverPath } = await createNoShow(t);
  const { offer } = await owner.post(coverPath);
  await claimShift(colleague, offer);
  await api.clock.set('2027-03-08T09:40:00+09:00');
  const record = await sendCheck(colleague, 'in');
  assert.deepEqual([record.shiftId, record.late], [offer.id, false]);
});

test('a covered no-show is still marked Absent', async (t) => {
  const { api, owner, store, worker, colleague, coverPath } = await createNoShow(t);
  await claimShift(colleague, (await owner.post(coverPath)).offer);
  await api.clock.set('2027-03-08T13:01:00+09:00');
  const { items } = await worker.get(`/stores/${store.id}/attendance`, { date: MONDAY });
  assert.equal(items[0].state, 'absent');
});

test('an offer cannot be claimed once the missing worker has checked in', async (t) => {
  const noShow = await createNoShow(t);
  const { offer } = await noShow.owner.post(noShow.coverPath);
  await sendCheck(noShow, 'in');
  await assert.rejects(claimShift(noShow.colleague, offer), { code: 'coverage.notOffered' });
});

test('a lapsed offer leaves the schedule', async (t) => {
  const noShow = await createNoShow(t);
  await noShow.owner.post(noShow.coverPath);
  await sendCheck(noShow, 'in');
  await noShow.api.clock.set('2027-03-08T09:13:00+09:00');
  assert.equal((await listShifts(noShow, MONDAY)).length, 1);
});

test('a withdrawn offer leaves the staff’s list', async (t) => {
  const { owner, colleague, coverPath } = await createNoShow(t);
  await owner.post(coverPath);
  await owner.delete(coverPath);
  assert.deepEqual((await colleague.worker.get('/me/open-shifts')).items, []);
});

test('a claimed offer cannot be withdrawn', async (t) => {
  const { owner, colleague, coverPath } = await createNoShow(t);
  await claimShift(colleague, (await owner.post(coverPath)).offer);
  await assert.rejects(owner.delete(coverPath), { code: 'coverage.alreadyClaimed' });
});

test('only the owner can offer cover', async (t) => {
  const { colleague, coverPath } = await createNoShow(t);
  await assert.rejects(colleague.worker.post(coverPath), { status: 403 });
});

test('cover for confirmed leave offers the cancelled shift’s hours', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addPublishedShift(workplace, { date: '2027-03-10' });
  await grantLeave(workplace, shift.date);
  const { offer } = await workplace.owner.post(`/shifts/${shift.id}/cover`);
  assert.deepEqual(
    [offer.workerId, offer.status, offer.date, offer.start, offer.end],
    [null, 'published', '2027-03-10', '09:00', '13:00'],
  );
});

test('a shift that nobody has missed gets no cover', async (t) => {
  const workplace = await startWorkplace(t);
  const shift = await addPublishedShift(workplace);
  await assert.rejects(workplace.owner.post(`/shifts/${shift.id}/cover`), {
    code: 'coverage.noCoverNeeded',
  });
});
