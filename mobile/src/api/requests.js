import { useApiMutation, useApiQuery, usePagedApiQuery } from './hooks';
import { http } from './http';
import { SHIFT_EVENTS } from './schedule';

// A changed shift cancels its swaps and moves the allowance that a pending request shows.
const REQUEST_EVENTS = ['request.changed', ...SHIFT_EVENTS];

/** @param {{ state: 'pending' | 'closed', storeId?: string }} filter */
export function useRequests(filter) {
  return usePagedApiQuery('/requests', {
    params: filter,
    refreshOn: REQUEST_EVENTS,
    scope: { storeId: filter.storeId },
  });
}

/** The pending correction of a shift or record, if it is on the first page of pending requests. */
export function usePendingCorrection({ shiftId, attendanceId }) {
  const requests = useRequests({ state: 'pending' }).data?.items ?? [];
  return requests
    .filter(({ type }) => type === 'correction')
    .find(({ payload }) =>
      shiftId ? payload.shiftId === shiftId : payload.attendanceId === attendanceId,
    );
}

export function useRequest(requestId) {
  return useApiQuery(`/requests/${requestId}`, {
    refreshOn: [...REQUEST_EVENTS, 'attendance.changed'],
    scope: { requestId },
  });
}

/** The number of requests that wait for the user's decision, at one store or at all. */
export function useWaitingRequestCount(storeId) {
  const { data } = useApiQuery('/requests/waiting', {
    refreshOn: ['request.changed', 'shift.changed'],
  });
  return (storeId ? data?.countByStoreId[storeId] : data?.count) ?? 0;
}

/** @param {object} subject See `allowancePreviewInput`. */
export function useAllowancePreview(subject) {
  return useApiQuery('/requests/preview', {
    params: subject,
    refreshOn: [...SHIFT_EVENTS, 'attendance.changed'],
    persist: false,
  });
}

export function useSwapCandidates(shiftId) {
  return useApiQuery(`/shifts/${shiftId}/colleagues`, { refreshOn: SHIFT_EVENTS, persist: false });
}

/** The record or shift that a new request's link names, if any. */
export function useRequestSubject({ attendanceId, shiftId }) {
  return useApiQuery(attendanceId ? `/attendance/${attendanceId}` : `/shifts/${shiftId}`, {
    refreshOn: ['attendance.changed', 'shift.changed'],
    enabled: Boolean(attendanceId ?? shiftId),
  });
}

export function useSendRequest() {
  return useApiMutation((request) => http.post('/requests', request), ['request.changed']);
}

export function useConfirmRequest({ id, storeId }) {
  return useApiMutation(
    () => http.post(`/requests/${id}/confirm`),
    ['request.changed', 'shift.changed', 'attendance.changed'],
    { storeId },
  );
}

/** @param {'decline' | 'cancel'} action */
export function useCloseRequest({ id, storeId }, action) {
  return useApiMutation(() => http.post(`/requests/${id}/${action}`), ['request.changed'], {
    storeId,
  });
}
