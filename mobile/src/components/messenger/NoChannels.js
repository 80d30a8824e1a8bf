import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/users';
import { Button, StateMessage } from '../ui';

export function NoChannels() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { role } = useMe();
  return (
    <StateMessage
      icon="chatbubbles-outline"
      title={t('messenger.list.emptyTitle')}
      message={t('messenger.list.emptyBody', { context: role })}
    >
      <Button
        label={t('messenger.list.emptyAction', { context: role })}
        onPress={() => linkTo(role === 'owner' ? '/stores/new' : '/find')}
      />
    </StateMessage>
  );
}
