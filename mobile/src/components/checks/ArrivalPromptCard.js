import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../../device/ServicesContext';
import { Button, Card, ListRow, Notice, Pill } from '../ui';
import { useGeofencePermission } from './useGeofencePermission';

/** Explains the "always" permission before asking for it. */
export function ArrivalPromptCard() {
  const { t } = useTranslation();
  const { geofence } = useServices();
  const permission = useGeofencePermission(geofence);
  const [wasRefused, setWasRefused] = useState(false);
  if (geofence === null) return null;

  async function requestPermission() {
    setWasRefused(!(await geofence.requestPermission()));
    await permission.refetch();
  }

  return (
    <Card>
      <ListRow
        icon="navigate"
        title={t('checks.arrival.title')}
        detail={t('checks.arrival.body')}
        trailing={permission.data && <Pill tone="good" label={t('checks.arrival.on')} />}
      />
      {!permission.data && !wasRefused && (
        <Button variant="tinted" label={t('checks.arrival.turnOn')} onPress={requestPermission} />
      )}
      {!permission.data && wasRefused && (
        <Notice tone="warning" message={t('checks.arrival.refused')}>
          <Button label={t('checks.arrival.openSettings')} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </Card>
  );
}
