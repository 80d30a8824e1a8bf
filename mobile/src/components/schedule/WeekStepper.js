import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '@dangbeon/rules/time.js';
import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { Button, IconButton, Row, Sheet, Stepper } from '../ui';
import { MONTH_CALENDAR_HEIGHT } from './calendarSettings';
import { MonthCalendar } from './lazyCalendars';

const WEEK_NAME_BY_OFFSET = { '-1': 'last', 0: 'current', 1: 'next' };

export function WeekStepper({ weekStart, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const offset = countDaysBetween(getWeekStart(useToday()), weekStart) / DAYS_PER_WEEK;
  const weekName = WEEK_NAME_BY_OFFSET[offset];
  return (
    <Stepper
      title={`${formats.monthDay(weekStart)} – ${formats.monthDay(addDays(weekStart, DAYS_PER_WEEK - 1))}`}
      caption={weekName ? t(`schedule.week.${weekName}`) : formats.month(weekStart)}
      previousLabel={t('schedule.week.showPrevious')}
      nextLabel={t('schedule.week.showNext')}
      onPrevious={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
      onNext={() => onChange(addDays(weekStart, DAYS_PER_WEEK))}
    />
  );
}

/** A header button that opens a calendar to jump to any week. */
export function WeekPickerButton({ weekStart, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('schedule.week.choose');

  function selectDate(date) {
    setIsOpen(false);
    onChange(getWeekStart(date));
  }

  const shortcuts = (
    <Row>
      <Button
        grow
        variant="secondary"
        label={t('schedule.week.current')}
        onPress={() => selectDate(today)}
      />
      <Button
        grow
        variant="secondary"
        label={t('schedule.week.next')}
        onPress={() => selectDate(addDays(today, DAYS_PER_WEEK))}
      />
    </Row>
  );
  return (
    <>
      <IconButton icon="calendar-outline" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} footer={shortcuts} onClose={() => setIsOpen(false)}>
          {/* On web an animated fallback renders on every frame, which restarts the calendar's render. */}
          <Suspense fallback={<View style={{ height: MONTH_CALENDAR_HEIGHT }} />}>
            <MonthCalendar weekStart={weekStart} onSelectDate={selectDate} />
          </Suspense>
        </Sheet>
      )}
    </>
  );
}
