import { i18n } from '@dangbeon/locales';
import { NOTIFICATION_CATEGORIES } from '@dangbeon/rules/notificationCategories.js';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** iOS keeps at most 64 pending notifications per app. */
const MAX_SCHEDULED_REMINDERS = 60;

// Without a handler, a notification is not displayed while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toContent({ title, body, link }) {
  return { title, body, sound: true, data: { link } };
}

/** Android 13 reports the status `denied` before the first request, so `canAskAgain` decides. */
export async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannels() {
  for (const category of NOTIFICATION_CATEGORIES) {
    await Notifications.setNotificationChannelAsync(category, {
      name: i18n.t(`notifications.categories.${category}.label`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Resolves with true if the permission is granted. */
export async function requestPermission() {
  // Android 13 shows its prompt only once a channel exists.
  if (Platform.OS === 'android') await createAndroidChannels();
  // On Android every request pauses the activity, even one that shows no prompt.
  if ((await getPermission()) === 'granted') return true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function presentNotification(identifier, message) {
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: toContent(message),
    // A trigger with only a channel fires at once on both platforms.
    trigger: { channelId: message.category },
  });
}

export function dismissNotification(identifier) {
  return Notifications.dismissNotificationAsync(identifier);
}

export async function replaceReminders(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const reminder of reminders.slice(0, MAX_SCHEDULED_REMINDERS)) {
    await Notifications.scheduleNotificationAsync({
      identifier: reminder.id,
      content: toContent(reminder),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.at,
        channelId: 'reminders',
      },
    });
  }
}

export async function setBadgeCount(count) {
  // On Android the launcher derives its badge from the tray, and a count of 0 clears the tray.
  if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
}

export async function clearNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  await setBadgeCount(0);
}

export function addOpenListener(listener) {
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    listener({ link: notification.request.content.data?.link ?? '/notifications' });
  }
  // The tap that launched the app precedes every listener.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
