/**
 * Field schemas shared by the app's forms and the server's routes. Each accepts the clean JSON value
 * and the typed text. An issue's message is a translation key; `translateIssues` localizes it.
 */
import { z } from 'zod';
import {
  normalizeText,
  parseBssid,
  parseDate,
  parseEmail,
  parseNumber,
  parseTime,
} from '../typedInput.js';

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2099-12-31';
const MAX_HOURLY_WAGE = 1_000_000;

function isBlank(value) {
  return value === undefined || value === null || (typeof value === 'string' && !value.trim());
}

z.config({
  customError: (issue) =>
    isBlank(issue.input) ? 'common.validation.required' : 'common.validation.invalid',
});

/** Builds the second argument of `refine` for a message with interpolated values. */
export function describeIssue(messageKey, params) {
  return { error: messageKey, params, abort: true };
}

/** Wraps a parser that returns null for unreadable input. */
export function defineParsedField(parse, messageKey, source = z.string()) {
  return source.transform((input, context) => {
    const value = parse(input);
    if (value !== null) return value;
    const message = isBlank(input) ? 'common.validation.required' : messageKey;
    context.issues.push({ code: 'custom', message, input });
    return z.NEVER;
  });
}

/** Lengths count code points, so an emoji is one character. */
export function defineText({ maxLength, allowEmpty = false }) {
  return z
    .string()
    .transform(normalizeText)
    .refine((text) => allowEmpty || text !== '', describeIssue('common.validation.required'))
    .refine(
      (text) => [...text].length <= maxLength,
      describeIssue('common.validation.tooLong', { maxLength }),
    );
}

export function defineNumber({ min, max }) {
  return defineParsedField(
    (input) => (typeof input === 'string' ? parseNumber(input) : input),
    'common.validation.number',
    z.union([z.number(), z.string()]),
  ).refine(
    (value) => value >= min && value <= max,
    describeIssue('common.validation.range', { min, max }),
  );
}

export function defineInteger(range) {
  return defineNumber(range).refine(Number.isInteger, describeIssue('common.validation.integer'));
}

/** Treats an empty form field as an omitted one. */
export function makeOptional(field) {
  return z.preprocess((value) => (isBlank(value) ? undefined : value), field.optional()).optional();
}

/** Treats an empty form field as null, which clears the stored value. */
export function makeClearable(field) {
  return z.preprocess((value) => (isBlank(value) ? null : value), field.nullable()).optional();
}

function isInDateRange(isoText) {
  return isoText >= MIN_DATE && isoText.slice(0, 10) <= MAX_DATE;
}

const dateRangeIssue = describeIssue('common.validation.dateRange', {
  min: MIN_DATE,
  max: MAX_DATE,
});
const clockTimeField = defineParsedField(parseTime, 'common.validation.time');

export const idField = z.string().min(1).max(64);
export const nameField = defineText({ maxLength: 40 }).transform((name) =>
  name.replace(/\s+/g, ' '),
);
export const reasonField = defineText({ maxLength: 300 });
export const emailField = defineParsedField(parseEmail, 'common.validation.email');
export const bssidField = defineParsedField(parseBssid, 'common.validation.bssid');
export const wageField = defineInteger({ min: 1, max: MAX_HOURLY_WAGE });
export const breakMinField = defineInteger({ min: 0, max: 1440 });
export const latitudeField = defineNumber({ min: -90, max: 90 });
export const longitudeField = defineNumber({ min: -180, max: 180 });
export const dateField = defineParsedField(parseDate, 'common.validation.date').refine(
  isInDateRange,
  dateRangeIssue,
);
export const startTimeField = clockTimeField.refine(
  (time) => time !== '24:00',
  describeIssue('common.validation.time'),
);
export const endTimeField = clockTimeField.transform((time) => (time === '24:00' ? '00:00' : time));

/** Reads ISO 8601 with an offset into epoch milliseconds. */
export const instantField = z.iso
  .datetime({ offset: true, error: 'common.validation.instant', abort: true })
  .refine(isInDateRange, dateRangeIssue)
  .transform((isoText) => Date.parse(isoText));
