import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFormats } from '../../utils/useFormats';
import { Avatar, Column, Icon, Photo, Pill, Row, Text, Touchable } from '../ui';
import { Logo } from '../ui/Logo';
import { PhotoFrame, TextBubble } from './Bubble';
import { getSenderName } from './names';
import { useDayLabel } from './useDayLabel';

const AVATAR_SIZE = 34;

function DaySeparator({ date }) {
  const label = useDayLabel(date, 'day');
  return (
    <View style={styles.separator}>
      <Pill label={label} />
    </View>
  );
}

function SenderAvatar({ message: { senderName, senderPhotoUrl } }) {
  if (senderName === null) return <Logo size={AVATAR_SIZE} />;
  return <Avatar name={senderName} photoUrl={senderPhotoUrl} size={AVATAR_SIZE} />;
}

function ReadMark({ channel, sequence }) {
  const { t } = useTranslation();
  const readerCount = channel.readMarks.filter(
    ({ firstSequence, lastSequence }) => firstSequence <= sequence && sequence <= lastSequence,
  ).length;
  if (readerCount === 0) return null;
  return (
    <Text variant="micro" color="action">
      {t(`messenger.thread.${channel.kind === 'team' ? 'readBy' : 'read'}`, { readerCount })}
    </Text>
  );
}

function MessageContent({ message, isOwn, onViewPhoto }) {
  const { t } = useTranslation();
  const { photo, text } = message;
  return (
    <Column gap="xs" style={styles.content}>
      {photo && (
        <Touchable aria-label={t('photos.view')} onPress={() => onViewPhoto(message)}>
          <PhotoFrame photo={photo}>
            <Icon name="image-outline" size={28} color="secondary" />
            <Photo url={photo.url} style={StyleSheet.absoluteFill} />
          </PhotoFrame>
        </Touchable>
      )}
      {text ? <TextBubble text={text} isOwn={isOwn} /> : null}
    </Column>
  );
}

/** @param {{ row: object }} props `row` is from `buildMessageRows`. */
export function PostedMessage({ row, channel, isOwn, onViewPhoto }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { message, separatorDate, startsGroup, endsGroup } = row;
  const showsSender = startsGroup && !isOwn;

  return (
    <View>
      {separatorDate && <DaySeparator date={separatorDate} />}
      <Row gap="sm" alignTop style={startsGroup ? styles.groupStart : styles.continuation}>
        {!isOwn && (
          <View style={styles.avatar}>{showsSender && <SenderAvatar message={message} />}</View>
        )}
        <Column gap="xs" grow>
          {showsSender && (
            <Text variant="pill" color="neutral" numberOfLines={1}>
              {getSenderName(message, t)}
            </Text>
          )}
          <View style={[styles.line, isOwn && styles.ownLine]}>
            <MessageContent message={message} isOwn={isOwn} onViewPhoto={onViewPhoto} />
            <View style={[styles.labels, isOwn && styles.ownLabels]}>
              {isOwn && <ReadMark channel={channel} sequence={message.sequence} />}
              {endsGroup && (
                <Text variant="micro" color="secondary" style={styles.time}>
                  {formats.time(message.createdAt)}
                </Text>
              )}
            </View>
          </View>
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { alignItems: 'center', paddingTop: SPACE.lg },
  groupStart: { paddingTop: SPACE.md },
  continuation: { paddingTop: SPACE.xs },
  avatar: { width: AVATAR_SIZE },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { flexDirection: 'row-reverse' },
  content: { flexShrink: 1 },
  // The minimum widths keep a bubble from rewrapping when a label appears beside it.
  labels: { minWidth: 36 },
  ownLabels: { minWidth: 64, alignItems: 'flex-end' },
  time: { fontWeight: '500' },
});
