import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePlaces } from '../../api/places';
import { joinDetails } from '../../utils/joinDetails';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { ListRow, Notice, QueryView, RowGroup } from '../ui';

const TYPING_DELAY_MS = 200;

const ICON_BY_KIND = {
  region: 'map',
  district: 'map',
  station: 'subway',
  university: 'school',
  building: 'business',
  store: 'storefront',
};

function PlaceRow({ place, onSelect }) {
  const { t, i18n } = useTranslation();
  // Any other kind's detail is its English name, which a Korean reader does not need.
  const showsDetail = place.kind === 'store' || i18n.language === 'en';
  const details = [showsDetail && place.detail, place.partial && t('places.search.partial')];

  function selectPlace() {
    Keyboard.dismiss();
    onSelect(place);
  }

  return (
    <ListRow
      icon={ICON_BY_KIND[place.kind] ?? 'location'}
      title={place.label}
      detail={joinDetails(details)}
      onPress={selectPlace}
    />
  );
}

/** Lists the places that match `text`, which must not be blank, as it is typed. */
export function PlaceSuggestions({ text, onSelect }) {
  const { t } = useTranslation();
  const places = usePlaces(useDebouncedValue(text.trim(), TYPING_DELAY_MS));
  return (
    <QueryView query={places} cardCount={1}>
      {({ items }) =>
        items.length === 0 ? (
          <Notice tone="neutral" message={t('places.search.noResults')} />
        ) : (
          <RowGroup>
            {items.map((place, index) => (
              <PlaceRow key={index} place={place} onSelect={onSelect} />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
