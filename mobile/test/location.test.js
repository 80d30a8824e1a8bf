import * as Location from 'expo-location';
import { location } from '../src/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

test('A8: a fix that never arrives times out after 8 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = location.getPosition();
  await jest.advanceTimersByTimeAsync(8000);
  expect(await result).toEqual({ failure: 'timeout' });
});

test('location services that are off give no position', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await location.getPosition()).toEqual({ failure: 'unavailable' });
});

test('a refused permission requests no fix', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await location.getPosition()).toEqual({ failure: 'denied' });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('Android’s mocked flag reaches the position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 37.5, longitude: 127, accuracy: 5 },
    mocked: true,
  });
  expect(await location.getPosition()).toEqual({
    position: { lat: 37.5, lng: 127, accuracyM: 5, mocked: true },
  });
});
