import { storeChangesInput } from '@dangbeon/rules/inputs/stores.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditStore, useStore } from '../../api/stores';
import { StoreFields } from '../../components/stores/StoreFields';
import {
  Button,
  DateInput,
  Field,
  FormPage,
  Notice,
  QueryPage,
  useSchemaForm,
} from '../../components/ui';
import { useToday } from '../../utils/useNow';
import { NotFoundScreen } from '../common/NotFoundScreen';

/** Sent with the other term's date, an unchanged term would overwrite its own history. */
function omitUnchangedFields(values, store) {
  const isChanged = ([field, value]) => JSON.stringify(value) !== JSON.stringify(store[field]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}

function UpcomingChangeNotice({ storeId, change }) {
  const { t } = useTranslation();
  const editStore = useEditStore(storeId);
  const { field, value, previousValue, effectiveFrom } = change;
  const fivePlusKey = value ? 'fivePlusOn' : 'fivePlusOff';
  const messageKey = field === 'payday' ? 'payday' : fivePlusKey;
  return (
    <Notice message={t(`stores.upcoming.${messageKey}`, { value, effectiveFrom })}>
      <Button
        variant="plain"
        label={t('stores.upcoming.cancel')}
        onPress={() => editStore({ [field]: previousValue, effectiveFrom })}
      />
    </Notice>
  );
}

function EffectiveDateField({ form, store }) {
  const { t } = useTranslation();
  const [payday, fivePlus] = useWatch({ control: form.control, name: ['payday', 'fivePlus'] });
  if (Number(payday) === store.payday && fivePlus === store.fivePlus) return null;
  return (
    <Field
      form={form}
      name="effectiveFrom"
      input={DateInput}
      label={t('staff.effectiveFrom')}
      hint={t('stores.form.effectiveFromHint')}
    />
  );
}

function EditStoreForm({ store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editStore = useEditStore(store.id);
  const [initialStore] = useState(store);
  const form = useSchemaForm({
    schema: storeChangesInput,
    defaultValues: { ...initialStore, effectiveFrom: useToday() },
    async onSubmit(values) {
      await editStore(omitUnchangedFields(values, initialStore));
      navigation.popTo('StoreDashboard', { storeId: store.id });
    },
  });
  return (
    <FormPage
      form={form}
      title={t('stores.form.editTitle')}
      overline={store.name}
      submitLabel={t('common.save')}
    >
      <StoreFields form={form}>
        <EffectiveDateField form={form} store={initialStore} />
        {store.upcomingChanges.map((change) => (
          <UpcomingChangeNotice
            key={change.field + change.effectiveFrom}
            storeId={store.id}
            change={change}
          />
        ))}
      </StoreFields>
    </FormPage>
  );
}

export function EditStoreScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryPage query={useStore(route.params.storeId)} title={t('stores.form.editTitle')}>
      {(store) =>
        store.view === 'owner' ? <EditStoreForm key={store.id} store={store} /> : <NotFoundScreen />
      }
    </QueryPage>
  );
}
