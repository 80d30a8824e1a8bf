import { i18n } from '@dangbeon/locales';
import { App } from '@dangbeon/mobile/App';
import { saveCredentials } from '@dangbeon/mobile/src/store/credentials';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DevPanel } from './DevPanel';
import { restoreStandIns } from './standIns';

/** The app, plus a handle in the page gutter that opens the dev panel. */
export function DevApp({ services }) {
  const [isRestored, setIsRestored] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [testLoginToken, setTestLoginToken] = useState(null);

  useEffect(() => {
    restoreStandIns().then(() => setIsRestored(true));
  }, []);

  /** Remounting makes the app restore the new credentials as it does on a cold start. */
  async function switchUser(credentials) {
    await saveCredentials(services.tokenStorage, credentials);
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
    setTestLoginToken(credentials.token);
    setIsPanelOpen(false);
  }

  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        {isRestored && <App key={testLoginToken} services={services} />}
        <Pressable
          role="button"
          aria-label="Dev tools"
          hitSlop={8}
          onPress={() => setIsPanelOpen(true)}
          style={styles.handle}
        />
        {isPanelOpen && (
          <DevPanel
            serverUrl={services.serverUrl}
            onLogin={switchUser}
            onClose={() => setIsPanelOpen(false)}
          />
        )}
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: Platform.OS === 'web' ? 8 : 64,
    left: 0,
    width: 14,
    height: 44,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: 'darkorange',
  },
});
