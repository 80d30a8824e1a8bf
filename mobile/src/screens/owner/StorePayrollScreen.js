import { addDays } from '@dangbeon/rules/time.js';
import { useLinkTo } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePayroll } from '../../api/payroll';
import { useStore } from '../../api/stores';
import { PayFootnotes } from '../../components/pay/PayNotes';
import { ClosingBlockers } from '../../components/payroll/ClosingBlockers';
import { EntryCard } from '../../components/payroll/EntryCard';
import { EntryTableHeader, EntryTableRow } from '../../components/payroll/EntryTable';
import { LabourCostChart } from '../../components/payroll/LabourCostChart';
import { PayrollFooter } from '../../components/payroll/PayrollFooter';
import { getEntryPath } from '../../components/payroll/payrollPaths';
import { PayrollHero, PayrollStepper } from '../../components/payroll/PayrollSummary';
import { PeriodHistory } from '../../components/payroll/PeriodHistory';
import { UnpaidRecords } from '../../components/payroll/UnpaidRecords';
import {
  Button,
  Column,
  Notice,
  Page,
  QueryList,
  Row,
  Section,
  StateMessage,
  Text,
} from '../../components/ui';
import { SIZE } from '../../constants/theme';

function NobodyToPay({ storeId }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <StateMessage
      icon="wallet-outline"
      title={t('payroll.empty.title')}
      message={t('payroll.empty.body')}
    >
      <Button
        label={t('payroll.empty.action')}
        onPress={() => linkTo(`/stores/${storeId}/staff`)}
      />
    </StateMessage>
  );
}

function ListHeader({ payroll, isWide, onChangeDate }) {
  const { t } = useTranslation();
  const hasEntries = payroll.items.length > 0;
  return (
    <>
      <PayrollStepper payroll={payroll} onChangeDate={onChangeDate} />
      {hasEntries && (
        <Row gap="lg" style={styles.summary}>
          <Column grow>
            <PayrollHero payroll={payroll} />
          </Column>
          {isWide && (
            <Column grow>
              <LabourCostChart payroll={payroll} />
            </Column>
          )}
        </Row>
      )}
      {hasEntries && payroll.status === 'running' && (
        <Notice message={t('payroll.runningNotice', { date: addDays(payroll.to, 1) })} />
      )}
      <ClosingBlockers payroll={payroll} />
      <UnpaidRecords isOwner records={payroll.unpaidRecords} />
      {hasEntries && (
        <Section title={t('payroll.byPerson')}>
          {payroll.status !== 'closed' && (
            <Text variant="caption" color="secondary">
              {t('payroll.byPersonHint')}
            </Text>
          )}
          {isWide && <EntryTableHeader />}
        </Section>
      )}
    </>
  );
}

function ListFooter({ payroll, isWide }) {
  const hasEntries = payroll.items.length > 0;
  return (
    <Column gap="lg">
      {hasEntries && !isWide && <LabourCostChart payroll={payroll} />}
      <PeriodHistory events={payroll.events} />
      {hasEntries && <PayFootnotes store={{ to: payroll.to, statements: payroll.items }} />}
    </Column>
  );
}

export function StorePayrollScreen({ navigation, route }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { storeId, date } = route.params;
  const store = useStore(storeId).data;
  const query = usePayroll(storeId, date, { placeholderData: keepPreviousData });
  const payroll = query.data;
  const isWide = useWindowDimensions().width >= SIZE.wideColumn;
  const Entry = isWide ? EntryTableRow : EntryCard;
  const hasActions = payroll && (payroll.items.length > 0 || payroll.status === 'closed');
  const changeDate = (nextDate) => navigation.setParams({ date: nextDate });
  return (
    <Page
      wide={isWide}
      title={t('payroll.title')}
      overline={store?.name}
      footer={hasActions && <PayrollFooter payroll={payroll} />}
    >
      <QueryList
        query={query}
        getKey={(entry) => entry.membershipId}
        header={
          payroll && <ListHeader payroll={payroll} isWide={isWide} onChangeDate={changeDate} />
        }
        renderItem={(entry) => (
          <Entry entry={entry} onPress={() => linkTo(getEntryPath(payroll, entry))} />
        )}
        empty={<NobodyToPay storeId={storeId} />}
        footer={payroll && <ListFooter payroll={payroll} isWide={isWide} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'stretch' } });
