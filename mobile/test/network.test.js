import { configure, fetch as fetchNetworkState } from '@react-native-community/netinfo';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { readBssid } from '../src/device/bssid';
import { location } from '../src/device/location';
import { createNetworkServices } from '../src/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(async () => ({ details: null })),
}));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

test('reachability is checked against the app’s own server', () => {
  createNetworkServices('https://dangbeon.example');
  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://dangbeon.example/health' }),
  );
});

test.each([
  ['A9: iOS omits leading zeros', { bssid: '1e:2f:3a:4:b:c0' }, '1e:2f:3a:04:0b:c0'],
  ['A10: Android withholds it', { bssid: '02:00:00:00:00:00' }, null],
  ['there is no connection', null, null],
])('the BSSID is read when %s', async (_, details, expected) => {
  fetchNetworkState.mockResolvedValue({ details });
  expect(await readBssid(createNetworkServices('https://dangbeon.example').wifi)).toBe(expected);
});

test('reading the BSSID asks for the location permission', async () => {
  await createNetworkServices('https://dangbeon.example').wifi.getBssid();
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a permission that was refused for GPS is not requested again for Wi-Fi', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await location.getPosition();
  await createNetworkServices('https://dangbeon.example').wifi.getBssid();
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});
