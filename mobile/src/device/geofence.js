/** Prompts the worker on arrival at a store. It shows a notification and never records a check. */
import { isWindowOpen } from '@dangbeon/rules/attendance.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { reportError } from './errorReporting';

/**
 * A shift without a check-in. Its text is translated in advance, since the task runs without the app.
 * @typedef {{ shiftId: string, storeId: string, startAt: number, endAt: number, title: string, body: string }} ArrivalPrompt
 */

const TASK_NAME = 'dangbeon.geofence';
const PROMPTS_KEY = 'dangbeon.arrivalPrompts';
const LAST_PROMPT_KEY = 'dangbeon.lastPromptedShiftId';

/** The limit of iOS; Android allows 100. */
const MAX_REGION_COUNT = 20;

async function promptOnArrival(storeId) {
  const prompts = JSON.parse(await AsyncStorage.getItem(PROMPTS_KEY)) ?? [];
  const prompt = prompts.find((item) => item.storeId === storeId && isWindowOpen(item, Date.now()));
  // Registering a region while inside it fires Enter again.
  if (!prompt || prompt.shiftId === (await AsyncStorage.getItem(LAST_PROMPT_KEY))) return;
  await AsyncStorage.setItem(LAST_PROMPT_KEY, prompt.shiftId);
  await scheduleNotificationAsync({
    content: { title: prompt.title, body: prompt.body, sound: true, data: { link: '/check' } },
    trigger: { channelId: 'reminders' },
  });
}

defineTask(TASK_NAME, async ({ data, error }) => {
  if (error) reportError(new Error(`Geofencing failed with code ${error.code}`));
  else if (data.eventType === Location.GeofencingEventType.Enter)
    await promptOnArrival(data.region.identifier);
});

async function hasPermission() {
  return (await Location.getBackgroundPermissionsAsync()).granted;
}

/** Both systems grant "always" only on top of the foreground permission. */
async function requestPermission() {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return false;
  return (await Location.requestBackgroundPermissionsAsync()).granted;
}

async function stopWatching() {
  await AsyncStorage.multiRemove([PROMPTS_KEY, LAST_PROMPT_KEY]);
  // Unlike `stopGeofencingAsync`, this also works after the permission was withdrawn.
  if (await isTaskRegisteredAsync(TASK_NAME)) await unregisterTaskAsync(TASK_NAME);
}

/** @param {ArrivalPrompt[]} prompts In start order, so the soonest stores get the limited regions. */
async function watchStores(stores, prompts) {
  if (prompts.length === 0 || !(await hasPermission())) {
    await stopWatching();
    return;
  }
  const storeIds = [...new Set(prompts.map((prompt) => prompt.storeId))].slice(0, MAX_REGION_COUNT);
  const regions = stores
    .filter((store) => storeIds.includes(store.id))
    .map((store) => ({
      identifier: store.id,
      latitude: store.lat,
      longitude: store.lng,
      radius: store.radiusM,
    }));
  await AsyncStorage.setItem(PROMPTS_KEY, JSON.stringify(prompts));
  await Location.startGeofencingAsync(TASK_NAME, regions);
}

export const geofence = { hasPermission, requestPermission, watchStores, stopWatching };
