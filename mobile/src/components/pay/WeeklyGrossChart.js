import { useTranslation } from 'react-i18next';
import { Card, Section } from '../ui';
import { BarChart, BarLegend } from './BarChart';

/** English abbreviates amounts in thousands, and Korean in ten thousands. */
function abbreviateAmount(t, amount) {
  const thousands = Math.round(amount / 1000);
  return t('pay.chart.amount', { thousands, tenThousands: thousands / 10 });
}

function formatNumericMonthDay(date) {
  const [, month, day] = date.split('-').map(Number);
  return `${month}/${day}`;
}

export function WeeklyGrossChart({ weeklyGross }) {
  const { t } = useTranslation();
  const bars = weeklyGross.map((week) => ({
    key: week.from,
    label: formatNumericMonthDay(week.from),
    valueLabel: week.expected > 0 ? abbreviateAmount(t, week.expected) : undefined,
    accessibilityLabel: t('pay.chart.bar', week),
    value: week.earned,
    projectedValue: week.expected,
  }));
  return (
    <Section title={t('pay.chart.title')}>
      <Card>
        <BarChart bars={bars} />
        <BarLegend valueLabel={t('pay.earned')} projectedLabel={t('pay.toCome')} />
      </Card>
    </Section>
  );
}
