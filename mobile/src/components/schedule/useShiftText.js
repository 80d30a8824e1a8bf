import { getHolidayKey } from '@dangbeon/rules/holidays.js';
import { sumShiftMinutes } from '@dangbeon/rules/shiftWarnings.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';

export function formatShiftTimes({ start, end }) {
  return `${start}–${end}`;
}

/** Formatters of a shift and its date in the current language. */
export function useShiftText() {
  const { t } = useTranslation();
  const formats = useFormats();
  return {
    formatDayAndTimes: (shift) => `${formats.day(shift.date)} · ${formatShiftTimes(shift)}`,
    formatLength: (shift) =>
      t(shift.breakMin > 0 ? 'schedule.lengthWithBreak' : 'schedule.lengthWithoutBreak', {
        minutes: sumShiftMinutes([shift]),
        breakMin: shift.breakMin,
      }),
    /** Returns null on an ordinary day. */
    formatHoliday(date) {
      const key = getHolidayKey(date);
      return key && t(`pay.holidays.${key}`);
    },
  };
}
