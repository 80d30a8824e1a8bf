/**
 * Builders that set up test data through the HTTP API. Defaults: wage 10,000, no break, payday 1, no
 * insurance, a 5+ store, and the week of Monday 2027-03-08.
 */
import { randomUUID } from 'node:crypto';
import { getShiftSpan } from '@dangbeon/rules/spans.js';
import { signUp } from '../../dev/apiClient.js';
import { startMemoryApi } from '../../dev/memoryApi.js';

export const MONDAY = '2027-03-08';
export const MONDAY_MORNING = '2027-03-08T08:00:00+09:00';

export const STORE_INPUT = {
  name: 'Cafe Moa',
  category: 'cafe',
  address: '서울 마포구 연남동 227-15',
  lat: 37.5623,
  lng: 126.9255,
  radiusM: 100,
  methods: ['gps', 'wifi', 'qr'],
  wifiBssids: ['1e:2f:3a:04:0b:c0'],
  openToApply: true,
  defaultWage: 10_000,
  payday: 1,
  fivePlus: true,
};

export const GPS_PROOF = {
  method: 'gps',
  lat: STORE_INPUT.lat,
  lng: STORE_INPUT.lng,
  accuracyM: 10,
};

/** Starts an in-memory API that closes when the node:test context `t` ends. */
export async function startTestApi(t, options) {
  const api = await startMemoryApi({ now: MONDAY_MORNING, ...options });
  t.after(() => api.close());
  return api;
}

function createUser(api, profile) {
  const key = randomUUID();
  return signUp(api, { email: `${key}@example.com`, pushToken: key, ...profile });
}

export function createOwner(api, profile) {
  return createUser(api, { role: 'owner', name: 'Park Jiyoung', ...profile });
}

export function createWorker(api, profile) {
  return createUser(api, { role: 'worker', name: 'Kim Minsu', ...profile });
}

export function createStore(owner, fields) {
  return owner.post('/stores', { ...STORE_INPUT, ...fields });
}

/** Returns the membership. */
export async function hireWorker({ owner, store, worker }, terms) {
  const application = await worker.post(`/stores/${store.id}/applications`, { message: 'Hello' });
  return owner.post(`/applications/${application.id}/accept`, {
    hourlyWage: 10_000,
    startDate: '2026-01-01',
    ...terms,
  });
}

/** Returns `{ api, owner, store, worker, membership }`, the first argument of the builders below. */
export async function createWorkplace(api, { store: storeFields, worker: profile, terms } = {}) {
  const owner = await createOwner(api);
  const store = await createStore(owner, storeFields);
  return addColleague({ api, owner, store }, profile, terms);
}

/** Returns a workplace on an API of its own. */
export async function startWorkplace(t, options) {
  return createWorkplace(await startTestApi(t), options);
}

/** Returns the same workplace with a newly hired `worker` and `membership`. */
export async function addColleague({ api, owner, store }, profile, terms) {
  const worker = await createWorker(api, profile);
  const membership = await hireWorker({ owner, store, worker }, terms);
  return { api, owner, store, worker, membership };
}

export function addDraftShift({ owner, store, worker }, fields) {
  return owner.post(`/stores/${store.id}/shifts`, {
    workerId: worker.id,
    date: MONDAY,
    start: '09:00',
    end: '13:00',
    breakMin: 0,
    ...fields,
  });
}

export async function addPublishedShift(workplace, fields) {
  const { owner, store } = workplace;
  const draft = await addDraftShift(workplace, fields);
  const { items } = await owner.post(`/stores/${store.id}/weeks/${draft.weekStart}/publish`);
  return items.find((shift) => shift.id === draft.id);
}

/** Sends a live GPS check from the store's pin; `kind` is `in` or `out`. */
export function sendCheck({ store, worker }, kind, fields) {
  return worker.post('/checks', {
    id: randomUUID(),
    storeId: store.id,
    kind,
    proof: GPS_PROOF,
    ...fields,
  });
}

/** Publishes a shift and works exactly its hours, which leaves the clock at its end. */
export async function workShift(workplace, fields) {
  const { startAt, endAt } = getShiftSpan(await addPublishedShift(workplace, fields));
  await workplace.api.clock.set(startAt);
  await sendCheck(workplace, 'in');
  await workplace.api.clock.set(endAt);
  return sendCheck(workplace, 'out');
}

/** Requests deletion and moves the clock to the erasure. */
export async function eraseAccount(api, user) {
  const { erasesAt } = await user.post('/me/deletion');
  await api.clock.set(erasesAt);
}

export function listPushes(api, user) {
  return api.push.sent.filter((push) => push.userId === user.id);
}
