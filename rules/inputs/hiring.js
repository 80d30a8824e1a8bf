import { z } from 'zod';
import { dateField, defineText, makeOptional, wageField } from './fields.js';

export const INSURANCE_TYPES = ['none', 'withholding3_3', 'fourInsurances'];

export const applicationInput = z.object({
  message: defineText({ maxLength: 300, allowEmpty: true }).default(''),
});

export const acceptanceInput = z.object({
  hourlyWage: wageField,
  startDate: makeOptional(dateField),
  insurance: z.enum(INSURANCE_TYPES).default('none'),
});
