import { normalizeText } from '@dangbeon/rules/typedInput.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChannelMembers } from '../../api/messenger';
import { useMe } from '../../api/users';
import { Input, PersonRow, QueryList, RowGroup, StateMessage } from '../ui';

/** The other people of a store, searchable by name. `header` is shown above the search field. */
export function ContactList({ storeId, header, onSelect }) {
  const { t } = useTranslation();
  const me = useMe();
  // A team channel has its store's id.
  const members = useChannelMembers(storeId);
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeText(searchText).toLowerCase();
  const contacts = members.data?.items.filter(
    ({ id, name }) => id !== me.id && name.toLowerCase().includes(searchTerm),
  );
  const emptyKey = searchTerm ? 'noMatch' : 'empty';

  return (
    <QueryList
      query={members}
      items={contacts}
      header={
        <>
          {header}
          <Input
            icon="search"
            label={t('messenger.people.search')}
            placeholder={t('messenger.people.search')}
            autoCorrect={false}
            value={searchText}
            onChange={setSearchText}
          />
        </>
      }
      renderItem={({ id, name, role, photoUrl }) => (
        <RowGroup>
          <PersonRow
            name={name}
            photoUrl={photoUrl}
            detail={t(`common.role.${role}`)}
            onPress={() => onSelect(id)}
          />
        </RowGroup>
      )}
      empty={
        <StateMessage
          icon="people-outline"
          title={t(`messenger.people.${emptyKey}Title`)}
          message={t(`messenger.people.${emptyKey}Body`)}
        />
      }
    />
  );
}
