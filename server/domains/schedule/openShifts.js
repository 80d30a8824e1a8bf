import { isFreeFor } from '@dangbeon/rules/coverage/obstacles.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { listCandidates } from './candidates.js';

/**
 * @param {object[]} shifts Open shifts of one store in one week.
 * @returns {Map<string, object[]>} Per worker id, those of `shifts` that they could still take.
 */
export function groupByFreeWorker({ db, clock }, shifts) {
  const unfinishedShifts = shifts.filter(({ endAt }) => endAt > clock.now());
  if (unfinishedShifts.length === 0) return new Map();
  const entries = listCandidates(db, shifts[0]).map((candidate) => [
    candidate.workerId,
    unfinishedShifts.filter((shift) => isFreeFor(candidate, shift)),
  ]);
  return new Map(entries.filter(([, freeShifts]) => freeShifts.length > 0));
}

/** Call inside `db.write`. */
export function notifyOfOpenShifts(context, store, userId, shifts) {
  const [{ date, start, end, weekStart }] = shifts;
  notifyUser(context, {
    userId,
    type: shifts.length === 1 ? 'schedule.openShift' : 'schedule.openShifts',
    params: { storeName: store.name, date, start, end, shiftCount: shifts.length },
    link: `/schedule?weekStart=${weekStart}&view=open`,
  });
}

/**
 * Call inside `db.write`. Tells each worker, once, of the open `shifts` that they are free for.
 * @param {string} [excludedWorkerId] The person whose shift is being covered.
 */
export function notifyFreeStaff(context, store, shifts, excludedWorkerId) {
  const shiftsByWorkerId = groupByFreeWorker(context, shifts);
  shiftsByWorkerId.delete(excludedWorkerId);
  for (const [workerId, freeShifts] of shiftsByWorkerId) {
    notifyOfOpenShifts(context, store, workerId, freeShifts);
  }
}
