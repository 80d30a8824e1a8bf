import { describeSegment } from '@dangbeon/locales/payFormulas.js';
import { isAllowanceExpected, toAllowanceSegment } from '@dangbeon/rules/pay/weeklyAllowance.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Column, Notice, Pill, Row, RowGroup, Text } from '../ui';

const STATUS_TONES = { earned: 'good', attainable: 'action', underHours: 'neutral', absent: 'bad' };

function AllowanceWeek({ week }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dates = week.missedDates.map(formats.monthDay).join(', ');
  const formula = describeSegment(t, 'weeklyAllowance', toAllowanceSegment(week));
  const isExpected = isAllowanceExpected(week);
  return (
    <Column accessible gap="xs">
      <Row gap="sm" spread wrap>
        <Text variant="title">{t('pay.dateRange', week)}</Text>
        <Pill tone={STATUS_TONES[week.status]} label={t(`pay.weeks.status.${week.status}`)} />
      </Row>
      {isExpected && <Text>{t('pay.formulas.equation', { formula, amount: week.amount })}</Text>}
      <Text variant="caption" color="secondary">
        {t(`pay.weeks.reason.${week.status}`, { ...week, dates })}
      </Text>
      {isExpected && week.isDeferred && (
        <Text variant="caption" color="warning">
          {t('pay.weeks.deferred')}
        </Text>
      )}
    </Column>
  );
}

/** Each week's holiday allowance, with the reason why it is or is not earned. */
export function AllowanceWeeks({ weeks }) {
  const { t } = useTranslation();
  if (weeks.length === 0) return <Notice tone="neutral" message={t('pay.weeks.none')} />;
  return (
    <RowGroup>
      {weeks.map((week) => (
        <AllowanceWeek key={week.from} week={week} />
      ))}
    </RowGroup>
  );
}
