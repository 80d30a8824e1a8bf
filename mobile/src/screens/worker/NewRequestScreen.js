import { useTranslation } from 'react-i18next';
import { CorrectionForm } from '../../components/requests/CorrectionForm';
import { LeaveForm } from '../../components/requests/LeaveForm';
import { RequestTypeList } from '../../components/requests/RequestTypeRow';
import { SwapForm } from '../../components/requests/SwapForm';
import { useRequestPrefill } from '../../components/requests/useRequestPrefill';
import { FindStoresButton } from '../../components/places/FindStoresButton';
import { Page, QueryFallback, Scroll, StateMessage } from '../../components/ui';

const FORM_BY_TYPE = { swap: SwapForm, correction: CorrectionForm, leave: LeaveForm };

function NoStoreMessage() {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="storefront-outline"
      title={t('requests.noStore.title')}
      message={t('requests.noStore.body')}
    >
      <FindStoresButton />
    </StateMessage>
  );
}

export function NewRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { pendingQuery, prefill, stores } = useRequestPrefill(route.params);
  if (prefill?.type && prefill.storeId) {
    const RequestForm = FORM_BY_TYPE[prefill.type];
    return <RequestForm key={JSON.stringify(route.params)} prefill={prefill} stores={stores} />;
  }
  return (
    <Page title={t('requests.new')}>
      <Scroll>
        {pendingQuery && <QueryFallback query={pendingQuery} />}
        {prefill?.storeId && (
          <RequestTypeList onSelect={(type) => navigation.setParams({ type })} />
        )}
        {prefill && !prefill.storeId && <NoStoreMessage />}
      </Scroll>
    </Page>
  );
}
