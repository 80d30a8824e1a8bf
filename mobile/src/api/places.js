import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery, usePagedApiQuery } from './hooks';

// Neither query is persisted, because each key reveals where the user is or wants to be.

export function usePlaces(text) {
  return useApiQuery('/places', {
    params: { q: text },
    persist: false,
    placeholderData: keepPreviousData,
  });
}

/** Stays idle while `origin` is null. */
export function useNearbyStores({ origin, radiusKm, category }) {
  return usePagedApiQuery('/stores/nearby', {
    params: { lat: origin?.lat, lng: origin?.lng, radiusKm, category },
    enabled: origin !== null,
    persist: false,
  });
}
