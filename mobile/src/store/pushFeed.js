/** Feeds the PushGateway from the socket and from catch-up requests, presenting each push once. */
import { http } from '../api/http';
import { createSerialQueue } from '../utils/serialQueue';

const LAST_ID_STORAGE_KEY = 'dangbeon.lastPushId';

// Shared by the socket and the background task, which can run in the same JavaScript runtime.
const enqueue = createSerialQueue();

/** `isSuppressed(message)` is true for a message whose subject is already on screen. */
export function createPushFeed({ push, storage }, isSuppressed = () => false) {
  async function presentMessages(messages, lastId) {
    for (const message of messages) {
      if (!isSuppressed(message)) await push.present(message);
    }
    await storage.setItem(LAST_ID_STORAGE_KEY, String(lastId));
  }

  async function presentIfNew(message) {
    const lastId = Number(await storage.getItem(LAST_ID_STORAGE_KEY));
    if (message.id > lastId) await presentMessages([message], message.id);
  }

  async function presentMissed(requestConfig) {
    const after = await storage.getItem(LAST_ID_STORAGE_KEY);
    const missed = await http.get('/notifications/pushes', { ...requestConfig, params: { after } });
    await presentMessages(missed.items, missed.lastId);
  }

  async function resetDevice() {
    await Promise.all([push.unregister(), storage.removeItem(LAST_ID_STORAGE_KEY)]);
  }

  return {
    receiveMessage: (message) => enqueue(() => presentIfNew(message)),
    fetchMissedMessages: (requestConfig) => enqueue(() => presentMissed(requestConfig)),
    close: () => enqueue(resetDevice),
  };
}
