import { addDays } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Stepper } from '../ui';
import { NetPayHero } from './NetPayHero';

const STATUS_ICONS = { running: 'hourglass', ended: 'lock-open', closed: 'lock-closed' };

export function PayrollStepper({ payroll, onChangeDate }) {
  const { t } = useTranslation();
  return (
    <Stepper
      title={t('pay.dateRange', payroll)}
      caption={t('pay.payDate', { date: payroll.payDate })}
      previousLabel={t('pay.previousPeriod')}
      nextLabel={t('pay.nextPeriod')}
      onPrevious={() => onChangeDate(addDays(payroll.from, -1))}
      onNext={() => onChangeDate(addDays(payroll.to, 1))}
    />
  );
}

export function PayrollHero({ payroll: { status, total, payslipCount } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <NetPayHero
      label={t(`payroll.totalNet.${status}`)}
      amounts={total}
      pills={[
        { icon: STATUS_ICONS[status], label: t(`payroll.status.${status}`) },
        { icon: 'people', label: t('payroll.staffCount', { count: payslipCount }) },
        { icon: 'time', label: formats.duration(total.minutes) },
      ]}
    />
  );
}
