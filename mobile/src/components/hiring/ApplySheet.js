import { applicationInput, MAX_APPLICATION_LENGTH } from '@dangbeon/rules/inputs/hiring.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmitApplication } from '../../api/hiring';
import { Field, FormSheet, Notice, useSchemaForm } from '../ui';

export function ApplySheet({ store, onClose }) {
  const { t } = useTranslation();
  const submitApplication = useSubmitApplication(store.id);
  const form = useSchemaForm({
    schema: applicationInput,
    defaultValues: { message: '' },
    async onSubmit(input) {
      await submitApplication(input);
      onClose();
    },
  });
  const message = useWatch({ control: form.control, name: 'message' });
  return (
    <FormSheet
      form={form}
      title={t('hiring.apply.sheetTitle', { storeName: store.name })}
      submitLabel={t('hiring.apply.send')}
      onClose={onClose}
    >
      <Field
        form={form}
        name="message"
        label={t('hiring.apply.message')}
        placeholder={t('hiring.apply.messagePlaceholder')}
        hint={t('hiring.apply.messageLength', {
          length: [...message].length,
          maxLength: MAX_APPLICATION_LENGTH,
        })}
        multiline
      />
      <Notice tone="neutral" message={t('hiring.apply.privacy')} />
    </FormSheet>
  );
}
