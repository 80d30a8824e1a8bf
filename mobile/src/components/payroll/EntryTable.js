import { sumBy } from '@dangbeon/rules/pay/money.js';
import { getPayLine, isEarning, LINE_KEYS } from '@dangbeon/rules/payroll.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useFormats } from '../../utils/useFormats';
import { Avatar, Card, Column, Row, Text } from '../ui';

const AMOUNT_COLUMNS = [
  ...LINE_KEYS.map((key) => ({
    labelKey: `pay.lines.${key}`,
    getAmount: (entry) => getPayLine(entry, key).amount,
  })),
  {
    labelKey: 'payroll.addedPay',
    getAmount: (entry) => sumBy(entry.adjustments.filter(isEarning), 'amount'),
  },
  { labelKey: 'pay.totalDeductions', getAmount: (entry) => -entry.deductions },
];

export function EntryTableHeader() {
  const { t } = useTranslation();
  const labelKeys = [...AMOUNT_COLUMNS.map((column) => column.labelKey), 'payroll.fields.net'];
  return (
    <Row gap="sm" style={styles.header}>
      <Text variant="pill" color="secondary" style={styles.person}>
        {t('payroll.fields.name')}
      </Text>
      {labelKeys.map((labelKey) => (
        <Text key={labelKey} variant="pill" color="secondary" style={styles.amount}>
          {t(labelKey)}
        </Text>
      ))}
    </Row>
  );
}

/** One person's hours, lines and net pay in a wide window. */
export function EntryTableRow({ entry, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card onPress={onPress} style={styles.row}>
      <Row gap="sm" style={styles.person}>
        <Avatar name={entry.name} photoUrl={entry.photoUrl} size={36} />
        <Column gap="xxs" grow>
          <Text variant="title">{entry.name}</Text>
          <Text variant="caption" color="secondary">
            {t('payroll.entryDetail', { count: entry.dayCount, minutes: entry.minutes })}
          </Text>
        </Column>
      </Row>
      {AMOUNT_COLUMNS.map(({ labelKey, getAmount }) => (
        <Text key={labelKey} style={styles.amount}>
          {getAmount(entry) === 0 ? '–' : formats.won(getAmount(entry))}
        </Text>
      ))}
      <Text variant="amount" color={entry.net < 0 ? 'bad' : 'good'} style={styles.amount}>
        {formats.won(entry.net)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: SPACE.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  person: { flex: 2 },
  amount: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
