import { toKoreanDate } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useCancelDeletion } from '../../api/account';
import { useMe } from '../../api/users';
import { Button, Notice, useToast } from '../ui';

/** The erasure date and the way to cancel it. Renders nothing without a deletion request. */
export function DeletionNotice() {
  const { t } = useTranslation();
  const { erasesAt } = useMe();
  const cancelDeletion = useCancelDeletion();
  const showToast = useToast();
  if (!erasesAt) return null;

  async function keepAccount() {
    await cancelDeletion();
    showToast(t('account.deletion.cancelled'));
  }

  const date = toKoreanDate(Date.parse(erasesAt));
  return (
    <Notice tone="warning" message={t('account.deletion.scheduled', { date })}>
      <Button label={t('account.deletion.cancel')} onPress={keepAccount} />
    </Notice>
  );
}
