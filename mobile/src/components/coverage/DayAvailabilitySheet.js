import { copyDayHours, FULL_HOUR_MASK } from '@dangbeon/rules/availability.js';
import { REFERENCE_WEEK_START } from '@dangbeon/rules/coverage/needs.js';
import { availabilityFormInput } from '@dangbeon/rules/inputs/coverage.js';
import { getWeekdayIndex, listWeekDates } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useSaveAvailability } from '../../api/coverage';
import { WeekdaySelect } from '../schedule/WeekdaySelect';
import { Field, FormSheet, useSchemaForm } from '../ui';
import { HourGrid } from './HourGrid';
import { useCoverageText } from './useCoverageText';

export function DayAvailabilitySheet({ hourMask, weekdayIndex, onClose }) {
  const { t } = useTranslation();
  const { formatWeekday } = useCoverageText();
  const saveAvailability = useSaveAvailability();
  const form = useSchemaForm({
    schema: availabilityFormInput,
    defaultValues: { hourMask: hourMask ?? FULL_HOUR_MASK, copyDates: [] },
    async onSubmit(values) {
      const copyIndexes = values.copyDates.map(getWeekdayIndex);
      await saveAvailability(copyDayHours(values.hourMask, weekdayIndex, copyIndexes));
      onClose();
    },
  });
  const otherDates = listWeekDates(REFERENCE_WEEK_START).filter(
    (_, index) => index !== weekdayIndex,
  );
  return (
    <FormSheet
      form={form}
      title={formatWeekday(weekdayIndex)}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Field
        form={form}
        name="hourMask"
        input={HourGrid}
        weekdayIndex={weekdayIndex}
        label={t('coverage.availability.hoursTitle')}
        hint={t('coverage.availability.dayHint')}
      />
      <Field
        form={form}
        name="copyDates"
        input={WeekdaySelect}
        multiple
        dates={otherDates}
        label={t('coverage.availability.copyTo')}
      />
    </FormSheet>
  );
}
