import { sumShiftMinutes } from '@dangbeon/rules/shiftWarnings.js';
import { getWeekStart, listWeekDates } from '@dangbeon/rules/time.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { useIsOnline } from '../../store/connectivity';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { Column, LazyBoundary, Text, Touchable } from '../ui';
import { CalendarProvider, WeekCalendar } from './lazyCalendars';
import { useShiftText } from './useShiftText';

/** The calendar reports a week as soon as half of it shows, before the swipe has settled. */
const SWIPE_SETTLE_MS = 300;
const STRIP_HEIGHT = 70;
const FIRST_DAY_MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** Only the days of the current page have a `marking`; the others are off screen. */
function StripDay({ date, marking, onPress }) {
  const styles = useStyles();
  const formats = useFormats();
  const holiday = useShiftText().formatHoliday(date.dateString);
  const isWorkday = marking?.minutes > 0;
  const restColor = holiday ? 'bad' : 'neutral';
  const textProps = { color: isWorkday ? 'onFill' : restColor, maxFontSizeMultiplier: 1.2 };
  const face = (
    <View style={[styles.day, holiday && styles.holiday, isWorkday && styles.workday]}>
      <Text variant="micro" {...textProps}>
        {formats.weekday(date.dateString)}
      </Text>
      <Text variant="amount" {...textProps}>
        {date.day}
      </Text>
      {marking?.isToday && <View style={[styles.todayDot, isWorkday && styles.workdayDot]} />}
    </View>
  );
  if (!marking) {
    return (
      <View aria-hidden style={styles.frame}>
        {face}
      </View>
    );
  }
  const label = [
    `${formats.weekday(date.dateString)} ${date.day}`,
    holiday,
    formats.duration(marking.minutes),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={styles.frame}
    >
      {face}
    </Touchable>
  );
}

/** Shown without the calendar library, which a browser cannot download while offline. */
function StaticWeek({ markings, onSelectDate }) {
  const styles = useStyles();
  return (
    <View style={styles.staticWeek}>
      {Object.entries(markings).map(([date, marking]) => (
        <Column key={date} grow>
          <StripDay
            date={{ dateString: date, day: Number(date.slice(8)) }}
            marking={marking}
            onPress={() => onSelectDate(date)}
          />
        </Column>
      ))}
    </View>
  );
}

function WeekPager({ weekStart, markings, width, onChangeWeek, onSelectDate }) {
  const [visibleDate, setVisibleDate] = useState(weekStart);
  const settledWeekStart = getWeekStart(useDebouncedValue(visibleDate, SWIPE_SETTLE_MS));
  const changeWeek = useEffectEvent(onChangeWeek);
  useEffect(() => {
    if (settledWeekStart !== weekStart) changeWeek(settledWeekStart);
  }, [settledWeekStart, weekStart]);

  return (
    <CalendarProvider date={weekStart} onDateChanged={(date) => setVisibleDate(date)}>
      <WeekCalendar
        firstDay={FIRST_DAY_MONDAY}
        theme={CALENDAR_THEME}
        hideDayNames
        allowShadow={false}
        calendarWidth={width}
        calendarHeight={STRIP_HEIGHT}
        markedDates={markings}
        dayComponent={StripDay}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
      />
    </CalendarProvider>
  );
}

/** The seven days with the working ones filled. A swipe changes the week. */
export function WeekStrip({ weekStart, shifts, ...props }) {
  const today = useToday();
  const canLoadCalendar = useIsOnline() || Platform.OS !== 'web';
  const [width, setWidth] = useState(0);
  const markings = Object.fromEntries(
    listWeekDates(weekStart).map((date) => {
      const minutes = sumShiftMinutes(shifts.filter((shift) => shift.date === date));
      return [date, { minutes, isToday: date === today }];
    }),
  );
  const staticWeek = <StaticWeek markings={markings} {...props} />;
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={useStyles().strip}
    >
      {/* The calendar builds its pages once, around its first date and for its first width. */}
      <LazyBoundary fallback={staticWeek}>
        {canLoadCalendar && width > 0 ? (
          <WeekPager
            key={`${weekStart} ${width}`}
            weekStart={weekStart}
            markings={markings}
            width={width}
            {...props}
          />
        ) : (
          staticWeek
        )}
      </LazyBoundary>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { height: STRIP_HEIGHT, marginHorizontal: -SPACE.gutter },
  // The padding matches the calendar's.
  staticWeek: {
    flexDirection: 'row',
    paddingHorizontal: 15,
    paddingTop: CALENDAR_THEME.weekVerticalMargin,
  },
  frame: {
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.xxs,
    // The calendar detects a swipe by `onScrollBeginDrag`, which a browser never fires.
    ...Platform.select({ web: { touchAction: 'pan-y' } }),
  },
  day: {
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralFill,
  },
  holiday: { backgroundColor: colors.badFill },
  workday: { backgroundColor: colors.actionSolid },
  todayDot: {
    position: 'absolute',
    bottom: SPACE.xs,
    width: 5,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.action,
  },
  workdayDot: { backgroundColor: colors.onFill },
}));
