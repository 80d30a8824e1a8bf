import { z } from 'zod';
import { parseInviteCode } from '../invites.js';
import {
  dateField,
  defineInteger,
  defineParsedField,
  defineText,
  idField,
  makeOptional,
  wageField,
} from './fields.js';

export const INSURANCE_TYPES = ['none', 'withholding3_3', 'fourInsurances'];
export const MAX_APPLICATION_LENGTH = 300;
export const DEFAULT_INVITE_DAYS = 7;

export const insuranceField = z.enum(INSURANCE_TYPES);

/** Ids are UUIDv7, which sort by creation, so the last id of a page is the cursor. */
export const idCursorField = makeOptional(z.uuid());

export const applicationInput = z.object({
  message: defineText({ maxLength: MAX_APPLICATION_LENGTH, allowEmpty: true }).default(''),
});

export const acceptanceInput = z.object({
  hourlyWage: wageField,
  startDate: makeOptional(dateField),
  insurance: insuranceField.default('none'),
});

export const ownApplicationsQuery = z.object({
  storeId: makeOptional(idField),
  cursor: idCursorField,
});

export const storeApplicationsQuery = z.object({
  status: z.enum(['pending', 'accepted', 'rejected', 'withdrawn']).default('pending'),
  cursor: idCursorField,
});

export const inviteInput = z.object({
  validDays: defineInteger({ min: 1, max: 30 }).default(DEFAULT_INVITE_DAYS),
});

export const inviteCodeInput = z.object({
  code: defineParsedField(parseInviteCode, 'hiring.validation.inviteCode'),
});
