import { DEFAULT_RADIUS_M, storeInput } from '@dangbeon/rules/inputs/stores.js';
import { getRatesOn } from '@dangbeon/rules/rates.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRates } from '../../api/rates';
import { useCreateStore } from '../../api/stores';
import { StoreFields } from '../../components/stores/StoreFields';
import { FormPage, QueryPage, useSchemaForm } from '../../components/ui';
import { useToday } from '../../utils/useNow';

const NEW_STORE = {
  name: '',
  category: null,
  description: '',
  openToApply: true,
  address: '',
  lat: null,
  lng: null,
  radiusM: String(DEFAULT_RADIUS_M),
  methods: ['gps', 'qr'],
  wifiBssids: [],
  payday: '1',
  fivePlus: false,
};

function CreateStoreForm({ rates }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createStore = useCreateStore();
  const { minimumWage } = getRatesOn(rates, useToday());
  const form = useSchemaForm({
    schema: storeInput,
    defaultValues: { ...NEW_STORE, defaultWage: String(minimumWage) },
    async onSubmit(values) {
      const store = await createStore(values);
      navigation.replace('StoreDashboard', { storeId: store.id });
    },
  });
  return (
    <FormPage form={form} title={t('stores.form.createTitle')} submitLabel={t('common.save')}>
      <StoreFields form={form} />
    </FormPage>
  );
}

export function CreateStoreScreen() {
  const { t } = useTranslation();
  return (
    <QueryPage query={useRates()} title={t('stores.form.createTitle')}>
      {(rates) => <CreateStoreForm rates={rates} />}
    </QueryPage>
  );
}
