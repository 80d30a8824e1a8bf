import { adjustmentInput } from '@dangbeon/rules/inputs/payroll.js';
import { ADJUSTMENT_KINDS, isEarning } from '@dangbeon/rules/payroll.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRemoveAdjustment, useSaveAdjustment } from '../../api/payroll';
import { ChipSelect, ConfirmButton, Field, FormSheet, NumberInput, useSchemaForm } from '../ui';

function RemoveAdjustmentButton({ storeId, adjustmentId, onRemoved }) {
  const { t } = useTranslation();
  const removeAdjustment = useRemoveAdjustment(storeId, adjustmentId);

  async function confirmRemoval() {
    await removeAdjustment();
    onRemoved();
  }

  return (
    <ConfirmButton
      icon="trash-outline"
      label={t('common.remove')}
      title={t('payroll.adjustment.removeTitle')}
      message={t('payroll.adjustment.removeBody')}
      onConfirm={confirmRemoval}
    />
  );
}

/** Edits `adjustment` on the `draft` payslip, or adds it if it has no `id`. */
export function AdjustmentSheet({ draft, adjustment: { id, ...fields }, onSaved, onClose }) {
  const { t } = useTranslation();
  const saveAdjustment = useSaveAdjustment(draft, id);
  const form = useSchemaForm({
    schema: adjustmentInput,
    defaultValues: { date: draft.from, ...fields },
    async onSubmit(values) {
      await saveAdjustment(values);
      onClose();
      onSaved?.();
    },
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormSheet
      form={form}
      title={t(id ? 'payroll.adjustment.edit' : 'payroll.adjustment.add')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Field
        form={form}
        name="kind"
        label={t('payroll.adjustment.kind')}
        hint={t(
          isEarning({ kind })
            ? 'payroll.adjustment.earningHint'
            : 'payroll.adjustment.deductionHint',
        )}
        input={ChipSelect}
        options={ADJUSTMENT_KINDS.map((value) => ({ value, label: t(`payroll.kinds.${value}`) }))}
      />
      <Field
        form={form}
        name="amount"
        label={t('payroll.fields.amount')}
        input={NumberInput}
        icon="cash-outline"
        unit={t('payroll.adjustment.unit')}
      />
      <Field
        form={form}
        name="name"
        label={t('payroll.adjustment.name')}
        hint={t('payroll.adjustment.nameHint')}
        placeholder={t(`payroll.kinds.${kind}`)}
        icon="pricetag-outline"
        isOptional
      />
      {id && (
        <RemoveAdjustmentButton storeId={draft.storeId} adjustmentId={id} onRemoved={onClose} />
      )}
    </FormSheet>
  );
}
