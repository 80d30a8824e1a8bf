import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { RequestError } from '../src/api/http';
import { createOutbox } from '../src/store/outbox';

jest.mock('expo-crypto', () => require('node:crypto'));

const NETWORK_ERROR = new RequestError(undefined);
const REFUSAL = new RequestError({
  status: 403,
  data: { error: { code: 'messenger.readOnly', message: 'Read only' } },
});

async function openOutbox(userId = 'minsu') {
  const postMessage = jest.fn(async (message) => message);
  const onPosted = jest.fn();
  const outbox = createOutbox({ storage, userId, postMessage, onPosted });
  await outbox.restore();
  return { outbox, postMessage, onPosted };
}

/** Sends `texts`; the first request fails with `error`. */
async function sendWithFailure(error, texts = ['Hello']) {
  const opened = await openOutbox();
  opened.postMessage.mockRejectedValueOnce(error);
  texts.forEach((text) => opened.outbox.sendMessage('channel', { text }));
  await flushPromises();
  return { ...opened, failedMessage: opened.outbox.messages.getState()[0] };
}

beforeEach(() => storage.clear());

test('a message is listed before the server answers', async () => {
  const { outbox } = await openOutbox();
  outbox.sendMessage('channel', { text: 'Hello' });
  expect(outbox.messages.getState()).toMatchObject([{ text: 'Hello', status: 'sending' }]);
  await flushPromises();
});

test('a message waits for the response to the previous one', async () => {
  const { outbox, postMessage } = await openOutbox();
  postMessage.mockReturnValueOnce(new Promise(jest.fn()));
  outbox.sendMessage('channel', { text: 'One' });
  outbox.sendMessage('channel', { text: 'Two' });
  await flushPromises();
  expect(postMessage).toHaveBeenCalledTimes(1);
});

test('a network failure also fails the messages queued behind it', async () => {
  const { outbox } = await sendWithFailure(NETWORK_ERROR, ['One', 'Two']);
  expect(outbox.messages.getState().map(({ status }) => status)).toEqual(['failed', 'failed']);
});

test('a refusal fails only its own message, with the reason', async () => {
  const { outbox } = await sendWithFailure(REFUSAL, ['One', 'Two']);
  expect(outbox.messages.getState()).toMatchObject([{ text: 'One', refusal: 'Read only' }]);
});

test('two taps on Retry send the original id once more', async () => {
  const { outbox, postMessage, failedMessage } = await sendWithFailure(NETWORK_ERROR);
  const { id } = failedMessage;
  outbox.retryMessage(id);
  outbox.retryMessage(id);
  await flushPromises();
  expect(postMessage.mock.calls.map(([message]) => message.id)).toEqual([id, id]);
});

test('a socket event confirms a message whose response was lost', async () => {
  const { outbox, failedMessage } = await sendWithFailure(NETWORK_ERROR);
  outbox.confirmMessage({ id: failedMessage.id });
  expect(outbox.messages.getState()).toEqual([]);
});

test('a message that a restart interrupts is restored as failed', async () => {
  const { outbox, postMessage } = await openOutbox();
  postMessage.mockReturnValueOnce(new Promise(jest.fn()));
  outbox.sendMessage('channel', { text: 'Hello' });
  const restarted = await openOutbox();
  expect(restarted.outbox.messages.getState()).toMatchObject([{ text: 'Hello', status: 'failed' }]);
});

test('a draft survives a restart', async () => {
  (await openOutbox()).outbox.setDraft('channel', 'Hel');
  expect((await openOutbox()).outbox.drafts.getState()).toEqual({ channel: 'Hel' });
});

test('another user of the phone gets no unsent messages', async () => {
  await sendWithFailure(NETWORK_ERROR);
  expect((await openOutbox('hana')).outbox.messages.getState()).toEqual([]);
});

test('nothing is stored after clear', async () => {
  const { outbox } = await sendWithFailure(NETWORK_ERROR);
  await outbox.clear();
  outbox.setDraft('channel', 'Late keystroke');
  expect(await storage.getAllKeys()).toEqual([]);
});
