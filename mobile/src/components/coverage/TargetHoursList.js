import { targetHoursInput } from '@dangbeon/rules/inputs/coverage.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveTargetHours } from '../../api/coverage';
import { Field, FormSheet, ListRow, NumberInput, RowGroup, Section, useSchemaForm } from '../ui';

function TargetHoursSheet({ store, onClose }) {
  const { t } = useTranslation();
  const saveTargetHours = useSaveTargetHours(store.storeId);
  const form = useSchemaForm({
    schema: targetHoursInput,
    defaultValues: { targetHours: store.targetHours ?? '' },
    async onSubmit(input) {
      await saveTargetHours(input);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={store.storeName} submitLabel={t('common.save')} onClose={onClose}>
      <Field
        form={form}
        name="targetHours"
        input={NumberInput}
        icon="time-outline"
        label={t('coverage.target.label')}
        unit={t('coverage.target.unit')}
        hint={t('coverage.target.hint')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function TargetHoursList({ stores }) {
  const { t } = useTranslation();
  const [editedStore, setEditedStore] = useState(null);
  if (stores.length === 0) return null;
  return (
    <Section title={t('coverage.target.title')}>
      <RowGroup>
        {stores.map((store) => (
          <ListRow
            key={store.storeId}
            icon="storefront"
            title={store.storeName}
            detail={t(`coverage.target.${store.targetHours === null ? 'unset' : 'perWeek'}`, store)}
            onPress={() => setEditedStore(store)}
          />
        ))}
      </RowGroup>
      {editedStore && <TargetHoursSheet store={editedStore} onClose={() => setEditedStore(null)} />}
    </Section>
  );
}
