import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { closePayroll } from '../support/payroll.js';
import {
  addPublishedShift,
  createOwner,
  listPushes,
  MONDAY,
  sendCheck,
  startWorkplace,
  workShift,
} from '../support/scenario.js';

async function createEmployment(t, terms) {
  const workplace = await startWorkplace(t, { terms });
  const { owner, store, membership } = workplace;
  const path = `/memberships/${membership.id}`;

  async function listShiftDates() {
    const { items } = await owner.get(`/stores/${store.id}/shifts`, { weekStart: MONDAY });
    return items.map((shift) => shift.date);
  }

  return { ...workplace, path, listShiftDates };
}

describe('the staff list', () => {
  test('staff cannot read it', async (t) => {
    const { worker, store } = await createEmployment(t);
    await assert.rejects(worker.get(`/stores/${store.id}/memberships`), { status: 403 });
  });

  test('an ended membership moves to former staff', async (t) => {
    const { owner, store, path } = await createEmployment(t);
    await owner.post(`${path}/end`);
    const countStaff = async (status) =>
      (await owner.get(`/stores/${store.id}/memberships`, { status })).items.length;
    assert.deepEqual([await countStaff('active'), await countStaff('ended')], [0, 1]);
  });
});

describe('changing terms', () => {
  test('only the employer can change them', async (t) => {
    const { api, worker, path } = await createEmployment(t);
    for (const user of [worker, await createOwner(api)]) {
      await assert.rejects(user.patch(path, { hourlyWage: 99_000 }), { status: 403 });
    }
  });

  test('a raise applies on its date and not before', async (t) => {
    const { api, owner, path } = await createEmployment(t);
    const edited = await owner.patch(path, { hourlyWage: 12_000, effectiveFrom: '2027-03-16' });
    assert.equal(edited.hourlyWage, 10_000);
    await api.clock.set('2027-03-16T00:00:00+09:00');
    assert.equal((await owner.get(path)).hourlyWage, 12_000);
  });

  test('the history holds each change with the value before it', async (t) => {
    const { owner, path } = await createEmployment(t);
    const { history } = await owner.patch(path, { hourlyWage: 12_000, insurance: 'none' });
    assert.deepEqual(
      history.filter((change) => change.previousValue !== null),
      [{ effectiveFrom: MONDAY, field: 'hourlyWage', value: 12_000, previousValue: 10_000 }],
    );
  });

  test('a raise that was moved earlier does not undo the next raise', async (t) => {
    const { api, owner, path } = await createEmployment(t);
    await owner.patch(path, { hourlyWage: 12_000, effectiveFrom: '2027-04-01' });
    await owner.patch(path, { hourlyWage: 12_000, effectiveFrom: '2027-03-16' });
    await owner.patch(path, { hourlyWage: 13_000, effectiveFrom: '2027-03-22' });
    await api.clock.set('2027-04-01T00:00:00+09:00');
    assert.equal((await owner.get(path)).hourlyWage, 13_000);
  });

  test('a cancelled raise does not undo a later edit', async (t) => {
    const { api, owner, path } = await createEmployment(t);
    await owner.patch(path, { hourlyWage: 12_000, effectiveFrom: '2027-04-01' });
    await owner.patch(path, { hourlyWage: 10_000, effectiveFrom: '2027-04-01' });
    await owner.patch(path, { hourlyWage: 11_000 });
    await api.clock.set('2027-04-01T00:00:00+09:00');
    assert.equal((await owner.get(path)).hourlyWage, 11_000);
  });

  test('the worker is told about a new insurance type', async (t) => {
    const { api, owner, worker, path } = await createEmployment(t);
    await owner.patch(path, { insurance: 'withholding3_3' });
    assert.equal(listPushes(api, worker).at(-1).body, 'Cafe Moa withholds 3.3% from Mar 8, 2027.');
  });

  test('a raise cannot reach into a closed pay period', async (t) => {
    const employment = await createEmployment(t);
    await workShift(employment);
    await employment.api.clock.set('2027-04-01T09:00:00+09:00');
    await closePayroll(employment);
    const raise = { hourlyWage: 12_000, effectiveFrom: '2027-03-31' };
    await assert.rejects(employment.owner.patch(employment.path, raise), { status: 409 });
  });

  test('the start date cannot pass a shift', async (t) => {
    const employment = await createEmployment(t);
    await addPublishedShift(employment);
    await assert.rejects(employment.owner.patch(employment.path, { startDate: '2027-03-09' }), {
      status: 422,
      code: 'staff.workBeforeStart',
    });
  });
});

