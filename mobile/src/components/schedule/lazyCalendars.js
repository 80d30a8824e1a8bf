import { lazy } from 'react';

// Only the library is lazy. App code that a lazy chunk shares with the signed-in screens, such as
// the UI kit and all its dependencies, would be hoisted into the download before sign-in.
function createLazyView(name) {
  return lazy(async () => ({ default: (await import('react-native-calendars'))[name] }));
}

export const CalendarProvider = createLazyView('CalendarProvider');
export const WeekCalendar = createLazyView('WeekCalendar');
