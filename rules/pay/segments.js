import { MINUTES_PER_HOUR } from '../time.js';
import { divideHalfUp } from './money.js';

/**
 * Minutes paid at one wage and rate: `minutes` ÷ 60 × `hourlyWage` × `percent` ÷ 100.
 * @typedef {{ minutes: number, hourlyWage: number, percent: number }} Segment
 */

/**
 * Returns each segment's amount in won. The running total is rounded, not each amount, so the amounts
 * add up to the exact sum rounded once.
 * @param {Segment[]} segments
 */
export function listSegmentAmounts(segments) {
  let scaledTotal = 0;
  let roundedTotal = 0;
  return segments.map(({ minutes, hourlyWage, percent }) => {
    const previousTotal = roundedTotal;
    scaledTotal += minutes * hourlyWage * percent;
    roundedTotal = divideHalfUp(scaledTotal, MINUTES_PER_HOUR * 100);
    return roundedTotal - previousTotal;
  });
}