describe('ending employment', () => {
  test('it takes effect at once by default', async (t) => {
    const { owner, path } = await createEmployment(t);
    const { status, endDate } = await owner.post(`${path}/end`);
    assert.deepEqual({ status, endDate }, { status: 'ended', endDate: MONDAY });
  });

  test('ending twice is a conflict', async (t) => {
    const { owner, path } = await createEmployment(t);
    await owner.post(`${path}/end`);
    await assert.rejects(owner.post(`${path}/end`), { status: 409 });
  });

  test('it cancels a shift later today', async (t) => {
    const employment = await createEmployment(t);
    await addPublishedShift(employment);
    await employment.owner.post(`${employment.path}/end`);
    assert.deepEqual(await employment.listShiftDates(), []);
  });

  test('a later last day keeps the shifts that start on it', async (t) => {
    const employment = await createEmployment(t);
    await addPublishedShift(employment, { date: '2027-03-10', start: '22:00', end: '06:00' });
    await addPublishedShift(employment, { date: '2027-03-11' });
    await employment.owner.post(`${employment.path}/end`, { endDate: '2027-03-10' });
    assert.deepEqual(await employment.listShiftDates(), ['2027-03-10']);
  });

  test('a later last day takes effect when it is over', async (t) => {
    const { api, owner, path } = await createEmployment(t);
    await owner.post(`${path}/end`, { endDate: '2027-03-10' });
    await api.clock.set('2027-03-10T23:59:59+09:00');
    assert.equal((await owner.get(path)).status, 'active');
    await api.clock.set('2027-03-11T00:00:00+09:00');
    assert.equal((await owner.get(path)).status, 'ended');
  });

  test('a cleared last day ends nothing', async (t) => {
    const { api, owner, path } = await createEmployment(t);
    await owner.post(`${path}/end`, { endDate: '2027-03-10' });
    await owner.delete(`${path}/end`);
    await api.clock.set('2027-03-11T00:00:00+09:00');
    assert.equal((await owner.get(path)).status, 'active');
  });

  test('it cancels pending leave', async (t) => {
    const employment = await createEmployment(t);
    const { owner, worker, store, path } = employment;
    const { date } = await addPublishedShift(employment, { date: '2027-03-10' });
    const request = await worker.post('/requests', {
      storeId: store.id,
      type: 'leave',
      payload: { date, reason: 'Exam' },
    });
    await owner.post(`${path}/end`);
    assert.equal((await worker.get(`/requests/${request.id}`)).status, 'cancelled');
  });

  test('an open record can still be closed', async (t) => {
    const employment = await createEmployment(t);
    await addPublishedShift(employment);
    await employment.api.clock.set('2027-03-08T09:00:00+09:00');
    await sendCheck(employment, 'in');
    await employment.owner.post(`${employment.path}/end`);
    await employment.api.clock.set('2027-03-08T13:00:00+09:00');
    assert.equal((await sendCheck(employment, 'out')).minutes, 240);
  });

  test('a past last day cannot precede a check-in', async (t) => {
    const employment = await createEmployment(t);
    await workShift(employment);
    await assert.rejects(
      employment.owner.post(`${employment.path}/end`, { endDate: '2027-03-07' }),
      { status: 422, code: 'staff.workAfterEnd' },
    );
  });

  test('employment that has not started can end today', async (t) => {
    const { owner, path } = await createEmployment(t, { startDate: '2027-04-01' });
    const { startDate, endDate } = await owner.post(`${path}/end`);
    assert.deepEqual([startDate, endDate], [MONDAY, MONDAY]);
  });
});
