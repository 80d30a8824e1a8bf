import { copyDayHours, FULL_HOUR_MASK, WEEKDAY_INDEXES } from '@dangbeon/rules/availability.js';
import { availabilityFormInput } from '@dangbeon/rules/inputs/coverage.js';
import { useTranslation } from 'react-i18next';
import { useSaveAvailability } from '../../api/coverage';
import { ChipSelect, Field, FormSheet, useSchemaForm } from '../ui';
import { HourGrid } from './HourGrid';
import { useCoverageText } from './useCoverageText';

export function DayAvailabilitySheet({ hourMask, weekdayIndex, onClose }) {
  const { t } = useTranslation();
  const { formatWeekday, formatShortWeekday } = useCoverageText();
  const saveAvailability = useSaveAvailability();
  const form = useSchemaForm({
    schema: availabilityFormInput,
    defaultValues: { hourMask: hourMask ?? FULL_HOUR_MASK, copyIndexes: [] },
    async onSubmit(values) {
      await saveAvailability(copyDayHours(values.hourMask, weekdayIndex, values.copyIndexes));
      onClose();
    },
  });
  const otherDays = WEEKDAY_INDEXES.filter((index) => index !== weekdayIndex).map((index) => ({
    value: index,
    label: formatShortWeekday(index),
  }));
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
        name="copyIndexes"
        input={ChipSelect}
        multiple
        options={otherDays}
        label={t('coverage.availability.copyTo')}
      />
    </FormSheet>
  );
}
