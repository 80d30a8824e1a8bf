import { listWeekDates } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { useFormats } from '../../utils/useFormats';
import { Column, Stepper, Text, Touchable } from '../ui';
import { CALENDAR_PROPS } from './calendarSettings';
import { useShiftText } from './useShiftText';

// The library's own header and days take their language and "today" from globals, not from the app.
function MonthHeader({ month, addMonth, current }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  return (
    <Column gap="sm">
      <Stepper
        title={formats.month(month.toString('yyyy-MM-dd'))}
        previousLabel={t('schedule.week.showEarlierMonth')}
        nextLabel={t('schedule.week.showLaterMonth')}
        onPrevious={() => addMonth(-1)}
        onNext={() => addMonth(1)}
      />
      <View aria-hidden style={styles.weekdays}>
        {listWeekDates(current).map((date) => (
          <Text key={date} variant="micro" color="secondary" centered style={styles.weekday}>
            {formats.weekday(date)}
          </Text>
        ))}
      </View>
    </Column>
  );
}

function getDayColor({ isSelected, isHoliday, isOtherMonth }) {
  if (isSelected) return 'onFill';
  if (isHoliday) return 'bad';
  return isOtherMonth ? 'secondary' : 'text';
}

function MonthDay({ date, marking, state, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('schedule.week.dayLabel', { date: date.dateString, dayOfMonth: date.day });
  const holiday = useShiftText().formatHoliday(date.dateString);
  const isSelected = Boolean(marking?.selected);
  const color = getDayColor({ isSelected, isHoliday: holiday, isOtherMonth: state === 'disabled' });
  return (
    <Touchable
      aria-label={[label, holiday].filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        isSelected && styles.selected,
        marking?.startingDay && styles.firstDay,
        marking?.endingDay && styles.lastDay,
      ]}
    >
      <Text color={color}>{date.day}</Text>
      {holiday && <View style={[styles.holidayDot, isSelected && styles.selectedDot]} />}
    </Touchable>
  );
}

/** A month in which the week of `weekStart` is highlighted. */
export function MonthCalendar({ weekStart, onSelectDate }) {
  const dates = listWeekDates(weekStart);
  const markings = dates.map((date) => [
    date,
    { selected: true, startingDay: date === weekStart, endingDay: date === dates.at(-1) },
  ]);
  return (
    <Calendar
      {...CALENDAR_PROPS}
      showSixWeeks
      current={weekStart}
      markedDates={Object.fromEntries(markings)}
      customHeader={MonthHeader}
      dayComponent={MonthDay}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
      style={useStyles().calendar}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Seven thumb-sized days need the sheet's gutter on a narrow phone.
  calendar: { marginHorizontal: -SPACE.gutter },
  weekdays: { flexDirection: 'row', paddingVertical: SPACE.xs },
  weekday: { flex: 1 },
  day: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: colors.actionSolid },
  firstDay: { borderTopLeftRadius: RADIUS.control, borderBottomLeftRadius: RADIUS.control },
  lastDay: { borderTopRightRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
  holidayDot: {
    position: 'absolute',
    bottom: SPACE.xs,
    width: 5,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.badSolid,
  },
  selectedDot: { backgroundColor: colors.onFill },
}));
