import { listWeekDates } from '@dangbeon/rules/time.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { Column, hasUsableData, Icon, Pill, QueryFallback, QueryList, Row, Text } from '../ui';
import { GridColumn, GridLine } from './GridLine';
import { useShiftText } from './useShiftText';

const DAY_HEADER_ITEM = { id: 'dayHeader' };
const STICKY_INDICES = [0];

function getItemType(item) {
  return item === DAY_HEADER_ITEM ? 'dayHeader' : 'row';
}

function DayHeading({ date, headcount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const isToday = useToday() === date;
  const holiday = useShiftText().formatHoliday(date);
  const textProps = { color: holiday ? 'bad' : 'neutral', maxFontSizeMultiplier: 1.3 };
  const label = [formats.day(date), holiday, t('schedule.grid.headcount', { count: headcount })];
  return (
    <GridColumn
      accessible
      role="img"
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.day, holiday && styles.holiday, isToday && styles.today]}
    >
      <Text variant="micro" {...textProps}>
        {formats.weekday(date)}
      </Text>
      <Text variant="amount" {...textProps} color={holiday ? 'bad' : 'text'}>
        {Number(date.slice(8))}
      </Text>
      <Row gap="xxs">
        <Icon name="person" size={9} color={textProps.color} />
        <Text variant="micro" {...textProps}>
          {headcount}
        </Text>
      </Row>
    </GridColumn>
  );
}

function DayHeader({ weekStart, rows }) {
  const countPeople = (date) =>
    rows.filter((row) => row.workerId && row.shifts.some((shift) => shift.date === date)).length;
  return (
    <View style={useStyles().dayHeader}>
      <GridLine>
        {listWeekDates(weekStart).map((date) => (
          <DayHeading key={date} date={date} headcount={countPeople(date)} />
        ))}
      </GridLine>
    </View>
  );
}

function HolidayPills({ weekStart }) {
  const formats = useFormats();
  const { formatHoliday } = useShiftText();
  const dates = listWeekDates(weekStart).filter(formatHoliday);
  if (dates.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {dates.map((date) => (
        <Pill
          key={date}
          tone="bad"
          icon="flag"
          label={`${formats.weekday(date)} · ${formatHoliday(date)}`}
        />
      ))}
    </Row>
  );
}

/**
 * A virtualized grid of people down and days across, under a sticky line of dates.
 * @param {object} props
 * @param {Array<{ id: string, workerId: string | null, shifts: object[] }>} props.rows
 * @param {object[]} [props.visibleRows] A subset to show. The headcounts still count every row.
 */
export function WeekGrid({
  query,
  weekStart,
  rows,
  visibleRows = rows,
  renderRow,
  header,
  footer,
  empty,
}) {
  const styles = useStyles();
  const hasRows = hasUsableData(query) && rows.length > 0;
  const items = useMemo(
    () => (hasRows ? [DAY_HEADER_ITEM, ...visibleRows] : []),
    [hasRows, visibleRows],
  );

  function renderItem(item) {
    if (item === DAY_HEADER_ITEM) return <DayHeader weekStart={weekStart} rows={rows} />;
    return <View style={styles.gutter}>{renderRow(item)}</View>;
  }

  // The sticky line spans the whole width, so each part has the gutter instead of the list.
  return (
    <QueryList
      query={query}
      items={items}
      renderItem={renderItem}
      getItemType={getItemType}
      stickyHeaderIndices={hasRows ? STICKY_INDICES : undefined}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column style={[styles.gutter, styles.header]}>
          {header}
          <HolidayPills weekStart={weekStart} />
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.gutter}>
          {hasUsableData(query) ? empty : <QueryFallback query={query} />}
        </View>
      }
      footer={hasRows ? <Column style={styles.gutter}>{footer}</Column> : null}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: SPACE.section },
  gutter: { paddingHorizontal: SPACE.gutter },
  header: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center', paddingVertical: SPACE.md },
  dayHeader: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
  },
  day: {
    alignItems: 'center',
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderColor: colors.page,
  },
  holiday: { backgroundColor: colors.badFill },
  today: { borderColor: colors.action },
}));
