import { getNeedKey } from '@dangbeon/rules/coverage/needs.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNeeds } from '../../api/coverage';
import { useStore } from '../../api/stores';
import { NeedCard } from '../../components/coverage/NeedCard';
import { NeedSheet } from '../../components/coverage/NeedSheet';
import { NeedsHero } from '../../components/coverage/NeedsHero';
import { Button, Page, QueryList, StateMessage } from '../../components/ui';

export function NeedsScreen({ route }) {
  const { storeId } = route.params;
  const { t } = useTranslation();
  const store = useStore(storeId).data;
  const query = useNeeds(storeId);
  const needs = query.data?.items;
  const [sheet, setSheet] = useState(null);

  const addButton = (
    <Button icon="add" label={t('coverage.needs.add')} onPress={() => setSheet({ need: null })} />
  );
  return (
    <Page title={t('coverage.needs.title')} overline={store?.name} footer={needs && addButton}>
      <QueryList
        query={query}
        getKey={getNeedKey}
        header={needs?.length > 0 && <NeedsHero storeId={storeId} {...query.data} />}
        renderItem={(need) => <NeedCard need={need} onPress={() => setSheet({ need })} />}
        empty={
          <StateMessage
            icon="people-outline"
            title={t('coverage.needs.emptyTitle')}
            message={t('coverage.needs.emptyBody')}
          />
        }
      />
      {sheet && (
        <NeedSheet
          storeId={storeId}
          needs={needs}
          need={sheet.need}
          onClose={() => setSheet(null)}
        />
      )}
    </Page>
  );
}
