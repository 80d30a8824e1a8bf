import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDates,
} from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Stepper } from './Stepper';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARK_SIZE = 14;

/** Returns Monday-first weeks, with null for the dates of adjacent months. */
function listMonthWeeks(monthStart) {
  const nextMonthStart = addMonths(monthStart, 1);
  const weeks = [];
  for (
    let start = getWeekStart(monthStart);
    start < nextMonthStart;
    start = addDays(start, DAYS_PER_WEEK)
  ) {
    weeks.push(
      listWeekDates(start).map((date) =>
        date >= monthStart && date < nextMonthStart ? date : null,
      ),
    );
  }
  return weeks;
}

function DayCell({ role, date, mark, isSelected, isToday, onPress }) {
  const styles = useStyles();
  const dayLabel = useFormats().day(date);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={mark ? `${dayLabel}, ${mark.label}` : dayLabel}
      onPress={onPress}
      style={[styles.cell, styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="amount" color={isSelected ? 'onFill' : 'text'} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </Text>
      <View style={styles.mark}>
        {mark && (
          <Icon name={mark.icon} size={MARK_SIZE} color={isSelected ? 'onFill' : mark.tone} />
        )}
      </View>
    </Touchable>
  );
}

/** @param {{ getMark?: (date: string) => { icon: string, tone: string, label: string } | undefined }} props */
export function MonthCalendar({ monthStart, selectedDates, getMark, onMonthChange, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const today = useToday();
  const isRange = selectedDates.length > 1;
  return (
    <Column gap="sm">
      <Stepper
        title={formats.month(monthStart)}
        previousLabel={t('common.month.previous')}
        nextLabel={t('common.month.next')}
        onPrevious={() => onMonthChange(addMonths(monthStart, -1))}
        onNext={() => onMonthChange(addMonths(monthStart, 1))}
      />
      <View
        role={isRange ? 'group' : 'radiogroup'}
        aria-label={formats.month(monthStart)}
        style={styles.grid}
      >
        <View aria-hidden style={styles.week}>
          {listWeekDates(getWeekStart(monthStart)).map((date) => (
            <Text key={date} variant="micro" color="secondary" centered style={styles.cell}>
              {formats.weekday(date)}
            </Text>
          ))}
        </View>
        {listMonthWeeks(monthStart).map((dates, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {dates.map((date, dayIndex) =>
              date ? (
                <DayCell
                  key={date}
                  role={isRange ? 'checkbox' : 'radio'}
                  date={date}
                  mark={getMark?.(date)}
                  isSelected={selectedDates.includes(date)}
                  isToday={date === today}
                  onPress={() => onSelect(date)}
                />
              ) : (
                <View key={dayIndex} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The grid reaches into its parent's padding, so that seven columns stay wide enough to tap.
  grid: { marginHorizontal: -SPACE.md },
  week: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
  day: {
    minHeight: SIZE.largeButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  today: { backgroundColor: colors.actionFill },
  selected: { backgroundColor: colors.actionSolid },
  mark: { position: 'absolute', bottom: SPACE.xxs },
}));
