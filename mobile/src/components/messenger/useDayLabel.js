import { addDays } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';

/** Returns "Today", "Yesterday" or the date: in `formatName` this year, otherwise with its year. */
export function useDayLabel(date, formatName) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  if (date === today) return t('common.today');
  if (date === addDays(today, -1)) return t('messenger.yesterday');
  return date.slice(0, 4) === today.slice(0, 4) ? formats[formatName](date) : formats.date(date);
}
