import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStoreApplications } from '../../api/hiring';
import { ListRow, RowGroup } from '../ui';

export function PendingApplicationsNotice({ storeId }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const count = useStoreApplications(storeId).data?.pendingCount;
  if (!count) return null;
  return (
    <RowGroup>
      <ListRow
        icon="person-add"
        tone="warning"
        title={t('hiring.invites.waiting', { count })}
        onPress={() => linkTo(`/stores/${storeId}/applications`)}
      />
    </RowGroup>
  );
}
