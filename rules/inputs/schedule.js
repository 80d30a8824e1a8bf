import { z } from 'zod';
import { countSpanMinutes, getShiftSpan } from '../spans.js';
import { getWeekStart } from '../time.js';
import { breakMinField, dateField, endTimeField, idField, startTimeField } from './fields.js';

export const weekInput = z.object({
  weekStart: dateField.refine((date) => getWeekStart(date) === date, 'schedule.validation.monday'),
});

export const shiftInput = z
  .object({
    workerId: idField,
    date: dateField,
    start: startTimeField,
    end: endTimeField,
    breakMin: breakMinField.default(0),
  })
  .refine((shift) => shift.start !== shift.end, {
    error: 'schedule.validation.equalTimes',
    path: ['end'],
    abort: true,
  })
  .refine((shift) => shift.breakMin < countSpanMinutes(getShiftSpan(shift)), {
    error: 'schedule.validation.breakTooLong',
    path: ['breakMin'],
  });
