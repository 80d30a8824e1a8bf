/** Payslip text that the app, the PDF and the mail share. */
import { getPayLine } from '@dangbeon/rules/payroll.js';

export function describeAdjustment(t, { kind, name }) {
  const kindLabel = t(`payroll.kinds.${kind}`);
  if (name === null) return { label: kindLabel, formula: t('payroll.payslip.unnamedAdjustment') };
  return { label: name, formula: t('payroll.payslip.namedAdjustment', { kind: kindLabel }) };
}

/** @returns {Array<Array<{ label: string, value: string }>>} Three rows of two figures. */
export function listWorkFigureRows(t, formats, statement) {
  function toHoursFigure(lineKey) {
    const { minutes } = getPayLine(statement, lineKey);
    return { label: t(`payroll.hours.${lineKey}`), value: formats.duration(minutes) };
  }

  const wage = { label: t('payroll.fields.hourlyWage'), value: formats.won(statement.hourlyWage) };
  const days = {
    label: t('payroll.fields.dayCount'),
    value: t('payroll.payslip.dayCount', { count: statement.dayCount }),
  };
  return [
    [days, toHoursFigure('overtime')],
    [toHoursFigure('base'), toHoursFigure('night')],
    [wage, toHoursFigure('holiday')],
  ];
}
