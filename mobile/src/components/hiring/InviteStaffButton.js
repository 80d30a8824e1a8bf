import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export function InviteStaffButton({ storeId, ...props }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <Button
      icon="person-add-outline"
      label={t('hiring.invites.title')}
      onPress={() => linkTo(`/stores/${storeId}/invites`)}
      {...props}
    />
  );
}
