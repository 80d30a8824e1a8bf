import { calculateSeverance, listSeveranceReasons } from './severance.js';
import { calculateUnemploymentBenefit } from './unemployment.js';
import { calculateWeeklyAllowance } from './weekly.js';

/**
 * Each `key` names a translation under `calculators.steps` or `calculators.reasons`.
 * @typedef {object} Outcome
 * @property {number} result
 * @property {Array<{ key: string, params: object, value: number }>} steps
 * @property {Array<{ key: string, params: object }>} reasons Why `result` is 0.
 * @property {number | null} [legalMinimum] Severance only.
 */

const CALCULATORS = {
  severance: calculateSeverance,
  weekly: calculateWeeklyAllowance,
  unemployment: calculateUnemploymentBenefit,
};

const REQUIRED_FIELDS = {
  severance: ['startDate', 'lastDay', 'threeMonthPay', 'weeklyHours'],
  weekly: ['weeklyHours', 'hourlyWage', 'attendedAll'],
  unemployment: ['lastDay', 'averageDailyWage', 'dailyHours', 'age', 'insuredYears'],
};

export const CALCULATION_KINDS = Object.keys(CALCULATORS);

/**
 * A severance that already fails a test needs no amounts. A null `unrecordedPay` means that the
 * records cover only part of the window, so the rest is required.
 */
function listRequiredFields(kind, inputs) {
  if (kind !== 'severance') return REQUIRED_FIELDS[kind];
  if (listSeveranceReasons(inputs).length > 0) return ['startDate', 'lastDay'];
  if (inputs.unrecordedPay === null) return [...REQUIRED_FIELDS.severance, 'unrecordedPay'];
  return REQUIRED_FIELDS.severance;
}

export function listMissingFields(kind, inputs) {
  return listRequiredFields(kind, inputs).filter((field) => (inputs[field] ?? null) === null);
}

/**
 * @param {object} inputs Must have no missing fields.
 * @returns {Outcome}
 */
export function runCalculator(kind, inputs, rates) {
  return CALCULATORS[kind](inputs, rates);
}
