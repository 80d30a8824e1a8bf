import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useMarkInboxRead,
  useNotifications,
  usePushRegistration,
  useUnreadNotificationCount,
} from '../../api/notifications';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import {
  isPermissionMissing,
  PermissionNotice,
} from '../../components/notifications/PermissionNotice';
import { IconButton, Page, QueryList, StateMessage } from '../../components/ui';

export function NotificationListScreen() {
  const { t, i18n } = useTranslation();
  const linkTo = useLinkTo();
  const notifications = useNotifications(i18n.language);
  const unreadCount = useUnreadNotificationCount();
  const markInboxRead = useMarkInboxRead();
  const { permission } = usePushRegistration();
  const newestId = notifications.data?.items[0]?.id;

  const actions = (
    <>
      {unreadCount > 0 && newestId !== undefined && (
        <IconButton
          icon="checkmark-done"
          tone="action"
          label={t('notifications.markAllRead')}
          onPress={() => markInboxRead(newestId)}
        />
      )}
      <IconButton
        icon="settings-outline"
        label={t('notifications.settings.title')}
        onPress={() => linkTo('/settings/notifications')}
      />
    </>
  );

  return (
    <Page title={t('common.notifications')} actions={actions}>
      <QueryList
        query={notifications}
        header={isPermissionMissing(permission) && <PermissionNotice />}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <StateMessage
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyBody')}
          />
        }
      />
    </Page>
  );
}
