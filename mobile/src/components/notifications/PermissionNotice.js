import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { usePushRegistration } from '../../api/notifications';
import { Button, Notice, Text } from '../ui';

function SettingsHint() {
  const { t } = useTranslation();
  if (Platform.OS === 'web') {
    return (
      <Text variant="caption" color="action">
        {t('notifications.permission.blockedInBrowser')}
      </Text>
    );
  }
  return (
    <Button
      label={t('notifications.permission.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
}

export function isPermissionMissing(permission) {
  return permission !== undefined && permission !== 'granted';
}

/** Renders nothing while notifications are allowed. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { permission, registerDevice } = usePushRegistration();
  if (!isPermissionMissing(permission)) return null;
  return (
    <Notice message={t('notifications.permission.off')}>
      {permission === 'undetermined' && (
        <Button label={t('notifications.permission.allow')} onPress={registerDevice} />
      )}
      {permission === 'denied' && <SettingsHint />}
    </Notice>
  );
}
