import { useTranslation } from 'react-i18next';
import { StoreSelect } from '../schedule/StoreSelect';
import { Field } from '../ui';

/** Renders nothing for a worker with one store. */
export function StoreField({ form, stores }) {
  const { t } = useTranslation();
  if (stores.length < 2) return null;
  return (
    <Field
      form={form}
      name="storeId"
      label={t('schedule.store')}
      input={StoreSelect}
      stores={stores}
    />
  );
}
