import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { reportUnexpectedError } from '../../api/errors';
import { usePushRegistration } from '../../api/notifications';
import { useMe } from '../../api/users';
import { useServices } from '../../device/ServicesContext';
import { useIsOnline } from '../../store/connectivity';

const PROMPTED_STORAGE_KEY = 'dangbeon.pushPrompted';

/** Prompts for permission once per installation, and keeps a token registered while it is granted. */
export function PushRegistration() {
  const { storage } = useServices();
  const { permission, registerDevice } = usePushRegistration();
  const isOnline = useIsOnline();
  const hasStoredToken = useMe().pushToken !== null;

  const syncRegistration = useEffectEvent(async () => {
    // Browsers ignore or penalize a prompt that does not follow a tap.
    const canPrompt = permission === 'undetermined' && Platform.OS !== 'web';
    if (permission === 'granted') {
      await registerDevice();
    } else if (canPrompt && !(await storage.getItem(PROMPTED_STORAGE_KEY))) {
      await storage.setItem(PROMPTED_STORAGE_KEY, 'true');
      await registerDevice();
    }
  });

  useEffect(() => {
    if (isOnline) syncRegistration().catch(reportUnexpectedError);
  }, [permission, isOnline, hasStoredToken]);

  return null;
}
