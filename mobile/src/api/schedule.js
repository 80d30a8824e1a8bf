import { useApiMutation, useApiQuery } from './hooks';
import { http } from './http';

export const SHIFT_EVENTS = ['shift.changed', 'shift.published', 'membership.changed'];

export function usePlannerWeek(storeId, weekStart) {
  return useApiQuery(`/stores/${storeId}/weeks/${weekStart}`, {
    refreshOn: [...SHIFT_EVENTS, 'request.changed', 'store.changed'],
    scope: { storeId, weekStart },
  });
}

export function useTeamShifts(storeId, weekStart) {
  return useApiQuery(`/stores/${storeId}/shifts`, {
    params: { weekStart },
    refreshOn: SHIFT_EVENTS,
    scope: { storeId, weekStart },
  });
}

/** The worker's published shifts at every store, on the dates `from` through `to`. */
export function useOwnShifts({ from, to }) {
  return useApiQuery('/me/shifts', {
    params: { from, to },
    refreshOn: [...SHIFT_EVENTS, 'attendance.changed'],
    enabled: Boolean(from),
  });
}

/** Adds a shift, or edits the one with `shiftId`. */
export function useSaveShift(storeId) {
  return useApiMutation(
    ({ shiftId, ...fields }) =>
      shiftId
        ? http.patch(`/shifts/${shiftId}`, fields)
        : http.post(`/stores/${storeId}/shifts`, fields),
    ['shift.changed'],
    { storeId },
  );
}

export function useRemoveShift(storeId) {
  return useApiMutation((shiftId) => http.delete(`/shifts/${shiftId}`), ['shift.changed'], {
    storeId,
  });
}

export function useCopyPreviousWeek(storeId, weekStart) {
  const path = `/stores/${storeId}/weeks/${weekStart}/copy`;
  return useApiMutation(() => http.post(path), ['shift.changed'], { storeId });
}

export function usePublishWeek(storeId, weekStart) {
  const path = `/stores/${storeId}/weeks/${weekStart}/publish`;
  return useApiMutation(() => http.post(path), ['shift.published'], { storeId });
}

export function useDiscardDrafts(storeId, weekStart) {
  const path = `/stores/${storeId}/weeks/${weekStart}/drafts`;
  return useApiMutation(() => http.delete(path), ['shift.changed'], { storeId });
}
