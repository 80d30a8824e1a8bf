import { createInstance } from 'i18next';
import en from './en/index.js';
import { createFormats } from './formats.js';
import ko from './ko/index.js';

/** The first language is the default. */
export const LANGUAGES = ['en', 'ko'];

export const formatsByLanguage = { en: createFormats('en'), ko: createFormats('ko') };

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: LANGUAGES[0],
  fallbackLng: LANGUAGES[0],
  initAsync: false,
  // Translations are rendered as React text, JSON strings or plain-text mail, never as HTML.
  interpolation: { escapeValue: false },
});

for (const name of Object.keys(formatsByLanguage.en)) {
  i18n.services.formatter.add(name, (value, language) => formatsByLanguage[language][name](value));
}

export function getTranslator(language) {
  return i18n.getFixedT(language);
}
