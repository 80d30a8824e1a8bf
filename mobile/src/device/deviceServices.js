import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { location } from './location';
import { createNetworkServices } from './network';
import { tokenStorage } from './tokenStorage';

/** @returns {import('./ServicesContext').Services} */
export function createDeviceServices(serverUrl) {
  return {
    serverUrl,
    httpAdapter: getAdapter('xhr'),
    createSocket: (url) => new WebSocket(url),
    storage: AsyncStorage,
    tokenStorage,
    location,
    ...createNetworkServices(serverUrl),
  };
}
