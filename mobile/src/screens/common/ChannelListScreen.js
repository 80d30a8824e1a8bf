import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChannels } from '../../api/messenger';
import { useMe } from '../../api/users';
import { ChannelRow } from '../../components/messenger/ChannelRow';
import { NoChannels } from '../../components/messenger/NoChannels';
import { SupportDeskCard } from '../../components/messenger/SupportDeskCard';
import { IconButton, Page, QueryList } from '../../components/ui';

export function ChannelListScreen() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { isSupport } = useMe();
  const channels = useChannels();
  const newChatButton = (
    <IconButton
      icon="create-outline"
      tone="action"
      label={t('messenger.people.newChat')}
      onPress={() => linkTo('/contacts')}
    />
  );
  return (
    <Page title={t('common.tabs.messenger')} actions={newChatButton}>
      <QueryList
        query={channels}
        header={isSupport && <SupportDeskCard />}
        renderItem={(channel) => <ChannelRow channel={channel} />}
        empty={isSupport ? null : <NoChannels />}
      />
    </Page>
  );
}
