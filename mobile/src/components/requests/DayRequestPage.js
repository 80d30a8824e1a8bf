import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { StoreSelect } from '../stores/StoreSelect';
import { DateInput, Field, FormPage } from '../ui';
import { useFormDay } from './useFormDay';

/** The form of a request about one day at one store. It holds the `storeId` and `date` fields. */
export function DayRequestPage({ form, type, stores, children }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { storeId, date } = useFormDay(form);
  return (
    <FormPage
      form={form}
      title={t(`requests.type.${type}`)}
      overline={stores.find(({ id }) => id === storeId)?.name}
      submitLabel={t('requests.form.submit')}
    >
      {stores.length > 1 && (
        <Field
          form={form}
          name="storeId"
          label={t('common.store')}
          input={StoreSelect}
          stores={stores}
        />
      )}
      <Field
        form={form}
        name="date"
        label={t('requests.form.date')}
        hint={date && formats.day(date)}
        input={DateInput}
      />
      {children}
    </FormPage>
  );
}
