import { addDays, DAYS_PER_WEEK, getWeekStart, listWeekDates } from '@dangbeon/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../utils/useNow';
import { CalendarSheet, IconButton } from '../ui';
import { useShiftText } from './useShiftText';

/** A header button that opens a calendar to jump to any week. */
export function WeekPickerButton({ weekStart, onChange }) {
  const { t } = useTranslation();
  const { formatHoliday } = useShiftText();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('schedule.week.choose');

  function getHolidayMark(date) {
    const label = formatHoliday(date);
    return label ? { icon: 'flag', tone: 'bad', label } : undefined;
  }

  function selectDate(date) {
    setIsOpen(false);
    onChange(getWeekStart(date));
  }

  return (
    <>
      <IconButton icon="calendar-outline" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CalendarSheet
          title={title}
          selectedDates={listWeekDates(weekStart)}
          shortcuts={[
            { label: t('schedule.week.current'), date: today },
            { label: t('schedule.week.next'), date: addDays(today, DAYS_PER_WEEK) },
          ]}
          getMark={getHolidayMark}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
