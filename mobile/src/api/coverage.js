import { MINUTE_MS } from '@dangbeon/rules/time.js';
import { useApiMutation, useApiQuery, usePagedApiQuery } from './hooks';
import { http } from './http';

/** A solve takes up to 5 s, and can wait behind those of five other stores. */
const AUTO_FILL_TIMEOUT_MS = 40_000;

const AVAILABILITY_EVENTS = ['availability.changed', 'membership.changed'];
const SHIFT_EVENTS = ['shift.changed', 'shift.published'];

function getAutoFillPath(storeId, weekStart) {
  return `/stores/${storeId}/weeks/${weekStart}/auto-fill`;
}

export function useOwnAvailability() {
  return useApiQuery('/me/availability', { refreshOn: [...AVAILABILITY_EVENTS, 'store.changed'] });
}

export function useSaveAvailability() {
  return useApiMutation(
    (hourMask) => http.put('/me/availability', { hourMask }),
    ['availability.changed'],
  );
}

export function useSaveTargetHours(storeId) {
  return useApiMutation(
    (input) => http.put(`/stores/${storeId}/target-hours`, input),
    ['availability.changed'],
  );
}

/** For the owner: `{ workerId, hourMask, targetHours }` of each active member. */
export function useStoreAvailability(storeId) {
  return useApiQuery(`/stores/${storeId}/availability`, {
    refreshOn: AVAILABILITY_EVENTS,
    scope: { storeId },
  });
}

export function useOpenShifts() {
  return usePagedApiQuery('/me/open-shifts', {
    refreshOn: [...SHIFT_EVENTS, ...AVAILABILITY_EVENTS, 'request.changed'],
    // The claimable hours of a running shift shrink without an event.
    refetchInterval: (query) => query.state.data?.pages[0].items.length > 0 && MINUTE_MS,
  });
}

export function useClaimShift() {
  return useApiMutation((shiftId) => http.post(`/shifts/${shiftId}/claim`), ['shift.changed']);
}

export function useCover(shiftId) {
  return useApiQuery(`/shifts/${shiftId}/cover`, {
    refreshOn: [...SHIFT_EVENTS, ...AVAILABILITY_EVENTS],
    persist: false,
  });
}

export function useOfferCover(shiftId) {
  return useApiMutation(() => http.post(`/shifts/${shiftId}/cover`), ['shift.changed']);
}

export function useWithdrawCover(shiftId) {
  return useApiMutation(() => http.delete(`/shifts/${shiftId}/cover`), ['shift.changed']);
}

export function useNeeds(storeId) {
  return useApiQuery(`/stores/${storeId}/needs`, {
    refreshOn: ['needs.changed', ...SHIFT_EVENTS],
    scope: { storeId },
  });
}

/** An empty list makes the store follow its previous week again. */
export function useSaveNeeds(storeId) {
  const path = `/stores/${storeId}/needs`;
  return useApiMutation(
    (items) => (items.length > 0 ? http.put(path, { items }) : http.delete(path)),
    ['needs.changed'],
    { storeId },
  );
}

export function useProposal(storeId, weekStart) {
  return useApiQuery(getAutoFillPath(storeId, weekStart), {
    refreshOn: SHIFT_EVENTS,
    scope: { storeId, weekStart },
  });
}

export function useAutoFill(storeId, weekStart) {
  return useApiMutation(
    () => http.post(getAutoFillPath(storeId, weekStart), {}, { timeout: AUTO_FILL_TIMEOUT_MS }),
    ['shift.changed'],
    { storeId, weekStart },
  );
}

export function useUndoAutoFill(storeId, weekStart) {
  return useApiMutation(() => http.delete(getAutoFillPath(storeId, weekStart)), ['shift.changed'], {
    storeId,
    weekStart,
  });
}
