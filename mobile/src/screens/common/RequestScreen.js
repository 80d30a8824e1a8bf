import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../api/requests';
import { useMe } from '../../api/users';
import { FindCoverButton } from '../../components/coverage/FindCoverButton';
import { RequestCard } from '../../components/requests/RequestCard';
import { RequestProgress } from '../../components/requests/RequestProgress';
import { ListRow, Page, QueryView, RowGroup, Scroll } from '../../components/ui';

function CoverButtons({ request }) {
  const isOwner = useMe().role === 'owner';
  if (!isOwner || request.type !== 'leave' || request.status !== 'confirmed') return null;
  return request.shifts.map((shift) => <FindCoverButton key={shift.id} shiftId={shift.id} />);
}

function RelatedLinks({ request }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { storeId, date, payload, fromId, fromName, toId, toName } = request;
  const other = useMe().id === fromId ? { id: toId, name: toName } : { id: fromId, name: fromName };
  return (
    <RowGroup>
      {payload.attendanceId ? (
        <ListRow
          icon="document-text"
          title={t('schedule.own.viewRecord')}
          onPress={() => linkTo(`/records/${payload.attendanceId}`)}
        />
      ) : (
        <ListRow
          icon="calendar"
          title={t('requests.viewWeek')}
          onPress={() => linkTo(`/schedule?storeId=${storeId}&weekStart=${date}`)}
        />
      )}
      {other.name && (
        <ListRow
          icon="chatbubble"
          title={t('requests.message', { name: other.name })}
          onPress={() => linkTo(`/chat/${other.id}`)}
        />
      )}
    </RowGroup>
  );
}

export function RequestScreen({ route }) {
  const { t } = useTranslation();
  const query = useRequest(route.params.requestId);
  return (
    <Page
      title={t(query.data ? `requests.type.${query.data.type}` : 'common.tabs.requests')}
      overline={query.data?.storeName}
    >
      <QueryView query={query} fillsPage>
        {(request) => (
          <Scroll>
            <RequestCard request={request} />
            <CoverButtons request={request} />
            <RequestProgress request={request} />
            <RelatedLinks request={request} />
          </Scroll>
        )}
      </QueryView>
    </Page>
  );
}
