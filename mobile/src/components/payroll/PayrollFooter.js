import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../ui';
import { ClosePeriodSheet, ReopenPeriodSheet } from './PeriodSheets';
import { WorkbookButton } from './WorkbookButton';

/** The actions that the period's status allows. */
export function PayrollFooter({ payroll }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const { storeId, from, status, blockers } = payroll;
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      {blockers.length > 0 && (
        <Text variant="caption" color="warning" centered>
          {t('payroll.blockers.summary', { count: blockers.length })}
        </Text>
      )}
      <Row>
        <WorkbookButton grow storeId={storeId} date={from} />
        {status === 'ended' && (
          <Button
            grow
            label={t('payroll.closing.action')}
            disabled={blockers.length > 0}
            onPress={() => setOpenSheet('close')}
          />
        )}
        {status === 'closed' && (
          <Button
            grow
            variant="secondary"
            label={t('payroll.reopening.action')}
            onPress={() => setOpenSheet('reopen')}
          />
        )}
      </Row>
      {openSheet === 'close' && <ClosePeriodSheet payroll={payroll} onClose={closeSheet} />}
      {openSheet === 'reopen' && <ReopenPeriodSheet payroll={payroll} onClose={closeSheet} />}
    </>
  );
}
