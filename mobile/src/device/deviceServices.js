import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { syncNotifications } from '../store/backgroundNotifications';
import { defineBackgroundSync } from './backgroundSync';
import { geofence } from './geofence';
import { location } from './location';
import { createNetworkServices } from './network';
import { createPushGateway } from './pushGateway';
import { tokenStorage } from './tokenStorage';

/**
 * Call once, at the top level of the entry module, because it also defines the background task.
 * @returns {import('./ServicesContext').Services}
 */
export function createDeviceServices(serverUrl) {
  const services = {
    serverUrl,
    httpAdapter: getAdapter('xhr'),
    createSocket: (url) => new WebSocket(url),
    storage: AsyncStorage,
    tokenStorage,
    location,
    geofence,
    push: createPushGateway(AsyncStorage),
    ...createNetworkServices(serverUrl),
  };
  defineBackgroundSync(() => syncNotifications(services));
  return services;
}
