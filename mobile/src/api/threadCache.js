/** Keeps a channel's messages in the query cache, merged from pages, socket events and own posts. */
import { http } from './http';

/**
 * @typedef {object} Thread
 * @property {object[]} items Messages in ascending `sequence` order.
 * @property {string} [next] The cursor of the older page.
 * @property {number | null} syncedSequence No message is missing between the oldest item and this
 *   sequence. Null makes the next fetch replace the thread with its latest page.
 */

/** A client that missed more than this starts again from the latest page. */
const MAX_MISSED_PAGES = 10;
const RETAINED_MESSAGE_COUNT = 50;

export function getThreadPath(channelId) {
  return `/channels/${channelId}/messages`;
}

function mergeMessages(thread, messages) {
  const bySequence = new Map([...thread.items, ...messages].map((item) => [item.sequence, item]));
  let { syncedSequence } = thread;
  while (syncedSequence !== null && bySequence.has(syncedSequence + 1)) syncedSequence += 1;
  const items = [...bySequence.values()].sort((first, second) => first.sequence - second.sequence);
  return { ...thread, items, syncedSequence };
}

function findLastSeenMessage(thread) {
  if (!thread || thread.syncedSequence === null) return undefined;
  return thread.items.findLast((message) => message.sequence <= thread.syncedSequence);
}

/** Resolves with null if too many were missed, or if the last-seen message has been erased. */
async function fetchMissedMessages(path, lastSeenId) {
  const items = [];
  let cursor;
  try {
    for (let pageCount = 0; pageCount < MAX_MISSED_PAGES; pageCount += 1) {
      const page = await http.get(path, { params: { after: lastSeenId, cursor } });
      items.push(...page.items);
      if (!page.next) return { items, lastSequence: page.lastSequence };
      cursor = page.next;
    }
  } catch (error) {
    if (error.code !== 'messenger.unknownMessage') throw error;
  }
  return null;
}

export function createThreadCache(queryClient, channelId) {
  const path = getThreadPath(channelId);
  const queryKey = [path, {}];
  const getThread = () => queryClient.getQueryData(queryKey);

  /** The query function. It reads the cache after each request, as events change it meanwhile. */
  async function fetchThread() {
    const lastSeenMessage = findLastSeenMessage(getThread());
    const missed = lastSeenMessage && (await fetchMissedMessages(path, lastSeenMessage.id));
    if (missed && findLastSeenMessage(getThread())) {
      return mergeMessages({ ...getThread(), syncedSequence: missed.lastSequence }, missed.items);
    }
    const { items, next, lastSequence } = await http.get(path);
    const newerMessages = (getThread()?.items ?? []).filter((item) => item.sequence > lastSequence);
    return mergeMessages({ items, next, syncedSequence: lastSequence }, newerMessages);
  }

  /** Shows the message at once, and fetches any that were missed before it. */
  function addMessage(message) {
    const thread = mergeMessages(getThread() ?? { items: [], syncedSequence: null }, [message]);
    queryClient.setQueryData(queryKey, thread);
    if (thread.syncedSequence === null || thread.syncedSequence < message.sequence) {
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }

  async function fetchOlderPage() {
    const cursor = getThread().next;
    const { items, next } = await http.get(path, { params: { cursor } });
    // If the thread was replaced meanwhile, this page no longer adjoins its oldest message.
    if (getThread()?.next !== cursor) return;
    queryClient.setQueryData(queryKey, mergeMessages({ ...getThread(), next }, items));
  }

  /** Keeps enough to read offline. The next visit refetches, which also drops erased messages. */
  function trimThread() {
    queryClient.setQueryData(
      queryKey,
      (thread) =>
        thread && { items: thread.items.slice(-RETAINED_MESSAGE_COUNT), syncedSequence: null },
    );
    // The same channel can still be open lower in the stack.
    queryClient.invalidateQueries({ queryKey });
  }

  return { fetchThread, addMessage, fetchOlderPage, trimThread };
}
