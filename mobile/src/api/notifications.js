import { useQuery } from '@tanstack/react-query';
import { useServices } from '../device/ServicesContext';
import { useApiMutation, useApiQuery, usePagedApiQuery } from './hooks';
import { http } from './http';
import { useEditProfile, useMe } from './users';

const NOTIFICATION_EVENTS = ['notification.new', 'notification.read'];

export function useUnreadNotificationCount() {
  return useApiQuery('/notifications/unread', { refreshOn: NOTIFICATION_EVENTS }).data?.count;
}

/** The server translates the text, so each language has its own cache entry. */
export function useNotifications(language) {
  return usePagedApiQuery('/notifications', {
    queryKey: ['/notifications', { language }],
    refreshOn: NOTIFICATION_EVENTS,
  });
}

export function useMarkNotificationRead() {
  return useApiMutation((id) => http.post(`/notifications/${id}/read`), ['notification.read']);
}

export function useMarkInboxRead() {
  return useApiMutation(
    (throughId) => http.post('/notifications/read', { throughId }),
    ['notification.read'],
  );
}

export function useNotificationSettings() {
  return useApiQuery('/notifications/settings', { refreshOn: ['user.changed'] });
}

export function useEditNotificationSettings() {
  return useApiMutation(
    (changes) => http.patch('/notifications/settings', changes),
    ['user.changed'],
  );
}

/** `permission` is read again whenever the app returns to the foreground, as it does from Settings. */
export function usePushRegistration() {
  const { push } = useServices();
  const me = useMe();
  const editProfile = useEditProfile();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: push.getPermission,
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  });

  async function registerDevice() {
    const pushToken = await push.register();
    await refetch();
    // A refusal keeps the stored token, which may be another device's.
    if (pushToken !== null && pushToken !== me.pushToken) await editProfile({ pushToken });
  }

  return { permission, registerDevice };
}
