import { findShiftRecord, hasCheckIn } from '@dangbeon/rules/attendance.js';
import { applyUnsentChecks } from '@dangbeon/rules/duty.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDutyQuery } from '../../api/checks';
import { reportError } from '../../device/errorReporting';
import { useServices } from '../../device/ServicesContext';
import { useCheckQueue } from '../../store/CheckQueueProvider';
import { useSessionEnd } from '../../store/SessionProvider';
import { useGeofencePermission } from './useGeofencePermission';

/** Keeps the phone's geofences equal to the worker's upcoming shifts. */
export function ArrivalPromptSync() {
  const { t } = useTranslation();
  const { geofence } = useServices();
  const duty = useDutyQuery().data;
  const { unsentChecks } = useCheckQueue();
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
