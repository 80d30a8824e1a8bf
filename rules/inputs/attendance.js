import { z } from 'zod';
import { getShiftSpan } from '../spans.js';
import { toIsoInstant, toKoreanDate, toKoreanTime } from '../time.js';
import {
  breakMinField,
  dateField,
  defineNumber,
  defineText,
  endTimeField,
  idField,
  instantField,
  latitudeField,
  longitudeField,
  makeOptional,
  reasonField,
  startTimeField,
} from './fields.js';

const MAX_ACCURACY_M = 40_000_000;

const proofField = z.discriminatedUnion(
  'method',
  [
    z.object({
      method: z.literal('gps'),
      lat: latitudeField,
      lng: longitudeField,
      accuracyM: defineNumber({ min: 0, max: MAX_ACCURACY_M }),
      mocked: z.boolean().nullish(),
    }),
    z.object({ method: z.literal('wifi'), bssid: z.string().nullish() }),
    z.object({ method: z.literal('qr'), code: z.string() }),
  ],
  { error: 'attendance.validation.proof' },
);

export const checkInput = z.object({
  id: idField,
  storeId: idField,
  kind: z.enum(['in', 'out']),
  proof: proofField,
  unscheduled: z.boolean().default(false),
  capturedAt: instantField.nullable().default(null),
});

export const dayInput = z.object({ date: makeOptional(dateField) });

export const flaggedPageInput = z.object({ cursor: makeOptional(idField) });

export const recordChangesInput = z.object({
  checkIn: makeOptional(instantField),
  checkOut: makeOptional(instantField),
  breakMin: makeOptional(breakMinField),
  reason: reasonField,
});

export const newRecordInput = recordChangesInput.extend({
  workerId: idField,
  shiftId: makeOptional(idField),
  checkIn: instantField,
});

/** The record form takes Korean times of day. `date` is that of the check-in. */
export const recordFormInput = recordChangesInput.extend({
  workerId: z.string({ error: 'attendance.validation.worker' }),
  date: dateField,
  checkIn: startTimeField,
  checkOut: makeOptional(endTimeField),
});

/**
 * Converts parsed form values to a request body. A time that still shows what `record` has is
 * omitted, so it keeps its seconds and its method.
 * @param {{ checkIn: string | null, checkOut: string | null }} [record] With ISO instants.
 */
export function toRecordRequest({ date, checkIn, checkOut, ...fields }, record) {
  const span = getShiftSpan({ date, start: checkIn, end: checkOut ?? checkIn });
  const isSameDate = record?.checkIn && toKoreanDate(Date.parse(record.checkIn)) === date;
  const isUnchanged = (time, storedInstant) =>
    isSameDate && storedInstant && toKoreanTime(Date.parse(storedInstant)) === time;
  const keepsCheckOut = checkOut === undefined || isUnchanged(checkOut, record?.checkOut);
  return {
    ...fields,
    checkIn: isUnchanged(checkIn, record?.checkIn) ? undefined : toIsoInstant(span.startAt),
    checkOut: keepsCheckOut ? undefined : toIsoInstant(span.endAt),
  };
}

export const voidInput = z.object({ reason: reasonField });

export const reviewInput = z.object({
  resolution: z.enum(['keep', 'scheduledEnd']),
  reason: reasonField,
});

export const displayInput = z.object({ deviceName: makeOptional(defineText({ maxLength: 80 })) });
