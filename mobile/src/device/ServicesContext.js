import { createContext, use } from 'react';

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * What an entry point hands to the app.
 * @typedef {object} Services
 * @property {string} serverUrl
 * @property {import('axios').AxiosAdapter} httpAdapter
 * @property {(url: string) => WebSocket} createSocket
 * @property {KeyValueStorage} storage
 * @property {KeyValueStorage} tokenStorage
 * @property {import('./location').LocationService} location
 * @property {import('./network').WifiService} wifi
 * @property {import('./network').ConnectionService} connection
 * @property {import('./pushGateway').PushGateway} push
 * @property {typeof import('./geofence').geofence | null} geofence Null in a browser.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return use(ServicesContext);
}
