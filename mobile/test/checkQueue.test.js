import { RequestError } from '../src/api/http';
import { createCheckQueue } from '../src/store/checkQueue';

jest.mock('../src/device/errorReporting', () => ({ reportError: jest.fn() }));

const checkIn = { id: 'first', kind: 'in' };
const checkOut = { id: 'second', kind: 'out' };

function createRefusal(status) {
  return new RequestError({
    status,
    data: { error: { code: 'test.refusal', message: 'Refused' } },
  });
}

async function openQueue({ isOnline = true, items = new Map() } = {}) {
  const connection = { isOnline };
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: jest.fn(async (key, value) => items.set(key, value)),
  };
  const sendCheck = jest.fn(async () => ({ id: 'record' }));
  const queue = createCheckQueue({
    storage,
    userId: 'minsu',
    sendCheck,
    isOnline: () => connection.isOnline,
  });
  await queue.open();
  return { queue, sendCheck, connection, storage, items };
}

test('a check made online is sent live and leaves the queue', async () => {
  const { queue, sendCheck } = await openQueue();
  expect(await queue.submitCheck(checkIn)).toMatchObject({ status: 'recorded' });
  expect(sendCheck.mock.calls).toEqual([[checkIn, { isLive: true }]]);
  expect(queue.getState().pending).toEqual([]);
});

test.each([
  ['a network failure', new RequestError()],
  ['a captive portal’s 403', new RequestError({ status: 403, data: '<html>' })],
  ['a 401', createRefusal(401)],
  ['a 429', createRefusal(429)],
  ['a 503', createRefusal(503)],
])('%s keeps the check queued', async (_, error) => {
  const { queue, sendCheck } = await openQueue();
  sendCheck.mockRejectedValue(error);
  expect(await queue.submitCheck(checkIn)).toEqual({ status: 'queued', isStored: true });
  expect(queue.getState().pending).toEqual([checkIn]);
});

test('a check whose request never finished is sent after a restart', async () => {
  const { queue, sendCheck, items } = await openQueue();
  await new Promise((resolve) => {
    sendCheck.mockImplementation(() => new Promise(() => resolve()));
    queue.submitCheck(checkIn);
  });
  const restarted = await openQueue({ items });
  expect(restarted.sendCheck.mock.calls).toEqual([[checkIn, { isLive: false }]]);
});

test('a new check waits behind older ones', async () => {
  const { queue, sendCheck } = await openQueue();
  sendCheck.mockRejectedValue(new RequestError());
  await queue.submitCheck(checkIn);
  await queue.submitCheck(checkOut);
  await queue.flush();
  expect(sendCheck).not.toHaveBeenCalledWith(checkOut, expect.anything());
});

test('a refused check moves to the visible list and the rest are sent', async () => {
  const { queue, sendCheck, connection } = await openQueue({ isOnline: false });
  await queue.submitCheck(checkIn);
  await queue.submitCheck(checkOut);
  sendCheck.mockRejectedValueOnce(createRefusal(422));
  connection.isOnline = true;
  await queue.flush();
  expect(queue.getState()).toMatchObject({
    pending: [],
    refused: [{ id: 'first', message: 'Refused' }],
  });
});

test('a full disk does not prevent a live check', async () => {
  const { queue, storage } = await openQueue();
  storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));
  expect(await queue.submitCheck(checkIn)).toMatchObject({ status: 'recorded' });
});

test('an offline check that cannot be stored is reported as such', async () => {
  const { queue, storage } = await openQueue({ isOnline: false });
  storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));
  expect(await queue.submitCheck(checkIn)).toEqual({ status: 'queued', isStored: false });
});
