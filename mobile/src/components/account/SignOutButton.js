import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/SessionProvider';
import { ConfirmButton } from './ConfirmButton';

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  return (
    <ConfirmButton
      icon="log-out-outline"
      label={t('auth.signOut')}
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      onConfirm={signOut}
    />
  );
}
