import { addDays } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Stepper } from '../ui';

function describePeriods(t, formats, date, stores) {
  const [first] = stores;
  if (!first) return { title: formats.month(date) };
  if (stores.some(({ from, to }) => from !== first.from || to !== first.to)) {
    return { title: t('pay.mixedPeriods', { date }), caption: t('pay.mixedPeriodsCaption') };
  }
  return { title: t('pay.dateRange', first), caption: t('pay.payDate', { date: first.payDate }) };
}

/** Steps through the periods of `selectedStore`, or through those of every store without one. */
export function PeriodStepper({ pay, selectedStore, onChangeDate }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const previousDate = selectedStore ? addDays(selectedStore.from, -1) : pay.previousDate;
  const nextDate = selectedStore ? selectedStore.payDate : pay.nextDate;
  return (
    <Stepper
      {...describePeriods(t, formats, pay.date, selectedStore ? [selectedStore] : pay.stores)}
      previousLabel={t('pay.previousPeriod')}
      nextLabel={t('pay.nextPeriod')}
      onPrevious={() => onChangeDate(previousDate)}
      onNext={() => onChangeDate(nextDate)}
    />
  );
}
