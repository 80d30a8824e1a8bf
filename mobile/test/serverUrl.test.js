import { getServerUrl } from '../src/device/serverUrl';

test('a phone build refuses an http:// server', () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://app.example.com';
  expect(getServerUrl).toThrow('must start with https://');
});

test('a phone build accepts an https:// server with a trailing slash', () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://app.example.com/';
  expect(getServerUrl()).toBe('https://app.example.com');
});
