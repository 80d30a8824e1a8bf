import { listDeductions } from './pay/deductions.js';
import { sumBy } from './pay/money.js';

/** Adjustments that are wages, so deductions apply to them. */
export const EARNING_KINDS = ['bonus', 'paidLeave', 'otherPay'];

/** Adjustments that are subtracted after the calculated deductions. */
export const DEDUCTION_KINDS = ['advance', 'incomeTax', 'otherDeduction'];

export const ADJUSTMENT_KINDS = [...EARNING_KINDS, ...DEDUCTION_KINDS];

/** A payslip must state the hours of these lines. */
export const PREMIUM_LINE_KEYS = ['overtime', 'night', 'holiday'];

export const LINE_KEYS = ['base', 'weeklyAllowance', ...PREMIUM_LINE_KEYS];

/** @typedef {{ id: string, kind: string, name: string | null, amount: number }} Adjustment */

export function isEarning(adjustment) {
  return EARNING_KINDS.includes(adjustment.kind);
}

export function isDeduction(adjustment) {
  return DEDUCTION_KINDS.includes(adjustment.kind);
}

export function getSignedAmount(adjustment) {
  return isEarning(adjustment) ? adjustment.amount : -adjustment.amount;
}

/**
 * The content of a payslip.
 * @typedef {object} PayrollStatement
 * @property {number} dayCount Dates with work.
 * @property {number} minutes
 * @property {number} hourlyWage On the period's last day.
 * @property {string} insurance
 * @property {import('./pay/lines.js').PayLine[]} lines
 * @property {object[]} weeks The weekly allowance of each week that is paid in this period.
 * @property {Adjustment[]} adjustments
 * @property {import('./pay/deductions.js').Deduction[]} statutoryDeductions
 * @property {number} gross The lines and the earning adjustments.
 * @property {number} deductions The statutory deductions and the deduction adjustments.
 * @property {number} net Negative while deduction adjustments exceed the pay.
 */

/**
 * Applies adjustments to the earned pay, which includes the overtime and holiday premiums.
 * @param {object} payStatement The result of `calculateStatement`.
 * @param {Adjustment[]} adjustments
 * @param {object} ratesRow The rates on the period's last day.
 * @returns {PayrollStatement}
 */
export function calculatePayrollStatement(payStatement, adjustments, ratesRow) {
  const { earned, hourlyWage, insurance, weeks } = payStatement;
  const { entries, lines } = payStatement.breakdown.earned;
  const gross = earned.payable.gross + sumBy(adjustments.filter(isEarning), 'amount');
  const statutoryDeductions = listDeductions(gross, insurance, ratesRow);
  const deductions = sumBy([...statutoryDeductions, ...adjustments.filter(isDeduction)], 'amount');
  return {
    dayCount: new Set(entries.map((entry) => entry.work.date)).size,
    minutes: earned.minutes,
    hourlyWage,
    insurance,
    lines,
    weeks: weeks.filter((week) => !week.isDeferred),
    adjustments,
    statutoryDeductions,
    gross,
    deductions,
    net: gross - deductions,
  };
}

export function requiresPayslip({ dayCount, gross, adjustments }) {
  return dayCount > 0 || gross > 0 || adjustments.length > 0;
}

/** Lists base pay, and every other line that is not zero. */
export function listPaidLines({ lines }) {
  return lines.filter((line) => line.key === 'base' || line.amount > 0);
}

export function getPayLine(statement, key) {
  return statement.lines.find((line) => line.key === key);
}

/** @param {PayrollStatement[]} statements */
export function sumPayrollStatements(statements) {
  return {
    minutes: sumBy(statements, 'minutes'),
    gross: sumBy(statements, 'gross'),
    deductions: sumBy(statements, 'deductions'),
    net: sumBy(statements, 'net'),
  };
}
