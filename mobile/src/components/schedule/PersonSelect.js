import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByName } from '../../utils/filterByName';
import { Card, ListRow, NameSearch, PersonRow, Sheet, Text } from '../ui';

const MAX_LISTED_PEOPLE = 30;

function PersonSheet({ title, people, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = filterByName(people, searchText);
  const hiddenCount = matches.length - MAX_LISTED_PEOPLE;
  return (
    <Sheet title={title} onClose={onClose}>
      <NameSearch personCount={people.length} value={searchText} onChange={setSearchText} />
      {matches.slice(0, MAX_LISTED_PEOPLE).map(({ workerId, name, photoUrl, detail }) => (
        <PersonRow
          key={String(workerId)}
          name={name}
          photoUrl={photoUrl}
          detail={detail}
          onPress={() => onSelect(workerId)}
        />
      ))}
      {matches.length === 0 && <Text color="secondary">{t('schedule.noNameMatch')}</Text>}
      {hiddenCount > 0 && (
        <Text color="secondary">{t('schedule.morePeople', { hiddenCount })}</Text>
      )}
    </Sheet>
  );
}

/**
 * A form input whose value is a worker id.
 * @param {{ people: Array<{ workerId: string, name: string, photoUrl?: string, detail?: string }> }} props
 */
export function PersonSelect({ label, people, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = people.find((person) => person.workerId === value);
  const openSheet = () => setIsOpen(true);

  function selectPerson(workerId) {
    setIsOpen(false);
    onChange(workerId);
  }

  return (
    <>
      <Card>
        {selected ? (
          <PersonRow
            name={selected.name}
            photoUrl={selected.photoUrl}
            detail={selected.detail}
            onPress={openSheet}
          />
        ) : (
          <ListRow icon="person-add" title={t('schedule.choosePerson')} onPress={openSheet} />
        )}
      </Card>
      {isOpen && (
        <PersonSheet
          title={label}
          people={people}
          onSelect={selectPerson}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
