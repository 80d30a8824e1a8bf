import { useTranslation } from 'react-i18next';
import { useCopyPreviousWeek, useDiscardDrafts } from '../../api/schedule';
import { Button, ConfirmButton, useToast } from '../ui';

export function CopyWeekButton({ storeId, weekStart, onSkipped }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const copyPreviousWeek = useCopyPreviousWeek(storeId, weekStart);

  async function copyAndReport() {
    const { items, skipped } = await copyPreviousWeek();
    const refused = skipped.filter(({ reason }) => reason !== 'alreadyCopied');
    onSkipped(refused);
    if (items.length > 0) showToast(t('schedule.copy.done', { count: items.length }));
    else if (skipped.length === 0) showToast(t('schedule.copy.emptyWeek'), 'bad');
    else if (refused.length < skipped.length) showToast(t('schedule.copy.alreadyCopied'));
  }

  return (
    <Button
      grow
      variant="tinted"
      icon="copy-outline"
      label={t('schedule.copy.action')}
      onPress={copyAndReport}
    />
  );
}

export function DiscardDraftsButton({ storeId, weekStart, draftCount }) {
  const { t } = useTranslation();
  const discardDrafts = useDiscardDrafts(storeId, weekStart);
  return (
    <ConfirmButton
      variant="plain"
      icon="trash-outline"
      label={t('schedule.discard.action')}
      title={t('schedule.discard.title', { count: draftCount })}
      message={t('schedule.discard.body')}
      confirmLabel={t('common.delete')}
      onConfirm={discardDrafts}
    />
  );
}
