import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useOutbox } from '../../store/useOutbox';
import { Button, Column, Icon, IconButton, Row, Text } from '../ui';
import { PhotoFrame, TextBubble } from './Bubble';

/** @param {{ message: import('../../store/outbox').UnsentMessage }} props */
export function UnsentMessage({ message, onDiscard }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { id, text, photo, status, refusal } = message;
  const hasFailed = status === 'failed';

  return (
    <Column gap="xs" style={styles.message}>
      <Row style={styles.line}>
        <Row gap="xxs" role={hasFailed ? 'alert' : undefined} style={styles.status}>
          {hasFailed && <Icon name="alert-circle" size={13} color="bad" />}
          <Text variant="micro" color={hasFailed ? 'bad' : 'secondary'}>
            {t(hasFailed ? 'messenger.thread.notSent' : 'messenger.thread.sending')}
          </Text>
        </Row>
        {photo ? (
          <PhotoFrame photo={photo}>
            <Image
              source={photo.uri}
              recyclingKey={id}
              accessibilityLabel={t('messenger.photo')}
              style={StyleSheet.absoluteFill}
            />
          </PhotoFrame>
        ) : (
          <TextBubble isOwn text={text} />
        )}
      </Row>
      {refusal && (
        <Text variant="caption" color="bad" style={styles.refusal}>
          {refusal}
        </Text>
      )}
      {hasFailed && (
        <Row gap="xs" style={styles.actions}>
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => onDiscard(id)}
          />
          <Button
            variant="tinted"
            icon="refresh"
            label={t('messenger.thread.retry')}
            onPress={() => outbox.retryMessage(id)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACE.xs },
  line: { alignItems: 'flex-end', justifyContent: 'flex-end', gap: 6 },
  status: { minWidth: 64, justifyContent: 'flex-end' },
  refusal: { textAlign: 'right' },
  actions: { justifyContent: 'flex-end' },
});
