import { useApiQuery } from './hooks';

export function useUnreadNotificationCount() {
  return useApiQuery('/notifications/unread', { refreshOn: ['notification.new'] }).data?.count;
}
