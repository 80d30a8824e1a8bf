import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useExpectedPay } from '../../api/pay';
import { PeriodStepper } from '../../components/pay/PeriodStepper';
import { StorePay } from '../../components/pay/StorePay';
import { TotalPay } from '../../components/pay/TotalPay';
import { FindStoresButton } from '../../components/places/FindStoresButton';
import { ChipSelect, IconButton, Page, QueryView, Scroll, StateMessage } from '../../components/ui';

function NoStoreYet() {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="wallet-outline"
      title={t('pay.empty.noStoreTitle')}
      message={t('pay.empty.noStoreBody')}
    >
      <FindStoresButton />
    </StateMessage>
  );
}

function PeriodPay({ pay: { stores, total }, selectedStore, onSelectStore }) {
  const { t } = useTranslation();
  if (stores.length === 0) {
    return (
      <StateMessage
        icon="calendar-clear-outline"
        title={t('pay.empty.noPeriodTitle')}
        message={t('pay.empty.noPeriodBody')}
      />
    );
  }
  if (stores.length === 1) return <StorePay store={stores[0]} />;
  return (
    <>
      <ChipSelect
        scrolls
        label={t('common.store')}
        options={[
          { value: undefined, label: t('pay.allStores') },
          ...stores.map((store) => ({ value: store.storeId, label: store.storeName })),
        ]}
        value={selectedStore?.storeId}
        onChange={onSelectStore}
      />
      {selectedStore ? (
        <StorePay store={selectedStore} />
      ) : (
        <TotalPay stores={stores} total={total} onSelectStore={onSelectStore} />
      )}
    </>
  );
}

export function ExpectedPayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const query = useExpectedPay(route.params?.date);
  const stores = query.data?.stores ?? [];
  const selectedStore = stores.find((store) => store.storeId === route.params?.storeId);
  const shownStore = stores.length === 1 ? stores[0] : selectedStore;
  const calculatorButton = (
    <IconButton
      icon="calculator-outline"
      label={t('calculators.title')}
      onPress={() =>
        linkTo(shownStore ? `/calculator?storeId=${shownStore.storeId}` : '/calculator')
      }
    />
  );
  return (
    <Page title={t('pay.title')} overline={shownStore?.storeName} actions={calculatorButton}>
      <Scroll>
        <QueryView query={query}>
          {(pay) =>
            pay.hasMemberships ? (
              <>
                <PeriodStepper
                  pay={pay}
                  selectedStore={selectedStore}
                  onChangeDate={(date) => navigation.setParams({ date })}
                />
                <PeriodPay
                  pay={pay}
                  selectedStore={selectedStore}
                  onSelectStore={(storeId) => navigation.setParams({ storeId })}
                />
              </>
            ) : (
              <NoStoreYet />
            )
          }
        </QueryView>
      </Scroll>
    </Page>
  );
}
