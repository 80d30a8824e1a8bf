import { useTranslation } from 'react-i18next';
import { useDutyQuery } from '../../api/checks';
import { ArrivalPromptCard } from '../../components/checks/ArrivalPromptCard';
import { NoStoreYet } from '../../components/checks/NoStoreYet';
import { TodayDuties } from '../../components/checks/TodayDuties';
import { UnscheduledWork } from '../../components/checks/UnscheduledWork';
import { PendingChecks, RefusedChecks } from '../../components/checks/UnsentChecks';
import { Page, QueryView, Scroll } from '../../components/ui';

function CheckChoices({ hasStore }) {
  if (!hasStore) return <NoStoreYet />;
  return (
    <>
      <TodayDuties />
      <UnscheduledWork />
      <ArrivalPromptCard />
    </>
  );
}

export function CheckScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('common.tabs.check')}>
      <Scroll>
        <QueryView query={useDutyQuery()}>
          {(duty) => <CheckChoices hasStore={duty.stores.length > 0} />}
        </QueryView>
        <PendingChecks />
        <RefusedChecks />
      </Scroll>
    </Page>
  );
}
