import { toInstant } from '@dangbeon/rules/time.js';
import * as Location from 'expo-location';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { geofence } from '../src/device/geofence';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-location', () => ({
  GeofencingEventType: { Enter: 1, Exit: 2 },
  getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ scheduleNotificationAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => true),
  unregisterTaskAsync: jest.fn(),
}));

const [[, runTask]] = defineTask.mock.calls;
const DATE = '2027-03-08';

function watchStores(storeIds) {
  const span = { startAt: toInstant(DATE, '09:00'), endAt: toInstant(DATE, '13:00') };
  return geofence.watchStores(
    storeIds.map((id) => ({ id, lat: 37.5, lng: 127, radiusM: 100 })),
    storeIds.map((storeId) => ({ ...span, shiftId: storeId, storeId, title: 'Arrived', body: '' })),
  );
}

function crossBoundary(time, eventType = Location.GeofencingEventType.Enter) {
  jest.spyOn(Date, 'now').mockReturnValue(toInstant(DATE, time));
  return runTask({ data: { eventType, region: { identifier: 'cafe' } } });
}

beforeEach(() => watchStores(['cafe']));
afterEach(() => geofence.stopWatching());

test('entering inside the check-in window prompts once', async () => {
  await crossBoundary('08:30');
  await crossBoundary('08:40');
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Arrived', data: { link: '/check' } } }],
  ]);
});

test.each(['08:29', '13:00'])(
  'entering at %s, outside the window, does not prompt',
  async (time) => {
    await crossBoundary(time);
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  },
);

test('leaving does not prompt', async () => {
  await crossBoundary('09:00', Location.GeofencingEventType.Exit);
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('nothing prompts after watching has stopped', async () => {
  await geofence.stopWatching();
  await crossBoundary('09:00');
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('at most 20 regions are registered', async () => {
  await watchStores(Array.from({ length: 25 }, (_, index) => `store-${index}`));
  expect(Location.startGeofencingAsync.mock.lastCall[1]).toHaveLength(20);
});
