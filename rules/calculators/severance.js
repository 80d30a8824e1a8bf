import { divideHalfUp } from '../pay/money.js';
import { addDays, addMonths, countDaysBetween } from '../time.js';
import { capWeeklyHours, HOUR_SCALE, scaleHours, WORKDAYS_PER_WEEK } from './hours.js';

export const DAYS_PER_YEAR = 365;

const MIN_WEEKLY_HOURS = 15;
const PAID_DAYS_PER_YEAR = 30;
const WINDOW_MONTH_COUNT = 3;

/** Both `from` and `to` count. */
export function countDaysInclusive({ from, to }) {
  return countDaysBetween(from, to) + 1;
}

/** Returns the last three months of employment, over which the daily wage is averaged. */
export function getAverageWageWindow(lastDay) {
  return { from: addMonths(addDays(lastDay, 1), -WINDOW_MONTH_COUNT), to: lastDay };
}

/** Returns hundredths of a won, rounded up as in the labour ministry's calculator. */
export function divideToHundredths(amount, divisor) {
  return Math.ceil((amount * 100) / divisor);
}

/** Lists the tests that fail. A test whose inputs are unknown does not fail. */
export function listSeveranceReasons({ startDate, lastDay, weeklyHours }) {
  const reasons = [];
  if (startDate && lastDay) {
    const days = countDaysInclusive({ from: startDate, to: lastDay });
    const eligibleDate = addDays(startDate, DAYS_PER_YEAR - 1);
    if (days < DAYS_PER_YEAR) reasons.push({ key: 'underOneYear', params: { days, eligibleDate } });
  }
  if (typeof weeklyHours === 'number' && weeklyHours < MIN_WEEKLY_HOURS) {
    reasons.push({ key: 'underAverageHours', params: { weeklyHours } });
  }
  return reasons;
}

function calculateAmount(dailyWageHundredths, daysEmployed) {
  return divideHalfUp(dailyWageHundredths * PAID_DAYS_PER_YEAR * daysEmployed, DAYS_PER_YEAR * 100);
}

/** The law substitutes the ordinary daily wage for a lower average daily wage. */
function calculateLegalMinimum({ weeklyHours, hourlyWage }, daysEmployed) {
  const hours = capWeeklyHours(weeklyHours);
  const hundredths = divideToHundredths(
    hourlyWage * scaleHours(hours),
    WORKDAYS_PER_WEEK * HOUR_SCALE,
  );
  const dailyWage = hundredths / 100;
  const amount = calculateAmount(hundredths, daysEmployed);
  const steps = [
    { key: 'ordinaryDailyWage', params: { hourlyWage, hours }, value: dailyWage },
    { key: 'legalMinimum', params: { dailyWage, daysEmployed }, value: amount },
  ];
  return { amount, steps };
}

/**
 * @param {object} inputs `unrecordedPay` is the part of the window's pay that `threeMonthPay` omits.
 * @returns {import('./index.js').Outcome}
 */
export function calculateSeverance(inputs) {
  const employment = { from: inputs.startDate, to: inputs.lastDay };
  const daysEmployed = countDaysInclusive(employment);
  const steps = [{ key: 'daysEmployed', params: employment, value: daysEmployed }];
  const reasons = listSeveranceReasons(inputs);
  if (reasons.length > 0) return { result: 0, steps, reasons, legalMinimum: null };

  const wageWindow = getAverageWageWindow(inputs.lastDay);
  const windowDays = countDaysInclusive(wageWindow);
  steps.push({ key: 'windowDays', params: wageWindow, value: windowDays });

  const { threeMonthPay, unrecordedPay } = inputs;
  const pay = threeMonthPay + (unrecordedPay ?? 0);
  if (unrecordedPay > 0) {
    steps.push({ key: 'windowPay', params: { threeMonthPay, unrecordedPay }, value: pay });
  }

  const hundredths = divideToHundredths(pay, windowDays);
  const dailyWage = hundredths / 100;
  const result = calculateAmount(hundredths, daysEmployed);
  steps.push(
    { key: 'averageDailyWage', params: { pay, windowDays }, value: dailyWage },
    { key: 'severance', params: { dailyWage, daysEmployed }, value: result },
  );
  if (result === 0) {
    return { result, steps, reasons: [{ key: 'noPay', params: {} }], legalMinimum: null };
  }

  const minimum = inputs.hourlyWage ? calculateLegalMinimum(inputs, daysEmployed) : null;
  if (minimum === null || minimum.amount <= result) {
    return { result, steps, reasons, legalMinimum: null };
  }
  return { result, steps: [...steps, ...minimum.steps], reasons, legalMinimum: minimum.amount };
}
