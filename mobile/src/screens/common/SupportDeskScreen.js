import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInquiries } from '../../api/support';
import { ChannelRow } from '../../components/messenger/ChannelRow';
import { Page, QueryList, Segments, StateMessage } from '../../components/ui';

const STATUSES = ['open', 'closed'];

export function SupportDeskScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const inquiries = useInquiries(status);
  return (
    <Page title={t('support.desk.title')} overline={t('support.name')}>
      <QueryList
        query={inquiries}
        header={
          <Segments
            label={t('support.desk.filter')}
            options={STATUSES.map((value) => ({ value, label: t(`support.desk.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(inquiry) => <ChannelRow channel={inquiry.channel} />}
        empty={
          <StateMessage
            icon="headset-outline"
            title={t('support.desk.emptyTitle', { context: status })}
            message={t('support.desk.emptyBody', { context: status })}
          />
        }
      />
    </Page>
  );
}
