import { useApiMutation, useApiQuery } from './hooks';
import { http } from './http';

const USER_EVENTS = ['user.changed'];

/** A sign-in elsewhere emits no event, so the list is fetched each time that it is shown. */
export function useSignedInDevices() {
  return useApiQuery('/me/sessions', { refreshOn: USER_EVENTS, staleTime: 0 });
}

export function useSignOutDevice() {
  return useApiMutation((sessionId) => http.delete(`/me/sessions/${sessionId}`), USER_EVENTS);
}

export function useSignOutOtherDevices() {
  return useApiMutation(() => http.delete('/me/sessions/others'), USER_EVENTS);
}

export function useRequestDeletion() {
  return useApiMutation(() => http.post('/me/deletion'), USER_EVENTS);
}

export function useCancelDeletion() {
  return useApiMutation(() => http.delete('/me/deletion'), USER_EVENTS);
}
