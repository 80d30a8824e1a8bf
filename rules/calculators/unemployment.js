import { getRatesOn } from '../rates.js';

const BENEFIT_PERCENT = 60;
const MAX_DAILY_HOURS = 8;
const EXTENDED_BENEFIT_AGE = 50;

function getBenefitDays(rates, { age, insuredYears, disabled }) {
  const row = rates.benefitDays.findLast(({ minInsuredYears }) => minInsuredYears <= insuredYears);
  return disabled || age >= EXTENDED_BENEFIT_AGE ? row.from50OrDisabled : row.under50;
}

/** @returns {import('./index.js').Outcome} */
export function calculateUnemploymentBenefit(inputs, rates) {
  const { lastDay, averageDailyWage, dailyHours, age, insuredYears, disabled } = inputs;
  const ratesRow = getRatesOn(rates, lastDay);
  const { benefitFloorPerHour: floorPerHour, benefitCeilingPerDay: ceiling } = ratesRow;

  const wageHundredths = Math.round(averageDailyWage * 100);
  const wageShare = Math.floor((wageHundredths * BENEFIT_PERCENT) / (100 * 100));
  const hours = Math.min(Math.ceil(dailyHours), MAX_DAILY_HOURS);
  const floor = floorPerHour * hours;
  // The floor is applied last, because in some years it is above the ceiling.
  const dailyBenefit = Math.max(floor, Math.min(wageShare, ceiling));
  const benefitDays = getBenefitDays(rates, inputs);
  const result = dailyBenefit * benefitDays;

  const isCeilingConfirmed = !ratesRow.unconfirmed.includes('benefitCeilingPerDay');
  const steps = [
    { key: 'wageShare', params: { averageDailyWage }, value: wageShare },
    { key: 'floor', params: { floorPerHour, hours }, value: floor },
    {
      key: isCeilingConfirmed ? 'ceiling' : 'unconfirmedCeiling',
      params: { lastDay },
      value: ceiling,
    },
    { key: 'dailyBenefit', params: { wageShare, floor, ceiling }, value: dailyBenefit },
    {
      key: disabled ? 'disabledBenefitDays' : 'benefitDays',
      params: { age, insuredYears },
      value: benefitDays,
    },
    { key: 'totalBenefit', params: { dailyBenefit, benefitDays }, value: result },
  ];
  return { result, steps, reasons: [] };
}
