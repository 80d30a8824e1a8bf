import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStoreApplications } from '../../api/hiring';
import { Button, Notice } from '../ui';

export function PendingApplicationsNotice({ storeId }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const count = useStoreApplications(storeId).data?.pendingCount;
  if (!count) return null;
  return (
    <Notice message={t('hiring.invites.waiting', { count })}>
      <Button
        variant="plain"
        label={t('hiring.invites.review')}
        onPress={() => linkTo(`/stores/${storeId}/applications`)}
      />
    </Notice>
  );
}
