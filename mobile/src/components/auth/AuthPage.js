import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Card } from '../ui/Card';
import { GradientPage } from '../ui/GradientPage';
import { Column } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

/** The frame of the screens before Home: the brand above one card. */
export function AuthPage({ children }) {
  const { t } = useTranslation();
  return (
    <GradientPage>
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
    </GradientPage>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
  card: { gap: SPACE.lg, padding: SPACE.gutter },
});
