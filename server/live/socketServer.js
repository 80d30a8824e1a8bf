import { WebSocketServer } from 'ws';
import { z } from 'zod';
import { findValidSession } from '../domains/auth/sessions.js';
import { CLOSE_UNAUTHENTICATED } from './LiveHub.js';

const HELLO_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_FRAME_BYTES = 1024;
const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_FORBIDDEN = 4403;

const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string() }),
  // Browsers and React Native cannot observe protocol pings, so clients probe with a frame.
  z.object({ type: z.literal('ping') }),
]);

function handleConnection(context, socket) {
  let session;
  const helloTimer = setTimeout(() => socket.close(CLOSE_POLICY_VIOLATION), HELLO_TIMEOUT_MS);

  function handleHello(token) {
    clearTimeout(helloTimer);
    session = findValidSession(context, token);
    if (!session) {
      socket.close(CLOSE_UNAUTHENTICATED);
      return;
    }
    // A display's session belongs to the owner, whose events it must not receive.
    if (session.displayStoreId !== null) {
      socket.close(CLOSE_FORBIDDEN);
      return;
    }
    context.live.addSocket(socket, session);
    socket.send(JSON.stringify({ type: 'ready' }));
  }

  socket.on('message', (payload) => {
    try {
      const frame = clientFrame.parse(JSON.parse(payload));
      if (frame.type === 'ping') socket.send(JSON.stringify({ type: 'pong' }));
      else if (!session) handleHello(frame.token);
    } catch (error) {
      // The error's message can quote the frame, which can hold a token.
      context.logger.warn({ errorName: error.name }, 'Closing socket after an unprocessable frame');
      socket.close(CLOSE_POLICY_VIOLATION);
    }
  });
  socket.on('error', (error) => context.logger.debug({ code: error.code }, 'Socket error'));
  socket.once('close', () => clearTimeout(helloTimer));
}

/** Each socket has its own timer, because pinging thousands at once would stall requests. */
function startHeartbeat(socket) {
  let isAwaitingPong = false;
  const heartbeatTimer = setInterval(() => {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(heartbeatTimer));
}

/**
 * Serves `/api/v1/live` on `httpServer`.
 * @returns {{ close: () => void }}
 */
export function attachSocketServer(httpServer, context) {
  const server = new WebSocketServer({
    server: httpServer,
    path: '/api/v1/live',
    maxPayload: MAX_FRAME_BYTES,
  });
  server.on('connection', (socket) => {
    startHeartbeat(socket);
    handleConnection(context, socket);
  });

  return {
    close() {
      server.clients.forEach((socket) => socket.terminate());
      server.close();
    },
  };
}
