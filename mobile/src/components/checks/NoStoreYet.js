import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FindStoresButton } from '../places/FindStoresButton';
import { Button, StateMessage } from '../ui';

export function NoStoreYet() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <StateMessage
      icon="storefront-outline"
      title={t('checks.noStore.title')}
      message={t('checks.noStore.body')}
    >
      <FindStoresButton />
      <Button variant="tinted" label={t('hiring.join.title')} onPress={() => linkTo('/join')} />
      <Button
        variant="plain"
        label={t('hiring.own.title')}
        onPress={() => linkTo('/applications')}
      />
    </StateMessage>
  );
}
