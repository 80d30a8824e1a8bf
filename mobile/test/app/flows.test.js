import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import { startApiProcess } from '../support/apiProcess';
import { launchApp } from '../support/launchApp';
import { syncNotifications } from '../../src/store/backgroundNotifications';

const Linking = jest.requireMock('expo-linking');
const NetInfo = jest.requireMock('@react-native-community/netinfo');
const Notifications = jest.requireMock('expo-notifications');

let apiProcess;
let workplace;

function pressButton(name) {
  return screen.findByRole('button', { name }).then(userEvent.press);
}

/** The titles of the reminders that were scheduled since all were last cancelled. */
function listReminderTitles() {
  const cancelOrder =
    Notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder.at(-1);
  const { calls, invocationCallOrder } = Notifications.scheduleNotificationAsync.mock;
  return calls
    .filter(([{ trigger }], index) => trigger.date && invocationCallOrder[index] > cancelOrder)
    .map(([{ content }]) => content.title);
}

async function publishRunningShift() {
  const { owner, store, worker } = workplace;
  const shift = {
    workerId: worker.id,
    date: '2027-03-08',
    start: '08:00',
    end: '13:00',
    breakMin: 0,
  };
  await owner.requestJson('post', `/stores/${store.id}/shifts`, shift);
  await owner.requestJson('post', `/stores/${store.id}/weeks/2027-03-08/publish`);
}

async function checkInAndQueueCheckOut() {
  await publishRunningShift();
  const services = await launchApp(workplace, workplace.worker);
  await pressButton('Check in');
  await pressButton('Done');
  await waitFor(() => expect(listReminderTitles()).toEqual(['Your shift has ended']));
  const [reportNetworkState] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => reportNetworkState({ isConnected: false }));
  await pressButton('Check out');
  await screen.findByText('Check-out queued');
  return services;
}

async function typeIntoRecordSheet() {
  await launchApp(workplace, workplace.owner, `stores/${workplace.store.id}/records`);
  await pressButton(/^Add/);
  fireEvent.changeText(screen.getByLabelText('Check-in'), '0900');
}

beforeAll(() => {
  apiProcess = startApiProcess();
});

afterAll(() => apiProcess.stop());

beforeEach(async () => {
  workplace = await apiProcess.createFixture('workplace');
});

test('the notification that launched the app opens its screen', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { link: '/settings/language' } } } },
  });
  await launchApp(workplace, workplace.worker);
  expect(await screen.findByRole('heading', { name: 'Language' })).toBeOnTheScreen();
});

test('a queued check-out cancels the end-of-shift reminder', async () => {
  await checkInAndQueueCheckOut();
  await waitFor(() => expect(listReminderTitles()).toEqual([]));
});

test('the background task does not restore the reminder of a queued check-out', async () => {
  const services = await checkInAndQueueCheckOut();
  await screen.unmountAsync();
  await syncNotifications(services);
  expect(listReminderTitles()).toEqual([]);
});

test('a sheet inside a sheet is a second Modal only on Android', async () => {
  await typeIntoRecordSheet();
  await pressButton('Close');
  await screen.findByText('Discard your changes?');
  expect(screen.UNSAFE_getAllByType(Modal).length).toBe(Platform.OS === 'android' ? 2 : 1);
});

test('a link hides an edited sheet until its screen returns', async () => {
  await typeIntoRecordSheet();
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url: 'dangbeon://settings/language' }));
  expect(
    screen.queryByLabelText('Check-in', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByLabelText('Check-in')).toHaveDisplayValue('0900');
});

test('adding another shift keeps the same Modal', async () => {
  await publishRunningShift();
  await launchApp(workplace, workplace.owner, 'schedule?weekStart=2027-03-08');
  await pressButton(/08:00–13:00/);
  const { instance } = screen.UNSAFE_getByType(Modal);
  await pressButton(/^Add another/);
  expect(screen.UNSAFE_getByType(Modal).instance === instance).toBe(true);
});

test('the back button leaves the code step for the e-mail step', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp(workplace, null);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'minsu@example.com');
  await pressButton('Send code');
  await screen.findByText(/minsu@example.com/);
  const [, handleBackPress] = addBackListener.mock.lastCall;
  await act(async () => handleBackPress());
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('minsu@example.com');
});
