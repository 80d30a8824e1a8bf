import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreApplications } from '../../api/hiring';
import { useStore } from '../../api/stores';
import { ApplicantCard } from '../../components/hiring/ApplicantCard';
import { AcceptSheet, RejectSheet } from '../../components/hiring/ApplicationSheets';
import { InviteStaffButton } from '../../components/hiring/InviteStaffButton';
import { Notice, Page, QueryList, Segments, StateMessage } from '../../components/ui';

const LISTED_STATUSES = ['pending', 'accepted', 'rejected'];

export function ApplicationsScreen({ route }) {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const store = useStore(storeId).data;
  const [status, setStatus] = useState('pending');
  const [applicationToAccept, setApplicationToAccept] = useState(null);
  const [applicationToReject, setApplicationToReject] = useState(null);

  const header = (
    <>
      <Segments
        label={t('hiring.applications.filter')}
        options={LISTED_STATUSES.map((value) => ({ value, label: t(`hiring.status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      {store?.openToApply === false && (
        <Notice tone="neutral" message={t('hiring.applications.closedNotice')} />
      )}
    </>
  );
  const empty = (
    <StateMessage
      icon="document-text-outline"
      title={t('hiring.applications.emptyTitle')}
      message={t('hiring.applications.emptyBody')}
    >
      <InviteStaffButton storeId={storeId} />
    </StateMessage>
  );
  return (
    <Page title={t('hiring.applications.title')} overline={store?.name}>
      <QueryList
        query={useStoreApplications(storeId, status)}
        header={header}
        empty={empty}
        renderItem={(application) => (
          <ApplicantCard
            application={application}
            onAccept={() => setApplicationToAccept(application)}
            onReject={() => setApplicationToReject(application)}
          />
        )}
      />
      {applicationToAccept && (
        <AcceptSheet
          application={applicationToAccept}
          defaultWage={store?.defaultWage}
          onClose={() => setApplicationToAccept(null)}
        />
      )}
      {applicationToReject && (
        <RejectSheet
          application={applicationToReject}
          onClose={() => setApplicationToReject(null)}
        />
      )}
    </Page>
  );
}
