import { dateField } from '@dangbeon/rules/inputs/fields.js';
import { getWeekStart } from '@dangbeon/rules/time.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

/** The week in the screen's link, or that of `defaultDate` if the link has no valid one. */
export function useWeekParam(defaultDate) {
  const navigation = useNavigation();
  const date = dateField.safeParse(useRoute().params?.weekStart).data ?? defaultDate;
  return [getWeekStart(date), (weekStart) => navigation.setParams({ weekStart })];
}

/** The store in the screen's link. A tap on the tab clears the link, so the last one is kept. */
export function useStoreParam(stores) {
  const navigation = useNavigation();
  const linkedId = useRoute().params?.storeId;
  const [storeId, setStoreId] = useState(linkedId);
  if (linkedId && linkedId !== storeId) setStoreId(linkedId);
  const store = stores.find(({ id }) => id === storeId) ?? stores[0];
  return [store, (nextId) => navigation.setParams({ storeId: nextId })];
}
