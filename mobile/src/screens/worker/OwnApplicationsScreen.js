import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnApplications } from '../../api/hiring';
import { WithdrawSheet } from '../../components/hiring/ApplicationSheets';
import { ApplicationStatusPill } from '../../components/hiring/ApplicationStatusPill';
import { FindStoresButton } from '../../components/places/FindStoresButton';
import {
  Button,
  Card,
  Inset,
  ListRow,
  Page,
  QueryList,
  Row,
  StateMessage,
  Text,
} from '../../components/ui';

function OwnApplicationCard({ application, onWithdraw }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { storeId, storeName, message, status, createdAt } = application;
  return (
    <Card>
      <ListRow
        icon="storefront"
        title={storeName}
        detail={t('hiring.appliedAt', { createdAt })}
        onPress={() => linkTo(`/stores/${storeId}`)}
      >
        <Row>
          <ApplicationStatusPill status={status} />
        </Row>
      </ListRow>
      {message ? (
        <Inset>
          <Text>{message}</Text>
        </Inset>
      ) : null}
      {status === 'pending' && (
        <Button variant="secondary" label={t('hiring.own.withdraw')} onPress={onWithdraw} />
      )}
    </Card>
  );
}

export function OwnApplicationsScreen() {
  const { t } = useTranslation();
  const [applicationToWithdraw, setApplicationToWithdraw] = useState(null);
  const empty = (
    <StateMessage
      icon="document-text-outline"
      title={t('hiring.own.emptyTitle')}
      message={t('hiring.own.emptyBody')}
    >
      <FindStoresButton />
    </StateMessage>
  );
  return (
    <Page title={t('hiring.own.title')}>
      <QueryList
        query={useOwnApplications()}
        empty={empty}
        renderItem={(application) => (
          <OwnApplicationCard
            application={application}
            onWithdraw={() => setApplicationToWithdraw(application)}
          />
        )}
      />
      {applicationToWithdraw && (
        <WithdrawSheet
          application={applicationToWithdraw}
          onClose={() => setApplicationToWithdraw(null)}
        />
      )}
    </Page>
  );
}
