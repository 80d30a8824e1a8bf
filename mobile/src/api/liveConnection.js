const CLOSE_UNAUTHENTICATED = 4401;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

/**
 * Keeps one authenticated socket open, with heartbeats and exponential backoff.
 * @param {object} options
 * @param {(frame: { type: string, data?: object }) => void} options.onEvent Also receives `ready`
 *   after each (re)connection, when events may have been missed.
 * @returns {{ verify: () => void, close: () => void }} `verify` probes or reconnects immediately.
 */
export function openLiveConnection({ createSocket, url, token, onEvent, onUnauthenticated }) {
  let socket = null;
  let isReady = false;
  let failureCount = 0;
  let timer;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close() {
    clearTimeout(timer);
    isReady = false;
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    close();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter spreads the reconnections after a server restart.
    setTimer(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function sendPing() {
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  function handleFrame(frame) {
    isReady = true;
    failureCount = 0;
    setTimer(sendPing, PING_INTERVAL_MS);
    if (frame.type !== 'pong') onEvent(frame);
  }

  function handleClose({ code }) {
    if (code === CLOSE_UNAUTHENTICATED) {
      close();
      onUnauthenticated();
    } else {
      scheduleReconnect();
    }
  }

  function connect() {
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    socket = createSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'hello', token }));
    socket.onmessage = (message) => handleFrame(JSON.parse(message.data));
    socket.onclose = handleClose;
  }

  function verify() {
    if (isReady) sendPing();
    else if (!socket) connect();
  }

  connect();
  return { verify, close };
}
