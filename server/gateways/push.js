/**
 * @typedef {object} PushMessage
 * @property {number} id The stored notification's id.
 * @property {string} userId
 * @property {string} token The recipient's `pushToken`.
 * @property {string} title
 * @property {string} body
 * @property {string} link The app path that a tap opens.
 */

/** @typedef {{ send: (message: PushMessage) => unknown }} PushGateway */

/**
 * There is no push vendor: a message reaches a running app over its socket.
 * @returns {PushGateway}
 */
export function createSocketPushGateway(live) {
  return {
    send: ({ id, userId, title, body, link }) =>
      live.sendEvent([userId], 'push.message', { id, title, body, link }),
  };
}
