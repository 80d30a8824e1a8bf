import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export function CreateStoreButton({ variant }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <Button
      variant={variant}
      icon="add"
      label={t('home.createStore')}
      onPress={() => linkTo('/stores/new')}
    />
  );
}
