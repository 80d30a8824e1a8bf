import { randomUUID } from 'node:crypto';
import { doSpansOverlap, getShiftSpan } from '@dangbeon/rules/spans.js';
import {
  addDays,
  DAY_MS,
  getWeekStart,
  HOUR_MS,
  MINUTE_MS,
  toKoreanDate,
  toKoreanTime,
} from '@dangbeon/rules/time.js';

/** Minutes from the scheduled time, cycled through so that the demo is the same on every machine. */
const ARRIVAL_OFFSETS = [-4, -2, 0, -6, -1, -3, 1, -5, 0, -2, 12];
const DEPARTURE_OFFSETS = [0, 2, 1, 5, 0, 3, 1];
const SHIFTS_PER_ABSENCE = 97;

/** A shift that starts at the next half hour, so its check-in window is already open. */
function describeCurrentShift(now) {
  const startAt = Math.ceil(now / (30 * MINUTE_MS)) * 30 * MINUTE_MS;
  return {
    date: toKoreanDate(startAt),
    start: toKoreanTime(startAt),
    end: toKoreanTime(startAt + 6 * HOUR_MS),
    breakMin: 30,
  };
}

function listPlannedShifts(jobs, firstWeekStart, now) {
  const [currentJob] = jobs;
  const currentShift = { ...describeCurrentShift(now), job: currentJob };
  const shifts = [];
  for (
    let weekStart = firstWeekStart;
    weekStart <= toKoreanDate(now);
    weekStart = addDays(weekStart, 7)
  ) {
    for (const job of jobs) {
      shifts.push(
        ...job.weekdays.map((weekday) => ({
          ...job.hours,
          date: addDays(weekStart, weekday),
          job,
        })),
      );
    }
  }
  const isReplaced = (shift) =>
    shift.job.email === currentJob.email &&
    (shift.date === currentShift.date ||
      doSpansOverlap(getShiftSpan(shift), getShiftSpan(currentShift)));
  return { currentShift, regularShifts: shifts.filter((shift) => !isReplaced(shift)) };
}

async function publishShifts(owner, shifts) {
  const publishPaths = new Set();
  for (const { job, ...fields } of shifts) {
    await owner.post(`/stores/${job.store.id}/shifts`, { ...fields, workerId: job.worker.id });
    publishPaths.add(`/stores/${job.store.id}/weeks/${getWeekStart(fields.date)}/publish`);
  }
  for (const publishPath of publishPaths) await owner.post(publishPath);
}

function listPastChecks(shifts, now) {
  const checks = shifts
    .filter((shift, index) => index % SHIFTS_PER_ABSENCE !== SHIFTS_PER_ABSENCE - 1)
    .flatMap(({ job, ...shift }, index) => {
      const { startAt, endAt } = getShiftSpan(shift);
      return [
        {
          job,
          kind: 'in',
          at: startAt + ARRIVAL_OFFSETS[index % ARRIVAL_OFFSETS.length] * MINUTE_MS,
        },
        {
          job,
          kind: 'out',
          at: endAt + DEPARTURE_OFFSETS[index % DEPARTURE_OFFSETS.length] * MINUTE_MS,
        },
      ];
    })
    .filter((check) => check.at < now)
    .sort((first, second) => first.at - second.at);
  // One missing check-out gives the owner a flagged record to review.
  const omittedCheck = checks.findLast((check) => check.kind === 'out' && check.at < now - DAY_MS);
  return checks.filter((check) => check !== omittedCheck);
}

/** Publishes every week from `firstWeekStart`, then replays the checks up to `now` in time order. */
export async function replayHistory({ api, owner, jobs }, firstWeekStart, now) {
  const { currentShift, regularShifts } = listPlannedShifts(jobs, firstWeekStart, now);
  await publishShifts(owner, [...regularShifts, currentShift]);
  for (const { job, kind, at } of listPastChecks(regularShifts, now)) {
    const { id: storeId, lat, lng } = job.store;
    await api.clock.set(at);
    await job.worker.post('/checks', {
      id: randomUUID(),
      storeId,
      kind,
      proof: { method: 'gps', lat: lat + 0.0001, lng, accuracyM: 12 },
    });
    // Also keeps the owner's session from expiring during the replay.
    if (at < now - DAY_MS) await owner.post('/notifications/read');
  }
  await api.clock.set(now);
}
