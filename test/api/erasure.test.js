import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { registerPasskey } from '../support/authenticator.js';
import { addProfilePhoto, postPhoto, postText } from '../support/messenger.js';
import {
  addColleague,
  addPublishedShift,
  createOwner,
  createStore,
  createWorker,
  eraseAccount,
  MONDAY,
  startTestApi,
  startWorkplace,
  workShift,
} from '../support/scenario.js';

const APRIL_DATE = '2027-04-02';
const WORKER = {
  email: 'seorin@example.com',
  name: '독고서린',
  birthDate: '1999-11-23',
  pushToken: 'worker-device',
};
const OWNER = {
  email: 'haneul@example.com',
  name: '제갈하늘',
  birthDate: '1971-06-17',
  pushToken: 'owner-device',
};
const WORKER_WORDS = 'Words of the worker';
const OWNER_WORDS = 'Words of the owner';

async function startFileApi(t) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dangbeon-erasure-'));
  const api = await startTestApi(t, { databasePath: path.join(directory, 'dangbeon.sqlite') });
  t.after(() => rm(directory, { recursive: true }));

  /** Returns the values that occur in the bytes of the database or its WAL. */
  async function findStoredValues(values) {
    const fileNames = await readdir(directory);
    const files = await Promise.all(fileNames.map((name) => readFile(path.join(directory, name))));
    return values.filter((value) => files.some((bytes) => bytes.includes(value)));
  }

  return { api, findStoredValues };
}

/** Leaves `words` in everything that does not depend on the role. */
async function addPersonalData(api, user, { store, partner, words }) {
  const direct = await user.post('/channels', { userId: partner.id });
  const inquiry = await user.post('/inquiries');
  for (const channelId of [store.id, direct.id, inquiry.channelId])
    await postText(user, channelId, words);
  await registerPasskey(api, user);
}

async function addRequests(workplace, record) {
  const { owner, store, worker } = workplace;
  const sendRequest = (type, payload, toId) =>
    worker.post('/requests', {
      storeId: store.id,
      type,
      toId,
      payload: { reason: WORKER_WORDS, ...payload },
    });
  const { worker: colleague } = await addColleague(workplace);
  const shift = await addPublishedShift(workplace, { date: '2027-06-07' });
  const correction = await sendRequest('correction', {
    attendanceId: record.id,
    checkIn: record.checkIn,
    checkOut: `${MONDAY}T12:00:00+09:00`,
  });
  await owner.post(`/requests/${correction.id}/confirm`);
  await owner.patch(`/attendance/${record.id}`, { breakMin: 30, reason: OWNER_WORDS });
  await sendRequest('leave', { date: '2027-06-08' });
  await sendRequest('swap', { shiftId: shift.id }, colleague.id);
}

async function closeMarchPayroll({ owner, store, membership }) {
  const period = { date: MONDAY, reason: OWNER_WORDS };
  const adjustment = { date: MONDAY, kind: 'bonus', name: OWNER_WORDS, amount: 5000 };
  await owner.post(`/memberships/${membership.id}/adjustments`, adjustment);
  for (const action of ['close', 'reopen', 'close']) {
    await owner.post(`/stores/${store.id}/payroll/${action}`, period);
  }
  await owner.post(`/stores/${store.id}/calculations`, { kind: 'unemployment', date: MONDAY });
}

/** An owner and a worker who have used every feature that stores personal data or free text. */
async function createUsedWorkplace(api) {
  const owner = await createOwner(api, OWNER);
  const worker = await createWorker(api, WORKER);
  const store = await createStore(owner, { description: OWNER_WORDS });
  const { id } = await worker.post(`/stores/${store.id}/applications`, { message: WORKER_WORDS });
  const membership = await owner.post(`/applications/${id}/accept`, { hourlyWage: 10_000 });
  const workplace = { api, owner, store, worker, membership };
  await addRequests(workplace, await workShift(workplace));
  await workShift(workplace, { date: APRIL_DATE });
  await closeMarchPayroll(workplace);
  await addPersonalData(api, worker, { store, partner: owner, words: WORKER_WORDS });
  await addPersonalData(api, owner, { store, partner: worker, words: OWNER_WORDS });
  return workplace;
}

for (const [role, personalValues] of [
  ['worker', [...Object.values(WORKER), WORKER_WORDS]],
  ['owner', [...Object.values(OWNER), OWNER_WORDS]],
]) {
  test(`no byte of an erased ${role}’s profile or words is in the database files`, async (t) => {
    const { api, findStoredValues } = await startFileApi(t);
    const workplace = await createUsedWorkplace(api);
    assert.deepEqual(await findStoredValues(personalValues), personalValues);
    await eraseAccount(api, workplace[role]);
    assert.deepEqual(await findStoredValues(personalValues), []);
  });
}

test('erasing a worker leaves the owner’s totals unchanged', async (t) => {
  const { api, owner, store, worker } = await createUsedWorkplace(await startTestApi(t));
  const getTotal = async (date) => (await owner.get(`/stores/${store.id}/payroll`, { date })).total;
  const totalsBefore = [await getTotal(MONDAY), await getTotal(APRIL_DATE)];
  await eraseAccount(api, worker);
  assert.deepEqual(
    totalsBefore.map((total) => total.net),
    [30_000, 40_000],
  );
  assert.deepEqual([await getTotal(MONDAY), await getTotal(APRIL_DATE)], totalsBefore);
});

test('an archived store takes no correction, since nobody could decide it', async (t) => {
  const workplace = await startWorkplace(t);
  const { api, owner, store, worker } = workplace;
  const { id, checkIn, checkOut } = await workShift(workplace);
  await eraseAccount(api, owner);
  const payload = { attendanceId: id, checkIn, checkOut, reason: WORKER_WORDS };
  await assert.rejects(
    worker.post('/requests', { storeId: store.id, type: 'correction', payload }),
    {
      status: 422,
      code: 'stores.archived',
    },
  );
});

test('erasure deletes the person’s photo files and no others', async (t) => {
  const { api, owner, store, worker } = await startWorkplace(t);
  const { photoDirectory } = api.context.settings;
  await addProfilePhoto(owner);
  const ownerFileNames = await readdir(photoDirectory);
  await addProfilePhoto(worker);
  await postPhoto(worker, store.id);
  await eraseAccount(api, worker);
  assert.deepEqual(await readdir(photoDirectory), ownerFileNames);
});

test('a checkpoint that a backup blocks is repeated by the next run', async (t) => {
  const { api, findStoredValues } = await startFileApi(t);
  const worker = await createWorker(api, WORKER);
  t.mock.method(api.context.db, 'checkpoint', () => ({ busy: 1 }), { times: 1 });
  await eraseAccount(api, worker);
  assert.deepEqual(await findStoredValues([WORKER.email]), [WORKER.email]);
  await api.clock.set(api.clock.now());
  assert.deepEqual(await findStoredValues([WORKER.email]), []);
});

test('a large database is rebuilt at night, not during the day', async (t) => {
  const api = await startTestApi(t);
  const { db } = api.context;
  await db.write(() => db.run('CREATE TABLE padding AS SELECT zeroblob(33 * 1024 * 1024)'));
  const vacuum = t.mock.method(db, 'vacuum');
  await eraseAccount(api, await createWorker(api));
  assert.equal(vacuum.mock.callCount(), 0);
  await api.clock.set('2027-04-08T04:05:00+09:00');
  await api.clock.set('2027-04-08T04:06:00+09:00');
  assert.equal(vacuum.mock.callCount(), 1);
});
