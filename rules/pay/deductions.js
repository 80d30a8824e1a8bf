import { applyPercent, truncateToUnit } from './money.js';

const DEDUCTION_UNIT = 10;
const PENSION_BASIS_UNIT = 1000;
const LOCAL_TAX_PERCENT_OF_INCOME_TAX = 10;

const RATE_FIELDS_BY_INSURANCE = {
  none: [],
  withholding3_3: ['withholdingPercent'],
  fourInsurances: ['pensionPercent', 'healthPercent', 'carePercentOfHealth', 'employmentPercent'],
};

/**
 * `amount` is `percent` of `basis`, truncated to 10 won.
 * @typedef {{ key: string, basis: number, percent: number, amount: number }} Deduction
 */

function createDeduction(key, basis, percent) {
  const amount = truncateToUnit(applyPercent(basis, percent), DEDUCTION_UNIT);
  return { key, basis, percent, amount };
}

/** The withholding rate includes the local tax: 3.3% is 3%, plus 10% of that. */
function listWithholdingTaxes(gross, { withholdingPercent }) {
  const percent = (withholdingPercent * 100) / (100 + LOCAL_TAX_PERCENT_OF_INCOME_TAX);
  const incomeTax = createDeduction('incomeTax', gross, Number(percent.toFixed(3)));
  return [
    incomeTax,
    createDeduction('localIncomeTax', incomeTax.amount, LOCAL_TAX_PERCENT_OF_INCOME_TAX),
  ];
}

function listInsurancePremiums(gross, ratesRow) {
  const health = createDeduction('health', gross, ratesRow.healthPercent);
  return [
    createDeduction('pension', truncateToUnit(gross, PENSION_BASIS_UNIT), ratesRow.pensionPercent),
    health,
    createDeduction('care', health.amount, ratesRow.carePercentOfHealth),
    createDeduction('employment', gross, ratesRow.employmentPercent),
  ];
}

/**
 * @param {'none' | 'withholding3_3' | 'fourInsurances'} insurance
 * @param {object} ratesRow The result of `getRatesOn` for the period's last day.
 * @returns {Deduction[]}
 */
export function listDeductions(gross, insurance, ratesRow) {
  if (insurance === 'withholding3_3') return listWithholdingTaxes(gross, ratesRow);
  if (insurance === 'fourInsurances') return listInsurancePremiums(gross, ratesRow);
  return [];
}

export function hasUnconfirmedRate(insurance, ratesRow) {
  return RATE_FIELDS_BY_INSURANCE[insurance].some((field) => ratesRow.unconfirmed.includes(field));
}
