import { z } from 'zod';
import { dateField, makeOptional, wageField } from './fields.js';
import { idCursorField, insuranceField } from './hiring.js';

export const staffQuery = z.object({
  status: z.enum(['active', 'ended']).default('active'),
  cursor: idCursorField,
});

export const membershipChangesInput = z.object({
  hourlyWage: wageField.optional(),
  insurance: insuranceField.optional(),
  startDate: dateField.optional(),
  effectiveFrom: makeOptional(dateField),
});

export const employmentEndInput = z.object({ endDate: makeOptional(dateField) });
