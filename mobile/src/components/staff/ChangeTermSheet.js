import { membershipChangesInput } from '@dangbeon/rules/inputs/staff.js';
import { useTranslation } from 'react-i18next';
import { useEditMembership } from '../../api/staff';
import { useToday } from '../../utils/useNow';
import { DateInput, Field, FormSheet, useSchemaForm } from '../ui';
import { InsuranceField, StartDateField, WageField } from './TermFields';

/**
 * Changes one term at a time, so that its date cannot alter the history of another.
 * @param {{ field: 'hourlyWage' | 'insurance' | 'startDate' }} props
 */
export function ChangeTermSheet({ membership, field, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const editMembership = useEditMembership(membership);
  const form = useSchemaForm({
    schema: membershipChangesInput,
    defaultValues: {
      [field]: membership[field],
      effectiveFrom: membership.status === 'ended' ? membership.endDate : today,
    },
    async onSubmit(changes) {
      await editMembership(changes);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(`staff.change.${field}.title`)}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {field === 'hourlyWage' && <WageField form={form} dateName="effectiveFrom" />}
      {field === 'insurance' && <InsuranceField form={form} />}
      {field === 'startDate' ? (
        <StartDateField form={form} />
      ) : (
        <Field
          form={form}
          name="effectiveFrom"
          input={DateInput}
          label={t('staff.effectiveFrom')}
          hint={t(`staff.change.${field}.hint`)}
        />
      )}
    </FormSheet>
  );
}
