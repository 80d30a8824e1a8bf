import { isAvailableFor } from '@dangbeon/rules/availability.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { listUnoccupiedStaff } from './queries.js';

/** Lists the staff who could take `shift`. */
export function listFreeWorkerIds(db, shift) {
  return listUnoccupiedStaff(db, shift)
    .filter((member) => isAvailableFor(member.hourMask, shift))
    .map((member) => member.workerId);
}

/** @returns {Map<string, object[]>} Per worker id, those of `shifts` that they could still take. */
export function groupByFreeWorker({ db, clock }, shifts) {
  const shiftsByWorkerId = new Map();
  for (const shift of shifts.filter(({ endAt }) => endAt > clock.now())) {
    for (const workerId of listFreeWorkerIds(db, shift)) {
      if (!shiftsByWorkerId.has(workerId)) shiftsByWorkerId.set(workerId, []);
      shiftsByWorkerId.get(workerId).push(shift);
    }
  }
  return shiftsByWorkerId;
}

/** Call inside `db.write`. */
export function notifyOfOpenShifts(context, store, userId, shifts) {
  const [{ date, start, end, weekStart }] = shifts;
  notifyUser(context, {
    userId,
    type: shifts.length === 1 ? 'schedule.openShift' : 'schedule.openShifts',
    params: { storeName: store.name, date, start, end, shiftCount: shifts.length },
    link: `/schedule?weekStart=${weekStart}`,
  });
}

/**
 * Call inside `db.write`. Tells each worker, once, of the open `shifts` that they are free for.
 * @param {string} [excludedWorkerId] The person whose shift is being covered.
 * @returns {string[]} The ids of the notified workers.
 */
export function notifyFreeStaff(context, store, shifts, excludedWorkerId) {
  const shiftsByWorkerId = groupByFreeWorker(context, shifts);
  shiftsByWorkerId.delete(excludedWorkerId);
  for (const [workerId, freeShifts] of shiftsByWorkerId) {
    notifyOfOpenShifts(context, store, workerId, freeShifts);
  }
  return [...shiftsByWorkerId.keys()];
}
