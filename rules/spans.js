import { DAY_MS, MINUTE_MS, toInstant } from './time.js';

/** @typedef {{ startAt: number, endAt: number }} Span A half-open interval of instants. */

/**
 * An `end` before `start` is on the next day.
 * @returns {Span}
 */
export function getShiftSpan({ date, start, end }) {
  return {
    startAt: toInstant(date, start),
    endAt: toInstant(date, end) + (end < start ? DAY_MS : 0),
  };
}

/** Spans that only touch do not overlap. */
export function doSpansOverlap(first, second) {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

/** Seconds are dropped from both instants, so the result matches the times that screens show. */
export function countSpanMinutes({ startAt, endAt }) {
  return Math.floor(endAt / MINUTE_MS) - Math.floor(startAt / MINUTE_MS);
}

export function countWorkedMinutes(span, breakMin) {
  return Math.max(0, countSpanMinutes(span) - breakMin);
}
