import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChannel, useThread } from '../../api/messenger';
import { useCloseInquiry } from '../../api/support';
import { useUnsentMessages } from '../../store/useOutbox';
import {
  Button,
  hasUsableData,
  IconButton,
  Notice,
  Page,
  QueryView,
  Scroll,
  StateMessage,
  useToast,
} from '../ui';
import { Composer } from './Composer';
import { getChannelTitle } from './names';
import { Thread } from './Thread';

function getOverline({ kind, storeName, memberCount }, t) {
  if (kind === 'team') return t('messenger.teamOverline', { count: memberCount });
  return kind === 'inquiry' ? t('support.inquiry') : storeName;
}

function CloseInquiryButton({ inquiryId }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const closeInquiry = useCloseInquiry(inquiryId);

  async function closeAndConfirm() {
    await closeInquiry();
    showToast(t('support.closed'));
  }

  return <Button variant="tinted" label={t('support.close')} onPress={closeAndConfirm} />;
}

function ChannelActions({ channel }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  if (channel.kind === 'team') {
    return (
      <IconButton
        icon="people-outline"
        label={t('messenger.people.members')}
        onPress={() => linkTo(`/contacts?storeId=${channel.storeId}`)}
      />
    );
  }
  // Only support staff have a peer in an inquiry.
  const canClose = channel.inquiry?.status === 'open' && channel.peer !== null;
  return canClose && <CloseInquiryButton inquiryId={channel.inquiry.id} />;
}

function ChannelFooter({ channel }) {
  const { t } = useTranslation();
  if (!channel.canPost) return <Notice tone="neutral" message={t('messenger.errors.readOnly')} />;
  const isClosedInquiry = channel.inquiry?.status === 'closed';
  return (
    <>
      <Notice tone="neutral" message={isClosedInquiry && t('support.closedNotice')} />
      <Composer channelId={channel.id} />
    </>
  );
}

/** The page while `query`, which finds or loads a channel, has no usable data. */
export function PendingChannelPage({ query }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <Page title={t('common.tabs.messenger')}>
      {query.error?.status === 403 ? (
        <Scroll>
          <StateMessage
            icon="lock-closed-outline"
            title={t('messenger.thread.noAccessTitle')}
            message={query.error.message}
          >
            <Button label={t('messenger.thread.backToList')} onPress={() => linkTo('/messenger')} />
          </StateMessage>
        </Scroll>
      ) : (
        <QueryView query={query} fillsPage />
      )}
    </Page>
  );
}

export function ChannelPage({ channelId }) {
  const { t } = useTranslation();
  const channelQuery = useChannel(channelId);
  // Both are read in one component, so a message moves from unsent to posted within one render.
  const thread = useThread(channelId);
  const unsentMessages = useUnsentMessages(channelId);

  if (!hasUsableData(channelQuery)) return <PendingChannelPage query={channelQuery} />;
  const channel = channelQuery.data;
  return (
    <Page
      title={getChannelTitle(channel, t)}
      overline={getOverline(channel, t)}
      actions={<ChannelActions channel={channel} />}
      footer={<ChannelFooter channel={channel} />}
    >
      <Thread channel={channel} unsentMessages={unsentMessages} {...thread} />
    </Page>
  );
}
