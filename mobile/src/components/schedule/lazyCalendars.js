import { lazy } from 'react';

function createLazyView(name) {
  return lazy(async () => ({ default: (await import('./calendarViews'))[name] }));
}

export const MonthCalendar = createLazyView('MonthCalendar');
export const WeekStrip = createLazyView('WeekStrip');
