import { getDayAvailability, listAvailableRanges } from '@dangbeon/rules/availability.js';
import { REFERENCE_WEEK_START } from '@dangbeon/rules/coverage/needs.js';
import { addDays } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { formatShiftTimes } from '../schedule/useShiftText';

/** Formatters of weekdays, available hours and lists of names in the current language. */
export function useCoverageText() {
  const { t } = useTranslation();
  const formats = useFormats();
  return {
    formatWeekday: (weekdayIndex) => t(`coverage.weekdays.${weekdayIndex}`),
    formatShortWeekday: (weekdayIndex) =>
      formats.weekday(addDays(REFERENCE_WEEK_START, weekdayIndex)),
    formatDayHours(hourMask, weekdayIndex) {
      const availability = getDayAvailability(hourMask, weekdayIndex);
      if (availability !== 'partial') return t(`coverage.availability.${availability}`);
      return listAvailableRanges(hourMask, weekdayIndex).map(formatShiftTimes).join(', ');
    },
    /** `names` are the first few of `totalCount` people. */
    formatNames(names, totalCount) {
      const otherCount = totalCount - names.length;
      if (otherCount === 0) return names.join(', ');
      return t('coverage.namesAndOthers', { names: names.join(', '), otherCount });
    },
  };
}
