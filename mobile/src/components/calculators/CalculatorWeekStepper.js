import { addDays, DAYS_PER_WEEK, getWeekStart } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../ui';

export function CalculatorWeekStepper({ date, onChange }) {
  const { t } = useTranslation();
  const from = getWeekStart(date);
  return (
    <Stepper
      title={t('pay.dateRange', { from, to: addDays(from, DAYS_PER_WEEK - 1) })}
      caption={t('calculators.week.caption')}
      previousLabel={t('calculators.week.previous')}
      nextLabel={t('calculators.week.next')}
      onPrevious={() => onChange(addDays(from, -DAYS_PER_WEEK))}
      onNext={() => onChange(addDays(from, DAYS_PER_WEEK))}
    />
  );
}
