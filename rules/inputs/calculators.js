import { z } from 'zod';
import { CALCULATION_KINDS, listMissingFields } from '../calculators/index.js';
import {
  dateField,
  defineInteger,
  defineNumber,
  idField,
  makeClearable,
  makeOptional,
  wageField,
} from './fields.js';

const MAX_THREE_MONTH_PAY = 500_000_000;
const MAX_DAILY_WAGE = 100_000_000;
const MAX_OVERRIDE_COUNT = 500;

const kindField = z.enum(CALCULATION_KINDS, 'calculators.validation.kind');
const payField = defineInteger({ min: 0, max: MAX_THREE_MONTH_PAY });
const weeklyHoursField = defineNumber({ min: 0, max: 168 });

function definePartialInputs(fields) {
  const entries = Object.entries(fields).map(([name, field]) => [name, makeClearable(field)]);
  return z.object(Object.fromEntries(entries));
}

/** The inputs of each kind, any of which may be blank. */
const partialInputsByKind = {
  severance: definePartialInputs({
    startDate: dateField,
    lastDay: dateField,
    threeMonthPay: payField,
    unrecordedPay: payField,
    weeklyHours: weeklyHoursField,
    hourlyWage: wageField,
  }).refine(({ startDate, lastDay }) => !startDate || !lastDay || startDate <= lastDay, {
    error: 'calculators.validation.lastDayBeforeStart',
    path: ['lastDay'],
    abort: true,
  }),
  weekly: definePartialInputs({
    weeklyHours: weeklyHoursField,
    hourlyWage: wageField,
    attendedAll: z.boolean(),
  }),
  unemployment: definePartialInputs({
    lastDay: dateField,
    averageDailyWage: defineNumber({ min: 0, max: MAX_DAILY_WAGE }),
    dailyHours: defineNumber({ min: 0.1, max: 24 }),
    age: defineInteger({ min: 13, max: 120 }),
    insuredYears: defineNumber({ min: 0, max: 80 }),
    disabled: z.boolean(),
  }),
};

/** Returns the schema of the complete inputs of one calculator. */
export function defineCalculatorInputs(kind) {
  return partialInputsByKind[kind].superRefine((inputs, context) => {
    for (const field of listMissingFields(kind, inputs)) {
      context.addIssue({ code: 'custom', message: 'common.validation.required', path: [field] });
    }
  });
}

function defineUnionByKind(getFields) {
  return z.discriminatedUnion(
    'kind',
    CALCULATION_KINDS.map((kind) => z.object({ kind: z.literal(kind), ...getFields(kind) })),
    'calculators.validation.kind',
  );
}

export const calculationInput = defineUnionByKind((kind) => ({
  inputs: defineCalculatorInputs(kind),
  membershipId: makeOptional(idField),
}));

export const storeCalculationInput = defineUnionByKind((kind) => ({
  date: dateField,
  overrides: z
    .array(z.object({ membershipId: idField, inputs: defineCalculatorInputs(kind) }))
    .max(MAX_OVERRIDE_COUNT)
    .default([]),
}));

export const prefillQueryInput = z.object({ kind: kindField, date: makeOptional(dateField) });

export const storePrefillQueryInput = z.object({ kind: kindField, date: dateField });

export const calculationListInput = z.object({ cursor: makeOptional(z.uuid()) });
