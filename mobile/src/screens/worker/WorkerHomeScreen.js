import { useTranslation } from 'react-i18next';
import { useDutyQuery } from '../../api/checks';
import { NoStoreYet } from '../../components/checks/NoStoreYet';
import { TodayDuties } from '../../components/checks/TodayDuties';
import { PendingChecks, RefusedChecks } from '../../components/checks/UnsentChecks';
import { UpcomingShifts } from '../../components/checks/UpcomingShifts';
import { GreetingHero } from '../../components/home/GreetingHero';
import { WorkerShortcuts } from '../../components/home/WorkerShortcuts';
import { ExpectedPayCard, FinalPayCard } from '../../components/pay/ExpectedPayCard';
import { WorkplaceList } from '../../components/stores/WorkplaceList';
import { Page, QueryView, Scroll } from '../../components/ui';

function DutyOverview({ duty }) {
  if (duty.stores.length === 0) {
    return (
      <>
        <FinalPayCard />
        <NoStoreYet />
      </>
    );
  }
  return (
    <>
      <TodayDuties />
      <PendingChecks />
      <ExpectedPayCard />
      <UpcomingShifts shifts={duty.shifts} />
      <WorkplaceList />
      <WorkerShortcuts />
    </>
  );
}

export function WorkerHomeScreen() {
  const { t } = useTranslation();
  const dutyQuery = useDutyQuery();
  return (
    <Page title={t('common.tabs.home')}>
      <Scroll>
        <GreetingHero storeCount={dutyQuery.data?.stores.length} />
        <RefusedChecks />
        <QueryView query={dutyQuery}>{(duty) => <DutyOverview duty={duty} />}</QueryView>
      </Scroll>
    </Page>
  );
}
