import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { redeemSignInCode, requestSignInCode } from '../../api/auth';
import { AuthPage } from '../../components/auth/AuthPage';
import { PasskeySignIn } from '../../components/auth/PasskeySignIn';
import { SignInStep } from '../../components/auth/SignInStep';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { useToast } from '../../components/ui/Toast';
import { useBackButton } from '../../device/useBackButton';
import { useSession } from '../../store/SessionProvider';

function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const showToast = useToast();
  const [code, setCode] = useState('');
  useBackButton(onChangeEmail);

  async function resendCode() {
    await requestSignInCode(email);
    showToast(t('auth.signIn.resent'));
  }

  return (
    <>
      <SignInStep
        title={t('auth.signIn.codeTitle')}
        intro={t('auth.signIn.codeSent', { email: email.trim() })}
        label={t('auth.signIn.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChange={setCode}
        submitLabel={t('auth.signIn.title')}
        onSubmit={async () => signIn(await redeemSignInCode(email, code))}
      />
      <Row gap="xs">
        <Button grow variant="plain" label={t('auth.signIn.changeEmail')} onPress={onChangeEmail} />
        <Button grow variant="plain" label={t('auth.signIn.resend')} onPress={resendCode} />
      </Row>
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode() {
    await requestSignInCode(email);
    setIsCodeSent(true);
  }

  return (
    <AuthPage>
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <>
          <SignInStep
            title={t('auth.signIn.title')}
            intro={t('auth.signIn.intro')}
            label={t('auth.signIn.email')}
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            value={email}
            onChange={setEmail}
            submitLabel={t('auth.signIn.sendCode')}
            onSubmit={sendCode}
          />
          <PasskeySignIn />
        </>
      )}
    </AuthPage>
  );
}
