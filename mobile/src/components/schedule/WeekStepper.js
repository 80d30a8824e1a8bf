import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { Stepper } from '../ui';

const WEEK_NAME_BY_OFFSET = { '-1': 'last', 0: 'current', 1: 'next' };

export function WeekStepper({ weekStart, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const offset = countDaysBetween(getWeekStart(useToday()), weekStart) / DAYS_PER_WEEK;
  const weekName = WEEK_NAME_BY_OFFSET[offset];
  return (
    <Stepper
      title={t('pay.dateRange', { from: weekStart, to: addDays(weekStart, DAYS_PER_WEEK - 1) })}
      caption={weekName ? t(`schedule.week.${weekName}`) : formats.month(weekStart)}
      previousLabel={t('schedule.week.showPrevious')}
      nextLabel={t('schedule.week.showNext')}
      onPrevious={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
      onNext={() => onChange(addDays(weekStart, DAYS_PER_WEEK))}
    />
  );
}
