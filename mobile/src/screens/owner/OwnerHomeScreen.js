import { useTranslation } from 'react-i18next';
import { useStores } from '../../api/stores';
import { GreetingHero } from '../../components/home/GreetingHero';
import { StoreCard } from '../../components/dashboard/StoreCard';
import { CreateStoreButton } from '../../components/stores/CreateStoreButton';
import { Page, QueryList, Section, StateMessage } from '../../components/ui';

export function OwnerHomeScreen() {
  const { t } = useTranslation();
  const stores = useStores();
  const storeCount = stores.data?.items.length ?? 0;
  return (
    <Page title={t('common.tabs.home')}>
      <QueryList
        query={stores}
        header={
          <>
            <GreetingHero storeCount={storeCount} />
            {storeCount > 0 && <Section title={t('home.storesTitle')} />}
          </>
        }
        renderItem={(store) => <StoreCard store={store} />}
        footer={storeCount > 0 ? <CreateStoreButton variant="tinted" /> : null}
        empty={
          <StateMessage
            icon="storefront-outline"
            title={t('home.emptyTitle')}
            message={t('home.emptyBody')}
          >
            <CreateStoreButton />
          </StateMessage>
        }
      />
    </Page>
  );
}
