import { findShiftRecord, hasCheckIn } from '@dangbeon/rules/attendance.js';
import { applyUnsentChecks } from '@dangbeon/rules/duty.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDutyQuery } from '../../api/checks';
import { reportError } from '../../device/errorReporting';
import { useServices } from '../../device/ServicesContext';
import { useCheckQueue } from '../../store/CheckQueueProvider';
import { useSessionEnd } from '../../store/SessionProvider';
import { Button, Card, ListRow, Notice, Pill } from '../ui';

/** Refetched on return to the foreground, because the permission is changed in system settings. */
function useGeofencePermission(geofence) {
  return useQuery({
    queryKey: ['geofencePermission'],
    queryFn: () => geofence.hasPermission(),
    enabled: geofence !== null,
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });
}

/** Keeps the phone's geofences equal to the worker's upcoming shifts. */
export function ArrivalPromptSync() {
  const { t } = useTranslation();
  const { geofence } = useServices();
  const duty = useDutyQuery().data;
  const unsentChecks = useCheckQueue().waiting;
  const isPermitted = useGeofencePermission(geofence).data;

  useEffect(() => {
    if (!duty || !isPermitted) return;
    const records = applyUnsentChecks(duty, unsentChecks);
    const prompts = duty.shifts
      .filter((shift) => duty.stores.some((store) => store.id === shift.storeId))
      .filter((shift) => !hasCheckIn(findShiftRecord(records, shift)))
      .map(({ id, storeId, storeName, start, startAt, endAt }) => ({
        shiftId: id,
        storeId,
        startAt,
        endAt,
        title: t('checks.arrival.promptTitle', { storeName }),
        body: t('checks.arrival.promptBody', { start }),
      }));
    geofence.watchStores(duty.stores, prompts).catch(reportError);
  }, [geofence, duty, unsentChecks, isPermitted, t]);
  useSessionEnd(() => geofence?.stopWatching());

  return null;
}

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
