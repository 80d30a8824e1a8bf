import { addDays, DAYS_PER_WEEK } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';
import * as queries from './queries.js';
import { placeShift, publishShiftChanges } from './shiftWrites.js';

const SKIP_REASON_BY_ERROR_CODE = {
  'schedule.overlap': 'overlap',
  'schedule.overlapOwnStore': 'overlap',
  'schedule.overlapElsewhere': 'overlap',
  'schedule.notEmployed': 'notEmployed',
  'common.periodClosed': 'periodClosed',
};

/** Returns `{ shift }` with the new draft, or `{ skipped }` with the `reason` why there is none. */
function placeCopy(context, store, source, date, copiedFromId) {
  const copy = { ...source, date, status: 'draft' };
  if (queries.hasConfirmedLeave(context.db, copy)) return { skipped: { ...copy, reason: 'leave' } };
  try {
    return { shift: placeShift(context, store, copy, copiedFromId) };
  } catch (error) {
    const reason = error instanceof ApiError && SKIP_REASON_BY_ERROR_CODE[error.code];
    if (!reason) throw error;
    return { skipped: { ...copy, reason } };
  }
}

function splitOutcomes(outcomes) {
  return {
    shifts: outcomes.map((outcome) => outcome.shift).filter(Boolean),
    skipped: outcomes.map((outcome) => outcome.skipped).filter(Boolean),
  };
}

/** Copies the previous week's shifts into the week of `weekStart`, as drafts. */
export function copyPreviousWeek(context, store, weekStart) {
  const { db } = context;
  return db.write(() => {
    const copiedIds = new Set(
      queries.listWeekShifts(db, store.id, weekStart).map((shift) => shift.copiedFromId),
    );
    const sources = queries
      .listWeekShifts(db, store.id, addDays(weekStart, -DAYS_PER_WEEK))
      .filter((shift) => !queries.isNoShowCover(db, shift.id));
    const outcomes = sources.map((source) => {
      const date = addDays(source.date, DAYS_PER_WEEK);
      if (copiedIds.has(source.id))
        return { skipped: { ...source, date, reason: 'alreadyCopied' } };
      return placeCopy(context, store, source, date, source.id);
    });
    const copies = splitOutcomes(outcomes);
    publishShiftChanges(context, store, copies.shifts);
    return copies;
  });
}

/** Call inside `db.write`. Adds a draft with the same person and times on each other date. */
export function repeatShift(context, store, shift, dates) {
  const outcomes = [...new Set(dates)]
    .filter((date) => date !== shift.date)
    .sort()
    .map((date) => placeCopy(context, store, shift, date));
  return splitOutcomes(outcomes);
}
