import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePayroll } from '../../api/payroll';
import { NetRow } from '../pay/PayRows';
import { ListRow, RowGroup, Section } from '../ui';
import { AdjustmentRow } from './AdjustmentRow';
import { UnpaidRecords } from './UnpaidRecords';

function PayslipLinks({ payroll: { status, items, payDate } }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  if (status !== 'closed' || items.length === 0) return null;
  return (
    <RowGroup>
      {items.map(({ payslipId, net }) => (
        <ListRow
          key={payslipId}
          icon="document-text"
          tone="good"
          title={t('payroll.payslip.ready')}
          detail={t('payroll.payslip.readyDetail', { net, payDate })}
          onPress={() => linkTo(`/payslips/${payslipId}`)}
        />
      ))}
    </RowGroup>
  );
}

function AdjustmentList({ payroll: { status, items, total } }) {
  const { t } = useTranslation();
  const adjustments = items.flatMap((entry) => entry.adjustments);
  if (adjustments.length === 0) return null;
  return (
    <Section title={t('payroll.adjustment.title')}>
      <RowGroup>
        {adjustments.map((adjustment) => (
          <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
        ))}
        <NetRow
          title={t(status === 'running' ? 'payroll.adjustment.netSoFar' : 'payroll.adjustment.net')}
          amount={total.net}
        />
      </RowGroup>
    </Section>
  );
}

/** The worker's payslip link, unpaid checks and adjustments for the period that contains `date`. */
export function PeriodAdjustments({ storeId, date }) {
  const payroll = usePayroll(storeId, date).data;
  if (!payroll) return null;
  return (
    <>
      <PayslipLinks payroll={payroll} />
      <UnpaidRecords records={payroll.unpaidRecords} />
      <AdjustmentList payroll={payroll} />
    </>
  );
}
