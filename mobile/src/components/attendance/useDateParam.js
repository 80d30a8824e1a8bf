import { dateField } from '@dangbeon/rules/inputs/fields.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useToday } from '../../utils/useNow';

/** Keeps the selected date in the screen's link. A missing or invalid one means today. */
export function useDateParam() {
  const navigation = useNavigation();
  const today = useToday();
  const date = dateField.safeParse(useRoute().params?.date).data ?? today;
  return [date, (nextDate) => navigation.setParams({ date: nextDate })];
}
