import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SIZE, SPACE, useColors } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

/** The frame of the screens before Home: the brand above one card. */
export function AuthPage({ children }) {
  const { t } = useTranslation();
  return (
    <LinearGradient role="main" colors={useColors().signInGradient} style={styles.fill}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap="sm" style={styles.brand}>
              <Logo size={72} />
              <Text variant="figure" color="onFill" role="heading" aria-level={1}>
                {t('common.appName')}
              </Text>
              <Text color="onFillMuted" centered>
                {t('auth.tagline')}
              </Text>
            </Column>
            <Card style={styles.card}>{children}</Card>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.section,
    padding: SPACE.gutter,
  },
  brand: { alignItems: 'center' },
  card: { gap: SPACE.lg, padding: SPACE.gutter },
});
