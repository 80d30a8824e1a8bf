import { countDaysBetween, toKoreanDate, toKoreanTime } from '@dangbeon/rules/time.js';
import { joinDetails } from '../../utils/joinDetails';

/** Shown for a figure that is unknown, where 0 would be a false statement. */
export const EMPTY_FIGURE = '–';

export function formatWorkerName(t, { name }) {
  return name ?? t('attendance.formerWorker');
}

/** Formats the ISO instant `to` as a time, marked if it is on a later date than `from`. */
export function formatEndTime(t, from, to) {
  const instant = Date.parse(to);
  const dayCount = countDaysBetween(toKoreanDate(Date.parse(from)), toKoreanDate(instant));
  return dayCount > 0
    ? t('attendance.record.nextDayTime', { instant, dayCount })
    : toKoreanTime(instant);
}

export function formatTimeRange(t, from, to) {
  return `${toKoreanTime(Date.parse(from))}–${formatEndTime(t, from, to)}`;
}

export function formatRecordTimes(t, { checkIn, checkOut, breakMin }) {
  if (checkIn === null) return t('attendance.record.noHours');
  return joinDetails([
    checkOut ? formatTimeRange(t, checkIn, checkOut) : t('attendance.record.since', { checkIn }),
    breakMin > 0 && t('attendance.record.breakSummary', { breakMin }),
  ]);
}
