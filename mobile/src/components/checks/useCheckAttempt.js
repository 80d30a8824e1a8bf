import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { reportError } from '../../device/errorReporting';
import { useServices } from '../../device/ServicesContext';
import { createProofCollectors, runCheckAttempt } from '../../store/checkAttempt';
import { useCheckQueue } from '../../store/CheckQueueProvider';
import { createId } from '../../utils/createId';

export function isAccepted(outcome) {
  return outcome?.status === 'recorded' || outcome?.status === 'queued';
}

/**
 * Runs one attempt when the component mounts.
 * @returns {{ steps: object, outcome: object | null, finishScan?: Function }} `finishScan` is set while
 *   the attempt waits for the scanner.
 */
export function useCheckAttempt({ store, kind, shiftId, unscheduled = false }) {
  const { location, wifi } = useServices();
  const queue = useCheckQueue();
  const [steps, setSteps] = useState({});
  const [outcome, setOutcome] = useState(null);
  const [scan, setScan] = useState(null);

  async function scanQrCode() {
    const result = await new Promise((resolve) => setScan({ resolve }));
    setScan(null);
    return result;
  }

  const runAttempt = useEffectEvent(() =>
    runCheckAttempt({
      store,
      queue,
      check: {
        id: createId(),
        storeId: store.id,
        storeName: store.name,
        shiftId,
        kind,
        unscheduled,
      },
      collectors: createProofCollectors({ location, wifi, scanQrCode }),
      onStep: (method, step) => setSteps((previous) => ({ ...previous, [method]: step })),
    }),
  );

  useEffect(() => {
    runAttempt().then((result) => {
      setOutcome({ ...result, finishedAt: Date.now() });
      notificationAsync(NotificationFeedbackType[isAccepted(result) ? 'Success' : 'Error']).catch(
        reportError,
      );
    });
  }, []);

  return { steps, outcome, finishScan: scan?.resolve };
}
