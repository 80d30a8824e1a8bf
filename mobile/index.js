import { registerRootComponent } from 'expo';
import { App } from './App';
import { createDeviceServices } from './src/device/deviceServices';
import { startErrorReporting } from './src/device/errorReporting';
import { getServerUrl } from './src/device/serverUrl';

startErrorReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const services = createDeviceServices(getServerUrl());

registerRootComponent(() => <App services={services} />);
