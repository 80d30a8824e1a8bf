import { useTranslation } from 'react-i18next';
import { revokeCurrentDisplay } from '../../api/displays';
import { RotatingQrCode } from '../../components/display/RotatingQrCode';
import { ConfirmButton, GradientPage, Text } from '../../components/ui';
import { useSession } from '../../store/SessionProvider';

const MAX_WIDTH = 680;

/** All that a device with a display token shows. */
export function StoreDisplayScreen({ store }) {
  const { t } = useTranslation();
  const { clearSession } = useSession();

  async function stopDisplay() {
    await revokeCurrentDisplay(store.id);
    clearSession();
  }

  return (
    <GradientPage maxWidth={MAX_WIDTH}>
      <Text variant="figure" color="onFill" role="heading" aria-level={1} centered>
        {store.name}
      </Text>
      <Text color="onFillMuted" centered>
        {t('checks.display.instruction')}
      </Text>
      <RotatingQrCode storeId={store.id} />
      <ConfirmButton
        variant="glass"
        label={t('checks.display.stop')}
        title={t('checks.display.stop')}
        message={t('checks.display.stopBody')}
        confirmLabel={t('checks.display.stopConfirm')}
        onConfirm={stopDisplay}
      />
    </GradientPage>
  );
}
