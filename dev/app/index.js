import { createDeviceServices } from '@dangbeon/mobile/src/device/deviceServices';
import { getServerUrl } from '@dangbeon/mobile/src/device/serverUrl';
import { registerRootComponent } from 'expo';
import { DevApp } from './DevApp';
import { applyStandIns } from './standIns';

// `npm run dev` serves the API on its own port; an exported dev build shares the API's origin.
const serverUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? getServerUrl();
const services = applyStandIns(createDeviceServices(serverUrl));

registerRootComponent(() => <DevApp services={services} />);
