import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { Toggle } from './Toggle';

/**
 * Binds an input to `name` in a `useSchemaForm` form. Other props go to the input.
 * @param {{ input?: React.ComponentType<{ label: string, value: any, onChange: Function }> }} props
 */
export function Field({
  form,
  name,
  label,
  hint,
  isOptional,
  grow,
  input: Control = Input,
  ...props
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  const fullLabel = isOptional ? t('common.optionalLabel', { label }) : label;
  return (
    <FieldFrame label={fullLabel} hint={hint} error={error} grow={grow}>
      <Control
        ref={ref}
        label={fullLabel}
        value={value}
        onChange={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...props}
      />
    </FieldFrame>
  );
}

export function ToggleField({ form, name, ...props }) {
  const { field } = useController({ control: form.control, name });
  return <Toggle value={field.value} onChange={field.onChange} {...props} />;
}
