import { requiresPayslip, sumPayrollStatements } from '@dangbeon/rules/payroll.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';
import { publishEvent } from '../../live/events.js';
import { listStoreMemberships } from '../memberships/queries.js';
import { getStorePayPeriod } from '../pay/statements.js';
import * as periods from '../periods/queries.js';
import * as attendance from './attendanceQueries.js';
import { listPayrollEntries } from './entries.js';
import { issuePayslips, withdrawPayslip } from './payslips.js';

/** @returns {'running' | 'ended' | 'closed'} A future period counts as running. */
export function getPeriodStatus({ db, clock }, storeId, period) {
  if (periods.findClosedPeriod(db, storeId, period.from)) return 'closed';
  return period.to < toKoreanDate(clock.now()) ? 'ended' : 'running';
}

/**
 * Lists what the owner must settle before an ended period can be closed.
 * @returns {Array<{ kind: string, id: string, name: string, date: string }>} `id` is that of the
 *   record, shift, request or membership.
 */
export function listClosingBlockers({ db, clock }, store, period, entries) {
  const negativeNets = entries
    .filter((entry) => entry.statement.net < 0)
    .map(({ membershipId, name }) => ({
      kind: 'negativeNet',
      id: membershipId,
      name,
      date: period.from,
    }));
  return [
    ...attendance.listRunningShifts(db, store.id, period, clock.now()),
    ...attendance.listUnsettledRecords(db, store.id, period),
    ...attendance.listPendingCorrections(db, store, period),
    ...negativeNets,
  ];
}

function recordPeriodEvent(context, { store, period, entries }, { kind, reason }) {
  const { db, clock } = context;
  const storeId = store.id;
  const { net } = sumPayrollStatements(entries.map((entry) => entry.statement));
  periods.insertPeriodEvent(db, { storeId, from: period.from, kind, net, reason, at: clock.now() });
  // A worker without a payslip can have unpaid checks, so every current and former worker is told.
  const workerIds = new Set(listStoreMemberships(db, storeId).map(({ workerId }) => workerId));
  publishEvent(context, [store.ownerId, ...workerIds], 'payroll.changed', { storeId });
}

export function closePeriod(context, store, { date, payDate }) {
  const { db, clock } = context;
  return db.write(() => {
    const period = getStorePayPeriod(db, store.id, date);
    const status = getPeriodStatus(context, store.id, period);
    if (status === 'closed') throw new ApiError(409, 'payroll.alreadyClosed');
    if (status === 'running') throw new ApiError(422, 'payroll.periodNotOver', period);
    if (payDate !== undefined && payDate < period.from) {
      throw new ApiError(422, 'payroll.payDateTooEarly', { field: 'payDate', from: period.from });
    }
    const entries = listPayrollEntries(context, store.id, period);
    const { length: count } = listClosingBlockers(context, store, period, entries);
    if (count > 0) throw new ApiError(409, 'payroll.unsettled', { count });

    const heading = {
      ...period,
      payDate: payDate ?? period.payDate,
      storeId: store.id,
      storeName: store.name,
    };
    const drafts = entries
      .filter((entry) => requiresPayslip(entry.statement))
      .map((entry) => ({ ...entry, ...heading }));
    issuePayslips(context, drafts);
    periods.insertClosedPeriod(db, { ...heading, closedAt: clock.now() });
    attendance.insertPaidRecords(db, store.id, period);
    recordPeriodEvent(context, { store, period, entries }, { kind: 'closed' });
  });
}

/** `reason` can name a colleague, so only the owner sees it. */
export function reopenPeriod(context, store, { date, reason }) {
  const { db } = context;
  return db.write(() => {
    const period = getStorePayPeriod(db, store.id, date);
    if (getPeriodStatus(context, store.id, period) !== 'closed') {
      throw new ApiError(409, 'payroll.notClosed');
    }
    const entries = listPayrollEntries(context, store.id, period);
    entries.forEach((entry) => withdrawPayslip(context, entry.payslipId));
    periods.deleteClosedPeriod(db, store.id, period.from);
    recordPeriodEvent(context, { store, period, entries }, { kind: 'reopened', reason });
  });
}
