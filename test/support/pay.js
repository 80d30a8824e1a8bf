import { addDays } from '@dangbeon/rules/time.js';
import { addPublishedShift, MONDAY, workShift } from './scenario.js';

function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** Works the same shift on `dayCount` consecutive days from `date`. */
export async function workDays(workplace, dayCount, { date: firstDate = MONDAY, ...fields } = {}) {
  for (const date of listDates(firstDate, dayCount)) {
    await workShift(workplace, { date, ...fields });
  }
}

/** Publishes the same shift on `dayCount` consecutive days from `date`. */
export async function publishDays(
  workplace,
  dayCount,
  { date: firstDate = MONDAY, ...fields } = {},
) {
  for (const date of listDates(firstDate, dayCount)) {
    await addPublishedShift(workplace, { date, ...fields });
  }
}

/** Returns the workplace's item of `GET /pay`. */
export async function getStorePay({ worker, store }, date) {
  const { stores } = await worker.get('/pay', date && { date });
  return stores.find(({ storeId }) => storeId === store.id);
}
