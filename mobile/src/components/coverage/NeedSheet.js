import { getNeedKey } from '@dangbeon/rules/coverage/needs.js';
import { defineNeedFormInput } from '@dangbeon/rules/inputs/coverage.js';
import { DAYS_PER_WEEK } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useSaveNeeds } from '../../api/coverage';
import { BreakField } from '../schedule/BreakField';
import { Button, Field, FormSheet, Row, TimeInput, useSchemaForm } from '../ui';
import { HeadcountInput } from './HeadcountInput';

const NEW_NEED = { start: '', end: '', breakMin: '', headcounts: Array(DAYS_PER_WEEK).fill(1) };

/** Edits `need` within the store's `needs`, or adds one if `need` is null. */
export function NeedSheet({ storeId, needs, need, onClose }) {
  const { t } = useTranslation();
  const saveNeeds = useSaveNeeds(storeId);
  const otherNeeds = needs.filter((other) => !need || getNeedKey(other) !== getNeedKey(need));

  async function saveAndClose(changedNeeds) {
    await saveNeeds(changedNeeds);
    onClose();
  }

  const form = useSchemaForm({
    schema: defineNeedFormInput(otherNeeds),
    defaultValues: need ?? NEW_NEED,
    onSubmit: (changedNeed) => saveAndClose([...otherNeeds, changedNeed]),
  });
  return (
    <FormSheet
      form={form}
      title={t(need ? 'coverage.needs.edit' : 'coverage.needs.add')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Row alignTop>
        <Field grow form={form} name="start" label={t('coverage.needs.start')} input={TimeInput} />
        <Field grow form={form} name="end" label={t('coverage.needs.end')} input={TimeInput} />
      </Row>
      <BreakField form={form} hint={t('coverage.needs.breakHint')} />
      <Field
        form={form}
        name="headcounts"
        input={HeadcountInput}
        label={t('coverage.needs.headcounts')}
      />
      {need && otherNeeds.length > 0 && (
        <Button
          variant="dangerTinted"
          icon="trash-outline"
          label={t('coverage.needs.remove')}
          onPress={() => saveAndClose(otherNeeds)}
        />
      )}
    </FormSheet>
  );
}
