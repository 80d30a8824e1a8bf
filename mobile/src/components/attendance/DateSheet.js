import { addMonths } from '@dangbeon/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../utils/useNow';
import { Button, Sheet } from '../ui';
import { MonthCalendar } from './MonthCalendar';

export function DateSheet({ date, onSelect, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(addMonths(date, 0, 1));
  return (
    <Sheet
      title={t('attendance.records.chooseDate')}
      footer={<Button variant="tinted" label={t('common.today')} onPress={() => onSelect(today)} />}
      onClose={onClose}
    >
      <MonthCalendar
        monthStart={monthStart}
        selectedDate={date}
        onMonthChange={setMonthStart}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
