import { describeError } from '../api/errors';
import { reportError } from '../device/errorReporting';
import { deletePhotoFile } from '../device/photoFile';
import { createId } from '../utils/createId';
import { createObservableState } from '../utils/observableState';
import { createSerialQueue } from '../utils/serialQueue';

/**
 * @typedef {object} UnsentMessage
 * @property {string} id Sent with every attempt, so the server stores the message once.
 * @property {string} channelId
 * @property {string} text
 * @property {import('../device/photoPicker').LocalPhoto | null} photo
 * @property {'sending' | 'failed'} status
 * @property {string} [refusal] The server's reason, if it refused the message.
 */

/** Observable state that is written to storage on each change, until `clear` empties both. */
function createStoredState(storage, key, emptyValue) {
  const state = createObservableState(emptyValue);
  let isCleared = false;
  return {
    getState: state.getState,
    subscribe: state.subscribe,
    load: async () => JSON.parse(await storage.getItem(key)) ?? emptyValue,
    update(getNextValue) {
      if (isCleared) return;
      state.setState(getNextValue(state.getState()));
      storage.setItem(key, JSON.stringify(state.getState())).catch(reportError);
    },
    clear() {
      isCleared = true;
      state.setState(emptyValue);
      return storage.removeItem(key);
    },
  };
}

/**
 * Holds one user's drafts and unsent messages across restarts, and sends the messages in order.
 * @param {object} options
 * @param {(message: UnsentMessage) => Promise<object>} options.postMessage
 * @param {(message: object) => void} options.onPosted Receives the server's message.
 */
export function createOutbox({ storage, userId, postMessage, onPosted }) {
  const messages = createStoredState(storage, `dangbeon.outbox.${userId}`, []);
  const drafts = createStoredState(storage, `dangbeon.drafts.${userId}`, {});
  const enqueue = createSerialQueue();

  function findMessage(id) {
    return messages.getState().find((message) => message.id === id);
  }

  function updateMessages(isSelected, changes) {
    messages.update((items) =>
      items.map((item) => (isSelected(item) ? { ...item, ...changes } : item)),
    );
  }

  function removeMessage(id) {
    const message = findMessage(id);
    if (!message) return;
    messages.update((items) => items.filter((item) => item.id !== id));
    if (message.photo) deletePhotoFile(message.photo.uri);
  }

  /** Takes the server's copy of a message, from the response or from the socket. */
  function confirmMessage(postedMessage) {
    if (!findMessage(postedMessage.id)) return;
    onPosted(postedMessage);
    removeMessage(postedMessage.id);
  }

  function recordFailure(id, error) {
    if (error.isTransient) {
      // The queued messages fail too. Each would otherwise overtake this one, or await its own timeout.
      updateMessages((item) => item.status === 'sending', { status: 'failed' });
    } else {
      updateMessages((item) => item.id === id, { status: 'failed', refusal: describeError(error) });
    }
  }

  async function attemptDelivery(id) {
    const message = findMessage(id);
    if (message?.status !== 'sending') return;
    await postMessage(message).then(confirmMessage, (error) => recordFailure(id, error));
  }

  function queueDelivery(id) {
    enqueue(() => attemptDelivery(id)).catch(reportError);
  }

  return {
    messages,
    drafts,
    confirmMessage,
    removeMessage,
    async restore() {
      const [storedMessages, storedDrafts] = await Promise.all([messages.load(), drafts.load()]);
      // The outcome of an attempt that the restart interrupted is unknown, so it is offered for retry.
      const failedMessages = storedMessages.map((message) => ({ ...message, status: 'failed' }));
      messages.update((items) => [...failedMessages, ...items]);
      drafts.update((texts) => ({ ...storedDrafts, ...texts }));
    },
    sendMessage(channelId, { text = '', photo = null }) {
      const id = createId();
      messages.update((items) => [...items, { id, channelId, text, photo, status: 'sending' }]);
      queueDelivery(id);
    },
    retryMessage(id) {
      updateMessages((item) => item.id === id, { status: 'sending', refusal: undefined });
      queueDelivery(id);
    },
    setDraft(channelId, text) {
      drafts.update((texts) => ({ ...texts, [channelId]: text || undefined }));
    },
    clear() {
      messages.getState().forEach((message) => removeMessage(message.id));
      return Promise.all([messages.clear(), drafts.clear()]);
    },
  };
}
