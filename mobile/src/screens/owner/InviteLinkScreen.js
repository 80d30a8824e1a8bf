import { useTranslation } from 'react-i18next';
import { Page, Scroll, StateMessage } from '../../components/ui';

/** What an owner sees on opening an invite link, usually to try their own. */
export function InviteLinkScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('hiring.join.title')}>
      <Scroll>
        <StateMessage
          icon="ticket-outline"
          title={t('hiring.join.ownerTitle')}
          message={t('hiring.join.ownerBody')}
        />
      </Scroll>
    </Page>
  );
}
