import { i18n } from '@dangbeon/locales';
import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { reportError } from '../device/errorReporting';
import { useServices } from '../device/ServicesContext';
import { loadLanguageSetting, resolveLanguage, saveLanguageSetting } from './languageSetting';

const LanguageContext = createContext(null);

export function LanguageProvider({ children }) {
  const { storage } = useServices();
  const [setting, setSetting] = useState('device');
  const language = resolveLanguage(setting, useLocales());

  useEffect(() => {
    loadLanguageSetting(storage).then(setSetting, reportError);
  }, [storage]);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  async function changeSetting(nextSetting) {
    await saveLanguageSetting(storage, nextSetting);
    setSetting(nextSetting);
  }

  return <LanguageContext value={{ language, setting, changeSetting }}>{children}</LanguageContext>;
}

export function useLanguage() {
  return use(LanguageContext);
}
