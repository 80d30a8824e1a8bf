import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery, usePagedApiQuery } from './hooks';
import { http } from './http';
import { PAY_EVENTS } from './pay';

const CALCULATION_EVENTS = ['calculation.changed'];

/** A form copies the prefill once, so it is never cached. */
export function usePrefill(membershipId, { kind, date }) {
  return useApiQuery(`/memberships/${membershipId}/calculator-prefill`, {
    params: { kind, date },
    persist: false,
    gcTime: 0,
  });
}

export function useStorePrefills(storeId, { kind, date }) {
  return useApiQuery(`/stores/${storeId}/calculator-prefill`, {
    params: { kind, date },
    refreshOn: PAY_EVENTS,
    scope: { storeId },
    persist: false,
  });
}

export function useCalculations() {
  return usePagedApiQuery('/calculations', { refreshOn: CALCULATION_EVENTS });
}

/** The server localizes the steps, so the language is part of the cache key. */
export function useCalculation(calculationId) {
  const { language } = useTranslation().i18n;
  const path = `/calculations/${calculationId}`;
  return useApiQuery(path, { queryKey: [path, { language }] });
}

export function useRunCalculation() {
  return useApiMutation((input) => http.post('/calculations', input), CALCULATION_EVENTS);
}

export function useRunStoreCalculation(storeId) {
  const sendRequest = (input) => http.post(`/stores/${storeId}/calculations`, input);
  return useApiMutation(sendRequest, CALCULATION_EVENTS);
}

export function useDeleteCalculation(calculationId) {
  return useApiMutation(() => http.delete(`/calculations/${calculationId}`), CALCULATION_EVENTS);
}
