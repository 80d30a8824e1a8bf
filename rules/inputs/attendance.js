import { z } from 'zod';
import {
  breakMinField,
  dateField,
  defineNumber,
  defineText,
  idField,
  instantField,
  latitudeField,
  longitudeField,
  makeOptional,
  reasonField,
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

export const voidInput = z.object({ reason: reasonField });

export const reviewInput = z.object({
  resolution: z.enum(['keep', 'scheduledEnd']),
  reason: reasonField,
});

export const displayInput = z.object({ deviceName: makeOptional(defineText({ maxLength: 80 })) });
