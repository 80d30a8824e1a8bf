import { countRecordMinutes, isLate } from '@dangbeon/rules/attendance.js';
import { sumBy } from '@dangbeon/rules/pay/money.js';
import {
  DEDUCTION_KINDS,
  EARNING_KINDS,
  getPayLine,
  getSignedAmount,
  LINE_KEYS,
  PREMIUM_LINE_KEYS,
} from '@dangbeon/rules/payroll.js';
import { isVoided } from '../../attendance/records.js';
import { AMOUNT, DATE, DATE_TIME, HOURS, INTEGER, LONG_TEXT, TEXT } from './columnTypes.js';

// Every workbook has all of these columns, so that an accountant's import mapping stays valid.
const DEDUCTION_KEYS = ['pension', 'health', 'care', 'employment', 'incomeTax', 'localIncomeTax'];

/** @param {import('./columnTypes.js').ColumnType} type */
function defineColumn(header, type, getValue) {
  return { header, type, getValue };
}

/** Defines a column for each property of the row that `typesByField` names. */
function defineFieldColumns(t, typesByField) {
  return Object.entries(typesByField).map(([field, type]) =>
    defineColumn(t(`payroll.fields.${field}`), type, (row) => row[field]),
  );
}

function defineAdjustmentColumn(t, kind) {
  return defineColumn(t(`payroll.kinds.${kind}`), AMOUNT, ({ adjustments }) =>
    sumBy(
      adjustments.filter((adjustment) => adjustment.kind === kind),
      'amount',
    ),
  );
}

function defineDeductionColumn(t, key) {
  return defineColumn(
    t(`pay.deductions.${key}`),
    AMOUNT,
    (row) => row.statutoryDeductions.find((deduction) => deduction.key === key)?.amount ?? 0,
  );
}

/** A row is a PayrollStatement with the properties of its entry and its period. */
export function listPayColumns(t) {
  return [
    ...defineFieldColumns(t, { name: TEXT, birthDate: DATE, from: DATE, to: DATE, payDate: DATE }),
    defineColumn(t('payroll.fields.status'), TEXT, (row) => t(`payroll.status.${row.status}`)),
    defineColumn(t('payroll.fields.insurance'), TEXT, (row) =>
      t(`common.insurance.${row.insurance}`),
    ),
    ...defineFieldColumns(t, { hourlyWage: INTEGER, dayCount: INTEGER }),
    ...['base', ...PREMIUM_LINE_KEYS].map((key) =>
      defineColumn(t(`payroll.hours.${key}`), HOURS, (row) => getPayLine(row, key).minutes),
    ),
    ...LINE_KEYS.map((key) =>
      defineColumn(t(`pay.lines.${key}`), AMOUNT, (row) => getPayLine(row, key).amount),
    ),
    ...EARNING_KINDS.map((kind) => defineAdjustmentColumn(t, kind)),
    ...defineFieldColumns(t, { gross: AMOUNT }),
    ...DEDUCTION_KEYS.map((key) => defineDeductionColumn(t, key)),
    ...DEDUCTION_KINDS.map((kind) => defineAdjustmentColumn(t, kind)),
    ...defineFieldColumns(t, { deductions: AMOUNT, net: AMOUNT }),
  ];
}

function describeRecordNotes(t, record) {
  const appliesByNote = {
    unpaid: record.isUnpaid,
    flagged: record.flags.length > 0,
    late: isLate(record.shiftStartAt, record.checkIn),
    unscheduled: record.shiftId === null,
    offline: record.offline,
    edited: record.edited,
  };
  const notes = Object.keys(appliesByNote).filter((note) => appliesByNote[note]);
  return notes.map((note) => t(`payroll.workbook.notes.${note}`)).join(', ');
}

export function listRecordColumns(t) {
  return [
    ...defineFieldColumns(t, { name: TEXT, date: DATE }),
    defineColumn(t('payroll.fields.status'), TEXT, (record) =>
      t(`payroll.workbook.states.${isVoided(record) ? 'voided' : record.state}`),
    ),
    ...defineFieldColumns(t, {
      shiftStartAt: DATE_TIME,
      shiftEndAt: DATE_TIME,
      checkIn: DATE_TIME,
      checkOut: DATE_TIME,
      breakMin: INTEGER,
    }),
    defineColumn(t('payroll.fields.minutes'), INTEGER, countRecordMinutes),
    ...['inMethod', 'outMethod'].map((field) =>
      defineColumn(
        t(`payroll.fields.${field}`),
        TEXT,
        (record) => record[field] && t(`common.method.${record[field]}`),
      ),
    ),
    defineColumn(t('payroll.fields.notes'), LONG_TEXT, (record) => describeRecordNotes(t, record)),
  ];
}

export function listAdjustmentColumns(t) {
  return [
    defineColumn(t('payroll.fields.name'), TEXT, (row) => row.workerName),
    defineColumn(t('payroll.adjustment.kind'), TEXT, (row) => t(`payroll.kinds.${row.kind}`)),
    defineColumn(t('payroll.adjustment.name'), LONG_TEXT, (row) => row.name),
    defineColumn(t('payroll.fields.amount'), AMOUNT, getSignedAmount),
  ];
}

export function listEditColumns(t) {
  return defineFieldColumns(t, {
    name: TEXT,
    date: DATE,
    editedAt: DATE_TIME,
    oldIn: DATE_TIME,
    oldOut: DATE_TIME,
    oldBreakMin: INTEGER,
    newIn: DATE_TIME,
    newOut: DATE_TIME,
    newBreakMin: INTEGER,
    reason: LONG_TEXT,
  });
}
