import { toKoreanDate } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { exportPayslipPdf, usePayslip } from '../../api/payroll';
import { useMe } from '../../api/users';
import { PayslipBody } from '../../components/payroll/PayslipBody';
import { WorkbookButton } from '../../components/payroll/WorkbookButton';
import { Button, Notice, Page, QueryView, Row, Scroll } from '../../components/ui';

function WithdrawalNotice({ withdrawnAt }) {
  const { t } = useTranslation();
  if (withdrawnAt === null) return null;
  const date = toKoreanDate(Date.parse(withdrawnAt));
  return <Notice tone="warning" message={t('payroll.payslip.withdrawnNotice', { date })} />;
}

/** The owner's workbook covers all staff, so it is not offered on one person's payslip. */
function ExportButtons({ payslip: { id, storeId, from, workerId } }) {
  const { t } = useTranslation();
  const isOwnPayslip = useMe().id === workerId;
  return (
    <Row>
      {isOwnPayslip && <WorkbookButton grow storeId={storeId} date={from} />}
      <Button grow label={t('payroll.payslip.exportPdf')} onPress={() => exportPayslipPdf(id)} />
    </Row>
  );
}

export function IssuedPayslipScreen({ route }) {
  const { t } = useTranslation();
  const query = usePayslip(route.params.payslipId);
  return (
    <Page
      title={t('payroll.payslip.title')}
      overline={query.data?.storeName}
      footer={query.data && <ExportButtons payslip={query.data} />}
    >
      <Scroll>
        <QueryView query={query}>
          {(payslip) => (
            <>
              <WithdrawalNotice withdrawnAt={payslip.withdrawnAt} />
              <PayslipBody payslip={payslip} />
            </>
          )}
        </QueryView>
      </Scroll>
    </Page>
  );
}
