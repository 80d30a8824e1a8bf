import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../api/stores';
import { ApplicationFooter } from '../../components/hiring/ApplicationFooter';
import { ApplySheet } from '../../components/hiring/ApplySheet';
import { ListingHero } from '../../components/hiring/ListingHero';
import { useCopyText } from '../../components/hiring/useCopyText';
import { StoreMap } from '../../components/map/StoreMap';
import { MinimumWageNotice } from '../../components/staff/TermFields';
import {
  Button,
  Card,
  HeroFigures,
  Notice,
  Page,
  QueryPage,
  Scroll,
  Section,
  Text,
} from '../../components/ui';
import { useFormats } from '../../utils/useFormats';

const NEIGHBOURHOOD_RADIUS_M = 300;

function StoreListing({ store }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const copyText = useCopyText();
  const [isApplying, setIsApplying] = useState(false);
  const footer = (
    <ApplicationFooter storeId={store.id}>
      {store.openToApply ? (
        <Button label={t('hiring.apply.submit')} onPress={() => setIsApplying(true)} />
      ) : (
        <Notice tone="neutral" message={t('hiring.errors.closedToApplicants')} />
      )}
    </ApplicationFooter>
  );
  return (
    <Page title={t('hiring.apply.pageTitle')} footer={footer}>
      <Scroll>
        <ListingHero store={store}>
          <HeroFigures
            figures={[
              { label: t('hiring.apply.offeredWage'), value: formats.won(store.defaultWage) },
            ]}
          />
        </ListingHero>
        <MinimumWageNotice wage={store.defaultWage} />
        <Section title={t('hiring.apply.about')}>
          <Card>
            <Text selectable color={store.description ? 'text' : 'secondary'}>
              {store.description || t('hiring.apply.noDescription')}
            </Text>
          </Card>
        </Section>
        <Section title={t('hiring.apply.location')}>
          <StoreMap center={store} viewRadiusM={NEIGHBOURHOOD_RADIUS_M} />
          <Button
            variant="tinted"
            icon="copy-outline"
            label={t('hiring.apply.copyAddress')}
            onPress={() => copyText(store.address)}
          />
        </Section>
      </Scroll>
      {isApplying && <ApplySheet store={store} onClose={() => setIsApplying(false)} />}
    </Page>
  );
}

export function StoreListingScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryPage query={useStore(route.params.storeId)} title={t('hiring.apply.pageTitle')}>
      {(store) => <StoreListing store={store} />}
    </QueryPage>
  );
}
