import { dateField } from '@dangbeon/rules/inputs/fields.js';
import { useWatch } from 'react-hook-form';
import { useOwnShifts } from '../../api/schedule';

/** The form's `storeId`, its `date` while that is valid, and the worker's `shifts` there and then. */
export function useFormDay(form) {
  const [storeId, dateText] = useWatch({ control: form.control, name: ['storeId', 'date'] });
  const date = dateField.safeParse(dateText).data;
  const { data } = useOwnShifts({ from: date, to: date });
  return { storeId, date, shifts: data?.items.filter((shift) => shift.storeId === storeId) };
}
