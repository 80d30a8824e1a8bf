import { addDays, DAYS_PER_WEEK } from '@dangbeon/rules/time.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreAvailability } from '../../api/coverage';
import { usePlannerWeek } from '../../api/schedule';
import { useStores } from '../../api/stores';
import { PlannerFooter } from '../../components/schedule/PlannerFooter';
import { PlannerGrid } from '../../components/schedule/PlannerGrid';
import { buildPlannerRows } from '../../components/schedule/plannerRows';
import { useStoreParam, useWeekParam } from '../../components/schedule/useScheduleParams';
import { WeekPickerButton } from '../../components/schedule/WeekPickerButton';
import { WeekStepper } from '../../components/schedule/WeekStepper';
import { StoreSelect } from '../../components/stores/StoreSelect';
import { CreateStoreButton } from '../../components/stores/CreateStoreButton';
import { Page, QueryView, StateMessage } from '../../components/ui';
import { useToday } from '../../utils/useNow';

function StorePlanner({ stores }) {
  const { t } = useTranslation();
  const [store, setStoreId] = useStoreParam(stores);
  const [weekStart, setWeekStart] = useWeekParam(addDays(useToday(), DAYS_PER_WEEK));
  const query = usePlannerWeek(store.id, weekStart);
  const availability = useStoreAvailability(store.id).data;
  const week = query.data;
  const rows = useMemo(
    () => (week ? buildPlannerRows(week, availability?.items ?? [], t) : []),
    [week, availability, t],
  );

  return (
    <Page
      wide
      title={t('common.tabs.schedule')}
      overline={store.name}
      actions={<WeekPickerButton weekStart={weekStart} onChange={setWeekStart} />}
      footer={rows.length > 0 && <PlannerFooter week={week} rows={rows} />}
    >
      <PlannerGrid
        storeId={store.id}
        weekStart={weekStart}
        query={query}
        rows={rows}
        header={
          <>
            <StoreSelect stores={stores} value={store.id} onChange={setStoreId} />
            <WeekStepper weekStart={weekStart} onChange={setWeekStart} />
          </>
        }
      />
    </Page>
  );
}

export function PlannerScreen() {
  const { t } = useTranslation();
  const stores = useStores();
  if (stores.data?.items.length > 0) return <StorePlanner stores={stores.data.items} />;
  return (
    <Page title={t('common.tabs.schedule')}>
      <QueryView query={stores} fillsPage>
        {() => (
          <StateMessage
            icon="calendar-outline"
            title={t('schedule.noStore.title')}
            message={t('schedule.noStore.body')}
          >
            <CreateStoreButton />
          </StateMessage>
        )}
      </QueryView>
    </Page>
  );
}
