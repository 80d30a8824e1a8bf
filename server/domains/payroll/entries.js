import { calculatePayrollStatement } from '@dangbeon/rules/payroll.js';
import { getRatesOn } from '@dangbeon/rules/rates.js';
import { listStoreMemberships } from '../memberships/queries.js';
import { createStatementLoader, isStatementRelevant } from '../pay/statements.js';
import { findClosedPeriod } from '../periods/queries.js';
import { listAdjustments } from './adjustmentQueries.js';
import { listValidPayslips } from './payslipQueries.js';

/**
 * One membership's pay in one period.
 * @typedef {object} PayrollEntry
 * @property {string | null} payslipId Null while the period is open.
 * @property {string} membershipId
 * @property {string} workerId
 * @property {string} name
 * @property {string | null} photoId
 * @property {string | null} birthDate
 * @property {import('@dangbeon/rules/payroll.js').PayrollStatement} statement
 */

/** Returns null for a membership without employment, pay or adjustments in `period`. */
function calculateEntry(context, period, membership, payStatement) {
  const adjustments = listAdjustments(context.db, membership.id, period);
  const isRelevant = isStatementRelevant({ membership, statement: payStatement });
  if (!isRelevant && adjustments.length === 0) return null;
  const ratesRow = getRatesOn(context.settings.rates, period.to);
  return {
    payslipId: null,
    membershipId: membership.id,
    workerId: membership.workerId,
    name: membership.name,
    photoId: membership.photoId,
    birthDate: membership.birthDate,
    statement: calculatePayrollStatement(payStatement, adjustments, ratesRow),
  };
}

/**
 * Lists the frozen entries of a closed period, or calculates those of an open one.
 * @param {string | null} workerId Restricts the result to one worker.
 * @returns {PayrollEntry[]} Ordered by name.
 */
export function listPayrollEntries(context, storeId, period, workerId = null) {
  const { db } = context;
  if (findClosedPeriod(db, storeId, period.from)) {
    const payslips = listValidPayslips(db, storeId, period.from, workerId);
    return payslips.map((payslip) => ({ ...payslip, payslipId: payslip.id }));
  }
  const loadStatement = createStatementLoader(context, storeId, period);
  return listStoreMemberships(db, storeId)
    .filter((membership) => workerId === null || membership.workerId === workerId)
    .map((membership) => calculateEntry(context, period, membership, loadStatement(membership)))
    .filter((entry) => entry !== null);
}
