import { z } from 'zod';
import { HOURS_PER_WEEK } from '../availability.js';
import { countRequiredShifts, getNeedKey, REFERENCE_WEEK_START } from '../coverage/needs.js';
import { suggestBreakMinutes } from '../shiftWarnings.js';
import { countSpanMinutes, getShiftSpan } from '../spans.js';
import { DAYS_PER_WEEK } from '../time.js';
import {
  breakMinField,
  dateField,
  defineInteger,
  describeIssue,
  endTimeField,
  makeClearable,
  makeOptional,
  startTimeField,
} from './fields.js';
import { weekInput } from './schedule.js';

export const MAX_HEADCOUNT = 500;

const MAX_TARGET_HOURS = 80;
const MAX_NEED_COUNT = 100;
const MAX_WEEKLY_SHIFT_COUNT = 3000;

const DUPLICATE_NEED_ISSUE = describeIssue('coverage.validation.duplicateNeed');

function hasUniqueHours(needs) {
  return new Set(needs.map(getNeedKey)).size === needs.length;
}

const hourMaskField = z
  .string()
  .regex(new RegExp(`^[01]{${HOURS_PER_WEEK}}$`), 'coverage.validation.hourMask');

/** A null `hourMask` unsets the availability. */
export const availabilityInput = z.object({ hourMask: hourMaskField.nullable() });

/** The sheet edits one weekday and can copy it to others, given as dates of the reference week. */
export const availabilityFormInput = z.object({
  hourMask: hourMaskField,
  copyDates: z.array(dateField),
});

export const targetHoursInput = z.object({
  targetHours: makeClearable(defineInteger({ min: 0, max: MAX_TARGET_HOURS })).nonoptional(),
});

export const openShiftsQueryInput = z.object({ cursor: z.uuid().optional() });

export const needsQueryInput = weekInput.partial();

/** An omitted break becomes the shortest that the law allows. */
const needInput = z
  .object({
    start: startTimeField,
    end: endTimeField,
    breakMin: makeOptional(breakMinField),
    headcounts: z
      .array(defineInteger({ min: 0, max: MAX_HEADCOUNT }))
      .length(DAYS_PER_WEEK, 'coverage.validation.sevenDays')
      .refine((headcounts) => headcounts.some(Boolean), 'coverage.validation.noHeadcount'),
  })
  .refine((need) => need.start !== need.end, {
    ...describeIssue('schedule.validation.equalTimes'),
    path: ['end'],
  })
  .transform((need) => ({
    ...need,
    breakMin: need.breakMin ?? suggestBreakMinutes({ ...need, date: REFERENCE_WEEK_START }),
  }))
  .refine(
    (need) =>
      need.breakMin < countSpanMinutes(getShiftSpan({ ...need, date: REFERENCE_WEEK_START })),
    { ...describeIssue('schedule.validation.breakTooLong'), path: ['breakMin'] },
  );

/** The sheet edits one need, whose hours must differ from those of `otherNeeds`. */
export function defineNeedFormInput(otherNeeds) {
  return needInput.refine((need) => hasUniqueHours([...otherNeeds, need]), {
    ...DUPLICATE_NEED_ISSUE,
    path: ['start'],
  });
}

export const needsInput = z.object({
  items: z
    .array(needInput)
    .refine(
      (needs) => needs.length >= 1 && needs.length <= MAX_NEED_COUNT,
      describeIssue('coverage.validation.needCount', { max: MAX_NEED_COUNT }),
    )
    .refine(hasUniqueHours, DUPLICATE_NEED_ISSUE)
    .refine(
      (needs) => countRequiredShifts(needs) <= MAX_WEEKLY_SHIFT_COUNT,
      describeIssue('coverage.validation.shiftCount', { max: MAX_WEEKLY_SHIFT_COUNT }),
    ),
});
