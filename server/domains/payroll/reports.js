import { requiresPayslip, sumPayrollStatements } from '@dangbeon/rules/payroll.js';
import { addDays, DAY_MS, toKoreanDate } from '@dangbeon/rules/time.js';
import { assertFound } from '../../http/ApiError.js';
import { getStorePayPeriod } from '../pay/statements.js';
import { findClosedPeriod, listPeriodEvents } from '../periods/queries.js';
import { hasAdjustments } from './adjustmentQueries.js';
import {
  hasWorkedRecords,
  listPeriodEdits,
  listPeriodRecords,
  listUnpaidRecords,
} from './attendanceQueries.js';
import { getPeriodStatus, listClosingBlockers } from './closing.js';
import { listPayrollEntries } from './entries.js';
import { sumPayslipGross } from './payslipQueries.js';
import { toEntryView, toEventView, toPayeeView, toUnpaidRecordView } from './views.js';

const COST_PERIOD_COUNT = 6;

/** After closing, the owner still needs the amounts for the bank transfers. */
const TRANSFER_DURATION_MS = 3 * DAY_MS;

function isPaymentDue({ db, clock }, storeId, period) {
  const closedPeriod = findClosedPeriod(db, storeId, period.from);
  if (closedPeriod) {
    const isRecentlyClosed = clock.now() - closedPeriod.closedAt < TRANSFER_DURATION_MS;
    return isRecentlyClosed || listUnpaidRecords(db, storeId, period).length > 0;
  }
  return hasWorkedRecords(db, storeId, period) || hasAdjustments(db, storeId, period);
}

/** Without `date`, returns the previous period while its payment is due, and else the current one. */
export function resolvePeriod(context, storeId, date) {
  const { db, clock } = context;
  if (date !== undefined) return getStorePayPeriod(db, storeId, date);
  const current = getStorePayPeriod(db, storeId, toKoreanDate(clock.now()));
  const previous = getStorePayPeriod(db, storeId, addDays(current.from, -1));
  return isPaymentDue(context, storeId, previous) ? previous : current;
}

/** @param {string | null} workerId Restricts the result to one worker; null for the owner. */
function loadPayroll(context, store, period, workerId) {
  const status = getPeriodStatus(context, store.id, period);
  const entries = listPayrollEntries(context, store.id, period, workerId);
  const heading = {
    storeId: store.id,
    storeName: store.name,
    ...period,
    // The owner can choose another pay date at closing.
    payDate: entries[0]?.payDate ?? period.payDate,
    status,
  };
  const unpaidRecords =
    status === 'closed' ? listUnpaidRecords(context.db, store.id, period, workerId) : [];
  return { heading, entries, unpaidRecords };
}

/** `blockers` and `events` are empty for a worker. */
export function getPayrollReport(context, store, period, workerId) {
  const { heading, entries, unpaidRecords } = loadPayroll(context, store, period, workerId);
  const isOwner = workerId === null;
  const isClosable = isOwner && heading.status === 'ended';
  return {
    ...heading,
    total: sumPayrollStatements(entries.map((entry) => entry.statement)),
    payslipCount: entries.filter((entry) => requiresPayslip(entry.statement)).length,
    items: entries.map(toEntryView),
    unpaidRecords: unpaidRecords.map(toUnpaidRecordView),
    blockers: isClosable ? listClosingBlockers(context, store, period, entries) : [],
    events: isOwner ? listPeriodEvents(context.db, store.id, period.from).map(toEventView) : [],
  };
}

/** Returns one membership's itemised pay, which is its payslip once the period is closed. */
export function getMembershipReport(context, store, period, membership) {
  const { heading, entries } = loadPayroll(context, store, period, membership.workerId);
  const entry = assertFound(entries.find(({ membershipId }) => membershipId === membership.id));
  return { ...heading, ...toPayeeView(entry), statement: entry.statement };
}

function sumGross(context, storeId, period) {
  const { db } = context;
  if (findClosedPeriod(db, storeId, period.from)) return sumPayslipGross(db, storeId, period.from);
  const entries = listPayrollEntries(context, storeId, period);
  return sumPayrollStatements(entries.map((entry) => entry.statement)).gross;
}

/** Lists the gross pay of `lastPeriod` and the periods before it, oldest first. */
export function listLabourCosts(context, storeId, lastPeriod) {
  const periods = [lastPeriod];
  while (periods.length < COST_PERIOD_COUNT) {
    periods.unshift(getStorePayPeriod(context.db, storeId, addDays(periods[0].from, -1)));
  }
  return periods.map(({ from, to }) => ({
    from,
    to,
    gross: sumGross(context, storeId, { from, to }),
  }));
}

export function loadWorkbookContent(context, store, period, workerId) {
  return {
    ...loadPayroll(context, store, period, workerId),
    records: listPeriodRecords(context.db, store.id, period, workerId),
    edits: listPeriodEdits(context.db, store.id, period, workerId),
  };
}
