import { useTranslation } from 'react-i18next';
import { Input } from './Input';

/** A shorter list is quicker to scan than to search. */
const MIN_SEARCHABLE_COUNT = 12;

/** The search field for `filterByName`. Renders nothing if `personCount` is given and small. */
export function NameSearch({ personCount = Infinity, value, onChange }) {
  const { t } = useTranslation();
  if (personCount < MIN_SEARCHABLE_COUNT && !value) return null;
  return (
    <Input
      icon="search"
      label={t('common.searchByName')}
      placeholder={t('common.searchByName')}
      value={value}
      onChange={onChange}
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
