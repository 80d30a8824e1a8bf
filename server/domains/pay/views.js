import { toIsoInstant } from '@dangbeon/rules/time.js';

function toEntryView({ work, ...paidMinutes }) {
  return {
    ...work,
    ...paidMinutes,
    startAt: toIsoInstant(work.startAt),
    endAt: toIsoInstant(work.endAt),
  };
}

/** `lines`, `deductions`, `payableDeductions` and `entries` itemise the `expected` totals. */
export function toStatementView({ membership, statement }) {
  const { hourlyWage, insurance, earned, expected, weeks, unconfirmed } = statement;
  const { lines, deductions, payableDeductions, entries } = statement.breakdown.expected;
  return {
    membershipId: membership.id,
    startDate: membership.startDate,
    endDate: membership.endDate,
    hourlyWage,
    insurance,
    earned,
    expected,
    lines,
    deductions,
    payableDeductions,
    entries: entries.map(toEntryView),
    weeks,
    unconfirmed,
  };
}
