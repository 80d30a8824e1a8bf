/** Payslip text that the app, the PDF and the mail share. */
import { getPayLine, PREMIUM_LINE_KEYS } from '@dangbeon/rules/payroll.js';

export function describeAdjustment(t, { kind, name }) {
  const kindLabel = t(`payroll.kinds.${kind}`);
  if (name === null) return { label: kindLabel, formula: t('payroll.payslip.unnamedAdjustment') };
  return { label: name, formula: t('payroll.payslip.namedAdjustment', { kind: kindLabel }) };
}

/** @returns {Array<Array<{ label: string, value: string }>>} Two rows of three figures. */
export function listWorkFigureRows(t, formats, statement) {
  const { dayCount, minutes, hourlyWage } = statement;
  return [
    [
      {
        label: t('payroll.fields.dayCount'),
        value: t('payroll.payslip.dayCount', { count: dayCount }),
      },
      { label: t('payroll.hours.base'), value: formats.duration(minutes) },
      { label: t('payroll.fields.hourlyWage'), value: formats.won(hourlyWage) },
    ],
    PREMIUM_LINE_KEYS.map((key) => ({
      label: t(`payroll.hours.${key}`),
      value: formats.duration(getPayLine(statement, key).minutes),
    })),
  ];
}
