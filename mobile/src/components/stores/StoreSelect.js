import { useTranslation } from 'react-i18next';
import { ChipSelect } from '../ui';

/** Renders nothing for a single store. `allowsAll` adds a choice whose value is undefined. */
export function StoreSelect({ stores, value, onChange, allowsAll }) {
  const { t } = useTranslation();
  if (stores.length < 2) return null;
  const options = stores.map((store) => ({ value: store.id, label: store.name }));
  return (
    <ChipSelect
      scrolls
      label={t('common.store')}
      options={allowsAll ? [{ value: undefined, label: t('common.all') }, ...options] : options}
      value={value}
      onChange={onChange}
    />
  );
}
