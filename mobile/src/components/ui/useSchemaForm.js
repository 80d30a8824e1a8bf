import { translateIssues } from '@dangbeon/rules/inputs/issues.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';

/** Assigns each message to the form field named in its path, such as `payload.date` or `bssids.0`. */
function toFieldErrors(messagesByPath, values) {
  const errors = {};
  for (const [path, message] of Object.entries(messagesByPath)) {
    errors[path.split('.').find((segment) => segment in values) ?? 'form'] ??= {
      type: 'schema',
      message,
    };
  }
  return errors;
}

/**
 * A react-hook-form form that validates with the schema that the server uses. A failed save keeps the
 * typed values and shows the server's reason.
 * @param {object} options
 * @param {import('zod').ZodType} options.schema From `rules/inputs`.
 * @param {object} options.defaultValues Every field, also those without an input.
 * @param {(parsedValues: object) => Promise<void>} options.onSubmit
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const { t } = useTranslation();
  const [failureMessage, setFailureMessage] = useState(null);

  function validateValues(values) {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    return { values: {}, errors: toFieldErrors(translateIssues(result.error.issues, t), values) };
  }

  const form = useForm({ defaultValues, resolver: validateValues });
  const { errors, isDirty, isSubmitting } = form.formState;

  async function submitValues(parsedValues) {
    setFailureMessage(null);
    try {
      await onSubmit(parsedValues);
      form.reset(form.getValues());
    } catch (error) {
      const fieldErrors = Object.entries(toFieldErrors(error.fields ?? {}, form.getValues()));
      fieldErrors.forEach(([name, fieldError]) => form.setError(name, fieldError));
      if (fieldErrors.length === 0) setFailureMessage(describeError(error));
    }
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  return {
    control: form.control,
    getValues: form.getValues,
    reset: form.reset,
    setValue: (name, value) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: hasFieldErrors }),
    submit: () => form.handleSubmit(submitValues)(),
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting,
    errorMessage: hasFieldErrors
      ? (errors.form?.message ?? t('common.validation.summary'))
      : failureMessage,
  };
}
