import { getErasureInstant } from '@dangbeon/rules/deletion.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useRequestDeletion } from '../../api/account';
import { useMe } from '../../api/users';
import { DeletionNotice } from '../../components/account/DeletionNotice';
import { TopicRow } from '../../components/account/TopicRow';
import { ConfirmButton, Notice, Page, RowGroup, Scroll } from '../../components/ui';
import { useNow } from '../../utils/useNow';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { role, erasesAt } = useMe();
  const requestDeletion = useRequestDeletion();
  const date = toKoreanDate(getErasureInstant(useNow()));
  const footer = !erasesAt && (
    <ConfirmButton
      icon="trash-outline"
      label={t('account.deletion.request')}
      title={t('account.deletion.confirmTitle')}
      message={t('account.deletion.confirmMessage', { date })}
      onConfirm={requestDeletion}
    />
  );
  return (
    <Page title={t('account.more.links.deletion')} footer={footer}>
      <Scroll>
        {erasesAt ? <DeletionNotice /> : <Notice message={t('account.deletion.intro', { date })} />}
        <RowGroup>
          <TopicRow icon="trash" tone="bad" textKey="account.deletion.topics.erased" />
          <TopicRow
            icon="archive"
            tone="neutral"
            textKey={`account.deletion.topics.${role}Records`}
          />
          <TopicRow icon="download" textKey={`account.deletion.topics.${role}Preparation`} />
        </RowGroup>
      </Scroll>
    </Page>
  );
}
