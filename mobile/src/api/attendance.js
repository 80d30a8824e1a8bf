import { MINUTE_MS, SECOND_MS } from '@dangbeon/rules/time.js';
import { useApiMutation, useApiQuery, usePagedApiQuery } from './hooks';
import { http } from './http';

// A changed shift can remove an absence, or make a check-in late.
const RECORD_EVENTS = ['attendance.changed', 'shift.changed'];
const BOARD_EVENTS = [
  ...RECORD_EVENTS,
  'shift.published',
  'membership.changed',
  'application.changed',
  'request.changed',
];

const MAX_BOARD_AGE_MS = 5 * MINUTE_MS;

/** Both instants are the server's, so a wrong clock on the phone does not matter. */
function getBoardRefetchInterval({ state: { data: board } }) {
  if (!board) return false;
  const delayMs = Date.parse(board.changesAt) - Date.parse(board.now) + SECOND_MS;
  return Math.min(delayMs, MAX_BOARD_AGE_MS);
}

/** Refetches on events, and when the passing of time changes a status. */
export function useBoard(storeId) {
  return useApiQuery(`/stores/${storeId}/board`, {
    refreshOn: BOARD_EVENTS,
    scope: { storeId },
    refetchInterval: getBoardRefetchInterval,
  });
}

export function useDayRecords(storeId, date) {
  return useApiQuery(`/stores/${storeId}/attendance`, {
    params: { date },
    refreshOn: RECORD_EVENTS,
    scope: { storeId },
  });
}

export function useFlaggedRecords(storeId) {
  return usePagedApiQuery(`/stores/${storeId}/attendance/flagged`, {
    refreshOn: RECORD_EVENTS,
    scope: { storeId },
  });
}

/** The worker's own records at all stores. */
export function useMonthRecords(monthStart) {
  return useApiQuery('/me/attendance', { params: { date: monthStart }, refreshOn: RECORD_EVENTS });
}

export function useRecord(attendanceId) {
  return useApiQuery(`/attendance/${attendanceId}`, {
    refreshOn: [...RECORD_EVENTS, 'payroll.changed'],
    scope: { attendanceId },
  });
}

function useRecordMutation(storeId, sendRequest) {
  return useApiMutation(sendRequest, ['attendance.changed'], { storeId });
}

export function useAddRecord(storeId) {
  return useRecordMutation(storeId, (input) => http.post(`/stores/${storeId}/attendance`, input));
}

export function useEditRecord({ id, storeId }) {
  return useRecordMutation(storeId, (input) => http.patch(`/attendance/${id}`, input));
}

export function useReviewRecord({ id, storeId }) {
  return useRecordMutation(storeId, (input) => http.post(`/attendance/${id}/review`, input));
}

export function useVoidRecord({ id, storeId }) {
  return useRecordMutation(storeId, (input) => http.post(`/attendance/${id}/void`, input));
}
