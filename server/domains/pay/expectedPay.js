import { sumPayTotals } from '@dangbeon/rules/pay/totals.js';
import { listWeeklyGross } from '@dangbeon/rules/pay/weeklyGross.js';
import { addDays, addMonths, toKoreanDate } from '@dangbeon/rules/time.js';
import { listWorkerMemberships } from '../memberships/queries.js';
import { findClosedPeriod } from '../periods/queries.js';
import { findStore } from '../stores/queries.js';
import { hasMembershipAdjustments } from './queries.js';
import {
  getMembershipStatement,
  getPaidStatement,
  getStorePayPeriod,
  isStatementRelevant,
} from './statements.js';
import { toStatementView } from './views.js';

function sumEarnedAndExpected(items) {
  return {
    earned: sumPayTotals(items.map((item) => item.earned)),
    expected: sumPayTotals(items.map((item) => item.expected)),
  };
}

/** A worker who was re-hired within the period has several statements at one store. */
function getStorePay(context, storeId, memberships, date) {
  const period = getStorePayPeriod(context.db, storeId, date);
  const isClosed = findClosedPeriod(context.db, storeId, period.from) !== undefined;
  const getStatement = isClosed ? getPaidStatement : getMembershipStatement;
  const items = memberships
    .filter((membership) => membership.storeId === storeId)
    .map((membership) => ({
      membership,
      statement: getStatement(context, membership, period),
    }))
    .filter(
      (item) =>
        isStatementRelevant(item) ||
        hasMembershipAdjustments(context.db, item.membership.id, period),
    );
  const statements = items.map((item) => item.statement);
  return {
    storeId,
    storeName: findStore(context.db, storeId).name,
    ...period,
    ...sumEarnedAndExpected(statements),
    weeklyGross: listWeeklyGross(period, statements),
    statements: items.map(toStatementView),
  };
}

/**
 * Returns the nearest dates on which another period is shown. Stepping through them skips no store's
 * period, and crosses a gap between jobs in one step.
 */
function getAdjacentDates(date, stores, memberships) {
  const otherMemberships = memberships.filter((membership) =>
    stores.every((store) => store.storeId !== membership.storeId),
  );
  const candidates = [
    ...stores.flatMap((store) => [addDays(store.from, -1), store.payDate]),
    ...otherMemberships.flatMap(({ startDate, endDate }) => [startDate, endDate ?? startDate]),
  ].sort();
  return {
    previousDate: candidates.findLast((candidate) => candidate < date) ?? addMonths(date, -1),
    nextDate: candidates.find((candidate) => candidate > date) ?? addMonths(date, 1),
  };
}

/** Returns the worker's pay at each store, for that store's own period containing `date`. */
export function getExpectedPay(context, workerId, date = toKoreanDate(context.clock.now())) {
  const memberships = listWorkerMemberships(context.db, workerId);
  const stores = [...new Set(memberships.map((membership) => membership.storeId))]
    .map((storeId) => getStorePay(context, storeId, memberships, date))
    .filter((store) => store.statements.length > 0);
  return {
    date,
    ...getAdjacentDates(date, stores, memberships),
    hasMemberships: memberships.length > 0,
    stores,
    total: sumEarnedAndExpected(stores),
  };
}
