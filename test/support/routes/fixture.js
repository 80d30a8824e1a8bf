import { createSession } from '@dangbeon/server/domains/auth/sessions.js';
import { createApiClient } from '../../../dev/apiClient.js';
import { addProfilePhoto, createSupportAgent, postPhoto, postText } from '../messenger.js';
import {
  addColleague,
  addPublishedShift,
  createOwner,
  createStore,
  createWorker,
  createWorkplace,
  MONDAY,
  workShift,
} from '../scenario.js';

export const CLOSED_DATE = '2027-02-08';
export const NEXT_MONDAY = '2027-03-15';

/** Text that only the fixture's owner and worker may read. */
export const PRIVATE_TEXT = 'Between the two of us';

export const WEEKLY_CALCULATION = {
  kind: 'weekly',
  inputs: { weeklyHours: 20, hourlyWage: 10_000, attendedAll: true },
};

/** Values of a sample's `admits`: the outsiders whom its route does not turn away. */
export const COLLEAGUE = ['colleague'];
export const CURRENT_AND_FORMER_STAFF = [...COLLEAGUE, 'formerWorker'];
export const ANY_WORKER = [...CURRENT_AND_FORMER_STAFF, 'stranger'];
export const ANY_USER = [...ANY_WORKER, 'otherOwner'];
export const ANYONE = [...ANY_USER, 'display', 'anonymous'];

/** Returns `user` on a new session, without the hourly limit of sign-in codes. */
export async function addSession(api, user, displayStoreId = null) {
  const { context } = api;
  const token = await context.db.write(() =>
    createSession(context, { userId: user.id, displayStoreId }),
  );
  return { ...user, ...createApiClient(api, { token }) };
}

/** Returns a client for a name in `ANYONE`. Its session is new, because some routes end sessions. */
export function createOutsiderClient({ api, owner, store, outsiders }, name) {
  if (name === 'anonymous') return createApiClient(api);
  return name === 'display' ? addSession(api, owner, store.id) : addSession(api, outsiders[name]);
}

/**
 * Counts every row written so far, including those that were rolled back. It first waits for the
 * writes that follow a response, such as marking a payslip as mailed.
 */
export async function countChangedRows({ api }) {
  const { db } = api.context;
  const getRowCount = () => db.get('SELECT total_changes() AS rowCount').rowCount;
  let rowCount;
  do {
    rowCount = getRowCount();
    await db.write(() => {});
  } while (rowCount !== getRowCount());
  return rowCount;
}

export async function addFormerWorker(workplace) {
  const former = await addColleague(workplace, { name: 'Choi Yuna' });
  await workplace.owner.post(`/memberships/${former.membership.id}/end`);
  return former;
}

export function requestLeave({ store, worker }, date) {
  const payload = { date, reason: PRIVATE_TEXT };
  return worker.post('/requests', { storeId: store.id, type: 'leave', payload });
}

function getPhotoId(photoUrl) {
  return photoUrl.split('/').at(-1);
}

async function createWorkHistory(workplace) {
  const { owner, store, worker } = workplace;
  await workShift(workplace, { date: CLOSED_DATE });
  const record = await workShift(workplace, { date: MONDAY });
  await owner.post(`/stores/${store.id}/payroll/close`, { date: CLOSED_DATE });
  return {
    attendanceId: record.id,
    payslipId: (await worker.get('/payslips')).items[0].id,
    shiftId: (await addPublishedShift(workplace, { date: NEXT_MONDAY })).id,
    requestId: (await requestLeave(workplace, NEXT_MONDAY)).id,
    calculationId: (await worker.post('/calculations', WEEKLY_CALCULATION)).id,
    notificationId: (await worker.get('/notifications')).items[0].id,
  };
}

async function createConversation({ owner, worker }) {
  const channel = await worker.post('/channels', { userId: owner.id });
  const inquiry = await worker.post('/inquiries');
  await postText(worker, channel.id, PRIVATE_TEXT);
  await postText(worker, inquiry.channelId, PRIVATE_TEXT);
  return {
    channelId: channel.id,
    inquiryId: inquiry.id,
    messagePhotoId: getPhotoId((await postPhoto(worker, channel.id)).photo.url),
    photoId: getPhotoId(await addProfilePhoto(worker)),
  };
}

async function createOutsiders(workplace) {
  const { api } = workplace;
  const otherOwner = await createOwner(api, { name: 'Jung Hoon' });
  await createStore(otherOwner, { name: 'Bakery Haru' });
  return {
    stranger: await createWorker(api, { name: 'Oh Sena' }),
    otherOwner,
    colleague: (await addColleague(workplace, { name: 'Lee Hana' })).worker,
    formerWorker: (await addFormerWorker(workplace)).worker,
  };
}

/**
 * Builds one store with a row of every kind, and leaves the clock at 13:00 on Monday 2027-03-08.
 * Returns a workplace plus `support`, `outsiders` (users by name) and `ids` (by route parameter).
 */
export async function createRouteFixture(api) {
  await api.clock.set(`${CLOSED_DATE}T08:00:00+09:00`);
  const workplace = await createWorkplace(api);
  const { owner, store, membership } = workplace;
  const ids = {
    storeId: store.id,
    membershipId: membership.id,
    weekStart: NEXT_MONDAY,
    ...(await createWorkHistory(workplace)),
    ...(await createConversation(workplace)),
    code: (await owner.post(`/stores/${store.id}/invites`)).code,
  };
  const outsiders = await createOutsiders(workplace);
  return { ...workplace, ids, outsiders, support: await createSupportAgent(api) };
}
