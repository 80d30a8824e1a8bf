import { LANGUAGES } from '@dangbeon/locales';

const STORAGE_KEY = 'dangbeon.language';

/** @returns {Promise<'device' | 'en' | 'ko'>} */
export async function loadLanguageSetting(storage) {
  return (await storage.getItem(STORAGE_KEY)) ?? 'device';
}

export function saveLanguageSetting(storage, setting) {
  return storage.setItem(STORAGE_KEY, setting);
}

/** @param {import('expo-localization').Locale[]} deviceLocales In order of preference. */
export function resolveLanguage(setting, deviceLocales) {
  const candidates = [setting, ...deviceLocales.map((locale) => locale.languageCode)];
  return candidates.find((candidate) => LANGUAGES.includes(candidate)) ?? LANGUAGES[0];
}
