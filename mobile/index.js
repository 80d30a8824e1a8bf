import { registerRootComponent } from 'expo';
import { App } from './App';
import { createDeviceServices } from './src/device/deviceServices';
import { getServerUrl } from './src/device/serverUrl';

const services = createDeviceServices(getServerUrl());

registerRootComponent(() => <App services={services} />);
