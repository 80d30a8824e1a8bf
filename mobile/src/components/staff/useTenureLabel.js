import { useTranslation } from 'react-i18next';
import { useToday } from '../../utils/useNow';

export function useTenureLabel({ status, startDate, endDate }) {
  const { t } = useTranslation();
  const today = useToday();
  if (status === 'ended') return t('staff.period', { startDate, endDate });
  return t(startDate > today ? 'staff.startsOn' : 'staff.since', { date: startDate });
}
