import { QR_SLOT_MS } from '@dangbeon/rules/checkProof.js';
import { getDeviceName } from './auth';
import { useApiMutation, useApiQuery } from './hooks';
import { http } from './http';

export function useQrCodes(storeId) {
  return useApiQuery(`/stores/${storeId}/qr`, {
    persist: false,
    gcTime: 0,
    staleTime: 0,
    refetchInterval: QR_SLOT_MS,
  });
}

export function useDisplays(storeId) {
  return useApiQuery(`/stores/${storeId}/displays`, {
    refreshOn: ['store.changed'],
    scope: { storeId },
  });
}

/** Ends the caller's session on the server and resolves with the display's `token`. */
export function createDisplay(storeId) {
  return http.post(`/stores/${storeId}/displays`, { deviceName: getDeviceName() });
}

export function revokeCurrentDisplay(storeId) {
  return http.delete(`/stores/${storeId}/displays/current`);
}

export function useRevokeDisplay(storeId) {
  return useApiMutation(
    (displayId) => http.delete(`/stores/${storeId}/displays/${displayId}`),
    ['store.changed'],
    { storeId },
  );
}
