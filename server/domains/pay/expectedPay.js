import { sumPayTotals } from '@dangbeon/rules/pay/totals.js';
import { listWeeklyGross } from '@dangbeon/rules/pay/weeklyGross.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { listWorkerMemberships } from '../memberships/queries.js';
import { findStore } from '../stores/queries.js';
import { getMembershipStatement, getStorePayPeriod, isStatementRelevant } from './statements.js';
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
  const items = memberships
    .filter((membership) => membership.storeId === storeId)
    .map((membership) => ({
      membership,
      statement: getMembershipStatement(context, membership, period),
    }))
    .filter(isStatementRelevant);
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

/** Returns the worker's pay at each store, for that store's own period containing `date`. */
export function getExpectedPay(context, workerId, date = toKoreanDate(context.clock.now())) {
  const memberships = listWorkerMemberships(context.db, workerId);
  const stores = [...new Set(memberships.map((membership) => membership.storeId))]
    .map((storeId) => getStorePay(context, storeId, memberships, date))
    .filter((store) => store.statements.length > 0);
  return {
    date,
    hasMemberships: memberships.length > 0,
    stores,
    total: sumEarnedAndExpected(stores),
  };
}
