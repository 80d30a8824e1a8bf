import { toKoreanDate } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, Text } from '../ui';

export function PasskeyCard({ passkey, onRemove }) {
  const { t } = useTranslation();
  const name = passkey.deviceName ?? t('account.passkeys.unnamed');
  const removeButton = (
    <IconButton
      icon="trash-outline"
      tone="bad"
      label={t('account.passkeys.removeLabel', { name })}
      onPress={onRemove}
    />
  );
  return (
    <Card>
      <ListRow
        icon="finger-print"
        title={name}
        detail={t('account.passkeys.addedOn', {
          date: toKoreanDate(Date.parse(passkey.createdAt)),
        })}
        trailing={removeButton}
      >
        <Text variant="caption" color="secondary">
          {passkey.lastUsedAt
            ? t('account.passkeys.lastUsed', { instant: passkey.lastUsedAt })
            : t('account.passkeys.neverUsed')}
        </Text>
      </ListRow>
    </Card>
  );
}
