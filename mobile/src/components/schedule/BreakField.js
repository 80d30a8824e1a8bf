import { useTranslation } from 'react-i18next';
import { Field, NumberInput } from '../ui';

export function BreakField({ form, hint }) {
  const { t } = useTranslation();
  return (
    <Field
      form={form}
      name="breakMin"
      label={t('schedule.sheet.break')}
      hint={hint}
      input={NumberInput}
      icon="cafe-outline"
      unit={t('schedule.sheet.minuteUnit')}
    />
  );
}
