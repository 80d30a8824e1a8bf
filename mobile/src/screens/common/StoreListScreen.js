import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../api/stores';
import { useMe } from '../../api/users';
import { useCategoryLabel } from '../../components/stores/useCategoryLabel';
import { Card, Hero, ListRow, Page, Pill, QueryList, Row, Text } from '../../components/ui';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';

function StoreCard({ store }) {
  const linkTo = useLinkTo();
  return (
    <Card>
      <ListRow
        icon="storefront"
        title={store.name}
        detail={useCategoryLabel(store.category)}
        onPress={() => linkTo(`/stores/${store.id}`)}
      />
    </Card>
  );
}

export function StoreListScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const me = useMe();
  const today = useToday();
  const header = (
    <Hero>
      <Text variant="figure" color="onFill">
        {me.name}
      </Text>
      <Row gap="sm" wrap>
        <Pill tone="glass" label={t(`common.role.${me.role}`)} />
        <Pill tone="glass" icon="calendar" label={formats.day(today)} />
      </Row>
    </Hero>
  );
  return (
    <Page title={t('common.tabs.home')} overline={t('common.appName')}>
      <QueryList
        query={useStores()}
        header={header}
        renderItem={(store) => <StoreCard store={store} />}
      />
    </Page>
  );
}
