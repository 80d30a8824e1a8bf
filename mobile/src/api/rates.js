import { useApiQuery } from './hooks';

/** The dated rates file, for `getRatesOn`. */
export function useRates() {
  return useApiQuery('/rates');
}
