import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { runExpoTool, SERVER_HOST } from './expoCli.js';

// Introspection runs the config plugins without generating a native project.
const config = JSON.parse(await runExpoTool('expo', 'config', '--type', 'introspect', '--json'));

function listPermissionKeys(entries) {
  return Object.keys(entries)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

test('iOS asks only for the camera, location and photos', () => {
  assert.deepEqual(listPermissionKeys(config.ios.infoPlist), [
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('every iOS permission has a reason in Korean', () => {
  const korean = JSON.parse(
    readFileSync(new URL('../../mobile/languages/ko.json', import.meta.url)),
  );
  assert.deepEqual(listPermissionKeys(korean.ios), listPermissionKeys(config.ios.infoPlist));
});

test('the Android config declares only the permissions that the app uses', () => {
  assert.deepEqual(config.android.permissions.map((name) => name.split('.').at(-1)).sort(), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('both apps are associated with the server’s domain', () => {
  assert.deepEqual(config.ios.entitlements['com.apple.developer.associated-domains'], [
    `webcredentials:${SERVER_HOST}`,
    `applinks:${SERVER_HOST}`,
  ]);
  assert.equal(config.android.intentFilters[0].data.host, SERVER_HOST);
});

for (const [platform, isLinked] of [
  ['android', true],
  ['ios', false],
]) {
  test(`react-native-date-picker is ${isLinked ? 'linked' : 'not linked'} on ${platform}`, async () => {
    const args = ['react-native-config', '--platform', platform, '--json'];
    const { dependencies } = JSON.parse(await runExpoTool('expo-modules-autolinking', ...args));
    assert.equal('react-native-date-picker' in dependencies, isLinked);
  });
}
