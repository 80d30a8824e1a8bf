import { useTranslation } from 'react-i18next';
import { createDisplay } from '../../api/displays';
import { useStore } from '../../api/stores';
import { DisplayList } from '../../components/display/DisplayList';
import { RotatingQrCode } from '../../components/display/RotatingQrCode';
import { ConfirmButton, Notice, Page, Scroll } from '../../components/ui';
import { useSession } from '../../store/SessionProvider';

export function QrDisplayScreen({ route }) {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const store = useStore(storeId).data;
  const { credentials, replaceSession } = useSession();

  async function switchToDisplay() {
    const { token, storeName } = await createDisplay(storeId);
    await replaceSession({ ...credentials, token, displayStore: { id: storeId, name: storeName } });
  }

  return (
    <Page wide title={t('checks.display.title')} overline={store?.name}>
      <Scroll>
        {store?.methods?.includes('qr') === false && (
          <Notice tone="warning" message={t('checks.display.methodOff')} />
        )}
        <RotatingQrCode storeId={storeId} />
        <ConfirmButton
          variant="primary"
          icon="tablet-portrait-outline"
          label={t('checks.display.useThisDevice')}
          isDestructive={false}
          title={t('checks.display.confirmTitle')}
          message={t('checks.display.confirmBody')}
          confirmLabel={t('checks.display.confirm')}
          onConfirm={switchToDisplay}
        />
        <DisplayList storeId={storeId} />
      </Scroll>
    </Page>
  );
}
