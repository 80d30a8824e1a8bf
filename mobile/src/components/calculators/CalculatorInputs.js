import { estimateUnrecordedPay } from '@dangbeon/rules/calculators/prefill.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Button, DateInput, Field, FormSheet, Notice, NumberInput, ToggleField } from '../ui';
import { getFieldLabel, listCalculatorFields } from './calculatorFields';
import { useCalculatorForm } from './useCalculatorForm';

function CoverageNotice({ coverage }) {
  const { t } = useTranslation();
  if (coverage.recordedDays === coverage.windowDays) {
    return <Notice tone="good" message={t('calculators.coverage.full', coverage)} />;
  }
  const messageKey = coverage.recorded ? 'partial' : 'none';
  return <Notice tone="warning" message={t(`calculators.coverage.${messageKey}`, coverage)} />;
}

function InputField({ form, field }) {
  const { t } = useTranslation();
  const { name, unit, hintKey, allowsDecimals, isOptional } = field;
  const label = getFieldLabel(t, field);
  if (unit === 'boolean') return <ToggleField form={form} name={name} label={label} />;
  if (unit === 'date') return <Field form={form} name={name} label={label} input={DateInput} />;
  return (
    <Field
      form={form}
      name={name}
      label={label}
      hint={hintKey && t(`calculators.hints.${hintKey}`)}
      isOptional={isOptional}
      input={NumberInput}
      unit={t(`calculators.units.${unit}`)}
      allowsDecimals={allowsDecimals}
    />
  );
}

function EstimateButton({ form, recordedPay, coverage }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const amount = estimateUnrecordedPay(recordedPay, coverage);
  return (
    <Button
      variant="tinted"
      label={t('calculators.coverage.estimate', { amount })}
      onPress={() => form.setValue('unrecordedPay', formats.number(amount))}
    />
  );
}

/** The fields of a `useCalculatorForm` form. `coverage` is given when `inputs` came from records. */
export function CalculatorInputs({ form, kind, inputs, coverage, lastDayNotice }) {
  return (
    <>
      {coverage && <CoverageNotice coverage={coverage} />}
      {listCalculatorFields(kind, inputs).map((field) => (
        <Fragment key={field.name}>
          <InputField form={form} field={field} />
          {field.name === 'lastDay' && lastDayNotice}
          {field.name === 'unrecordedPay' && coverage?.recorded && (
            <EstimateButton form={form} recordedPay={inputs.threeMonthPay} coverage={coverage} />
          )}
        </Fragment>
      ))}
    </>
  );
}

/** Edits one person's inputs, and closes once `onSubmit` succeeds. */
export function CalculatorInputsSheet({ kind, inputs, coverage, onSubmit, ...sheetProps }) {
  async function submitAndClose(editedInputs) {
    await onSubmit(editedInputs);
    sheetProps.onClose();
  }

  const form = useCalculatorForm({ kind, inputs, onSubmit: submitAndClose });
  return (
    <FormSheet form={form} {...sheetProps}>
      <CalculatorInputs form={form} kind={kind} inputs={inputs} coverage={coverage} />
    </FormSheet>
  );
}
