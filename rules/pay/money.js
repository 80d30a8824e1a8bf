/** Integer arithmetic on non-negative won amounts. Callers multiply before they divide. */

const PARTS_PER_PERCENT = 10_000;
const PARTS_PER_WHOLE = 100 * PARTS_PER_PERCENT;

export function divideHalfUp(dividend, divisor) {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function truncateToUnit(amount, unit) {
  return amount - (amount % unit);
}

/** Rounds down. `percent` is scaled to an integer first, because 3.545 has no exact binary form. */
export function applyPercent(amount, percent) {
  return Math.floor((amount * Math.round(percent * PARTS_PER_PERCENT)) / PARTS_PER_WHOLE);
}

export function sumBy(items, field) {
  return items.reduce((sum, item) => sum + item[field], 0);
}

export function sumFields(items, fields) {
  return Object.fromEntries(fields.map((field) => [field, sumBy(items, field)]));
}
