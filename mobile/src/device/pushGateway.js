import { randomUUID } from 'expo-crypto';
import { createEmitter } from '../utils/emitter';
import { createSerialQueue } from '../utils/serialQueue';
import { startBackgroundSync, stopBackgroundSync } from './backgroundSync';
import * as notificationCenter from './notificationCenter';

/**
 * @typedef {{ title: string, body: string, link: string }} NotificationContent
 * @typedef {NotificationContent & { id: number, category: string, collapseKey: ?string }} PushMessage
 * @typedef {NotificationContent & { id: string, at: number }} Reminder
 */

/**
 * There is no push vendor: the app receives messages from its own server and calls `present`.
 * `onReceive` and `onOpen` return their unsubscribers.
 * @typedef {object} PushGateway
 * @property {() => Promise<string | null>} register Asks for permission if necessary. Resolves with
 *   this device's token, or with null if the permission is refused.
 * @property {(handler: (message: PushMessage) => void) => () => void} onReceive
 * @property {(handler: (message: { link: string }) => void) => () => void} onOpen
 * @property {() => Promise<void>} unregister Also removes displayed and scheduled notifications.
 * @property {() => Promise<'granted' | 'undetermined' | 'denied' | 'unsupported'>} getPermission
 * @property {(message: PushMessage) => Promise<void>} present
 * @property {(collapseKey: string) => Promise<void>} dismiss
 * @property {(reminders: Reminder[]) => Promise<void>} replaceReminders
 * @property {(count: number) => Promise<void>} setBadgeCount
 */

const TOKEN_STORAGE_KEY = 'dangbeon.pushToken';

/** @returns {PushGateway} */
export function createPushGateway(storage) {
  const receiveEmitter = createEmitter();
  // Replacing reminders takes many native calls, which must not interleave with another change.
  const enqueue = createSerialQueue();

  async function activateDevice() {
    await startBackgroundSync();
    const token = (await storage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
    await storage.setItem(TOKEN_STORAGE_KEY, token);
    return token;
  }

  async function deactivateDevice() {
    await Promise.all([
      stopBackgroundSync(),
      notificationCenter.clearNotifications(),
      storage.removeItem(TOKEN_STORAGE_KEY),
    ]);
  }

  return {
    async register() {
      const isGranted = await notificationCenter.requestPermission();
      return isGranted ? enqueue(activateDevice) : null;
    },
    onReceive: receiveEmitter.subscribe,
    onOpen: notificationCenter.addOpenListener,
    unregister: () => enqueue(deactivateDevice),
    getPermission: notificationCenter.getPermission,
    async present(message) {
      const identifier = message.collapseKey ?? `push-${message.id}`;
      await notificationCenter.presentNotification(identifier, message);
      receiveEmitter.emit(message);
    },
    dismiss: notificationCenter.dismissNotification,
    replaceReminders: (reminders) => enqueue(() => notificationCenter.replaceReminders(reminders)),
    setBadgeCount: notificationCenter.setBadgeCount,
  };
}
