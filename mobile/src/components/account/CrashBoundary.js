import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../constants/theme';
import { reportError } from '../../device/errorReporting';
import { restartApp } from '../../device/restartApp';
import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';

function CrashView({ onGoBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="label" color="action" role="heading" aria-level={1} centered>
          {t('common.appName')}
        </Text>
        <StateMessage
          icon="construct-outline"
          title={t('account.crash.title')}
          message={t('account.crash.message')}
        >
          {onGoBack && (
            <Button icon="arrow-back" label={t('account.crash.goBack')} onPress={onGoBack} />
          )}
          <Button
            variant={onGoBack ? 'plain' : 'primary'}
            icon="refresh"
            label={t('account.crash.restart')}
            onPress={restartApp}
          />
        </StateMessage>
      </ScrollView>
    </SafeAreaView>
  );
}

/**
 * Reports a render error of its children and offers a restart in their place.
 * Around one screen, `onGoBack` also offers the previous screen.
 */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    const { onGoBack, children } = this.props;
    return this.state.hasCrashed ? <CrashView onGoBack={onGoBack} /> : children;
  }
}

/** A navigator's `screenLayout`, which confines a crash to the screen that caused it. */
export function renderScreenBoundary({ navigation, children }) {
  const onGoBack = navigation.canGoBack() ? navigation.goBack : undefined;
  return <CrashBoundary onGoBack={onGoBack}>{children}</CrashBoundary>;
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
