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
const repeatDatesField = z.array(dateField).max(DAYS_PER_WEEK);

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

/** The action merges these into the stored shift and validates the result with `shiftInput`. */
export const shiftChangesInput = z
  .object({ ...shiftFields, breakMin: breakMinField, reason: makeOptional(reasonField) })
  .partial();

export const repeatInput = z.object({ dates: repeatDatesField.min(1) });

/** The planner's sheet saves a shift and repeats it in one form. */
export const shiftFormInput = defineShiftInput({
  reason: makeOptional(reasonField),
  repeatDates: repeatDatesField,
});

export const shiftRangeInput = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_RANGE_DAYS, {
    ...describeIssue('schedule.validation.range', { maxDays: MAX_RANGE_DAYS }),
    path: ['to'],
  });
