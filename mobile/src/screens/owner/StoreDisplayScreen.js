import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { revokeCurrentDisplay } from '../../api/displays';
import { RotatingQrCode } from '../../components/display/RotatingQrCode';
import { ConfirmButton, Text } from '../../components/ui';
import { SPACE, useColors } from '../../constants/theme';
import { useSession } from '../../store/SessionProvider';

/** All that a device with a display token shows. */
export function StoreDisplayScreen({ store }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { clearSession } = useSession();

  async function stopDisplay() {
    await revokeCurrentDisplay(store.id);
    clearSession();
  }

  return (
    <LinearGradient role="main" colors={colors.signInGradient} style={styles.fill}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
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
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.gutter,
  },
});
