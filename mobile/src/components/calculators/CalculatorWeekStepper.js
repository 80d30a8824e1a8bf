import { addDays, DAYS_PER_WEEK, getWeekStart } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../ui';
import { useConfirmedChange } from './useConfirmedChange';

export function CalculatorWeekStepper({ date, onChange }) {
  const { t } = useTranslation();
  const from = getWeekStart(date);
  const { requestChange, discardSheet } = useConfirmedChange(from, onChange);
  return (
    <>
      <Stepper
        title={t('pay.dateRange', { from, to: addDays(from, DAYS_PER_WEEK - 1) })}
        caption={t('calculators.week.caption')}
        previousLabel={t('calculators.week.previous')}
        nextLabel={t('calculators.week.next')}
        onPrevious={() => requestChange(addDays(from, -DAYS_PER_WEEK))}
        onNext={() => requestChange(addDays(from, DAYS_PER_WEEK))}
      />
      {discardSheet}
    </>
  );
}
