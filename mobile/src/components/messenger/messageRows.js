import { MINUTE_MS, toKoreanDate } from '@dangbeon/rules/time.js';

function getMessageDate(message) {
  return toKoreanDate(Date.parse(message.createdAt));
}

/** Consecutive messages with the same key share one name and one time label. */
function getGroupKey(message) {
  return message && `${message.senderId} ${Math.floor(Date.parse(message.createdAt) / MINUTE_MS)}`;
}

/**
 * Returns the rows of a thread's list: the server's messages, then the unsent ones.
 * A day separator is a part of its first message's row, because the list keeps its scroll position by
 * row key, and a separator's own row would move up with each older page.
 * @param {import('../../api/threadCache').Thread} thread
 * @param {import('../../store/outbox').UnsentMessage[]} unsentMessages
 */
export function buildMessageRows({ items, next }, unsentMessages) {
  const postedRows = items.map((message, index) => {
    const previous = items[index - 1];
    const date = getMessageDate(message);
    const startsDay = previous ? getMessageDate(previous) !== date : !next;
    return {
      type: 'posted',
      message,
      separatorDate: startsDay ? date : null,
      startsGroup: getGroupKey(previous) !== getGroupKey(message),
      endsGroup: getGroupKey(items[index + 1]) !== getGroupKey(message),
    };
  });
  const postedIds = new Set(items.map((message) => message.id));
  const unsentRows = unsentMessages
    .filter((message) => !postedIds.has(message.id))
    .map((message) => ({ type: 'unsent', message }));
  return [...postedRows, ...unsentRows];
}
