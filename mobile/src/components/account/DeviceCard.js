import { toKoreanDate } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useSignOutDevice } from '../../api/account';
import { Card, ConfirmSheet, IconButton, ListRow, Pill, Row, Text } from '../ui';

function formatDeviceName({ displayStoreName, deviceName }, t) {
  if (displayStoreName) return t('account.devices.display', { storeName: displayStoreName });
  return deviceName ?? t('account.devices.unnamed');
}

export function DeviceCard({ session, onSignOut }) {
  const { t } = useTranslation();
  const name = formatDeviceName(session, t);
  const signOutButton = (
    <IconButton
      icon="log-out-outline"
      tone="bad"
      label={t('account.devices.signOutLabel', { name })}
      onPress={onSignOut}
    />
  );
  return (
    <Card>
      <ListRow
        icon={session.displayStoreName ? 'qr-code' : 'phone-portrait'}
        title={name}
        detail={t('account.devices.signedInOn', {
          date: toKoreanDate(Date.parse(session.createdAt)),
        })}
        trailing={session.isCurrent ? null : signOutButton}
      >
        {session.isCurrent ? (
          <Row>
            <Pill tone="good" icon="checkmark-circle" label={t('account.devices.current')} />
          </Row>
        ) : (
          <Text variant="caption" color="secondary">
            {t('account.devices.lastUsed', { date: toKoreanDate(Date.parse(session.lastUsedAt)) })}
          </Text>
        )}
      </ListRow>
    </Card>
  );
}

export function SignOutDeviceSheet({ session, onClose }) {
  const { t } = useTranslation();
  const signOutDevice = useSignOutDevice();
  const message = session.displayStoreName
    ? t('account.devices.signOutDisplayMessage')
    : t('account.devices.signOutMessage', { name: formatDeviceName(session, t) });
  return (
    <ConfirmSheet
      isDestructive
      title={t('account.devices.signOutTitle')}
      message={message}
      confirmLabel={t('auth.signOut')}
      onConfirm={() => signOutDevice(session.id)}
      onClose={onClose}
    />
  );
}
