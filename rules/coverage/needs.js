import { countWorkedMinutes, doSpansOverlap, getShiftSpan } from '../spans.js';
import { DAYS_PER_WEEK, getWeekdayIndex, listWeekDates } from '../time.js';

/**
 * @typedef {object} Need A shift of the store's usual week.
 * @property {string} start
 * @property {string} end
 * @property {number} breakMin
 * @property {number[]} headcounts The number of people for Monday through Sunday.
 */

/**
 * A need on one date.
 * @typedef {import('../spans.js').Span & { date: string, start: string, end: string,
 *   breakMin: number, headcount: number }} Slot
 */

/** A Monday that stands for any week. Korea has no daylight saving, so all weeks are alike. */
export const REFERENCE_WEEK_START = '2000-01-03';

/** Identifies a need within its store; keys sort by start, then end. */
export function getNeedKey({ start, end }) {
  return `${start}–${end}`;
}

function sortNeeds(needs) {
  return [...needs].sort((first, second) => (getNeedKey(first) < getNeedKey(second) ? -1 : 1));
}

/** The number of shifts in a week that meets `needs`. */
export function countRequiredShifts(needs) {
  return needs.flatMap((need) => need.headcounts).reduce((total, count) => total + count, 0);
}

/** The paid minutes in a week that meets `needs`. */
export function sumNeedMinutes(needs) {
  return listWeekSlots(needs, REFERENCE_WEEK_START).reduce(
    (total, slot) => total + slot.headcount * countWorkedMinutes(slot, slot.breakMin),
    0,
  );
}

/** The fraction of `span` that lies within `shift`; zero or less if they do not overlap. */
export function getCoveredShare(span, shift) {
  const overlapMs = Math.min(span.endAt, shift.endAt) - Math.max(span.startAt, shift.startAt);
  return overlapMs / (span.endAt - span.startAt);
}

/**
 * Reads the needs from one week's shifts.
 * @returns {Need[]}
 */
export function deriveNeeds(shifts) {
  const needsByKey = new Map();
  for (const shift of shifts) {
    const { start, end, breakMin } = shift;
    const key = getNeedKey(shift);
    if (!needsByKey.has(key)) {
      needsByKey.set(key, { start, end, breakMin, headcounts: Array(DAYS_PER_WEEK).fill(0) });
    }
    needsByKey.get(key).headcounts[getWeekdayIndex(shift.date)] += 1;
  }
  return sortNeeds([...needsByKey.values()]);
}

/** @returns {Slot[]} In start order. */
export function listWeekSlots(needs, weekStart) {
  return listWeekDates(weekStart).flatMap((date, weekdayIndex) =>
    sortNeeds(needs)
      .filter((need) => need.headcounts[weekdayIndex] > 0)
      .map(({ start, end, breakMin, headcounts }) => ({
        date,
        start,
        end,
        breakMin,
        ...getShiftSpan({ date, start, end }),
        headcount: headcounts[weekdayIndex],
      })),
  );
}

/**
 * Returns the slots that `shifts` leave to fill. A shift fills a vacancy in each slot of which it
 * covers more than half, closest fit first, but never in two slots at the same time.
 */
export function subtractPlannedShifts(slots, shifts) {
  const remainingSlots = slots.map((slot) => ({ ...slot }));
  const filledSlotsByShift = new Map(shifts.map((shift) => [shift, []]));
  const matches = remainingSlots
    .flatMap((slot) =>
      shifts
        .filter((shift) => getCoveredShare(slot, shift) > 0.5)
        .map((shift) => ({
          slot,
          filledSlots: filledSlotsByShift.get(shift),
          distanceMs: Math.abs(shift.startAt - slot.startAt) + Math.abs(shift.endAt - slot.endAt),
        })),
    )
    .sort((first, second) => first.distanceMs - second.distanceMs);
  for (const { slot, filledSlots } of matches) {
    if (slot.headcount > 0 && !filledSlots.some((other) => doSpansOverlap(other, slot))) {
      slot.headcount -= 1;
      filledSlots.push(slot);
    }
  }
  return remainingSlots.filter((slot) => slot.headcount > 0);
}
