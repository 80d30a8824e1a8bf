/** The shipped gateway and effects against the real server. Only Expo's native modules are mocked. */
import { i18n } from '@dangbeon/locales';
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { I18nextProvider } from 'react-i18next';
import { WebSocket } from 'ws';
import { useMe } from '../src/api/users';
import { PushDelivery } from '../src/components/notifications/PushDelivery';
import { PushRegistration } from '../src/components/notifications/PushRegistration';
import { ShiftReminders } from '../src/components/notifications/ShiftReminders';
import { defineBackgroundSync } from '../src/device/backgroundSync';
import { createPushGateway } from '../src/device/pushGateway';
import { ServicesContext } from '../src/device/ServicesContext';
import { syncNotifications } from '../src/store/backgroundNotifications';
import { CheckQueueProvider } from '../src/store/CheckQueueProvider';
import { saveCredentials } from '../src/store/credentials';
import { LiveProvider } from '../src/store/LiveProvider';
import { SessionProvider, useSession } from '../src/store/SessionProvider';
import { sendNodeRequest, startApiProcess } from './support/apiProcess';

const mockLinkTo = jest.fn();

jest.mock('@react-navigation/native', () => ({ useLinkTo: () => mockLinkTo }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const WAIT_OPTIONS = { timeout: 15_000 };
const SHIFT = { date: '2027-03-16', start: '09:00', end: '13:00', breakMin: 0 };

let apiProcess;
let workplace;
let services;

function NotificationEffects() {
  if (!useMe()) return null;
  return (
    <LiveProvider>
      <PushRegistration />
      <PushDelivery />
      <CheckQueueProvider>
        <ShiftReminders />
      </CheckQueueProvider>
    </LiveProvider>
  );
}

function Session() {
  const { cache } = useSession();
  if (!cache) return null;
  return (
    <QueryClientProvider client={cache.queryClient}>
      <NotificationEffects />
    </QueryClientProvider>
  );
}

/** Resolves once the server has the push token and the device has its last-seen id. */
async function openApp() {
  const app = render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SessionProvider>
          <Session />
        </SessionProvider>
      </I18nextProvider>
    </ServicesContext>,
  );
  await waitFor(async () => {
    expect((await workplace.worker.requestJson('get', '/me')).pushToken).not.toBeNull();
    expect(await storage.getItem('dangbeon.lastPushId')).not.toBeNull();
  }, WAIT_OPTIONS);
  return app;
}

async function publishSchedule() {
  const { owner, store, worker } = workplace;
  await owner.requestJson('post', `/stores/${store.id}/shifts`, { ...SHIFT, workerId: worker.id });
  await owner.requestJson('post', `/stores/${store.id}/weeks/2027-03-15/publish`);
}

function runBackgroundTask() {
  defineBackgroundSync(() => syncNotifications(services));
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask();
}

function listScheduledRequests(channelId) {
  return Notifications.scheduleNotificationAsync.mock.calls
    .map(([request]) => request)
    .filter(({ trigger }) => trigger.channelId === channelId);
}

function createTapResponse(link) {
  return { notification: { request: { content: { data: { link } } } } };
}

beforeAll(() => {
  apiProcess = startApiProcess();
});

afterAll(() => apiProcess.stop());

beforeEach(async () => {
  workplace = await apiProcess.createFixture('workplace');
  await storage.clear();
  await saveCredentials(storage, { token: workplace.worker.token, userId: workplace.worker.id });
  services = {
    serverUrl: workplace.serverUrl,
    httpAdapter: sendNodeRequest,
    createSocket: (url) => new WebSocket(url).on('error', jest.fn()),
    storage,
    tokenStorage: storage,
    push: createPushGateway(storage),
  };
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

describe('while the app is open', () => {
  test('a published schedule reaches expo-notifications', async () => {
    await openApp();
    await act(publishSchedule);
    await waitFor(() => {
      expect(listScheduledRequests('schedule')).toMatchObject([
        {
          content: {
            title: 'Schedule published',
            data: { link: expect.stringMatching(/^\/schedule/) },
          },
        },
      ]);
    }, WAIT_OPTIONS);
  });

  test('a published shift schedules its two reminders', async () => {
    await openApp();
    await act(publishSchedule);
    await waitFor(() => {
      expect(listScheduledRequests('reminders').slice(-2)).toMatchObject([
        { trigger: { type: 'date', date: Date.parse('2027-03-16T08:30+09:00') } },
        { trigger: { type: 'date', date: Date.parse('2027-03-16T13:00+09:00') } },
      ]);
    }, WAIT_OPTIONS);
  });

  test('a tap opens the notification’s link', async () => {
    await openApp();
    const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    handleResponse(createTapResponse('/requests'));
    expect(mockLinkTo.mock.calls).toEqual([['/requests']]);
  });

  test('the tap that launched the app opens its link', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(createTapResponse('/requests'));
    await openApp();
    expect(mockLinkTo.mock.calls).toEqual([['/requests']]);
  });

  test('the end of the session clears the tray and stops the background task', async () => {
    await openApp();
    await act(() => workplace.worker.requestJson('delete', '/me/sessions/current'));
    await waitFor(() => {
      expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
      expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
    }, WAIT_OPTIONS);
  });
});

describe('the background task', () => {
  test('presents a missed push once', async () => {
    await runBackgroundTask();
    await publishSchedule();
    await runBackgroundTask();
    await runBackgroundTask();
    expect(listScheduledRequests('schedule')).toHaveLength(1);
  });

  test('schedules reminders for a newly published shift', async () => {
    await publishSchedule();
    await runBackgroundTask();
    expect(listScheduledRequests('reminders').map(({ content }) => content.title)).toEqual([
      'Your shift starts at 09:00',
      'Your shift has ended',
    ]);
  });

  test('schedules no reminders when they are switched off', async () => {
    await workplace.worker.requestJson('patch', '/notifications/settings', { reminders: false });
    await publishSchedule();
    await runBackgroundTask();
    expect(listScheduledRequests('reminders')).toEqual([]);
  });

  test('unregisters itself when the session was revoked', async () => {
    await workplace.worker.requestJson('delete', '/me/sessions/current');
    await runBackgroundTask();
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
  });
});

test('register resolves with null when the permission is refused', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await services.push.register()).toBeNull();
});
