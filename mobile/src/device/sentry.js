import { init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { removePersonalData } from './sentryEvent';

export { captureException } from '@sentry/react-native';

export function initializeSentry(dsn) {
  init({
    dsn,
    release: `dangbeon@${Constants.expoConfig.version}`,
    // The native SDKs bypass `beforeSend`, add an installation id and keep unsent events on disk.
    enableNative: false,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs with coordinates, console output and the labels of tapped rows.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: removePersonalData,
  });
}
