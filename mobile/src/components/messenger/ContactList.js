import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChannelMembers } from '../../api/messenger';
import { useMe } from '../../api/users';
import { filterByName } from '../../utils/filterByName';
import { NameSearch, PersonRow, QueryList, RowGroup, StateMessage } from '../ui';

/** The other people of a store, searchable by name. `header` is shown above the search field. */
export function ContactList({ storeId, header, onSelect }) {
  const { t } = useTranslation();
  const me = useMe();
  // A team channel has its store's id.
  const members = useChannelMembers(storeId);
  const [searchText, setSearchText] = useState('');
  const contacts = filterByName(members.data?.items ?? [], searchText).filter(
    ({ id }) => id !== me.id,
  );
  const emptyKey = searchText.trim() ? 'noMatch' : 'empty';

  return (
    <QueryList
      query={members}
      items={contacts}
      header={
        <>
          {header}
          <NameSearch value={searchText} onChange={setSearchText} />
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
