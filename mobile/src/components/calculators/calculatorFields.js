/**
 * @typedef {object} CalculatorField
 * @property {string} name
 * @property {'date' | 'boolean' | 'won' | 'hours' | 'years' | 'age'} unit
 * @property {string} [labelKey] Under `calculators.fields`; defaults to `name`.
 * @property {string} [hintKey] Under `calculators.hints`.
 */

const WHOLE_PAY_FIELDS = [{ name: 'threeMonthPay', unit: 'won', hintKey: 'threeMonthPay' }];

const SPLIT_PAY_FIELDS = [
  { name: 'threeMonthPay', unit: 'won', labelKey: 'recordedPay' },
  { name: 'unrecordedPay', unit: 'won', hintKey: 'threeMonthPay' },
];

const WEEKLY_FIELDS = [
  { name: 'weeklyHours', unit: 'hours', hintKey: 'scheduledHours', allowsDecimals: true },
  { name: 'hourlyWage', unit: 'won' },
  { name: 'attendedAll', unit: 'boolean' },
];

const UNEMPLOYMENT_FIELDS = [
  { name: 'lastDay', unit: 'date' },
  { name: 'averageDailyWage', unit: 'won', hintKey: 'averageDailyWage', allowsDecimals: true },
  { name: 'dailyHours', unit: 'hours', hintKey: 'dailyHours', allowsDecimals: true },
  { name: 'age', unit: 'age' },
  { name: 'insuredYears', unit: 'years', hintKey: 'insuredYears', allowsDecimals: true },
  { name: 'disabled', unit: 'boolean' },
];

/** @returns {CalculatorField[]} */
export function listCalculatorFields(kind, inputs) {
  if (kind === 'weekly') return WEEKLY_FIELDS;
  if (kind === 'unemployment') return UNEMPLOYMENT_FIELDS;
  return [
    { name: 'startDate', unit: 'date' },
    { name: 'lastDay', unit: 'date' },
    ...('unrecordedPay' in inputs ? SPLIT_PAY_FIELDS : WHOLE_PAY_FIELDS),
    { name: 'weeklyHours', unit: 'hours', hintKey: 'averageHours', allowsDecimals: true },
    { name: 'hourlyWage', unit: 'won', hintKey: 'legalMinimum', isOptional: true },
  ];
}

export function getFieldLabel(t, { name, labelKey = name }) {
  return t(`calculators.fields.${labelKey}`);
}

function formatInput(t, formats, unit, value) {
  if (unit === 'date') return formats.date(value);
  if (unit === 'boolean') return t(value ? 'calculators.yes' : 'calculators.no');
  return t(`calculators.quantities.${unit}`, { count: value });
}

/** Lists the `name`, `label` and `text` of each input that is not blank. */
export function describeInputs(t, formats, kind, inputs) {
  return listCalculatorFields(kind, inputs)
    .filter(({ name }) => (inputs[name] ?? null) !== null)
    .map((field) => ({
      name: field.name,
      label: getFieldLabel(t, field),
      text: formatInput(t, formats, field.unit, inputs[field.name]),
    }));
}

export function describeMissingFields(t, missingFields) {
  const fields = missingFields.map((name) => getFieldLabel(t, { name })).join(', ');
  return t('calculators.staff.missing', { fields });
}
