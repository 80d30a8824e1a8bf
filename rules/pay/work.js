/** Derives past and expected work from one membership's published shifts and attendance records. */

/**
 * @typedef {object} Work
 * @property {'closed' | 'open' | 'scheduled'} status Only closed work is earned.
 * @property {string | null} attendanceId
 * @property {string | null} shiftId
 * @property {string} date
 * @property {number} startAt
 * @property {number} endAt
 * @property {number} breakMin
 * @property {boolean} isFlagged
 */

/**
 * @typedef {object} ShiftOutcome
 * @property {object} shift
 * @property {'attended' | 'pending' | 'missed'} outcome
 */

/** Compares dates first, because an edited record can start outside the date that it belongs to. */
export function compareByStart(first, second) {
  if (first.date === second.date) return first.startAt - second.startAt;
  return first.date < second.date ? -1 : 1;
}

/**
 * An open record also covers the shifts that touch its own, which get their records at check-out.
 * They stay pending until then, even after their end.
 * @param {Array<{ shiftId: string | null, checkOut: number | null }>} records Those with a check-in.
 * @returns {ShiftOutcome[]} In start order.
 */
export function listShiftOutcomes(shifts, records, now) {
  const recordsByShiftId = new Map(records.map((record) => [record.shiftId, record]));
  let coveredUntil = null;
  return [...shifts].sort(compareByStart).map((shift) => {
    const record = recordsByShiftId.get(shift.id);
    const isCovered = record ? record.checkOut === null : shift.startAt === coveredUntil;
    coveredUntil = isCovered ? shift.endAt : null;
    if (record) return { shift, outcome: 'attended' };
    return { shift, outcome: isCovered || now < shift.endAt ? 'pending' : 'missed' };
  });
}

/** An open record counts up to its scheduled end, or up to `now` for unscheduled work. */
function getExpectedEnd(record, outcomes, now) {
  const scheduledEnd = outcomes.find(({ shift }) => shift.id === record.shiftId)?.shift.endAt;
  return Math.max(record.checkIn, scheduledEnd ?? now);
}

function toRecordedWork(record, endAt) {
  return {
    status: record.checkOut === null ? 'open' : 'closed',
    attendanceId: record.id,
    shiftId: record.shiftId,
    date: record.date,
    startAt: record.checkIn,
    endAt,
    breakMin: record.breakMin,
    isFlagged: record.flagCount > 0,
  };
}

function toScheduledWork({ id, date, startAt, endAt, breakMin }) {
  return {
    status: 'scheduled',
    attendanceId: null,
    shiftId: id,
    date,
    startAt,
    endAt,
    breakMin,
    isFlagged: false,
  };
}

/** @returns {Work[]} The records and the pending shifts, in start order. */
export function listWork(outcomes, records, now) {
  const recorded = records.map((record) =>
    toRecordedWork(record, record.checkOut ?? getExpectedEnd(record, outcomes, now)),
  );
  const scheduled = outcomes
    .filter(({ outcome }) => outcome === 'pending')
    .map(({ shift }) => toScheduledWork(shift));
  return [...recorded, ...scheduled].sort(compareByStart);
}
