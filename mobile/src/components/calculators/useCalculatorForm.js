import { defineCalculatorInputs } from '@dangbeon/rules/inputs/calculators.js';
import { useFormats } from '../../utils/useFormats';
import { useSchemaForm } from '../ui';
import { listCalculatorFields } from './calculatorFields';

function toFormValue(formats, unit, value = null) {
  if (unit === 'boolean') return Boolean(value);
  if (value === null) return '';
  return unit === 'won' ? formats.number(value) : String(value);
}

/** A form for the calculator `kind` that starts from `inputs`. */
export function useCalculatorForm({ kind, inputs, onSubmit }) {
  const formats = useFormats();
  const defaultValues = Object.fromEntries(
    listCalculatorFields(kind, inputs).map(({ name, unit }) => [
      name,
      toFormValue(formats, unit, inputs[name]),
    ]),
  );
  return useSchemaForm({ schema: defineCalculatorInputs(kind), defaultValues, onSubmit });
}
