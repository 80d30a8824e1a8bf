const { ios: permissionReasons } = require('./languages/en.json');
const { version } = require('./package.json');

const NAVY = '#0B2253';

const appId = process.env.APP_ID || 'kr.dangbeon.app';
const sentryProject = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };

/** Returns the hosts whose passkeys and invite links the app handles. A web build has none. */
function listServerHosts(serverUrl) {
  if (!serverUrl) return [];
  if (!serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, received "${serverUrl}"`);
  }
  return [new URL(serverUrl).hostname];
}

const serverHosts = listServerHosts(process.env.EXPO_PUBLIC_SERVER_URL);

// `false` removes a permission that the plugin would otherwise declare.
const plugins = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissionReasons.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission:
        permissionReasons.NSLocationAlwaysAndWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      // Geofencing needs background location, but no foreground service.
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: false,
    },
  ],
  [
    'expo-camera',
    {
      cameraPermission: permissionReasons.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: permissionReasons.NSPhotoLibraryUsageDescription,
      cameraPermission: permissionReasons.NSCameraUsageDescription,
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-notifications', { icon: './assets/notification-mark.png', color: NAVY }],
  ['expo-localization', { supportedLocales: ['en', 'ko'] }],
  ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
  'expo-background-task',
  '@rnmapbox/maps',
];

if (sentryProject.organization && sentryProject.project) {
  plugins.push(['@sentry/react-native/expo', sentryProject]);
}

module.exports = {
  name: 'Dangbeon',
  slug: 'dangbeon',
  scheme: 'dangbeon',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: './languages/en.json', ko: './languages/ko.json' },
  ios: {
    bundleIdentifier: appId,
    buildNumber: '1',
    // A store's QR display is often a tablet.
    supportsTablet: true,
    associatedDomains: serverHosts.flatMap((host) => [
      `webcredentials:${host}`,
      `applinks:${host}`,
    ]),
    entitlements: { 'com.apple.developer.networking.wifi-info': true },
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NAVY,
    },
    // A cloud backup would keep cached pay and messages after sign-out or erasure.
    allowBackup: false,
    // Without it, Android 12 and later can delay a shift reminder. The plugins declare the rest.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template declares these. WRITE_EXTERNAL_STORAGE stays: Android 9 needs it to take a photo.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
    intentFilters: serverHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/join/' },
    })),
  },
  web: { output: 'single', favicon: './assets/logo.png', themeColor: NAVY },
  plugins,
};
