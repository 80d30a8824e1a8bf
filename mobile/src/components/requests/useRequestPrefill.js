import { requestPrefillInput } from '@dangbeon/rules/inputs/requests.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { useRequestSubject } from '../../api/requests';
import { useStores } from '../../api/stores';

/**
 * Completes a link's parameters with the store and date of the shift or record that they name.
 * @returns {{ prefill: object, stores: object[] } | { pendingQuery: object }}
 */
export function useRequestPrefill(params) {
  const linked = requestPrefillInput.parse(params ?? {});
  const storesQuery = useStores();
  const subjectQuery = useRequestSubject(linked);
  if (!storesQuery.data) return { pendingQuery: storesQuery };
  if (subjectQuery.isLoading && !subjectQuery.isFetched) return { pendingQuery: subjectQuery };

  // A shift that was cancelled since the link was made is not found, and the other parameters apply.
  const subject = subjectQuery.data;
  const stores = storesQuery.data.items;
  const checkInstant = linked.checkIn ?? linked.checkOut;
  const prefill = {
    ...linked,
    storeId: subject?.storeId ?? linked.storeId ?? stores[0]?.id,
    date: subject?.date ?? linked.date ?? (checkInstant && toKoreanDate(checkInstant)),
  };
  return { prefill, stores };
}
