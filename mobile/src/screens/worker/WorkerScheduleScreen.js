import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWaitingRequestCount } from '../../api/requests';
import { useStores } from '../../api/stores';
import { OpenShiftList } from '../../components/coverage/OpenShiftList';
import { OwnWeek } from '../../components/schedule/OwnWeek';
import { TeamWeek } from '../../components/schedule/TeamWeek';
import { useStoreParam, useWeekParam } from '../../components/schedule/useScheduleParams';
import { WeekPickerButton } from '../../components/schedule/WeekPickerButton';
import { WeekStepper } from '../../components/schedule/WeekStepper';
import { StoreSelect } from '../../components/stores/StoreSelect';
import { FindStoresButton } from '../../components/places/FindStoresButton';
import { CountBadge, ListRow, Page, RowGroup, Segments } from '../../components/ui';
import { useToday } from '../../utils/useNow';

const VIEWS = ['own', 'team'];

function RequestsLink({ waitingCount }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <RowGroup>
      <ListRow
        icon="swap-horizontal"
        title={t('common.tabs.requests')}
        detail={t(waitingCount > 0 ? 'requests.entry.waiting' : 'requests.entry.idle')}
        trailing={<CountBadge count={waitingCount} />}
        onPress={() => linkTo('/requests')}
      />
    </RowGroup>
  );
}

export function WorkerScheduleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const stores = useStores().data?.items;
  const waitingCount = useWaitingRequestCount();
  const [store, setStoreId] = useStoreParam(stores ?? []);
  const [weekStart, setWeekStart] = useWeekParam(useToday());
  const isTeamView = Boolean(store) && route.params?.view === 'team';
  // A notification of open shifts links here with `view=open`.
  const leadsWithOpenShifts = route.params?.view === 'open';

  const header = (
    <>
      {store && (
        <Segments
          label={t('common.tabs.schedule')}
          options={VIEWS.map((view) => ({ value: view, label: t(`schedule.${view}.title`) }))}
          value={isTeamView ? 'team' : 'own'}
          onChange={(view) => navigation.setParams({ view })}
        />
      )}
      {waitingCount > 0 && <RequestsLink waitingCount={waitingCount} />}
      {leadsWithOpenShifts && <OpenShiftList />}
      {isTeamView && <StoreSelect stores={stores} value={store.id} onChange={setStoreId} />}
      <WeekStepper weekStart={weekStart} onChange={setWeekStart} />
    </>
  );
  const footer = (
    <>
      {stores?.length === 0 && <FindStoresButton />}
      {waitingCount === 0 && <RequestsLink waitingCount={waitingCount} />}
      {store && !leadsWithOpenShifts && <OpenShiftList />}
    </>
  );
  return (
    <Page
      wide={isTeamView}
      title={t('common.tabs.schedule')}
      overline={isTeamView ? store.name : null}
      actions={<WeekPickerButton weekStart={weekStart} onChange={setWeekStart} />}
    >
      {isTeamView ? (
        <TeamWeek storeId={store.id} weekStart={weekStart} header={header} />
      ) : (
        <OwnWeek
          weekStart={weekStart}
          onChangeWeek={setWeekStart}
          header={header}
          footer={footer}
        />
      )}
    </Page>
  );
}
