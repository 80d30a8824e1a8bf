import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddPasskey } from '../../api/passkeys';
import { supportsPasskeys } from '../../device/passkeys';
import { Button, Notice, useToast } from '../ui';

export function AddPasskeyButton() {
  const { t } = useTranslation();
  const addPasskey = useAddPasskey();
  const showToast = useToast();
  const [failureMessage, setFailureMessage] = useState(null);
  if (!supportsPasskeys()) return <Notice message={t('account.passkeys.unsupported')} />;

  async function handlePress() {
    setFailureMessage(null);
    const { failure } = await addPasskey();
    if (!failure) showToast(t('account.passkeys.added'));
    else if (failure === 'cancelled') setFailureMessage(t('account.passkeys.notAdded'));
    else setFailureMessage(t(`auth.passkeyFailure.${failure}`));
  }

  return (
    <>
      <Notice tone="warning" message={failureMessage} />
      <Button icon="add" label={t('account.passkeys.add')} onPress={handlePress} />
    </>
  );
}
