import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertFields,
  MORNING_SHIFT,
  sendQueuedCheck,
  setTime,
  startScheduledWorkplace,
  toIso,
  TUESDAY,
} from '../support/attendance.js';
import { MONDAY } from '../support/scenario.js';

const reason = 'Checked with the worker';

/** Monday is the last day of its pay period, which closes before the day's checks arrive. */
async function syncAfterClosing(t) {
  const workplace = await startScheduledWorkplace(t, [MORNING_SHIFT], { store: { payday: 9 } });
  await setTime(workplace, '10:00', TUESDAY);
  await workplace.owner.post(`/stores/${workplace.store.id}/payroll/close`, { date: MONDAY });
  await sendQueuedCheck(workplace, 'in', '09:00');
  return { ...workplace, record: await sendQueuedCheck(workplace, 'out', '13:30') };
}

test('a queued check that lands in a closed period is kept and flagged', async (t) => {
  const { record } = await syncAfterClosing(t);
  assertFields(record, { minutes: 270, flags: ['delayedSync', 'periodClosed'] });
});

test('a closed period refuses every edit that would change pay', async (t) => {
  const { owner, store, worker, record } = await syncAfterClosing(t);
  const path = `/attendance/${record.id}`;
  const times = { checkIn: toIso('15:00'), checkOut: toIso('16:00') };
  for (const sendEdit of [
    () => owner.patch(path, { breakMin: 30, reason }),
    () => owner.post(`${path}/void`, { reason }),
    () => owner.post(`${path}/review`, { resolution: 'scheduledEnd', reason }),
    () => owner.post(`/stores/${store.id}/attendance`, { workerId: worker.id, ...times, reason }),
  ]) {
    await assert.rejects(sendEdit, { status: 409, code: 'common.periodClosed' });
  }
});
