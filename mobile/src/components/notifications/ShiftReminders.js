import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDutyQuery } from '../../api/checks';
import { useNotificationSettings, usePushRegistration } from '../../api/notifications';
import { reportError } from '../../device/errorReporting';
import { useServices } from '../../device/ServicesContext';
import { useCheckQueue } from '../../store/CheckQueueProvider';
import { scheduleShiftReminders } from '../../store/shiftReminders';

/** Schedules reminders on the phone, so that they fire while the app is closed or offline. */
export function ShiftReminders() {
  const { t } = useTranslation();
  const { push } = useServices();
  const isGranted = usePushRegistration().permission === 'granted';
  const duty = useDutyQuery().data;
  const { unsentChecks } = useCheckQueue();
  const settings = useNotificationSettings().data;

  useEffect(() => {
    if (!isGranted || !duty || !settings) return;
    scheduleShiftReminders(push, { duty, unsentChecks, settings, t }).catch(reportError);
  }, [push, isGranted, duty, unsentChecks, settings, t]);

  return null;
}
