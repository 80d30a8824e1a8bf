import { useApiMutation, useApiQuery } from './hooks';
import { http } from './http';

export function useMeQuery() {
  return useApiQuery('/me', { refreshOn: ['user.changed'] });
}

/** The signed-in user. Screens mount only after it has loaded. */
export function useMe() {
  return useMeQuery().data;
}

export function useEditProfile() {
  return useApiMutation((changes) => http.patch('/me', changes), ['user.changed']);
}
