import { useApiMutation, useApiQuery, usePagedApiQuery } from './hooks';
import { http } from './http';

const STAFF_EVENTS = ['membership.changed'];

/** Every active membership of the owner's store, ordered by the worker's `name`. */
export function useStaff(storeId) {
  return useApiQuery(`/stores/${storeId}/memberships`, {
    refreshOn: STAFF_EVENTS,
    scope: { storeId },
  });
}

export function useFormerStaff(storeId) {
  return usePagedApiQuery(`/stores/${storeId}/memberships`, {
    params: { status: 'ended' },
    refreshOn: STAFF_EVENTS,
    scope: { storeId },
  });
}

/** The worker's current and past memberships, each with its `storeName`. */
export function useOwnMemberships() {
  return useApiQuery('/me/memberships', { refreshOn: ['membership.changed', 'store.changed'] });
}

export function useMembership(membershipId) {
  return useApiQuery(`/memberships/${membershipId}`, { refreshOn: STAFF_EVENTS });
}

export function useEditMembership({ id, storeId }) {
  const sendRequest = (changes) => http.patch(`/memberships/${id}`, changes);
  return useApiMutation(sendRequest, STAFF_EVENTS, { storeId });
}

export function useSetLastDay({ id, storeId }) {
  const sendRequest = (input) => http.post(`/memberships/${id}/end`, input);
  const eventTypes = [...STAFF_EVENTS, 'shift.changed', 'request.changed'];
  return useApiMutation(sendRequest, eventTypes, { storeId });
}

export function useClearLastDay({ id, storeId }) {
  return useApiMutation(() => http.delete(`/memberships/${id}/end`), STAFF_EVENTS, { storeId });
}
