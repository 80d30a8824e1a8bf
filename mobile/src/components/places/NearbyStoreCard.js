import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getCategoryIcon } from '../stores/categoryOptions';
import { useCategoryLabel } from '../stores/useCategoryLabel';
import { Card, ListRow, Pill, Row } from '../ui';
import { useDistanceLabel } from './useDistanceLabel';

export function NearbyStoreCard({ store }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <Card>
      <ListRow
        icon={getCategoryIcon(store.category)}
        title={store.name}
        detail={`${useCategoryLabel(store.category)} · ${store.address}`}
        onPress={() => linkTo(`/stores/${store.id}`)}
      >
        <Row gap="xs" wrap>
          <Pill tone="good" label={t('staff.wagePerHour', { wage: store.defaultWage })} />
          <Pill icon="navigate" label={useDistanceLabel(store.distanceM)} />
        </Row>
      </ListRow>
    </Card>
  );
}
