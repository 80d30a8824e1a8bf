import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLabourCosts } from '../../api/payroll';
import { useFormats } from '../../utils/useFormats';
import { BarChart } from '../pay/BarChart';
import { Card, Column, QueryView, Text } from '../ui';

const SIGNIFICANT_DIGITS = 3;
const MID_MONTH_DAY = 15;

/** A period can span two months; this returns a date in the one that holds most of it. */
function getDateInMainMonth({ from, to }) {
  return Number(from.slice(8)) <= MID_MONTH_DAY ? from : to;
}

/** English abbreviates amounts in millions, and Korean in ten thousands. */
function abbreviateCost(t, amount) {
  const tenThousands = Math.round(amount / 10_000);
  const millions = Number((tenThousands / 100).toPrecision(SIGNIFICANT_DIGITS));
  return t('payroll.chart.amount', { millions, tenThousands });
}

/** The gross pay of the six periods that end with that of `payroll`. */
export function LabourCostChart({ payroll }) {
  const { t } = useTranslation();
  const formats = useFormats();

  function toBar(period) {
    return {
      key: period.from,
      label: formats.shortMonth(getDateInMainMonth(period)),
      valueLabel: period.gross > 0 ? abbreviateCost(t, period.gross) : undefined,
      accessibilityLabel: t('payroll.chart.bar', period),
      value: period.gross,
    };
  }

  return (
    <QueryView query={useLabourCosts(payroll.storeId, payroll.from)} cardCount={1}>
      {({ items }) => (
        <Card style={styles.card}>
          <Column gap="xxs">
            <Text variant="title" role="heading" aria-level={2}>
              {t('payroll.chart.title')}
            </Text>
            <Text variant="caption" color="secondary">
              {t('payroll.chart.caption')}
            </Text>
          </Column>
          <BarChart bars={items.map(toBar)} />
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
