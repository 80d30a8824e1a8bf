import { useTranslation } from 'react-i18next';
import { useStores } from '../../api/stores';
import { ContactList } from '../../components/messenger/ContactList';
import { NoChannels } from '../../components/messenger/NoChannels';
import { StoreSelect } from '../../components/stores/StoreSelect';
import { Page, QueryView } from '../../components/ui';

export function ContactsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const storesQuery = useStores();
  const stores = storesQuery.data?.items ?? [];
  const store = stores.find(({ id }) => id === route.params?.storeId) ?? stores[0];

  const storeSelect = (
    <StoreSelect
      stores={stores}
      value={store?.id}
      onChange={(storeId) => navigation.setParams({ storeId })}
    />
  );

  // Going back from the chat skips this picker.
  const openChat = (userId) => navigation.replace('DirectChat', { userId });

  return (
    <Page title={t('messenger.people.members')} overline={store?.name}>
      <QueryView query={storesQuery} fillsPage>
        {() =>
          store ? (
            <ContactList storeId={store.id} header={storeSelect} onSelect={openChat} />
          ) : (
            <NoChannels />
          )
        }
      </QueryView>
    </Page>
  );
}
