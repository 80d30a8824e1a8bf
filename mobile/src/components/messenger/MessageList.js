import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useMe } from '../../api/users';
import { createThemedStyles, RADIUS, SHADOW, SPACE } from '../../constants/theme';
import { Button, IconButton } from '../ui';
import { PostedMessage } from './PostedMessage';
import { UnsentMessage } from './UnsentMessage';
import { useAutoScroll } from './useAutoScroll';
import { useReadTracking } from './useReadTracking';

const POSITION_OPTIONS = { startRenderingFromBottom: true };

// On web, `on-drag` blurs the input on every scroll, including the one that follows a new message.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

/** @param {{ rows: object[], olderPage: object }} props See `buildMessageRows` and `useThread`. */
export function MessageList({ channel, thread, rows, olderPage, onViewPhoto, onDiscard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const listRef = useRef(null);
  const { isAtEnd, scrollToEnd, scrollHandlers } = useAutoScroll(listRef);
  const lastRow = rows.at(-1);
  const lastUnsentId = lastRow.type === 'unsent' ? lastRow.message.id : null;
  useReadTracking({ channel, syncedSequence: thread.syncedSequence, isAtEnd });

  useEffect(() => {
    if (lastUnsentId) scrollToEnd();
  }, [lastUnsentId, scrollToEnd]);

  function loadOlderPage() {
    if (thread.next && !olderPage.isPending) olderPage.mutate();
  }

  function renderRow({ item: row }) {
    if (row.type === 'unsent') return <UnsentMessage message={row.message} onDiscard={onDiscard} />;
    const isOwn = row.message.senderId === me.id;
    return <PostedMessage row={row} channel={channel} isOwn={isOwn} onViewPhoto={onViewPhoto} />;
  }

  // The header's height is constant, since a change would shift the messages.
  const header = (
    <View style={styles.header}>
      {thread.next && (
        <Button
          variant="plain"
          label={t(olderPage.isError ? 'common.retry' : 'messenger.thread.loadOlder')}
          isBusy={olderPage.isPending}
          onPress={loadOlderPage}
        />
      )}
    </View>
  );

  return (
    <View role="log" aria-label={t('messenger.thread.messages')} style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.message.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={loadOlderPage}
        {...scrollHandlers}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        tabIndex={0}
      />
      {!isAtEnd && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            tone="action"
            label={t('messenger.thread.jumpToLatest')}
            count={channel.unread}
            onPress={scrollToEnd}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  header: { height: 56, justifyContent: 'center' },
  jumpButton: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.actionFill,
    boxShadow: SHADOW.raised,
  },
}));
