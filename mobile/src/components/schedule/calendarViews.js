// One lazy entry for both views: a library shared by two lazy chunks is hoisted into the first load.
export { MonthCalendar } from './MonthCalendar';
export { WeekStrip } from './WeekStrip';
