import { groupBy } from '@dangbeon/rules/groupBy.js';
import { sumFields } from '@dangbeon/rules/pay/money.js';
import { isMinorOn } from '@dangbeon/rules/shiftWarnings.js';
import { isEmployedOn, resolveTerm } from '@dangbeon/rules/terms.js';
import { addDays, DAYS_PER_WEEK, listWeekDates } from '@dangbeon/rules/time.js';
import { listStoreMemberships } from '../memberships/queries.js';
import { listWeekCosts } from '../pay/planning.js';
import { listStoreTerms } from '../stores/queries.js';
import * as queries from './queries.js';
import { toPlannerShiftView } from './views.js';

const COST_FIELDS = ['minutes', 'base', 'night', 'weeklyAllowance', 'overtime', 'holiday', 'total'];

const USUAL_SHIFT_LIMIT = 6;
const USUAL_SHIFT_HISTORY_DAYS = 4 * DAYS_PER_WEEK;

/** Offered until a store has planned `STARTER_SHIFT_THRESHOLD` shifts of its own. */
const STARTER_SHIFTS = [
  { start: '09:00', end: '13:00', breakMin: 0 },
  { start: '09:00', end: '18:00', breakMin: 60 },
  { start: '13:00', end: '18:00', breakMin: 30 },
  { start: '18:00', end: '22:00', breakMin: 0 },
];
const STARTER_SHIFT_THRESHOLD = 10;

function listUsualShifts(db, storeId, weekStart) {
  const frequent = queries.listFrequentTimes(db, storeId, {
    from: addDays(weekStart, -USUAL_SHIFT_HISTORY_DAYS),
    to: addDays(weekStart, DAYS_PER_WEEK - 1),
    limit: USUAL_SHIFT_LIMIT,
  });
  const useCount = frequent.reduce((total, times) => total + times.useCount, 0);
  const starters = STARTER_SHIFTS.filter(
    ({ start, end }) => !frequent.some((times) => times.start === start && times.end === end),
  );
  return [...frequent, ...(useCount < STARTER_SHIFT_THRESHOLD ? starters : [])]
    .slice(0, USUAL_SHIFT_LIMIT)
    .map(({ start, end, breakMin }) => ({ start, end, breakMin }));
}

/** Returns everything that the owner's planner shows for one week. */
export function getPlannerWeek(db, store, weekStart) {
  const dates = listWeekDates(weekStart);
  const shifts = queries.listWeekShifts(db, store.id, weekStart);
  const costs = listWeekCosts(db, store.id, weekStart, shifts);
  const shiftsByMembershipId = groupBy(shifts, (shift) => shift.membershipId);
  const costsByMembershipId = groupBy(costs, (cost) => cost.membershipId);
  const leaveByWorkerId = groupBy(
    queries.listWeekLeave(db, store.id, weekStart),
    (leave) => leave.workerId,
  );

  function isPlannable(membership) {
    return membership.status === 'active' && dates.some((date) => isEmployedOn(membership, date));
  }

  function toStaffView({ id, workerId, name, birthDate, startDate, endDate, status }) {
    return {
      membershipId: id,
      workerId,
      name,
      // Only the limits for minors need it.
      birthDate: isMinorOn(birthDate, weekStart) ? birthDate : null,
      startDate,
      endDate,
      status,
      leaveDates: (leaveByWorkerId.get(workerId) ?? []).map((leave) => leave.date),
      cost: sumFields(costsByMembershipId.get(id) ?? [], COST_FIELDS),
      shifts: (shiftsByMembershipId.get(id) ?? []).map(toPlannerShiftView),
    };
  }

  return {
    storeId: store.id,
    weekStart,
    fivePlus: resolveTerm(listStoreTerms(db, store.id), 'fivePlus', dates.at(-1)),
    staff: listStoreMemberships(db, store.id)
      .filter((membership) => shiftsByMembershipId.has(membership.id) || isPlannable(membership))
      .map(toStaffView),
    openShifts: (shiftsByMembershipId.get(null) ?? []).map(toPlannerShiftView),
    cost: sumFields(costs, COST_FIELDS),
    usualShifts: listUsualShifts(db, store.id, weekStart),
  };
}
