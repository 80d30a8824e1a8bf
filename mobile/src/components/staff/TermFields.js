import { INSURANCE_TYPES } from '@dangbeon/rules/inputs/hiring.js';
import { parseDate, parseNumber } from '@dangbeon/rules/typedInput.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../utils/useNow';
import { ChipSelect, DateInput, Field, Notice, NumberInput } from '../ui';
import { useMinimumWage } from './useMinimumWage';

/** A wage that applies from a past date is still paid today, so the later date's minimum counts. */
export function MinimumWageNotice({ wage, effectiveFrom }) {
  const { t } = useTranslation();
  const today = useToday();
  const date = effectiveFrom && effectiveFrom > today ? effectiveFrom : today;
  const minimumWage = useMinimumWage(date);
  if (wage === null || wage >= minimumWage) return null;
  return <Notice tone="warning" message={t('staff.minimumWageWarning', { minimumWage })} />;
}

/** `dateName` names the form field with the date from which the wage applies, if there is one. */
export function WageField({ form, name = 'hourlyWage', dateName, label }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  return (
    <>
      <Field
        form={form}
        name={name}
        input={NumberInput}
        icon="cash-outline"
        label={label ?? t('staff.hourlyWage')}
        unit={t('staff.wageUnit')}
      />
      <MinimumWageNotice
        wage={parseNumber(String(values[name]))}
        effectiveFrom={dateName && parseDate(values[dateName])}
      />
    </>
  );
}

export function InsuranceField({ form }) {
  const { t } = useTranslation();
  const options = INSURANCE_TYPES.map((value) => ({
    value,
    label: t(`common.insurance.${value}`),
  }));
  return (
    <Field
      form={form}
      name="insurance"
      input={ChipSelect}
      label={t('staff.insurance')}
      options={options}
    />
  );
}

export function StartDateField({ form }) {
  const { t } = useTranslation();
  return (
    <Field
      form={form}
      name="startDate"
      input={DateInput}
      label={t('staff.startDate')}
      hint={t('staff.startDateHint')}
    />
  );
}
