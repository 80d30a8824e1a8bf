import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedInDevices, useSignOutOtherDevices } from '../../api/account';
import { DeviceCard, SignOutDeviceSheet } from '../../components/account/DeviceCard';
import { ConfirmButton, Page, QueryList, Text } from '../../components/ui';

function isOtherPersonalDevice(session) {
  return !session.isCurrent && session.displayStoreName === null;
}

export function SignedInDevicesScreen() {
  const { t } = useTranslation();
  const devices = useSignedInDevices();
  const signOutOtherDevices = useSignOutOtherDevices();
  const [selectedSession, setSelectedSession] = useState(null);
  const footer = devices.data?.items.some(isOtherPersonalDevice) && (
    <ConfirmButton
      label={t('account.devices.signOutOthers')}
      title={t('account.devices.signOutOthers')}
      message={t('account.devices.signOutOthersMessage')}
      confirmLabel={t('auth.signOut')}
      onConfirm={signOutOtherDevices}
    />
  );
  return (
    <Page title={t('account.more.links.devices')} footer={footer}>
      <QueryList
        query={devices}
        header={<Text color="secondary">{t('account.devices.intro')}</Text>}
        renderItem={(session) => (
          <DeviceCard session={session} onSignOut={() => setSelectedSession(session)} />
        )}
      />
      {selectedSession && (
        <SignOutDeviceSheet session={selectedSession} onClose={() => setSelectedSession(null)} />
      )}
    </Page>
  );
}
