/** Builders for open shifts and auto-fill. Each takes the result of `createWorkplace`. */
import { addPublishedShift } from './scenario.js';
import { WEEK_START } from './seededWeeks.js';

export function addOpenShift(workplace, fields) {
  return addPublishedShift(workplace, { ...fields, workerId: null });
}

/** Returns the confirmed request. */
export async function grantLeave({ owner, store, worker }, date) {
  const payload = { date, reason: 'Exam' };
  const request = await worker.post('/requests', { storeId: store.id, type: 'leave', payload });
  return owner.post(`/requests/${request.id}/confirm`);
}

/** A need defaults to one person on Monday, 09:00–13:00. */
export function saveNeeds({ owner, store }, ...needs) {
  const defaults = { start: '09:00', end: '13:00', headcounts: [1, 0, 0, 0, 0, 0, 0] };
  const items = needs.map((need) => ({ ...defaults, ...need }));
  return owner.put(`/stores/${store.id}/needs`, { items });
}

export function autoFillWeek({ owner, store }, weekStart = WEEK_START) {
  return owner.post(`/stores/${store.id}/weeks/${weekStart}/auto-fill`);
}

export async function listShifts({ owner, store }, weekStart = WEEK_START) {
  return (await owner.get(`/stores/${store.id}/shifts`, { weekStart })).items;
}
