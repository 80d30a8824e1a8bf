import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createPasskeySession } from '../../api/passkeys';
import { supportsPasskeys } from '../../device/passkeys';
import { useSession } from '../../store/SessionProvider';
import { useAction } from '../../utils/useAction';
import { Button } from '../ui/Button';
import { Column, Hairline, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function PasskeySignIn() {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const [failureMessage, setFailureMessage] = useState(null);

  async function signInWithPasskey() {
    setFailureMessage(null);
    const { body, failure } = await createPasskeySession();
    if (failure) setFailureMessage(t(`auth.passkeyFailure.${failure}`));
    else await signIn(body);
  }

  const { run } = useAction(signInWithPasskey, setFailureMessage);
  if (!supportsPasskeys()) return null;
  return (
    <>
      <Row>
        <Column grow>
          <Hairline />
        </Column>
        <Text variant="caption" color="secondary">
          {t('auth.signIn.or')}
        </Text>
        <Column grow>
          <Hairline />
        </Column>
      </Row>
      <Button variant="tinted" icon="finger-print" label={t('auth.signIn.passkey')} onPress={run} />
      <Notice tone="bad" message={failureMessage} />
    </>
  );
}
