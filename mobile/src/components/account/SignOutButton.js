import { useTranslation } from 'react-i18next';
import { useCheckQueue } from '../../store/CheckQueueProvider';
import { useSession } from '../../store/SessionProvider';
import { ConfirmButton, Notice } from '../ui';

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const unsentCount = useCheckQueue().unsentChecks.length;
  return (
    <ConfirmButton
      icon="log-out-outline"
      label={t('auth.signOut')}
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      onConfirm={signOut}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          message={t('account.signOut.unsentChecks', { count: unsentCount })}
        />
      )}
    </ConfirmButton>
  );
}
