import { i18n } from '@dangbeon/locales';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/account/CrashBoundary';
import { ToastProvider } from './src/components/ui/Toast';
import { ServicesContext } from './src/device/ServicesContext';
import { SessionSwitch } from './src/navigation/SessionSwitch';
import { LanguageProvider } from './src/store/LanguageProvider';
import { SessionProvider } from './src/store/SessionProvider';

/** @param {{ services: import('./src/device/ServicesContext').Services }} props */
export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <LanguageProvider>
            <ToastProvider>
              <CrashBoundary>
                <SessionProvider>
                  <SessionSwitch />
                </SessionProvider>
              </CrashBoundary>
            </ToastProvider>
          </LanguageProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
