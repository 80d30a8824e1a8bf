import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from './hooks';

/** Every event that can change a pay figure. */
export const PAY_EVENTS = [
  'attendance.changed',
  'shift.changed',
  'shift.published',
  'membership.changed',
  'store.changed',
];

/** The worker's pay in each store's period that contains `date`, which defaults to today. */
export function useExpectedPay(date) {
  return useApiQuery('/pay', {
    params: { date },
    refreshOn: [...PAY_EVENTS, 'payroll.changed'],
    placeholderData: keepPreviousData,
  });
}
