import { listDuties } from '@dangbeon/rules/duty.js';
import { useDutyQuery } from '../../api/checks';
import { useCheckQueue } from '../../store/CheckQueueProvider';
import { useNow } from '../../utils/useNow';

/** Today's duties, each with its `store`, as they stand with the unsent checks applied. */
export function useDuties() {
  const { data } = useDutyQuery();
  const { unsentChecks } = useCheckQueue();
  const now = useNow();
  if (!data) return [];
  return listDuties({ ...data, unsentChecks }, now)
    .map((duty) => ({ ...duty, store: data.stores.find((store) => store.id === duty.storeId) }))
    .filter((duty) => duty.store !== undefined);
}

/** Returns the `request` of the CheckSheet that performs the duty's next check. */
export function toCheckRequest({ store, shifts, nextKind }) {
  return { store, kind: nextKind, shiftId: shifts[0]?.id };
}

export function isDutyActive({ status }) {
  return status === 'due' || status === 'working';
}
