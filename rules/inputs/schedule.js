import { z } from 'zod';
import { countSpanMinutes, getShiftSpan } from '../spans.js';
import { countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../time.js';
import {
  breakMinField,
  dateField,
  describeIssue,
  endTimeField,
  idField,
  makeOptional,
  reasonField,
  startTimeField,
} from './fields.js';

const MAX_RANGE_DAYS = 93;

/** A null `workerId` makes an open shift. */
const shiftFields = {
  workerId: idField.nullable(),
  date: dateField,
  start: startTimeField,
  end: endTimeField,
};
const defaultedBreakField = makeOptional(breakMinField).transform((breakMin) => breakMin ?? 0);
const saveOptionFields = {
  reason: makeOptional(reasonField),
  repeatDates: z.array(dateField).max(DAYS_PER_WEEK).default([]),
};

function defineShiftInput(extraFields) {
  return z
    .object({ ...shiftFields, breakMin: defaultedBreakField, ...extraFields })
    .refine((shift) => shift.start !== shift.end, {
      error: 'schedule.validation.equalTimes',
      path: ['end'],
      abort: true,
    })
    .refine((shift) => shift.breakMin < countSpanMinutes(getShiftSpan(shift)), {
      error: 'schedule.validation.breakTooLong',
      path: ['breakMin'],
    });
}

export const weekInput = z.object({
  weekStart: dateField.refine((date) => getWeekStart(date) === date, 'schedule.validation.monday'),
});

export const shiftInput = defineShiftInput();

/** `repeatDates` adds drafts with the same person and times. `reason` applies only to an edit. */
export const shiftFormInput = defineShiftInput(saveOptionFields);

/** The action merges these into the stored shift and validates the result with `shiftInput`. */
export const shiftChangesInput = z
  .object({ ...shiftFields, breakMin: breakMinField })
  .partial()
  .extend(saveOptionFields);

export const shiftRangeInput = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_RANGE_DAYS, {
    ...describeIssue('schedule.validation.range', { maxDays: MAX_RANGE_DAYS }),
    path: ['to'],
  });
