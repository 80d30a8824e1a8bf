/** Application close code for a missing, expired or revoked session. */
export const CLOSE_UNAUTHENTICATED = 4401;

const MAX_BUFFERED_BYTES = 256 * 1024;

/** Tracks each user's authenticated sockets and delivers events to them. */
export class LiveHub {
  /** @type {Map<string, Map<import('ws').WebSocket, string>>} userId → socket → sessionId */
  #socketsByUserId = new Map();
  #lastEventId = 0;

  addSocket(socket, session) {
    const sockets = this.#socketsByUserId.get(session.userId) ?? new Map();
    this.#socketsByUserId.set(session.userId, sockets.set(socket, session.id));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.#socketsByUserId.delete(session.userId);
    });
  }

  sendEvent(userIds, type, data) {
    this.#lastEventId += 1;
    const frame = JSON.stringify({ id: this.#lastEventId, type, data });
    for (const userId of new Set(userIds)) {
      for (const socket of this.#socketsByUserId.get(userId)?.keys() ?? []) {
        // A peer that stops reading would otherwise grow the send buffer without bound.
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
        else socket.send(frame);
      }
    }
  }

  closeSession(session) {
    for (const [socket, sessionId] of this.#socketsByUserId.get(session.userId) ?? []) {
      if (sessionId === session.id) socket.close(CLOSE_UNAUTHENTICATED);
    }
  }
}
