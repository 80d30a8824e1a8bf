import { once } from 'node:events';
import { WebSocket } from 'ws';

const FRAME_TIMEOUT_MS = 5000;

/** Opens a real socket, sends `hello` and records every received frame in `frames`. */
export async function connectSocket(api, token) {
  const socket = new WebSocket(`${api.url.replace('http', 'ws')}/api/v1/live`);
  const frames = [];
  socket.on('message', (payload) => frames.push(JSON.parse(payload)));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'hello', token }));

  /** Removes and returns the oldest frame of `type`, waiting for it if necessary. */
  async function waitForFrame(type) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    const hasType = (frame) => frame.type === type;
    while (!frames.some(hasType)) await once(socket, 'message', { signal });
    return frames.splice(frames.findIndex(hasType), 1)[0];
  }

  /** Frames are ordered, so after a ping round trip every earlier event has arrived. */
  async function listReceivedTypes() {
    socket.send(JSON.stringify({ type: 'ping' }));
    await waitForFrame('pong');
    return frames.map((frame) => frame.type);
  }

  return { socket, frames, closeCode, waitForFrame, listReceivedTypes };
}

/** Connects as `user` and waits until the server is ready. */
export async function openSocket(api, user) {
  const connection = await connectSocket(api, user.token);
  await connection.waitForFrame('ready');
  return connection;
}
