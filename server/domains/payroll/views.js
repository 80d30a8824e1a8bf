import { toIsoInstant } from '@dangbeon/rules/time.js';
import { toPhotoUrl } from '../users/views.js';

export function toPayeeView({ payslipId, membershipId, workerId, name, photoId }) {
  return { payslipId, membershipId, workerId, name, photoUrl: toPhotoUrl(photoId) };
}

/** Omits the formulas' operands, which keeps the response small for a store of 500. */
export function toEntryView(entry) {
  const { dayCount, minutes, insurance, lines, adjustments, gross, deductions, net } =
    entry.statement;
  return {
    ...toPayeeView(entry),
    dayCount,
    minutes,
    insurance,
    lines: lines.map(({ key, amount }) => ({ key, amount })),
    adjustments,
    gross,
    deductions,
    net,
  };
}

export function toAdjustmentView({ id, storeId, membershipId, date, kind, name, amount }) {
  return { id, storeId, membershipId, date, kind, name, amount };
}

export function toEventView(event) {
  return { ...event, at: toIsoInstant(event.at) };
}

/** `paidCheckIn` and `paidCheckOut` are null unless the payslip paid a part of the record. */
export function toUnpaidRecordView(record) {
  return {
    id: record.id,
    workerId: record.workerId,
    name: record.name,
    date: record.date,
    checkIn: toIsoInstant(record.checkIn),
    checkOut: toIsoInstant(record.checkOut),
    paidCheckIn: toIsoInstant(record.paidCheckIn),
    paidCheckOut: toIsoInstant(record.paidCheckOut),
  };
}

export function toPayslipSummaryView(payslip) {
  return {
    id: payslip.id,
    storeId: payslip.storeId,
    storeName: payslip.storeName,
    from: payslip.from,
    to: payslip.to,
    payDate: payslip.payDate,
    net: payslip.statement.net,
    issuedAt: toIsoInstant(payslip.issuedAt),
    withdrawnAt: toIsoInstant(payslip.withdrawnAt),
  };
}

export function toPayslipView(payslip) {
  const { membershipId, workerId, name, birthDate, statement } = payslip;
  return { ...toPayslipSummaryView(payslip), membershipId, workerId, name, birthDate, statement };
}
