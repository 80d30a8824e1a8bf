import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAutoFill } from '../../api/coverage';
import { Button, useToast } from '../ui';

/** Drafts the week in one tap. Other props go to Button. */
export function AutoFillButton({ storeId, weekStart, ...props }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const showToast = useToast();
  const autoFill = useAutoFill(storeId, weekStart);

  async function fillAndReport() {
    try {
      const { assignedCount, openCount } = await autoFill();
      if (assignedCount > 0) showToast(t('coverage.autoFill.filled', { count: assignedCount }));
      else if (openCount > 0) showToast(t('coverage.autoFill.noneFilled'), 'bad');
      else showToast(t('coverage.autoFill.nothingToFill'));
    } catch (error) {
      if (error.code !== 'coverage.noNeeds') throw error;
      linkTo(`/stores/${storeId}/needs`);
    }
  }

  return (
    <Button
      variant="tinted"
      icon="sparkles"
      label={t('coverage.autoFill.action')}
      onPress={fillAndReport}
      {...props}
    />
  );
}
