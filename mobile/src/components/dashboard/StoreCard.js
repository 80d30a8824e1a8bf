import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBoard } from '../../api/attendance';
import { joinDetails } from '../../utils/joinDetails';
import { EMPTY_FIGURE } from '../attendance/recordText';
import { getCategoryIcon } from '../stores/categoryOptions';
import { useCategoryLabel } from '../stores/useCategoryLabel';
import { Card, Column, Icon, Inset, ListRow, Pill, Row, Text } from '../ui';

const COUNT_TONES = { onDuty: 'good', late: 'warning', absent: 'bad' };

/** A store on Owner Home, with today's counts and the work that waits there. */
export function StoreCard({ store }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const categoryLabel = useCategoryLabel(store.category);
  const { data: board } = useBoard(store.id);
  const waitingCounts = Object.entries(board?.waiting ?? {}).filter(([, count]) => count > 0);
  const overdueCount = board?.items.filter((item) => item.overdue).length ?? 0;
  return (
    <Card onPress={() => linkTo(`/stores/${store.id}`)}>
      <ListRow
        icon={getCategoryIcon(store.category)}
        title={store.name}
        detail={joinDetails([
          categoryLabel,
          board && t('home.staffCount', { count: board.items.length }),
        ])}
        trailing={<Icon name="chevron-forward" size={16} color="secondary" />}
      />
      <Inset>
        <Row>
          {Object.entries(COUNT_TONES).map(([name, tone]) => (
            <Column key={name} gap="xxs" grow>
              <Text variant="figure" color={board?.counts[name] ? tone : 'neutral'} centered>
                {board?.counts[name] ?? EMPTY_FIGURE}
              </Text>
              <Text variant="caption" color="neutral" centered>
                {t(`attendance.counts.${name}`)}
              </Text>
            </Column>
          ))}
        </Row>
      </Inset>
      {(overdueCount > 0 || waitingCounts.length > 0) && (
        <Row gap="xs" wrap>
          {overdueCount > 0 && (
            <Pill tone="bad" icon="alarm" label={t('home.overdueCount', { overdueCount })} />
          )}
          {waitingCounts.map(([name, count]) => (
            <Pill key={name} tone="warning" label={t(`home.waiting.${name}`, { count })} />
          ))}
        </Row>
      )}
    </Card>
  );
}
