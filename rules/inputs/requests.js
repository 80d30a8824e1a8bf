import { z } from 'zod';
import { REQUEST_TYPES } from '../requests.js';
import { DAY_MS, toInstant } from '../time.js';
import {
  breakMinField,
  dateField,
  defineInteger,
  endTimeField,
  idField,
  instantField,
  makeOptional,
  reasonField,
  startTimeField,
} from './fields.js';

const optionalIdField = makeOptional(idField);

const swapPayload = z.object({ shiftId: idField, forShiftId: optionalIdField });

const leavePayload = z.object({ date: dateField, reason: reasonField });

/** Without either id it is for unscheduled work. Without `checkOut` the worker is still working. */
const correctionPayload = z
  .object({
    shiftId: optionalIdField,
    attendanceId: optionalIdField,
    checkIn: instantField,
    checkOut: makeOptional(instantField),
    breakMin: makeOptional(breakMinField),
    reason: reasonField,
  })
  .refine(
    ({ checkIn, checkOut }) =>
      checkOut === undefined || (checkOut > checkIn && checkOut - checkIn <= DAY_MS),
    { error: 'requests.validation.checkOutRange', path: ['checkOut'] },
  );

export const requestInput = z.discriminatedUnion('type', [
  z.object({ type: z.literal('swap'), storeId: idField, toId: idField, payload: swapPayload }),
  z.object({ type: z.literal('leave'), storeId: idField, payload: leavePayload }),
  z.object({ type: z.literal('correction'), storeId: idField, payload: correctionPayload }),
]);

export const allowancePreviewInput = z.discriminatedUnion('type', [
  swapPayload.extend({ type: z.literal('swap'), storeId: idField }),
  z.object({ type: z.literal('leave'), storeId: idField, date: dateField }),
  z.object({ type: z.literal('correction'), storeId: idField, shiftId: idField }),
]);

export const requestListInput = z.object({
  state: z.enum(['all', 'pending', 'closed']).default('all'),
  storeId: optionalIdField,
  cursor: makeOptional(z.uuid()),
});

// The app's forms have flat fields, from which they build the body.

export const swapFormInput = swapPayload.extend({
  shiftId: z.string({ error: 'requests.validation.shift' }),
  toId: z.string({ error: 'requests.validation.colleague' }),
});

export const leaveFormInput = leavePayload.extend({ storeId: idField });

/** `checkIn` and `checkOut` are times of day; see `resolveCorrectionInstants`. */
export const correctionFormInput = z.object({
  storeId: idField,
  date: dateField,
  checkIn: startTimeField,
  checkOut: makeOptional(endTimeField),
  breakMin: makeOptional(breakMinField),
  reason: reasonField,
});

function ignoreIfInvalid(field) {
  return field.optional().catch(undefined);
}

const epochField = defineInteger({ min: 1, max: toInstant('2099-12-31') });

/** The parameters of a link to the form. */
export const requestPrefillInput = z.object({
  type: ignoreIfInvalid(z.enum(REQUEST_TYPES)),
  storeId: ignoreIfInvalid(z.uuid()),
  shiftId: ignoreIfInvalid(z.uuid()),
  attendanceId: ignoreIfInvalid(z.uuid()),
  date: ignoreIfInvalid(dateField),
  checkIn: ignoreIfInvalid(epochField),
  checkOut: ignoreIfInvalid(epochField),
});
