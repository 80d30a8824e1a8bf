import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/attendance';
import { useMe } from '../../api/users';
import { CorrectionButton } from '../../components/attendance/CorrectionButton';
import { FlagReview } from '../../components/attendance/FlagReview';
import { RecordActions } from '../../components/attendance/RecordActions';
import { RecordHistory } from '../../components/attendance/RecordHistory';
import { RecordSummary } from '../../components/attendance/RecordSummary';
import { RecordCorrectionNotice } from '../../components/requests/PendingCorrectionNotice';
import { Notice, Page, QueryView, Scroll } from '../../components/ui';

export function RecordScreen({ route }) {
  const { t } = useTranslation();
  const isOwner = useMe().role === 'owner';
  const query = useRecord(route.params.attendanceId);
  const Actions = isOwner ? RecordActions : CorrectionButton;
  const isEditable = query.data && !query.data.periodClosed;
  return (
    <Page
      title={t('attendance.record.title')}
      overline={query.data?.storeName}
      footer={isEditable && <Actions key={query.data.id} record={query.data} />}
    >
      <QueryView fillsPage query={query}>
        {(record) => (
          <Scroll>
            <RecordSummary record={record} />
            {record.periodClosed && <Notice message={t('attendance.record.periodClosed')} />}
            <RecordCorrectionNotice record={record} />
            {record.flags.length > 0 && <FlagReview record={record} canReview={isOwner} />}
            <RecordHistory record={record} />
          </Scroll>
        )}
      </QueryView>
    </Page>
  );
}
