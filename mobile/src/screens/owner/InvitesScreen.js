import { DEFAULT_INVITE_DAYS } from '@dangbeon/rules/inputs/hiring.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateInvite, useInvites } from '../../api/hiring';
import { useStore } from '../../api/stores';
import { InviteCard } from '../../components/hiring/InviteCard';
import { PendingApplicationsNotice } from '../../components/hiring/PendingApplicationsNotice';
import {
  Button,
  Card,
  FieldFrame,
  Page,
  QueryView,
  Scroll,
  Segments,
  StateMessage,
} from '../../components/ui';

const VALID_DAYS_OPTIONS = [1, DEFAULT_INVITE_DAYS, 30];

function NewInviteCard({ storeId }) {
  const { t } = useTranslation();
  const createInvite = useCreateInvite(storeId);
  const [validDays, setValidDays] = useState(DEFAULT_INVITE_DAYS);
  const label = t('hiring.invites.validity');
  const options = VALID_DAYS_OPTIONS.map((count) => ({
    value: count,
    label: t('hiring.invites.days', { count }),
  }));
  return (
    <Card>
      <FieldFrame label={label}>
        <Segments label={label} options={options} value={validDays} onChange={setValidDays} />
      </FieldFrame>
      <Button
        icon="add"
        label={t('hiring.invites.create')}
        onPress={() => createInvite({ validDays })}
      />
    </Card>
  );
}

export function InvitesScreen({ route }) {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const storeName = useStore(storeId).data?.name;
  return (
    <Page title={t('hiring.invites.title')} overline={storeName}>
      <QueryView query={useInvites(storeId)} fillsPage>
        {({ items }) => (
          <Scroll>
            <PendingApplicationsNotice storeId={storeId} />
            {items.length === 0 && (
              <StateMessage
                icon="ticket-outline"
                title={t('hiring.invites.emptyTitle')}
                message={t('hiring.invites.emptyBody')}
              />
            )}
            {items.map((invite) => (
              <InviteCard key={invite.id} invite={invite} storeName={storeName} />
            ))}
            <NewInviteCard storeId={storeId} />
          </Scroll>
        )}
      </QueryView>
    </Page>
  );
}
