/** Props of every react-native-calendars view. Its `firstDay` counts from Sunday. */
export const CALENDAR_PROPS = {
  firstDay: 1,
  theme: { calendarBackground: 'transparent', weekVerticalMargin: 1 },
};

/** Reserved while the strip's code loads, so that the list below does not move. */
export const WEEK_STRIP_HEIGHT = 70;
