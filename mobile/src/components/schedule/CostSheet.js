import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Column, Hero, MoneyRow, Notice, RowGroup, Sheet, Text } from '../ui';

const COST_LINES = [
  { field: 'base', icon: 'time' },
  { field: 'weeklyAllowance', icon: 'calendar' },
  { field: 'night', icon: 'moon' },
  { field: 'overtime', icon: 'trending-up' },
  { field: 'holiday', icon: 'flag' },
];

export function CostSheet({ week, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { cost, openShifts } = week;
  return (
    <Sheet title={t('schedule.cost.title')} onClose={onClose}>
      <Hero>
        <Column gap="xs">
          <Text variant="figure" color="onFill">
            {formats.won(cost.total)}
          </Text>
          <Text color="onFillMuted">{t('schedule.cost.summary', { minutes: cost.minutes })}</Text>
        </Column>
      </Hero>
      <RowGroup>
        {COST_LINES.filter(({ field }) => field === 'base' || cost[field] > 0).map(
          ({ field, icon }) => (
            <MoneyRow
              key={field}
              icon={icon}
              title={t(`schedule.cost.${field}`)}
              amount={cost[field]}
            />
          ),
        )}
      </RowGroup>
      {openShifts.length > 0 && (
        <Notice message={t('schedule.cost.openShifts', { count: openShifts.length })} />
      )}
      <Text variant="caption" color="secondary">
        {t('schedule.cost.basis')}
      </Text>
    </Sheet>
  );
}
