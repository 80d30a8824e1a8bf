import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { formatShiftTimes } from '../schedule/useShiftText';

/** Returns a formatter of a record's, or a correction's, check times. */
export function useCheckTimesText() {
  const { t } = useTranslation();
  const formats = useFormats();
  return function formatCheckTimes(record) {
    if (!record?.checkIn) return t('requests.facts.noCheckIn');
    const start = formats.time(record.checkIn);
    if (!record.checkOut) return t('requests.facts.checkInOnly', { start });
    const end = formats.time(record.checkOut);
    return end < start
      ? t('requests.facts.overnight', { start, end })
      : formatShiftTimes({ start, end });
  };
}
