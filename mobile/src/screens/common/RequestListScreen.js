import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequests } from '../../api/requests';
import { useStores } from '../../api/stores';
import { useMe } from '../../api/users';
import { RequestCard } from '../../components/requests/RequestCard';
import { RequestTypeList } from '../../components/requests/RequestTypeRow';
import { StoreSelect } from '../../components/stores/StoreSelect';
import { Button, Page, QueryList, Segments, Sheet, StateMessage } from '../../components/ui';

const STATES = ['pending', 'closed'];

function NewRequestButton() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const [isChoosing, setIsChoosing] = useState(false);

  function openForm(type) {
    setIsChoosing(false);
    linkTo(`/requests/new?type=${type}`);
  }

  return (
    <>
      <Button icon="add" label={t('requests.new')} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <Sheet title={t('requests.new')} onClose={() => setIsChoosing(false)}>
          <RequestTypeList onSelect={openForm} />
        </Sheet>
      )}
    </>
  );
}

function LinkedRequestCard({ request }) {
  const linkTo = useLinkTo();
  const openRequest = () => linkTo(`/requests/${request.id}`);

  /** A confirmed leave's own screen offers to find cover for the shifts that it cancelled. */
  function openIfUncovered({ type, shifts }) {
    if (type === 'leave' && shifts.length > 0) openRequest();
  }

  return <RequestCard request={request} onOpen={openRequest} onConfirmed={openIfUncovered} />;
}

export function RequestListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const stores = useStores().data?.items ?? [];
  const storeId = route.params?.storeId;
  const state = route.params?.filter === 'closed' ? 'closed' : 'pending';
  const query = useRequests({ state, storeId });
  const items = [...(query.data?.items ?? [])].sort(
    (first, second) => second.isMyTurn - first.isMyTurn,
  );

  const header = (
    <>
      <Segments
        label={t('common.tabs.requests')}
        options={STATES.map((value) => ({ value, label: t(`requests.list.${value}`) }))}
        value={state}
        onChange={(filter) => navigation.setParams({ filter })}
      />
      <StoreSelect
        allowsAll
        stores={stores}
        value={storeId}
        onChange={(nextId) => navigation.setParams({ storeId: nextId })}
      />
    </>
  );
  return (
    <Page
      title={t('common.tabs.requests')}
      overline={stores.find(({ id }) => id === storeId)?.name}
      footer={role === 'worker' && <NewRequestButton />}
    >
      <QueryList
        query={query}
        items={items}
        header={header}
        renderItem={(request) => <LinkedRequestCard request={request} />}
        empty={
          <StateMessage
            icon="file-tray-outline"
            title={t(`requests.list.${state}EmptyTitle`)}
            message={t(`requests.list.${role}EmptyBody`)}
          />
        }
      />
    </Page>
  );
}
