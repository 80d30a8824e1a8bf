/** Pay figures for shifts and changes that are not final yet. */
import { groupBy } from '@dangbeon/rules/groupBy.js';
import { calculateWeekCost } from '@dangbeon/rules/pay/weekCost.js';
import { assessWeeklyAllowance } from '@dangbeon/rules/pay/weeklyAllowance.js';
import { listShiftOutcomes } from '@dangbeon/rules/pay/work.js';
import { resolveTerm } from '@dangbeon/rules/terms.js';
import { addDays, DAYS_PER_WEEK } from '@dangbeon/rules/time.js';
import { listMembershipTerms } from '../memberships/queries.js';
import { listStoreTerms } from '../stores/queries.js';
import { listPublishedShifts, listWorkedRecords } from './queries.js';

/**
 * Lists each person's labour cost for one week. Open shifts have no wage and are skipped.
 * @param {object[]} weekShifts Rows of `shifts`, of any status.
 */
export function listWeekCosts(db, storeId, weekStart, weekShifts) {
  const storeTerms = listStoreTerms(db, storeId);
  const assignedShifts = weekShifts.filter((shift) => shift.membershipId !== null);
  const shiftsByMembershipId = groupBy(assignedShifts, (shift) => shift.membershipId);
  return [...shiftsByMembershipId].map(([membershipId, shifts]) => {
    const membershipTerms = listMembershipTerms(db, membershipId);
    const cost = calculateWeekCost({ weekStart, shifts, membershipTerms, storeTerms });
    return { membershipId, workerId: shifts[0].workerId, ...cost };
  });
}

function loadWeek(db, membership, weekStart) {
  const week = { from: weekStart, to: addDays(weekStart, DAYS_PER_WEEK - 1) };
  return {
    hourlyWage: resolveTerm(listMembershipTerms(db, membership.id), 'hourlyWage', week.to),
    shifts: listPublishedShifts(db, membership, week),
    records: listWorkedRecords(db, membership, week),
  };
}

export function getWeeklyAllowance({ db, clock }, membership, weekStart) {
  const { hourlyWage, shifts, records } = loadWeek(db, membership, weekStart);
  return assessWeeklyAllowance(listShiftOutcomes(shifts, records, clock.now()), hourlyWage);
}

/**
 * Returns the membership's WeeklyAllowance `before` and `after` a proposed change to one week.
 * @param {object} change
 * @param {string[]} [change.removedShiftIds] Shifts that would be cancelled or handed over.
 * @param {object[]} [change.addedShifts] Rows of `shifts` in that week that would be taken over.
 * @param {string[]} [change.attendedShiftIds] Shifts that would get a check-in.
 */
export function previewWeeklyAllowance({ db, clock }, membership, weekStart, change) {
  const { removedShiftIds = [], addedShifts = [], attendedShiftIds = [] } = change;
  const { hourlyWage, shifts, records } = loadWeek(db, membership, weekStart);
  const proposedShifts = [...shifts, ...addedShifts].filter(
    (shift) => !removedShiftIds.includes(shift.id),
  );
  const proposedOutcomes = listShiftOutcomes(proposedShifts, records, clock.now()).map(
    ({ shift, outcome }) => ({
      shift,
      outcome: attendedShiftIds.includes(shift.id) ? 'attended' : outcome,
    }),
  );
  return {
    before: assessWeeklyAllowance(listShiftOutcomes(shifts, records, clock.now()), hourlyWage),
    after: assessWeeklyAllowance(proposedOutcomes, hourlyWage),
  };
}
