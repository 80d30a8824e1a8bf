import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/users';
import { FindStoresButton } from '../places/FindStoresButton';
import { CreateStoreButton } from '../stores/CreateStoreButton';
import { StateMessage } from '../ui';

export function NoChannels() {
  const { t } = useTranslation();
  const { role } = useMe();
  return (
    <StateMessage
      icon="chatbubbles-outline"
      title={t('messenger.list.emptyTitle')}
      message={t('messenger.list.emptyBody', { context: role })}
    >
      {role === 'owner' ? <CreateStoreButton /> : <FindStoresButton />}
    </StateMessage>
  );
}
