import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../api/coverage';
import { TargetHoursList } from '../../components/coverage/TargetHoursList';
import { WeekAvailability } from '../../components/coverage/WeekAvailability';
import { Page, QueryView, Scroll } from '../../components/ui';

export function AvailabilityScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('coverage.availability.title')}>
      <Scroll>
        <QueryView query={useOwnAvailability()}>
          {({ hourMask, stores }) => (
            <>
              <TargetHoursList stores={stores} />
              <WeekAvailability hourMask={hourMask} />
            </>
          )}
        </QueryView>
      </Scroll>
    </Page>
  );
}
