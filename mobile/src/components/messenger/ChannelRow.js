import { toKoreanDate } from '@dangbeon/rules/time.js';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../api/users';
import { useDraft, useUnsentMessages } from '../../store/useOutbox';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { Avatar, Card, Column, CountBadge, IconSquare, Pill, Row, Text } from '../ui';
import { getChannelTitle } from './names';
import { useDayLabel } from './useDayLabel';

function ChannelAvatar({ channel, title }) {
  if (channel.peer) return <Avatar name={title} photoUrl={channel.peer.photoUrl} />;
  if (channel.kind === 'team') return <IconSquare name="people" size={48} />;
  return <IconSquare name="headset" tone="good" size={48} />;
}

function LastMessageTime({ createdAt }) {
  const formats = useFormats();
  const date = toKoreanDate(Date.parse(createdAt));
  const isToday = date === useToday();
  const dayLabel = useDayLabel(date, 'monthDay');
  return (
    <Text variant="caption" color="secondary" style={styles.time}>
      {isToday ? formats.time(createdAt) : dayLabel}
    </Text>
  );
}

function formatLastMessage({ kind, lastMessage }, userId, t) {
  if (!lastMessage) return t('messenger.list.noMessages');
  const text = lastMessage.text || t('messenger.photo');
  if (lastMessage.senderId === userId) return t('messenger.list.ownPreview', { text });
  if (kind !== 'team') return text;
  return t('messenger.list.senderPreview', { name: lastMessage.senderName, text });
}

function usePreview(channel) {
  const { t } = useTranslation();
  const me = useMe();
  const draft = useDraft(channel.id).trim();
  const hasFailedMessage = useUnsentMessages(channel.id).some(({ status }) => status === 'failed');
  if (hasFailedMessage) return { color: 'bad', text: t('messenger.list.failedPreview') };
  if (draft && channel.unread === 0) {
    return { color: 'action', text: t('messenger.list.draftPreview', { text: draft }) };
  }
  const color = channel.unread > 0 ? 'text' : 'secondary';
  return { color, text: formatLastMessage(channel, me.id, t) };
}

export function ChannelRow({ channel }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const preview = usePreview(channel);
  const { id, kind, unread, lastMessage } = channel;
  const title = getChannelTitle(channel, t);

  return (
    <Card onPress={() => linkTo(`/channels/${id}`)}>
      <Row>
        <ChannelAvatar channel={channel} title={title} />
        <Column gap="xs" grow>
          <Row gap="sm">
            <Text variant="title" numberOfLines={1}>
              {title}
            </Text>
            {kind === 'team' && <Pill tone="action" label={t('messenger.team')} />}
            {lastMessage && <LastMessageTime createdAt={lastMessage.createdAt} />}
          </Row>
          <Row gap="sm" spread>
            <Text color={preview.color} numberOfLines={1}>
              {preview.text}
            </Text>
            {unread > 0 && (
              <View role="img" aria-label={t('messenger.list.unread', { unread })}>
                <CountBadge count={unread} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0, marginLeft: 'auto' } });
