import { describeAdjustment } from '@dangbeon/locales/payslipText.js';
import { isEarning, listPaidLines, requiresPayslip } from '@dangbeon/rules/payroll.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../utils/useFormats';
import { Avatar, Card, Column, Hairline, Icon, Row, Text } from '../ui';

function listAmounts(t, entry) {
  const lines = listPaidLines(entry).map(({ key, amount }) => ({
    key,
    label: t(`pay.lines.${key}`),
    amount,
  }));
  const earnings = entry.adjustments.filter(isEarning).map((adjustment) => ({
    key: adjustment.id,
    label: describeAdjustment(t, adjustment).label,
    amount: adjustment.amount,
  }));
  const deductions = {
    key: 'deductions',
    label: t('pay.totalDeductions'),
    amount: -entry.deductions,
  };
  return [...lines, ...earnings, deductions].filter(({ amount }) => amount !== 0);
}

/** One person's hours, lines and net pay on a phone. */
export function EntryCard({ entry, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card onPress={onPress}>
      <Row gap="sm">
        <Avatar name={entry.name} photoUrl={entry.photoUrl} size={40} />
        <Column gap="xxs" grow>
          <Row gap="sm" spread>
            <Column grow>
              <Text variant="title">{entry.name}</Text>
            </Column>
            <Text variant="amount" color={entry.net < 0 ? 'bad' : 'good'} style={styles.amount}>
              {formats.won(entry.net)}
            </Text>
          </Row>
          <Row gap="sm" spread>
            <Text variant="caption" color="secondary">
              {t('payroll.entryDetail', { count: entry.dayCount, minutes: entry.minutes })}
            </Text>
            <Icon name="chevron-forward" size={16} color="secondary" />
          </Row>
        </Column>
      </Row>
      {requiresPayslip(entry) && (
        <>
          <Hairline />
          <Column gap="xxs">
            {listAmounts(t, entry).map(({ key, label, amount }) => (
              <Row key={key} spread>
                <Text variant="caption" color="secondary" numberOfLines={1}>
                  {label}
                </Text>
                <Text variant="caption" style={styles.amount}>
                  {formats.won(amount)}
                </Text>
              </Row>
            ))}
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0, fontVariant: ['tabular-nums'] } });
