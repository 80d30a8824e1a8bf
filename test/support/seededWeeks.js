/** Auto-fill problems for tests and the benchmark. The same seed gives the same week. */
import { HOURS_PER_DAY, WEEKDAY_INDEXES } from '@dangbeon/rules/availability.js';
import { listWeekSlots } from '@dangbeon/rules/coverage/needs.js';
import { addDays, DAYS_PER_WEEK } from '@dangbeon/rules/time.js';
import fc from 'fast-check';

export const WEEK_START = '2027-03-15';
export const ADULT_LIMITS = { weekMinutes: 52 * 60, dayMinutes: Infinity, allowsNight: true };
export const MINOR_LIMITS = { weekMinutes: 35 * 60, dayMinutes: 7 * 60, allowsNight: false };

export function createCandidate(fields) {
  return {
    workerId: 'worker',
    startDate: '2026-01-01',
    endDate: null,
    hourMask: null,
    targetHours: null,
    leaveDates: [],
    limits: ADULT_LIMITS,
    weekShifts: [],
    nearbyShifts: [],
    previousShifts: [],
    ...fields,
  };
}

/** A mask that is available for the whole of the given weekdays. */
export function createDayMask(weekdayIndexes) {
  return WEEKDAY_INDEXES.map((index) =>
    (weekdayIndexes.includes(index) ? '1' : '0').repeat(HOURS_PER_DAY),
  ).join('');
}

export function createDailyNeed(start, end, breakMin, headcount) {
  return { start, end, breakMin, headcounts: WEEKDAY_INDEXES.map(() => headcount) };
}

function createSeededWeek({ seed, staffCount, needs, dayCounts }) {
  const previousSlots = listWeekSlots(needs, addDays(WEEK_START, -DAYS_PER_WEEK));
  const candidate = fc.record({
    hourMask: fc.subarray(WEEKDAY_INDEXES, dayCounts).map(createDayMask),
    targetHours: fc.integer({ min: 10, max: 35 }),
    limits: fc.nat(9).map((value) => (value === 0 ? MINOR_LIMITS : ADULT_LIMITS)),
    previousShifts: fc.subarray(previousSlots, { minLength: 2, maxLength: 4 }),
  });
  return {
    slots: listWeekSlots(needs, WEEK_START),
    candidates: fc
      .sample(fc.noBias(candidate), { seed, numRuns: staffCount })
      .map((fields, index) => createCandidate({ ...fields, workerId: `worker-${index}` })),
  };
}

/** A 24-hour store: 8 staff and 21 shifts. */
export function createSmallWeek(seed) {
  return createSeededWeek({
    seed,
    staffCount: 8,
    dayCounts: { minLength: 4, maxLength: 6 },
    needs: [
      createDailyNeed('06:00', '14:00', 60, 1),
      createDailyNeed('14:00', '22:00', 60, 1),
      createDailyNeed('22:00', '06:00', 60, 1),
    ],
  });
}

/** 30 staff, each available on three or four days, and 98 shifts of seven kinds. */
export function createLargeWeek(seed) {
  return createSeededWeek({
    seed,
    staffCount: 30,
    dayCounts: { minLength: 3, maxLength: 4 },
    needs: [
      createDailyNeed('06:00', '12:00', 30, 2),
      createDailyNeed('08:00', '16:00', 60, 2),
      createDailyNeed('11:00', '15:00', 0, 2),
      createDailyNeed('12:00', '21:00', 60, 2),
      createDailyNeed('14:00', '22:00', 60, 2),
      createDailyNeed('18:00', '23:00', 30, 2),
      createDailyNeed('22:00', '06:00', 60, 2),
    ],
  });
}
