/** Formula text for the app and for payslips. Each can be typed into a pocket calculator. */
import { MINUTES_PER_HOUR } from '@dangbeon/rules/time.js';

/** A multiple of 3 minutes is an exact decimal number of hours; other counts stay in minutes. */
function describeHours(t, minutes) {
  if (minutes % 3 !== 0) return t('pay.formulas.minutes', { minutes });
  return t('pay.formulas.hours', { hours: minutes / MINUTES_PER_HOUR });
}

/** Returns the left side of the formula for one segment of a PayLine, such as `20 h × ₩10,000`. */
export function describeSegment(t, lineKey, { minutes, hourlyWage, percent }) {
  const params = { time: describeHours(t, minutes), hourlyWage, percent };
  if (lineKey === 'base') return t('pay.formulas.base', params);
  if (lineKey === 'weeklyAllowance') return t('pay.formulas.weeklyAllowance', params);
  return t('pay.formulas.premium', params);
}

/** Returns the left side of the formula for a Deduction, such as `₩2,000,000 × 4.75%`. */
export function describeDeduction(t, { basis, percent }) {
  return t('pay.formulas.deduction', { basis, percent });
}
