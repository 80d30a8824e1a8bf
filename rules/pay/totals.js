import { listDeductions } from './deductions.js';
import { getLineAmounts, listPayLines } from './lines.js';
import { sumBy, sumFields } from './money.js';

const PAYABLE_FIELDS = ['gross', 'deductions', 'net'];
const LINE_FIELDS = ['minutes', 'base', 'night', 'weeklyAllowance', 'overtime', 'holiday'];

/**
 * `gross` is base + night + weeklyAllowance. `payable` also includes overtime and holiday, which
 * the law adds at a 5+ store.
 * @typedef {object} PayTotals
 * @property {number} minutes
 * @property {number} base
 * @property {number} night
 * @property {number} weeklyAllowance
 * @property {number} overtime
 * @property {number} holiday
 * @property {number} gross
 * @property {number} deductions
 * @property {number} net
 * @property {{ gross: number, deductions: number, net: number }} payable
 */

/**
 * The operands of every figure in a PayTotals.
 * @typedef {object} PayBreakdown
 * @property {import('./premiums.js').PayEntry[]} entries
 * @property {import('./lines.js').PayLine[]} lines
 * @property {import('./deductions.js').Deduction[]} deductions
 * @property {import('./deductions.js').Deduction[]} payableDeductions
 */

function subtractDeductions(gross, deductionItems) {
  const deductions = sumBy(deductionItems, 'amount');
  return { gross, deductions, net: gross - deductions };
}

/** @returns {{ totals: PayTotals, breakdown: PayBreakdown }} */
export function calculatePay(entries, allowances, { insurance, ratesRow }) {
  const lines = listPayLines(entries, allowances);
  const amounts = getLineAmounts(lines);
  const gross = amounts.base + amounts.night + amounts.weeklyAllowance;
  const payableGross = gross + amounts.overtime + amounts.holiday;
  const deductions = listDeductions(gross, insurance, ratesRow);
  const payableDeductions = listDeductions(payableGross, insurance, ratesRow);
  return {
    totals: {
      payable: subtractDeductions(payableGross, payableDeductions),
      ...amounts,
      ...subtractDeductions(gross, deductions),
    },
    breakdown: { entries, lines, deductions, payableDeductions },
  };
}

/**
 * @param {PayTotals[]} totalsList
 * @returns {PayTotals}
 */
export function sumPayTotals(totalsList) {
  const payables = totalsList.map((totals) => totals.payable);
  return {
    ...sumFields(totalsList, [...LINE_FIELDS, ...PAYABLE_FIELDS]),
    payable: sumFields(payables, PAYABLE_FIELDS),
  };
}
