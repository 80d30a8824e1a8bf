import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../store/useOutbox';
import { useFormats } from '../../utils/useFormats';
import { PhotoViewer } from '../photos/PhotoViewer';
import { ConfirmSheet, QueryView, Scroll, StateMessage } from '../ui';
import { MessageList } from './MessageList';
import { buildMessageRows } from './messageRows';
import { getSenderName } from './names';

// Unsent messages are shown even if the thread has never loaded.
const UNLOADED_THREAD = { items: [], syncedSequence: null };

function EmptyThread({ kind }) {
  const { t } = useTranslation();
  const isInquiry = kind === 'inquiry';
  const keyPrefix = isInquiry ? 'support' : 'messenger.thread';
  return (
    <Scroll>
      <StateMessage
        icon={isInquiry ? 'headset-outline' : 'chatbubbles-outline'}
        title={t(`${keyPrefix}.emptyTitle`)}
        message={t(`${keyPrefix}.emptyBody`, { context: kind })}
      />
    </Scroll>
  );
}

/** Removes unsent messages that the server did store, although its response never arrived. */
function useOutboxReconciliation(postedMessages, unsentMessages) {
  const outbox = useOutbox();
  useEffect(() => {
    unsentMessages
      .filter(({ id }) => postedMessages.some((message) => message.id === id))
      .forEach(({ id }) => outbox.removeMessage(id));
  }, [outbox, postedMessages, unsentMessages]);
}

/** `query` and `olderPage` are from `useThread`. */
export function Thread({ channel, query, olderPage, unsentMessages }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const outbox = useOutbox();
  const [viewedMessage, setViewedMessage] = useState(null);
  const [idToDiscard, setIdToDiscard] = useState(null);
  const thread = query.data ?? UNLOADED_THREAD;
  const rows = useMemo(() => buildMessageRows(thread, unsentMessages), [thread, unsentMessages]);
  useOutboxReconciliation(thread.items, unsentMessages);

  if (rows.length === 0) {
    return (
      <QueryView query={query} fillsPage>
        {() => <EmptyThread kind={channel.kind} />}
      </QueryView>
    );
  }
  return (
    <>
      <MessageList
        channel={channel}
        thread={thread}
        rows={rows}
        olderPage={olderPage}
        onViewPhoto={setViewedMessage}
        onDiscard={setIdToDiscard}
      />
      {viewedMessage && (
        <PhotoViewer
          url={viewedMessage.photo.url}
          title={t('photos.viewerTitle', { name: getSenderName(viewedMessage, t) })}
          caption={formats.dateTime(viewedMessage.createdAt)}
          onClose={() => setViewedMessage(null)}
        />
      )}
      {idToDiscard && (
        <ConfirmSheet
          isDestructive
          title={t('messenger.thread.discardTitle')}
          message={t('messenger.thread.discardBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => outbox.removeMessage(idToDiscard)}
          onClose={() => setIdToDiscard(null)}
        />
      )}
    </>
  );
}
