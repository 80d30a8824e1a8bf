/** Props of every react-native-calendars view. Its `firstDay` counts from Sunday. */
export const CALENDAR_PROPS = {
  firstDay: 1,
  theme: { calendarBackground: 'transparent', weekVerticalMargin: 1 },
};

// Reserved while the calendars' code loads, so that the layout around them does not move.
export const WEEK_STRIP_HEIGHT = 70;
export const MONTH_CALENDAR_HEIGHT = 350;
