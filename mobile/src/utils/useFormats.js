import { formatsByLanguage } from '@dangbeon/locales';
import { useTranslation } from 'react-i18next';

/** The current language's formatters, such as `formats.won(amount)`; see `createFormats`. */
export function useFormats() {
  return formatsByLanguage[useTranslation().i18n.language];
}
