import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { Button, IconButton } from './Button';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { ToastProvider } from './Toast';

/**
 * A bottom sheet, open while it is mounted. iOS shows one modal per parent, so a second sheet goes
 * inside the first one's children, never beside it.
 */
export function Sheet({ title, overline, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <ToastProvider>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.scrim, { paddingTop: insets.top + SPACE.xxl }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACE.md }]}>
            <Row spread style={styles.header}>
              <Column gap="xxs" grow>
                {overline ? (
                  <Text variant="label" color="action" numberOfLines={1}>
                    {overline}
                  </Text>
                ) : null}
                <Text variant="header" role="heading" aria-level={2} numberOfLines={2}>
                  {title}
                </Text>
              </Column>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
            <View style={styles.handle} />
          </View>
        </KeyboardAvoidingView>
      </ToastProvider>
    </Overlay>
  );
}

/** Asks before an action. The sheet closes when `onConfirm` succeeds and stays open if it fails. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  async function confirmAndClose() {
    await onConfirm();
    onClose();
  }

  const footer = (
    <Row>
      <Button
        grow
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onClose}
      />
      <Button
        grow
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={confirmAndClose}
      />
    </Row>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text color="neutral">{message}</Text>
      {children}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.column,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    position: 'absolute',
    top: SPACE.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  header: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gutter },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
