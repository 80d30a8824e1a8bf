import { calculateStatement, createStatementScope } from '@dangbeon/rules/pay/statement.js';
import { getPayPeriod } from '@dangbeon/rules/payPeriods.js';
import { listMembershipTerms } from '../memberships/queries.js';
import { listStoreTerms } from '../stores/queries.js';
import { listPaidRecords, listPublishedShifts, listWorkedRecords } from './queries.js';

export function getStorePayPeriod(db, storeId, date) {
  return getPayPeriod(listStoreTerms(db, storeId), date);
}

function replacePeriodRecords(records, { from, to }, periodRecords) {
  return [...records.filter(({ date }) => date < from || date > to), ...periodRecords];
}

/**
 * Returns a function that gives the statement of any of the store's memberships. What the statements
 * share is loaded once. Its optional `paidRecords` replace the current records of `period`.
 * @param {{ from: string, to: string }} period A pay period, or any other range of dates.
 */
export function createStatementLoader({ db, clock, settings }, storeId, period) {
  const storeTerms = listStoreTerms(db, storeId);
  const scope = createStatementScope({
    period,
    storeTerms,
    rates: settings.rates,
    now: clock.now(),
  });
  return function loadStatement(membership, paidRecords = null) {
    const records = listWorkedRecords(db, membership, scope.sourceRange);
    return calculateStatement(scope, {
      membership,
      membershipTerms: listMembershipTerms(db, membership.id),
      shifts: listPublishedShifts(db, membership, scope.sourceRange),
      records: paidRecords ? replacePeriodRecords(records, period, paidRecords) : records,
    });
  };
}

export function getMembershipStatement(context, membership, period) {
  const loadStatement = createStatementLoader(context, membership.storeId, period);
  return loadStatement(membership);
}

/** Returns the statement of a closed `period`, without the checks that arrived after closing. */
export function getPaidStatement(context, membership, period) {
  const loadStatement = createStatementLoader(context, membership.storeId, period);
  return loadStatement(membership, listPaidRecords(context.db, membership, period));
}

/** Work stays payable when a later edit moves the dates of employment past it. */
export function isStatementRelevant({ membership, statement }) {
  const { startDate, endDate } = membership;
  const wasEmployed = startDate <= statement.to && (endDate === null || endDate >= statement.from);
  return wasEmployed || statement.expected.payable.gross > 0;
}
