import { calculateStatement, createStatementScope } from '@dangbeon/rules/pay/statement.js';
import { getPayPeriod } from '@dangbeon/rules/payPeriods.js';
import { listMembershipTerms } from '../memberships/queries.js';
import { listStoreTerms } from '../stores/queries.js';
import { listPublishedShifts, listWorkedRecords } from './queries.js';

export function getStorePayPeriod(db, storeId, date) {
  return getPayPeriod(listStoreTerms(db, storeId), date);
}

/**
 * Returns a function that gives the statement of any of the store's memberships. What the statements
 * share is loaded once.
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
  return function loadStatement(membership) {
    return calculateStatement(scope, {
      membership,
      membershipTerms: listMembershipTerms(db, membership.id),
      shifts: listPublishedShifts(db, membership, scope.sourceRange),
      records: listWorkedRecords(db, membership, scope.sourceRange),
    });
  };
}

export function getMembershipStatement(context, membership, period) {
  const loadStatement = createStatementLoader(context, membership.storeId, period);
  return loadStatement(membership);
}

/** Work stays payable when a later edit moves the dates of employment past it. */
export function isStatementRelevant({ membership, statement }) {
  const { startDate, endDate } = membership;
  const wasEmployed = startDate <= statement.to && (endDate === null || endDate >= statement.from);
  return wasEmployed || statement.expected.payable.gross > 0;
}
