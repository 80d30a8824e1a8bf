import { useTranslation } from 'react-i18next';
import { useFlaggedRecords } from '../../api/attendance';
import { useStore } from '../../api/stores';
import { FlagReview } from '../../components/attendance/FlagReview';
import { RecordCard } from '../../components/attendance/RecordCard';
import { RecordCorrectionNotice } from '../../components/requests/PendingCorrectionNotice';
import { Page, QueryList, StateMessage } from '../../components/ui';

export function FlaggedRecordsScreen({ route }) {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const { data: store } = useStore(storeId);
  const records = useFlaggedRecords(storeId);
  return (
    <Page title={t('attendance.review.title')} overline={store?.name}>
      <QueryList
        query={records}
        renderItem={(record) => (
          <RecordCard showsDate record={record}>
            <RecordCorrectionNotice record={record} />
            <FlagReview canReview record={record} />
          </RecordCard>
        )}
        empty={
          <StateMessage
            icon="checkmark-done"
            title={t('attendance.review.emptyTitle')}
            message={t('attendance.review.emptyBody')}
          />
        }
      />
    </Page>
  );
}
