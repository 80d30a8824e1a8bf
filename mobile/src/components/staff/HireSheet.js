import { acceptanceInput } from '@dangbeon/rules/inputs/hiring.js';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../utils/useNow';
import { FormSheet, useSchemaForm } from '../ui';
import { InsuranceField, StartDateField, WageField } from './TermFields';

/** Asks for the terms of a new membership, starting from `hourlyWage` and `insurance`. */
export function HireSheet({ title, hourlyWage, insurance = 'none', onHire, onClose, children }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: acceptanceInput,
    defaultValues: { hourlyWage, insurance, startDate: useToday() },
    async onSubmit(terms) {
      await onHire(terms);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('hiring.applications.hire')}
      onClose={onClose}
    >
      <WageField form={form} dateName="startDate" />
      <StartDateField form={form} />
      <InsuranceField form={form} />
      {children}
    </FormSheet>
  );
}
