import { calculateStatement, createStatementScope } from '../pay/statement.js';
import { getShiftSpan } from '../spans.js';
import { INITIAL_TERMS_DATE } from '../terms.js';
import { addDays, toInstant } from '../time.js';

const RATES = {
  rows: [
    {
      effectiveFrom: '2027-01-01',
      pensionPercent: 5,
      healthPercent: 3.595,
      carePercentOfHealth: 13.9,
      employmentPercent: 0.9,
      withholdingPercent: 3.3,
    },
  ],
};

export function createStoreTerms(initial, ...changes) {
  return [
    { effectiveFrom: INITIAL_TERMS_DATE, payday: 1, fivePlus: true, ...initial },
    ...changes.map((change) => ({ payday: null, fivePlus: null, ...change })),
  ];
}

export function createMembershipTerms(initial, ...changes) {
  return [
    { effectiveFrom: INITIAL_TERMS_DATE, hourlyWage: 10_000, insurance: 'none', ...initial },
    ...changes.map((change) => ({ hourlyWage: null, insurance: null, ...change })),
  ];
}

/** Returns the same shift on `dayCount` consecutive days. */
export function createShifts(firstDate, dayCount, start, end) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(firstDate, index);
    return { id: `${date} ${start}`, date, breakMin: 0, ...getShiftSpan({ date, start, end }) };
  });
}

export function toClosedRecord({ id, date, startAt, endAt, breakMin }) {
  return { id, shiftId: id, date, checkIn: startAt, checkOut: endAt, breakMin, flagCount: 0 };
}

/** By default the period is March 2027, it is over, and every shift was worked exactly. */
export function buildStatement({
  shifts,
  records = shifts.map(toClosedRecord),
  period = { from: '2027-03-01', to: '2027-03-31' },
  storeTerms = createStoreTerms(),
  membershipTerms = createMembershipTerms(),
  endDate = null,
  now = toInstant('2028-01-01'),
}) {
  const scope = createStatementScope({ period, storeTerms, rates: RATES, now });
  return calculateStatement(scope, { membership: { endDate }, membershipTerms, shifts, records });
}
