import { normalizeText } from '@dangbeon/rules/typedInput.js';
import { useTranslation } from 'react-i18next';
import { Input } from '../ui';

/** A shorter list is quicker to scan than to search. */
const MIN_SEARCHABLE_COUNT = 15;

export function filterByName(people, searchText) {
  const term = normalizeText(searchText).toLowerCase();
  return people.filter((person) => person.name.toLowerCase().includes(term));
}

export function NameSearch({ personCount, value, onChange }) {
  const { t } = useTranslation();
  if (personCount < MIN_SEARCHABLE_COUNT && !value) return null;
  return (
    <Input
      icon="search"
      label={t('schedule.searchName')}
      placeholder={t('schedule.searchName')}
      value={value}
      onChange={onChange}
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
