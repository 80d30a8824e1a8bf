import { useApiMutation, useApiQuery } from './hooks';
import { http } from './http';

const STORE_EVENTS = ['store.changed', 'membership.changed'];

/** The stores that the user owns or currently works at. */
export function useStores() {
  return useApiQuery('/stores', { refreshOn: STORE_EVENTS });
}

export function useStore(storeId) {
  const listedStore = useStores().data?.items.find((store) => store.id === storeId);
  return useApiQuery(`/stores/${storeId}`, {
    refreshOn: STORE_EVENTS,
    scope: { storeId },
    placeholderData: listedStore,
  });
}

export function useCreateStore() {
  return useApiMutation((store) => http.post('/stores', store), ['store.changed']);
}

export function useEditStore(storeId) {
  return useApiMutation((changes) => http.patch(`/stores/${storeId}`, changes), ['store.changed'], {
    storeId,
  });
}
