/** Derives calculator inputs from records. An input that the records cannot give is null. */
import { sumBy } from '../pay/money.js';
import { listOverlappingWeeks } from '../payPeriods.js';
import { resolveTerm } from '../terms.js';
import { addDays, DAYS_PER_WEEK } from '../time.js';
import { convertMinutesToHours, WORKDAYS_PER_WEEK } from './hours.js';
import {
  countDaysInclusive,
  DAYS_PER_YEAR,
  divideToHundredths,
  getAverageWageWindow,
} from './severance.js';

/** An average over less than a week omits the days off, so it is not prefilled. */
const MIN_AVERAGED_DAY_COUNT = DAYS_PER_WEEK;

function getEarlierDate(first, second) {
  return first < second ? first : second;
}

function getLaterDate(first, second) {
  return first > second ? first : second;
}

/**
 * @typedef {object} Coverage
 * @property {{ from: string, to: string }} window The last three months.
 * @property {number} windowDays
 * @property {{ from: string, to: string } | null} recorded The part of `window` that has records.
 * @property {number} recordedDays
 */

/**
 * @param {{ recordsFrom: string | null }} dates `recordsFrom` is null without any record.
 * @returns {Coverage}
 */
export function getRecordCoverage({ lastDay, recordsFrom, today }) {
  const wageWindow = getAverageWageWindow(lastDay);
  const range = recordsFrom && {
    from: getLaterDate(wageWindow.from, recordsFrom),
    to: getEarlierDate(lastDay, today),
  };
  const recorded = range && range.from <= range.to ? range : null;
  return {
    window: wageWindow,
    windowDays: countDaysInclusive(wageWindow),
    recorded,
    recordedDays: recorded ? countDaysInclusive(recorded) : 0,
  };
}

/**
 * The 15-hour test is about agreed hours, so a shift counts as scheduled and lateness cannot fail it.
 * Unscheduled work counts as worked.
 */
function countAgreedMinutes(allowanceWeek, weekEntries) {
  const unscheduledEntries = weekEntries.filter(({ work }) => work.shiftId === null);
  return (allowanceWeek?.scheduledMinutes ?? 0) + sumBy(unscheduledEntries, 'minutes');
}

/**
 * Averages the weeks of `statement` that have a record, or returns null without one. A week that its
 * date range clips could lower the average, so it counts only when there is no whole week.
 */
export function getAverageWeeklyMinutes(statement) {
  const { entries } = statement.breakdown.earned;
  const weeks = [];
  for (const { from, to } of listOverlappingWeeks(statement)) {
    const weekEntries = entries.filter(({ work }) => from <= work.date && work.date <= to);
    if (weekEntries.length === 0) continue;
    const allowanceWeek = statement.weeks.find((week) => week.from === from);
    weeks.push({
      isWhole: statement.from <= from && to <= statement.to,
      minutes: countAgreedMinutes(allowanceWeek, weekEntries),
    });
  }
  if (weeks.length === 0) return null;
  const wholeWeeks = weeks.filter((week) => week.isWhole);
  const averagedWeeks = wholeWeeks.length > 0 ? wholeWeeks : weeks;
  return sumBy(averagedWeeks, 'minutes') / averagedWeeks.length;
}

function listInsuredRanges({ startDate, endDate, terms }, lastDay) {
  const lastInsuredDay = getEarlierDate(endDate ?? lastDay, lastDay);
  const changeDates = terms
    .map((term) => term.effectiveFrom)
    .filter((date) => startDate < date && date <= lastInsuredDay);
  const ends = [...changeDates.map((date) => addDays(date, -1)), lastInsuredDay];
  return [startDate, ...changeDates]
    .map((from, index) => ({ from, to: ends[index] }))
    .filter(
      ({ from, to }) => from <= to && resolveTerm(terms, 'insurance', from) === 'fourInsurances',
    );
}

/**
 * Counts the years under the four insurances, rounded down to 0.01. A day in two jobs counts once.
 * @param {Array<{ startDate: string, endDate: string | null, terms: object[] }>} memberships
 */
export function countInsuredYears(memberships, lastDay) {
  const ranges = memberships
    .flatMap((membership) => listInsuredRanges(membership, lastDay))
    .sort((first, second) => first.from.localeCompare(second.from));
  let dayCount = 0;
  let firstUncountedDate = ranges[0]?.from;
  for (const { from, to } of ranges) {
    if (to < firstUncountedDate) continue;
    dayCount += countDaysInclusive({ from: getLaterDate(from, firstUncountedDate), to });
    firstUncountedDate = addDays(to, 1);
  }
  return Math.floor((dayCount * 100) / DAYS_PER_YEAR) / 100;
}

/**
 * @typedef {object} WorkHistory
 * @property {string} startDate
 * @property {string} lastDay
 * @property {number} hourlyWage
 * @property {Coverage} coverage
 * @property {number | null} recordedPay The payable gross of `coverage.recorded`.
 * @property {number | null} weeklyMinutes
 */

/** @param {WorkHistory} history */
export function toSeveranceInputs(history) {
  const { startDate, lastDay, hourlyWage, coverage, recordedPay, weeklyMinutes } = history;
  const isPartlyRecorded = recordedPay !== null && coverage.recordedDays < coverage.windowDays;
  return {
    startDate,
    lastDay,
    threeMonthPay: recordedPay,
    ...(isPartlyRecorded && { unrecordedPay: null }),
    weeklyHours: weeklyMinutes === null ? null : convertMinutesToHours(weeklyMinutes),
    hourlyWage,
  };
}

/** @param {WorkHistory} history */
export function toUnemploymentInputs(history, { age, insuredYears }) {
  const { lastDay, coverage, recordedPay, weeklyMinutes } = history;
  const hasEnoughDays = coverage.recordedDays >= MIN_AVERAGED_DAY_COUNT;
  return {
    lastDay,
    averageDailyWage: hasEnoughDays
      ? divideToHundredths(recordedPay, coverage.recordedDays) / 100
      : null,
    dailyHours: weeklyMinutes ? convertMinutesToHours(weeklyMinutes / WORKDAYS_PER_WEEK) : null,
    age,
    insuredYears,
    disabled: false,
  };
}

/** Extends the recorded daily average to the days of the window that have no records. */
export function estimateUnrecordedPay(recordedPay, { windowDays, recordedDays }) {
  return Math.round((recordedPay * (windowDays - recordedDays)) / recordedDays);
}
