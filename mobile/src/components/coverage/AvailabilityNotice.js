import { getDayAvailability, isAvailableFor } from '@dangbeon/rules/availability.js';
import { getWeekdayIndex } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useStoreAvailability } from '../../api/coverage';
import { Notice } from '../ui';
import { useCoverageText } from './useCoverageText';

/** Returns the key of the message, or null if the day has no restriction to mention. */
function getMessageKey(hourMask, shift) {
  const dayAvailability = getDayAvailability(hourMask, getWeekdayIndex(shift.date));
  if (dayAvailability === 'none') return 'dayUnavailable';
  const isOutside = shift.start && shift.end && !isAvailableFor(hourMask, shift);
  if (dayAvailability === 'full') return isOutside ? 'outsideNextDay' : null;
  return isOutside ? 'outside' : 'within';
}

/** Tells the owner a worker's hours on `date`, and warns if `start` to `end` lies outside them. */
export function AvailabilityNotice({ storeId, workerId, date, start, end }) {
  const { t } = useTranslation();
  const { formatWeekday, formatDayHours } = useCoverageText();
  const staff = useStoreAvailability(storeId).data?.items;
  const hourMask = staff?.find((member) => member.workerId === workerId)?.hourMask;
  const messageKey = getMessageKey(hourMask, { date, start, end });
  if (!messageKey) return null;
  const weekdayIndex = getWeekdayIndex(date);
  return (
    <Notice
      tone={messageKey === 'within' ? 'action' : 'warning'}
      message={t(`coverage.availability.${messageKey}`, {
        weekday: formatWeekday(weekdayIndex),
        ranges: formatDayHours(hourMask, weekdayIndex),
      })}
    />
  );
}
