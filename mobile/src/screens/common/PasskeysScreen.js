import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasskeys, useRemovePasskey } from '../../api/passkeys';
import { AddPasskeyButton } from '../../components/account/AddPasskeyButton';
import { PasskeyCard } from '../../components/account/PasskeyCard';
import { ConfirmSheet, Page, QueryList, StateMessage, Text } from '../../components/ui';

export function PasskeysScreen() {
  const { t } = useTranslation();
  const passkeys = usePasskeys();
  const removePasskey = useRemovePasskey();
  const [selectedPasskeyId, setSelectedPasskeyId] = useState(null);
  const intro = t('account.passkeys.intro');
  return (
    <Page title={t('account.more.links.passkeys')} footer={<AddPasskeyButton />}>
      <QueryList
        query={passkeys}
        header={passkeys.data?.items.length > 0 && <Text color="secondary">{intro}</Text>}
        empty={
          <StateMessage
            icon="finger-print"
            title={t('account.passkeys.emptyTitle')}
            message={intro}
          />
        }
        renderItem={(passkey) => (
          <PasskeyCard passkey={passkey} onRemove={() => setSelectedPasskeyId(passkey.id)} />
        )}
      />
      {selectedPasskeyId && (
        <ConfirmSheet
          isDestructive
          title={t('account.passkeys.removeTitle')}
          message={t('account.passkeys.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removePasskey(selectedPasskeyId)}
          onClose={() => setSelectedPasskeyId(null)}
        />
      )}
    </Page>
  );
}
