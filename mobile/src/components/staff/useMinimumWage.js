import { getRatesOn } from '@dangbeon/rules/rates.js';
import { useRates } from '../../api/rates';

/** Returns 0 until the rates have loaded, so that no wage counts as too low. */
export function useMinimumWage(date) {
  const rates = useRates().data;
  return rates ? getRatesOn(rates, date).minimumWage : 0;
}
