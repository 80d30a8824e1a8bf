import { getShiftSpan } from '@dangbeon/rules/spans.js';
import { toIsoInstant } from '@dangbeon/rules/time.js';
import { buildQueryOptions, useApiQuery } from './hooks';
import { http } from './http';

/** The worker waits at the door, so a slow request is queued sooner than other requests fail. */
const CHECK_TIMEOUT_MS = 8000;

function parseInstant(isoInstant) {
  return isoInstant === null ? null : Date.parse(isoInstant);
}

function parseDuty({ stores, shifts, records }) {
  return {
    stores,
    shifts: shifts.map((shift) => ({ ...shift, ...getShiftSpan(shift) })),
    records: records.map((record) => ({
      ...record,
      checkIn: parseInstant(record.checkIn),
      checkOut: parseInstant(record.checkOut),
    })),
  };
}

/** The worker's recent and upcoming shifts and records, with instants in epoch milliseconds. */
export function useDutyQuery() {
  return useApiQuery('/me/duty', {
    refreshOn: ['attendance.changed', 'shift.changed', 'shift.published', 'membership.changed'],
    select: parseDuty,
  });
}

export async function fetchDuty(requestConfig) {
  return parseDuty(await http.get('/me/duty', requestConfig));
}

/**
 * `token` is explicit so that a queue never sends with the token of whoever signed in since.
 * @param {import('../store/checkQueue').Check} check
 */
export function postCheck(
  token,
  { id, storeId, kind, proof, unscheduled, capturedAt },
  { isLive },
) {
  return http.post(
    '/checks',
    {
      id,
      storeId,
      kind,
      proof,
      unscheduled,
      capturedAt: isLive ? undefined : toIsoInstant(capturedAt),
    },
    { headers: { Authorization: `Bearer ${token}` }, timeout: CHECK_TIMEOUT_MS },
  );
}

/** Keeps the next action right even if the connection drops before the duty is fetched again. */
export function cacheDutyRecord(queryClient, record) {
  queryClient.setQueryData(buildQueryOptions('/me/duty').queryKey, (duty) => {
    if (!duty) return duty;
    // Every accepted check closes any other open record.
    const others = duty.records.filter(({ id, state }) => id !== record.id && state !== 'working');
    return { ...duty, records: [...others, record] };
  });
}
