import { deriveNeeds } from '@dangbeon/rules/coverage/needs.js';
import { addDays, DAYS_PER_WEEK, getWeekStart, toKoreanDate } from '@dangbeon/rules/time.js';
import { publishEvent } from '../../live/events.js';
import * as queries from './planningQueries.js';

function getNextWeekStart(clock) {
  return addDays(getWeekStart(toKoreanDate(clock.now())), DAYS_PER_WEEK);
}

/** Returns the saved needs, or else those of the latest planned week before `weekStart`. */
export function getNeeds({ db, clock }, storeId, weekStart = getNextWeekStart(clock)) {
  const savedNeeds = queries.listSavedNeeds(db, storeId);
  if (savedNeeds.length > 0) return { items: savedNeeds, isSaved: true, sourceWeekStart: null };
  const sourceWeekStart = queries.findLatestPlannedWeek(db, storeId, weekStart);
  const shifts = sourceWeekStart ? queries.listRegularShifts(db, storeId, sourceWeekStart) : [];
  return { items: deriveNeeds(shifts), isSaved: false, sourceWeekStart };
}

/** An empty list makes the store follow its latest planned week again. */
export function saveNeeds(context, store, needs) {
  return context.db.write(() => {
    queries.replaceNeeds(context.db, store.id, needs);
    publishEvent(context, [store.ownerId], 'needs.changed', { storeId: store.id });
    return getNeeds(context, store.id);
  });
}
