import { z } from 'zod';
import { isPlaceholderBssid } from '../wifi.js';
import {
  bssidField,
  dateField,
  defineInteger,
  defineText,
  latitudeField,
  longitudeField,
  makeOptional,
  nameField,
  wageField,
} from './fields.js';

/** In the order in which a check tries them. */
export const CHECK_METHODS = ['gps', 'wifi', 'qr'];

/** The categories that the app offers and translates. The API accepts any text. */
export const STORE_CATEGORIES = [
  'cafe',
  'restaurant',
  'convenience',
  'bakery',
  'bar',
  'retail',
  'leisure',
  'other',
];

export const DEFAULT_RADIUS_M = 100;

const MAX_BSSID_COUNT = 20;

const storeFields = {
  name: nameField,
  category: nameField,
  address: defineText({ maxLength: 200 }),
  description: defineText({ maxLength: 1000, allowEmpty: true }),
  lat: latitudeField,
  lng: longitudeField,
  radiusM: defineInteger({ min: 50, max: 500 }),
  methods: z
    .array(z.enum(CHECK_METHODS))
    .min(1, 'stores.validation.methods')
    .transform((methods) => CHECK_METHODS.filter((method) => methods.includes(method))),
  wifiBssids: z
    .array(
      bssidField.refine(
        (bssid) => !isPlaceholderBssid(bssid),
        'stores.validation.placeholderBssid',
      ),
    )
    .max(MAX_BSSID_COUNT, 'stores.validation.tooManyBssids')
    .transform((bssids) => [...new Set(bssids)]),
  openToApply: z.boolean(),
  defaultWage: wageField,
  payday: defineInteger({ min: 1, max: 31 }),
  fivePlus: z.boolean(),
};

export const storeInput = z.object({
  ...storeFields,
  description: storeFields.description.default(''),
  wifiBssids: storeFields.wifiBssids.default([]),
});

export const storeChangesInput = z
  .object(storeFields)
  .partial()
  .extend({ effectiveFrom: makeOptional(dateField) });
