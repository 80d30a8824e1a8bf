import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePayslips } from '../../api/payroll';
import {
  Button,
  Card,
  ListRow,
  Page,
  Pill,
  QueryList,
  Row,
  StateMessage,
  Text,
} from '../../components/ui';
import { useFormats } from '../../utils/useFormats';

function PayslipListItem({ payslip }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const linkTo = useLinkTo();
  const isWithdrawn = payslip.withdrawnAt !== null;
  return (
    <Card>
      <ListRow
        icon="document-text"
        tone={isWithdrawn ? 'neutral' : 'action'}
        title={t('pay.dateRange', payslip)}
        detail={payslip.storeName}
        onPress={() => linkTo(`/payslips/${payslip.id}`)}
      >
        <Text variant="caption" color="secondary">
          {t('pay.payDate', { date: payslip.payDate })}
        </Text>
        <Row gap="sm" wrap>
          <Text variant="header" color={isWithdrawn ? 'secondary' : 'good'}>
            {formats.won(payslip.net)}
          </Text>
          {isWithdrawn && <Pill tone="warning" label={t('payroll.payslip.withdrawn')} />}
        </Row>
      </ListRow>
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
