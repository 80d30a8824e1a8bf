import { calculateStatement, createStatementScope } from '@dangbeon/rules/pay/statement.js';
import { getPayPeriod } from '@dangbeon/rules/payPeriods.js';
import { listMembershipTerms, listStoreMemberships } from '../memberships/queries.js';
import { listStoreTerms } from '../stores/queries.js';
import { listPublishedShifts, listWorkedRecords } from './queries.js';

export function getStorePayPeriod(db, storeId, date) {
  return getPayPeriod(listStoreTerms(db, storeId), date);
}

function loadScope({ db, clock, settings }, storeId, period) {
  const storeTerms = listStoreTerms(db, storeId);
  return createStatementScope({ period, storeTerms, rates: settings.rates, now: clock.now() });
}

function loadStatement(db, scope, membership) {
  return calculateStatement(scope, {
    membership,
    membershipTerms: listMembershipTerms(db, membership.id),
    shifts: listPublishedShifts(db, membership, scope.sourceRange),
    records: listWorkedRecords(db, membership, scope.sourceRange),
  });
}

/** Work stays payable when a later edit moves the dates of employment past it. */
export function isStatementRelevant({ membership, statement }) {
  const { startDate, endDate } = membership;
  const wasEmployed = startDate <= statement.to && (endDate === null || endDate >= statement.from);
  return wasEmployed || statement.expected.payable.gross > 0;
}

/** @param {{ from: string, to: string }} period A pay period, or any other range of dates. */
export function getMembershipStatement(context, membership, period) {
  return loadStatement(context.db, loadScope(context, membership.storeId, period), membership);
}

/**
 * Lists the statements of everyone who was employed or has pay in `period`, ordered by name.
 * @returns {Array<{ membership: object, statement: object }>}
 */
export function listStoreStatements(context, storeId, period) {
  const { db } = context;
  const scope = loadScope(context, storeId, period);
  return listStoreMemberships(db, storeId)
    .map((membership) => ({ membership, statement: loadStatement(db, scope, membership) }))
    .filter(isStatementRelevant);
}
