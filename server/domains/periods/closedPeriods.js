import { addDays, DAYS_PER_WEEK, getWeekStart } from '@dangbeon/rules/time.js';
import { ApiError } from '../../http/ApiError.js';
import { findClosedPeriod } from './queries.js';

/** Pass as `to` for a change that applies from a date onwards, such as a new wage. */
export const UNBOUNDED_DATE = '9999-12-31';

/** Allowance and overtime are judged by whole weeks, so a change can alter the next period's pay. */
function getLastAffectedDate(date) {
  return date === UNBOUNDED_DATE ? date : addDays(getWeekStart(date), DAYS_PER_WEEK - 1);
}

/** Call inside `db.write`, before a change that would alter pay on the dates `from` through `to`. */
export function assertPeriodOpen(db, storeId, from, to = from) {
  const period = findClosedPeriod(db, storeId, from, getLastAffectedDate(to));
  if (period) throw new ApiError(409, 'common.periodClosed', period);
}
