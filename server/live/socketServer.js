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
  const socketsAwaitingPong = new WeakSet();

  server.on('connection', (socket) => {
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    handleConnection(context, socket);
  });

  const heartbeatTimer = setInterval(() => {
    for (const socket of server.clients) {
      if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
  }, HEARTBEAT_INTERVAL_MS);

  return {
    close() {
      clearInterval(heartbeatTimer);
      server.clients.forEach((socket) => socket.terminate());
      server.close();
    },
  };
}
