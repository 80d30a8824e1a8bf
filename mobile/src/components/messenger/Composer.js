import { MAX_MESSAGE_LENGTH, textMessageInput } from '@dangbeon/rules/inputs/messenger.js';
import { normalizeText } from '@dangbeon/rules/typedInput.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, TextInput } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACE, useColors } from '../../constants/theme';
import { useDraft, useOutbox } from '../../store/useOutbox';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { Icon, IconButton, Row, Text, Touchable } from '../ui';

const LENGTH_WARNING_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

function LengthCounter({ draft }) {
  const { t } = useTranslation();
  const { length } = [...normalizeText(draft)];
  if (length < LENGTH_WARNING_THRESHOLD) return null;
  return (
    <Text variant="caption" color={length > MAX_MESSAGE_LENGTH ? 'bad' : 'secondary'} centered>
      {t('messenger.thread.length', { length, maxLength: MAX_MESSAGE_LENGTH })}
    </Text>
  );
}

export function Composer({ channelId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const outbox = useOutbox();
  const draft = useDraft(channelId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const parsedDraft = textMessageInput.shape.text.safeParse(draft);

  function sendDraft() {
    if (!parsedDraft.success) return;
    outbox.sendMessage(channelId, { text: parsedDraft.data });
    outbox.setDraft(channelId, '');
  }

  /** Shift+Enter breaks the line. The Enter that completes a Hangul syllable must not send. */
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    sendDraft();
  }

  function openPhotoSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <LengthCounter draft={draft} />
      <Row gap="sm" style={styles.bar}>
        <IconButton
          icon="image-outline"
          label={t('messenger.thread.attach')}
          onPress={openPhotoSheet}
        />
        <TextInput
          multiline
          aria-label={t('messenger.thread.input')}
          placeholder={t('messenger.thread.input')}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={1.6}
          value={draft}
          onChangeText={(text) => outbox.setDraft(channelId, text)}
          style={styles.input}
          {...Platform.select({ web: { rows: 1, onKeyPress: sendOnEnter } })}
        />
        <Touchable
          aria-label={t('messenger.thread.send')}
          disabled={!parsedDraft.success}
          onPress={sendDraft}
          style={styles.sendButton}
        >
          <Icon name="arrow-up" size={22} color="onFill" />
        </Touchable>
      </Row>
      {isSheetOpen && (
        <PhotoSourceSheet
          title={t('messenger.thread.attach')}
          purpose="message"
          onPick={(photos) => photos.forEach((photo) => outbox.sendMessage(channelId, { photo }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { alignItems: 'flex-end', marginHorizontal: -SPACE.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    maxHeight: 132,
    paddingHorizontal: SPACE.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: SIZE.touch / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    color: colors.text,
    outlineColor: colors.action,
    fontSize: 16,
    // A native multiline input grows with its text by default.
    ...Platform.select({ web: { fieldSizing: 'content', lineHeight: 22 } }),
  },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.actionSolid,
  },
}));
