import { z } from 'zod';
import { ADJUSTMENT_KINDS } from '../payroll.js';
import {
  dateField,
  defineInteger,
  idField,
  makeClearable,
  makeOptional,
  nameField,
  reasonField,
} from './fields.js';

const MAX_ADJUSTMENT_AMOUNT = 100_000_000;

/** In every input here, `date` is any date of the pay period. */
export const payrollQuery = z.object({ date: makeOptional(dateField) });

export const payslipsQuery = z.object({ cursor: makeOptional(idField) });

export const closingInput = z.object({ date: dateField, payDate: makeOptional(dateField) });

export const reopeningInput = z.object({ date: dateField, reason: reasonField });

export const adjustmentInput = z.object({
  date: dateField,
  kind: z.enum(ADJUSTMENT_KINDS),
  name: makeClearable(nameField),
  amount: defineInteger({ min: 1, max: MAX_ADJUSTMENT_AMOUNT }),
});

export const adjustmentChanges = adjustmentInput.omit({ date: true }).partial();
