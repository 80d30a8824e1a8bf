import { requestPrefillInput } from '@dangbeon/rules/inputs/requests.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { useRequestSubject } from '../../api/requests';
import { useOwnMemberships } from '../../api/staff';
import { useStores } from '../../api/stores';

function listMembershipStores(memberships) {
  const namesById = new Map(memberships.map(({ storeId, storeName }) => [storeId, storeName]));
  return [...namesById].map(([id, name]) => ({ id, name }));
}

/**
 * Completes a link's parameters with the store and date of the shift or record that they name.
 * @returns {{ prefill: object, stores: object[] } | { pendingQuery: object }}
 */
export function useRequestPrefill(params) {
  const linked = requestPrefillInput.parse(params ?? {});
  const storesQuery = useStores();
  const membershipsQuery = useOwnMemberships();
  const subjectQuery = useRequestSubject(linked);
  if (!storesQuery.data) return { pendingQuery: storesQuery };
  if (membershipsQuery.isLoading && !membershipsQuery.isFetched)
    return { pendingQuery: membershipsQuery };
  if (subjectQuery.isLoading && !subjectQuery.isFetched) return { pendingQuery: subjectQuery };

  // A shift that was cancelled since the link was made is not found, and the other parameters apply.
  const subject = subjectQuery.data;
  // A correction affects pay, so it can also go to a store that the worker has left.
  const includesFormerStores = linked.type === 'correction' && membershipsQuery.data !== undefined;
  const stores = includesFormerStores
    ? listMembershipStores(membershipsQuery.data.items)
    : storesQuery.data.items;
  const checkInstant = linked.checkIn ?? linked.checkOut;
  const prefill = {
    ...linked,
    storeId: subject?.storeId ?? linked.storeId ?? stores[0]?.id,
    date: subject?.date ?? linked.date ?? (checkInstant && toKoreanDate(checkInstant)),
  };
  return { prefill, stores };
}
