import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePayslips } from '../../api/payroll';
import { FormulaRow } from '../../components/pay/FormulaRow';
import { Button, Card, Page, Pill, QueryList, Row, StateMessage } from '../../components/ui';
import { useFormats } from '../../utils/useFormats';

function PayslipListItem({ payslip }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const linkTo = useLinkTo();
  const isWithdrawn = payslip.withdrawnAt !== null;
  return (
    <Card onPress={() => linkTo(`/payslips/${payslip.id}`)}>
      <FormulaRow
        icon="document-text-outline"
        tone={isWithdrawn ? 'neutral' : 'action'}
        title={t('pay.dateRange', payslip)}
        value={formats.won(payslip.net)}
        valueColor={isWithdrawn ? 'secondary' : 'good'}
        formulas={[payslip.storeName]}
      />
      <Row gap="sm" wrap>
        <Pill label={t('pay.payDate', { date: payslip.payDate })} />
        {isWithdrawn && <Pill tone="warning" label={t('payroll.payslip.withdrawn')} />}
      </Row>
    </Card>
  );
}

function NoPayslipsYet() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <StateMessage
      icon="document-text-outline"
      title={t('payroll.payslip.emptyTitle')}
      message={t('payroll.payslip.emptyBody')}
    >
      <Button label={t('payroll.payslip.emptyAction')} onPress={() => linkTo('/pay')} />
    </StateMessage>
  );
}

export function PayslipListScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('payroll.payslip.listTitle')}>
      <QueryList
        query={usePayslips()}
        renderItem={(payslip) => <PayslipListItem payslip={payslip} />}
        empty={<NoPayslipsYet />}
      />
    </Page>
  );
}
