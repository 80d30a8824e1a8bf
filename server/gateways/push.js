/**
 * @typedef {object} PushMessage
 * @property {number} id The stored notification's id.
 * @property {string} userId
 * @property {string} token The recipient's `pushToken`.
 * @property {string} category
 * @property {string} title
 * @property {string} body
 * @property {string} link The app path that a tap opens.
 * @property {string | null} collapseKey A message replaces a displayed one with the same key.
 */

/** @typedef {{ send: (message: PushMessage) => unknown }} PushGateway */

/**
 * There is no push vendor: a message reaches a running app over its socket. It is addressed by user,
 * since `token` names only the device that registered last and the others must receive it too.
 * @returns {PushGateway}
 */
export function createSocketPushGateway(live) {
  return {
    send: ({ userId, token, ...message }) => live.sendEvent([userId], 'push.message', message),
  };
}
