import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from '../ui';

/** Returns a function that writes to the clipboard and shows the outcome. A browser can refuse. */
export function useCopyText() {
  const { t } = useTranslation();
  const showToast = useToast();
  return async function copyText(text) {
    if (await setStringAsync(text)) showToast(t('hiring.copied'));
    else showToast(t('hiring.copyFailed'), 'bad');
  };
}
