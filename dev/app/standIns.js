import { createObservableState } from '@dangbeon/mobile/src/utils/observableState';
import { createRecordingPush } from './recordingPush';
import { tabStorage } from './tabStorage';

const STORAGE_KEY = 'dangbeon.standIns';

/** A null `location` or `bssid` leaves the real device in charge. */
export const standIns = createObservableState({
  location: null,
  bssid: null,
  isOffline: false,
  isPushRefused: false,
});

const recordingPush = createRecordingPush(() => standIns.getState().isPushRefused);
// Browser tests read the recording and fire its events.
globalThis.recordingPush = recordingPush;

export async function restoreStandIns() {
  standIns.setState({
    ...standIns.getState(),
    ...JSON.parse(await tabStorage.getItem(STORAGE_KEY)),
  });
}

export async function updateStandIns(changes) {
  standIns.setState({ ...standIns.getState(), ...changes });
  await tabStorage.setItem(STORAGE_KEY, JSON.stringify(standIns.getState()));
}

function subscribeToConnection(connection, listener) {
  let isDeviceOnline = true;
  const reportState = () => listener(isDeviceOnline && !standIns.getState().isOffline);
  const unsubscribers = [
    standIns.subscribe(reportState),
    connection.subscribe((isOnline) => {
      isDeviceOnline = isOnline;
      reportState();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

function createRefusedSocket() {
  const socket = { close: () => clearTimeout(timer) };
  const timer = setTimeout(() => socket.onclose({ code: 1006 }));
  return socket;
}

function createInterruptibleSocket(device, url) {
  if (standIns.getState().isOffline) return createRefusedSocket();
  const socket = device.createSocket(url);
  const unsubscribe = standIns.subscribe(() => standIns.getState().isOffline && socket.close());
  socket.addEventListener('close', unsubscribe);
  return socket;
}

/** Wraps the real device services so that the dev panel can override them. */
export function applyStandIns(device) {
  return {
    ...device,
    storage: tabStorage,
    tokenStorage: tabStorage,
    push: recordingPush,
    location: {
      getPosition: async () => standIns.getState().location ?? device.location.getPosition(),
    },
    wifi: { getBssid: async () => standIns.getState().bssid ?? device.wifi.getBssid() },
    connection: { subscribe: (listener) => subscribeToConnection(device.connection, listener) },
    createSocket: (url) => createInterruptibleSocket(device, url),
    async httpAdapter(config) {
      if (standIns.getState().isOffline) throw new Error('The connection stand-in is offline');
      return device.httpAdapter(config);
    },
  };
}
