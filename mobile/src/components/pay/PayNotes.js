import { isHolidayCalendarPublished } from '@dangbeon/rules/holidays.js';
import { hasUnconfirmedRate } from '@dangbeon/rules/pay/deductions.js';
import { getRatesOn } from '@dangbeon/rules/rates.js';
import { useTranslation } from 'react-i18next';
import { useRates } from '../../api/rates';
import { Column, Notice, Text } from '../ui';

/** Returns undefined until the rates have loaded. */
function useRatesOn(date) {
  const rates = useRates().data;
  return rates && getRatesOn(rates, date);
}

export function StatementNotices({ statement, period }) {
  const { t } = useTranslation();
  const { endDate, hourlyWage, unconfirmed } = statement;
  const hasEnded = endDate !== null && endDate <= period.to;
  const minimumWage = useRatesOn(hasEnded ? endDate : period.to)?.minimumWage ?? 0;
  return (
    <>
      {hasEnded && <Notice tone="neutral" message={t('pay.lastDay', { date: endDate })} />}
      {unconfirmed.recordCount > 0 && (
        <Notice
          tone="warning"
          message={t('pay.unconfirmed', { count: unconfirmed.recordCount, ...unconfirmed })}
        />
      )}
      {hourlyWage < minimumWage && (
        <Notice tone="warning" message={t('pay.belowMinimumWage', { hourlyWage, minimumWage })} />
      )}
    </>
  );
}

/** States how the figures are rounded and what they leave out. */
export function PayFootnotes({ store }) {
  const { t } = useTranslation();
  const ratesRow = useRatesOn(store.to);
  const usesUnconfirmedRate =
    ratesRow && store.statements.some(({ insurance }) => hasUnconfirmedRate(insurance, ratesRow));
  const noteKeys = [
    'rounding',
    'excluded',
    usesUnconfirmedRate && 'unconfirmedRates',
    !isHolidayCalendarPublished(store.to) && 'unpublishedHolidays',
  ].filter(Boolean);
  return (
    <Column gap="sm">
      {noteKeys.map((key) => (
        <Text key={key} variant="caption" color="secondary">
          {t(`pay.notes.${key}`)}
        </Text>
      ))}
    </Column>
  );
}
