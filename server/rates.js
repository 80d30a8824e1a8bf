import { readFileSync } from 'node:fs';
import { z } from 'zod';

const BUNDLED_RATES_FILE = new URL('./data/rates.json', import.meta.url);

const percent = z.number().min(0).max(100);
const positiveInteger = z.int().positive();

function isAscendingBy(key) {
  return (rows) => rows.every((row, index) => index === 0 || rows[index - 1][key] < row[key]);
}

const rateFields = {
  minimumWage: positiveInteger,
  pensionPercent: percent,
  healthPercent: percent,
  carePercentOfHealth: percent,
  employmentPercent: percent,
  withholdingPercent: percent,
  benefitFloorPerHour: positiveInteger,
  benefitCeilingPerDay: positiveInteger,
};

const ratesRow = z.object({
  effectiveFrom: z.iso.date(),
  ...rateFields,
  unconfirmed: z.array(z.enum(Object.keys(rateFields))).default([]),
});

const benefitDaysRow = z.object({
  minInsuredYears: z.number().min(0),
  under50: positiveInteger,
  from50OrDisabled: positiveInteger,
});

const ratesFile = z.object({
  rows: z
    .array(ratesRow)
    .min(1)
    .refine(isAscendingBy('effectiveFrom'), 'effectiveFrom must ascend'),
  benefitDays: z
    .array(benefitDaysRow)
    .min(1)
    .refine((rows) => rows[0]?.minInsuredYears === 0, 'minInsuredYears must start at 0')
    .refine(isAscendingBy('minInsuredYears'), 'minInsuredYears must ascend'),
});

/** Reads and validates the dated rates file. The error names each invalid field. */
export function loadRates(filePath = BUNDLED_RATES_FILE) {
  const result = ratesFile.safeParse(JSON.parse(readFileSync(filePath, 'utf8')), {
    error: z.locales.en().localeError,
  });
  if (!result.success) {
    throw new Error(`Invalid rates file ${filePath}:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
