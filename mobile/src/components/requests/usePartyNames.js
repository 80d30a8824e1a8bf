import { useTranslation } from 'react-i18next';

/** A name is null once its account is erased. */
export function usePartyNames({ fromId, fromName, toName }) {
  const { t } = useTranslation();
  const [sender, recipient] = [fromName, toName].map(
    (name) => name ?? t('account.erasedName.worker'),
  );
  return { sender, recipient, getName: (userId) => (userId === fromId ? sender : recipient) };
}
