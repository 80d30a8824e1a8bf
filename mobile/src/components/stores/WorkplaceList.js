import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../api/stores';
import { ListRow, RowGroup, Section } from '../ui';
import { getCategoryIcon } from './categoryOptions';

/** The stores that employ the worker. Renders nothing while there are none. */
export function WorkplaceList() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const stores = useStores().data?.items ?? [];
  if (stores.length === 0) return null;
  return (
    <Section title={t('stores.workplaces')}>
      <RowGroup>
        {stores.map(({ id, name, category, address }) => (
          <ListRow
            key={id}
            icon={getCategoryIcon(category)}
            title={name}
            detail={address}
            onPress={() => linkTo(`/stores/${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
