import { NOTIFICATION_CATEGORIES } from '@dangbeon/rules/notificationCategories.js';
import { useTranslation } from 'react-i18next';
import { useNotificationSettings } from '../../api/notifications';
import { useMe } from '../../api/users';
import { CategoryToggle } from '../../components/notifications/CategoryToggle';
import { PermissionNotice } from '../../components/notifications/PermissionNotice';
import { Page, QueryView, RowGroup, Scroll, Text } from '../../components/ui';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const settingsQuery = useNotificationSettings();
  const isWorker = useMe().role === 'worker';
  const categories = NOTIFICATION_CATEGORIES.filter(
    (category) => isWorker || category !== 'reminders',
  );

  return (
    <Page title={t('notifications.settings.title')}>
      <Scroll>
        <PermissionNotice />
        <QueryView query={settingsQuery}>
          {(settings) => (
            <RowGroup>
              {categories.map((category) => (
                <CategoryToggle key={category} category={category} isEnabled={settings[category]} />
              ))}
            </RowGroup>
          )}
        </QueryView>
        <Text variant="caption" color="secondary">
          {t('notifications.settings.hint')} {t('notifications.settings.delay')}
        </Text>
      </Scroll>
    </Page>
  );
}
