/** Builders for schedules and requests. Their first argument is a workplace of `createWorkplace`. */
import { addDays } from '@dangbeon/rules/time.js';
import { addPublishedShift, listPushes, MONDAY } from './scenario.js';

export const NEXT_MONDAY = '2027-03-15';

export async function listWeekShifts({ owner, store }, weekStart = MONDAY) {
  return (await owner.get(`/stores/${store.id}/shifts`, { weekStart })).items;
}

export function copyWeek({ owner, store }, weekStart = NEXT_MONDAY) {
  return owner.post(`/stores/${store.id}/weeks/${weekStart}/copy`);
}

/** Publishes 09:00–13:00 on each of the first `dayCount` days of the week of MONDAY. */
export async function publishMornings(workplace, dayCount) {
  const shifts = [];
  for (let index = 0; index < dayCount; index += 1) {
    shifts.push(await addPublishedShift(workplace, { date: addDays(MONDAY, index) }));
  }
  return shifts;
}

export function requestSwap({ store, worker }, colleague, shift, forShift) {
  return worker.post('/requests', {
    storeId: store.id,
    type: 'swap',
    toId: colleague.id,
    payload: { shiftId: shift.id, forShiftId: forShift?.id },
  });
}

/** Returns a swap that the colleague has confirmed and that waits for the owner. */
export async function agreeOnSwap(workplace, colleague, shift, forShift) {
  const swap = await requestSwap(workplace, colleague, shift, forShift);
  return confirmRequest(colleague, swap);
}

export function requestDayOff({ store, worker }, date = MONDAY) {
  const payload = { date, reason: 'Exam' };
  return worker.post('/requests', { storeId: store.id, type: 'leave', payload });
}

export async function grantDayOff(workplace, date) {
  return confirmRequest(workplace.owner, await requestDayOff(workplace, date));
}

/** Asks for 09:00–13:00 on MONDAY unless `payload` says otherwise. */
export function requestCorrection({ store, worker }, payload) {
  return worker.post('/requests', {
    storeId: store.id,
    type: 'correction',
    payload: {
      checkIn: `${MONDAY}T09:00:00+09:00`,
      checkOut: `${MONDAY}T13:00:00+09:00`,
      reason: 'My phone was off',
      ...payload,
    },
  });
}

export function confirmRequest(user, request) {
  return user.post(`/requests/${request.id}/confirm`);
}

export function listPushBodies(api, user, title) {
  return listPushes(api, user)
    .filter((push) => push.title === title)
    .map((push) => push.body);
}
