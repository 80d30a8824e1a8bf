import { divideHalfUp } from '../pay/money.js';
import { MIN_ALLOWANCE_MINUTES } from '../pay/weeklyAllowance.js';
import { MINUTES_PER_HOUR } from '../time.js';
import { capWeeklyHours, HOUR_SCALE, scaleHours, WORKDAYS_PER_WEEK } from './hours.js';

function listReasons({ weeklyHours, attendedAll }) {
  const reasons = [];
  if (weeklyHours < MIN_ALLOWANCE_MINUTES / MINUTES_PER_HOUR) {
    reasons.push({ key: 'underScheduledHours', params: { weeklyHours } });
  }
  if (!attendedAll) reasons.push({ key: 'missedShift', params: {} });
  return reasons;
}

/** @returns {import('./index.js').Outcome} */
export function calculateWeeklyAllowance({ weeklyHours, hourlyWage, attendedAll }) {
  const hours = capWeeklyHours(weeklyHours);
  const steps = [{ key: 'countedHours', params: { weeklyHours }, value: hours }];
  const reasons = listReasons({ weeklyHours, attendedAll });
  if (reasons.length > 0) return { result: 0, steps, reasons };

  const result = divideHalfUp(scaleHours(hours) * hourlyWage, WORKDAYS_PER_WEEK * HOUR_SCALE);
  steps.push({ key: 'weeklyAllowance', params: { hours, hourlyWage }, value: result });
  return { result, steps, reasons };
}
