import './nativeMocks';
import storage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { WebSocket } from 'ws';
import { App } from '../../App';
import { createDeviceServices } from '../../src/device/deviceServices';
import { saveCredentials } from '../../src/store/credentials';
import { sendNodeRequest } from './apiProcess';

configure({ asyncUtilTimeout: 30_000 });

/** Mounts the whole app, signed in as `user` unless that is null, and returns its services. */
export async function launchApp({ serverUrl }, user, path) {
  onlineManager.setOnline(true);
  await storage.clear();
  if (user) await saveCredentials(storage, { token: user.token, userId: user.id });
  getLinkingURL.mockReturnValue(path ? `dangbeon://${path}` : null);
  const services = {
    ...createDeviceServices(serverUrl),
    httpAdapter: sendNodeRequest,
    createSocket: (url) => new WebSocket(url).on('error', jest.fn()),
    tokenStorage: storage,
  };
  await renderAsync(<App services={services} />);
  return services;
}
