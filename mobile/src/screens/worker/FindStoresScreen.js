import { DEFAULT_SEARCH_RADIUS_KM, SEARCH_RADII_KM } from '@dangbeon/rules/inputs/places.js';
import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyStores } from '../../api/places';
import { NearbyMap } from '../../components/places/NearbyMap';
import { NearbyStoreCard } from '../../components/places/NearbyStoreCard';
import { OriginSearch } from '../../components/places/OriginSearch';
import { useSearchOrigin } from '../../components/places/useSearchOrigin';
import { listCategoryOptions } from '../../components/stores/categoryOptions';
import {
  Button,
  ChipSelect,
  IconButton,
  Page,
  QueryList,
  Section,
  Segments,
  StateMessage,
} from '../../components/ui';

function NoOrigin() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <StateMessage
      icon="map-outline"
      title={t('places.find.startTitle')}
      message={t('places.find.startBody')}
    >
      <Button
        variant="tinted"
        icon="ticket-outline"
        label={t('hiring.join.title')}
        onPress={() => linkTo('/join')}
      />
    </StateMessage>
  );
}

function NoNearbyStores({ radiusKm, onChangeRadius }) {
  const { t } = useTranslation();
  const widerRadiusKm = SEARCH_RADII_KM.find((option) => option > radiusKm);
  return (
    <StateMessage
      icon="storefront-outline"
      title={t('places.find.emptyTitle')}
      message={t('places.find.emptyBody')}
    >
      {widerRadiusKm && (
        <Button
          label={t('places.find.widen', { radiusKm: widerRadiusKm })}
          onPress={() => onChangeRadius(widerRadiusKm)}
        />
      )}
    </StateMessage>
  );
}

export function FindStoresScreen() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { origin, locationFailure, setOrigin, locateDevice } = useSearchOrigin();
  const [radiusKm, setRadiusKm] = useState(DEFAULT_SEARCH_RADIUS_KM);
  const [category, setCategory] = useState(null);
  const stores = useNearbyStores({ origin, radiusKm, category });

  const header = (
    <>
      <OriginSearch
        locationFailure={locationFailure}
        onSelect={setOrigin}
        onLocate={locateDevice}
      />
      {origin && (
        <>
          <Segments
            label={t('places.find.radius')}
            options={SEARCH_RADII_KM.map((value) => ({
              value,
              label: t('places.distanceKm', { distance: value }),
            }))}
            value={radiusKm}
            onChange={setRadiusKm}
          />
          <ChipSelect
            scrolls
            label={t('stores.form.category')}
            options={[{ value: null, label: t('common.all') }, ...listCategoryOptions(t)]}
            value={category}
            onChange={setCategory}
          />
          <NearbyMap
            origin={origin}
            radiusKm={radiusKm}
            stores={stores.data?.items}
            onMoveOrigin={setOrigin}
          />
          <Section title={t(`places.find.near.${origin.source}`, { label: origin.label })} />
        </>
      )}
    </>
  );
  const applicationsButton = (
    <IconButton
      icon="document-text-outline"
      label={t('hiring.own.title')}
      onPress={() => linkTo('/applications')}
    />
  );
  return (
    <Page title={t('places.find.title')} actions={applicationsButton}>
      <QueryList
        query={stores}
        header={header}
        renderItem={(store) => <NearbyStoreCard store={store} />}
        empty={<NoNearbyStores radiusKm={radiusKm} onChangeRadius={setRadiusKm} />}
        // Without an origin the query is idle, which the list would show as loading.
        {...(origin === null && { ListEmptyComponent: NoOrigin })}
      />
    </Page>
  );
}
