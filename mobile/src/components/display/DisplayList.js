import { useTranslation } from 'react-i18next';
import { useDisplays, useRevokeDisplay } from '../../api/displays';
import { Button, ListRow, QueryView, RowGroup, Section, Text } from '../ui';

export function DisplayList({ storeId }) {
  const { t } = useTranslation();
  const revokeDisplay = useRevokeDisplay(storeId);
  return (
    <Section title={t('checks.display.listTitle')}>
      <QueryView query={useDisplays(storeId)} cardCount={1}>
        {({ items }) => (
          <RowGroup>
            {items.map((display) => (
              <ListRow
                key={display.id}
                icon="tablet-portrait"
                title={display.deviceName ?? t('checks.display.title')}
                detail={t('checks.display.since', { createdAt: display.createdAt })}
                trailing={
                  <Button
                    variant="dangerTinted"
                    label={t('checks.display.revoke')}
                    onPress={() => revokeDisplay(display.id)}
                  />
                }
              />
            ))}
            {items.length === 0 && <Text color="secondary">{t('checks.display.none')}</Text>}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
