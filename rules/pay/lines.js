import { sumBy } from './money.js';
import { listSegmentAmounts } from './segments.js';
import { toAllowanceSegment } from './weeklyAllowance.js';

/** The lines that make up `gross`. The others are what the law adds to it. */
export const GROSS_LINE_KEYS = ['base', 'night', 'weeklyAllowance'];

/** For each line that is paid by the minute: the PayEntry fields it pays, and at what percent. */
const PERCENT_BY_FIELD = {
  base: { minutes: 100 },
  night: { nightMinutes: 50 },
  overtime: { overtimeMinutes: 50 },
  holiday: { holidayMinutes: 50, holidayOvertimeMinutes: 100 },
};

/**
 * @typedef {object} PayLine
 * @property {'base' | 'night' | 'weeklyAllowance' | 'overtime' | 'holiday'} key
 * @property {number} minutes
 * @property {number} amount Rounded once, half up.
 * @property {object[]} segments One Segment with its `amount` for each wage and percent.
 */

/** Merges the segments that share a wage and a percent. */
function mergeSegments(segments) {
  const merged = [];
  for (const { minutes, hourlyWage, percent } of segments) {
    const match = merged.find(
      (other) => other.hourlyWage === hourlyWage && other.percent === percent,
    );
    if (match) match.minutes += minutes;
    else merged.push({ minutes, hourlyWage, percent });
  }
  return merged;
}

function createLine(key, unmergedSegments) {
  const merged = mergeSegments(unmergedSegments);
  const amounts = listSegmentAmounts(merged);
  const segments = merged.map((segment, index) => ({ amount: amounts[index], ...segment }));
  return { key, minutes: sumBy(segments, 'minutes'), amount: sumBy(segments, 'amount'), segments };
}

function createEntryLine(key, entries) {
  const segments = [];
  for (const [field, percent] of Object.entries(PERCENT_BY_FIELD[key])) {
    for (const entry of entries) {
      const minutes = entry[field];
      if (minutes > 0) segments.push({ minutes, hourlyWage: entry.hourlyWage, percent });
    }
  }
  return createLine(key, segments);
}

/** Returns the minutes that `entry` contributes to the line `key`, other than `weeklyAllowance`. */
export function countLineMinutes(key, entry) {
  return Object.keys(PERCENT_BY_FIELD[key]).reduce((sum, field) => sum + entry[field], 0);
}

/**
 * @param {import('./premiums.js').PayEntry[]} entries
 * @param {import('./weeklyAllowance.js').WeeklyAllowance[]} allowances Only those to be paid.
 * @returns {PayLine[]} All five lines, including those of 0 won.
 */
export function listPayLines(entries, allowances) {
  return [
    createEntryLine('base', entries),
    createEntryLine('night', entries),
    createLine('weeklyAllowance', allowances.map(toAllowanceSegment)),
    createEntryLine('overtime', entries),
    createEntryLine('holiday', entries),
  ];
}

/** @param {PayLine[]} lines The result of `listPayLines`. */
export function getLineAmounts([base, night, weeklyAllowance, overtime, holiday]) {
  return {
    minutes: base.minutes,
    base: base.amount,
    night: night.amount,
    weeklyAllowance: weeklyAllowance.amount,
    overtime: overtime.amount,
    holiday: holiday.amount,
  };
}
