/** The browser's Notification API. It alerts only while the app's tab is open. */
import { createEmitter } from '../utils/emitter';

// Safari on iOS lacks the API in a tab, and Chrome on Android allows only service workers to use it.
const IS_SUPPORTED = 'Notification' in window && !navigator.userAgent.includes('Android');

const openEmitter = createEmitter();
const notificationsByIdentifier = new Map();
let reminderTimers = [];

export async function getPermission() {
  if (!IS_SUPPORTED) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestPermission() {
  return IS_SUPPORTED && (await Notification.requestPermission()) === 'granted';
}

export async function presentNotification(identifier, { title, body, link }) {
  const notification = new Notification(title, { body, tag: identifier, renotify: true });
  notificationsByIdentifier.set(identifier, notification);
  notification.onclick = () => {
    window.focus();
    dismissNotification(identifier);
    openEmitter.emit({ link });
  };
}

export async function dismissNotification(identifier) {
  notificationsByIdentifier.get(identifier)?.close();
  notificationsByIdentifier.delete(identifier);
}

export async function replaceReminders(reminders) {
  reminderTimers.forEach((timer) => clearTimeout(timer));
  reminderTimers = reminders.map((reminder) =>
    setTimeout(() => presentNotification(reminder.id, reminder), reminder.at - Date.now()),
  );
}

export async function setBadgeCount(count) {
  await navigator.setAppBadge?.(count);
}

export async function clearNotifications() {
  await replaceReminders([]);
  await Promise.all([...notificationsByIdentifier.keys()].map(dismissNotification));
  await setBadgeCount(0);
}

export const addOpenListener = openEmitter.subscribe;
