import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export function FindStoresButton() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return <Button icon="search" label={t('places.find.title')} onPress={() => linkTo('/find')} />;
}
