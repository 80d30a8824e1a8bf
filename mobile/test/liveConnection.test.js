import { openLiveConnection } from '../src/api/liveConnection';
import { createScriptedSockets } from './support/scriptedSocket';

function openReadyConnection() {
  const { sockets, createSocket } = createScriptedSockets();
  const handlers = { onEvent: jest.fn(), onUnauthenticated: jest.fn() };
  const connection = openLiveConnection({
    createSocket,
    url: '/live',
    token: 'token',
    ...handlers,
  });
  sockets[0].emitOpen();
  sockets[0].emitFrame({ type: 'ready' });
  return { sockets, connection, ...handlers };
}

function measureReconnectDelay(sockets) {
  const closedAt = Date.now();
  sockets.at(-1).emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  // The largest jitter factor, so that each delay is its nominal value.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('the first frame is hello with the token', () => {
  const { sockets } = openReadyConnection();
  expect(sockets[0].sentFrames).toEqual([{ type: 'hello', token: 'token' }]);
});

test('events reach the handler', () => {
  const { sockets, onEvent } = openReadyConnection();
  const event = { id: 1, type: 'shift.published', data: { storeId: 'store' } };
  sockets[0].emitFrame(event);
  expect(onEvent).toHaveBeenLastCalledWith(event);
});

test('the reconnect delay doubles up to 15 s', () => {
  const { sockets } = openReadyConnection();
  const delays = Array.from({ length: 7 }, () => measureReconnectDelay(sockets));
  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('a successful connection resets the reconnect delay', () => {
  const { sockets } = openReadyConnection();
  measureReconnectDelay(sockets);
  sockets.at(-1).emitFrame({ type: 'ready' });
  expect(measureReconnectDelay(sockets)).toBe(500);
});

test('an unanswered heartbeat closes the socket', () => {
  const { sockets } = openReadyConnection();
  jest.advanceTimersByTime(35_000);
  expect(sockets[0].isClosed).toBe(true);
});

test('an answered heartbeat keeps the socket open', () => {
  const { sockets } = openReadyConnection();
  jest.advanceTimersByTime(25_000);
  sockets[0].emitFrame({ type: 'pong' });
  jest.advanceTimersByTime(10_000);
  expect(sockets[0].isClosed).toBe(false);
});

test('verify skips the remaining reconnect delay', () => {
  const { sockets, connection } = openReadyConnection();
  sockets[0].emitClose();
  connection.verify();
  expect(sockets).toHaveLength(2);
});

test('close code 4401 ends the session without reconnecting', () => {
  const { sockets, onUnauthenticated } = openReadyConnection();
  sockets[0].emitClose(4401);
  jest.advanceTimersByTime(60_000);
  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});
