import { formatCoordinates, parseCoordinates } from '@dangbeon/rules/coordinates.js';
import { MAX_PLACE_QUERY_LENGTH } from '@dangbeon/rules/inputs/places.js';
import { DEFAULT_RADIUS_M, storeInput } from '@dangbeon/rules/inputs/stores.js';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../device/ServicesContext';
import { StoreMap } from '../map/StoreMap';
import { PlaceSuggestions } from '../places/PlaceSuggestions';
import { Button, Field, FieldFrame, Input, Notice, NumberInput } from '../ui';

/** Search results of these kinds mark a building; the others mark the middle of an area or road. */
const PRECISE_PLACE_KINDS = ['address', 'building', 'store'];
const MAX_PRECISE_ACCURACY_M = 50;
const VIEW_TO_RING_RATIO = 2;

function CoordinatesField({ pin, isMissing, onChange }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState(null);
  const label = t('stores.form.pin');
  const isUnreadable = Boolean(typedText) && parseCoordinates(typedText) === null;
  const hasError = isUnreadable || isMissing;
  const errorKey = isUnreadable ? 'stores.validation.coordinates' : 'stores.validation.pin';

  function handleChange(text) {
    setTypedText(text);
    const point = parseCoordinates(text);
    if (point) onChange(point);
  }

  return (
    <FieldFrame label={label} hint={t('stores.form.pinHint')} error={hasError && t(errorKey)}>
      <Input
        icon="pin-outline"
        label={label}
        placeholder={t('stores.form.pinPlaceholder')}
        autoCorrect={false}
        selectTextOnFocus
        hasError={hasError}
        value={typedText ?? (pin && formatCoordinates(pin))}
        onChange={handleChange}
        onBlur={() => setTypedText(null)}
      />
    </FieldFrame>
  );
}

/** The form's `address`, `lat`, `lng` and `radiusM`. */
export function StoreLocationFields({ form }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { control } = form;
  const [address, lat, lng, radiusText] = useWatch({
    control,
    name: ['address', 'lat', 'lng', 'radiusM'],
  });
  const { isSubmitted } = useFormState({ control });
  const pin = lat === null ? null : { lat, lng };
  const radiusM = storeInput.shape.radiusM.safeParse(radiusText).data ?? DEFAULT_RADIUS_M;
  const [viewCenter, setViewCenter] = useState(pin);
  const [isSearching, setIsSearching] = useState(false);
  const [warningKey, setWarningKey] = useState(null);

  function movePin(point, isPrecise = true) {
    form.setValue('lng', point.lng);
    form.setValue('lat', point.lat);
    setWarningKey(isPrecise ? null : 'stores.form.approximatePin');
  }

  function centerOnPoint(point, isPrecise) {
    movePin(point, isPrecise);
    setViewCenter(point);
    setIsSearching(false);
  }

  function changeAddress(text) {
    form.setValue('address', text);
    setIsSearching(text.trim() !== '');
  }

  function selectPlace(place) {
    // The typed text says more than a partial match does.
    if (!place.partial) form.setValue('address', place.label);
    centerOnPoint(place, !place.partial && PRECISE_PLACE_KINDS.includes(place.kind));
  }

  async function pinCurrentLocation() {
    const { position, failure } = await location.getPosition();
    if (position) centerOnPoint(position, position.accuracyM <= MAX_PRECISE_ACCURACY_M);
    else setWarningKey(`common.location.${failure}`);
  }

  return (
    <>
      <Field
        form={form}
        name="address"
        icon="search"
        label={t('stores.form.address')}
        placeholder={t('places.search.placeholder')}
        autoCorrect={false}
        maxLength={MAX_PLACE_QUERY_LENGTH}
        onChange={changeAddress}
      />
      {isSearching && <PlaceSuggestions text={address} onSelect={selectPlace} />}
      <Button
        variant="tinted"
        icon="locate"
        label={t('places.useCurrentLocation')}
        onPress={pinCurrentLocation}
      />
      <Notice tone="warning" message={warningKey && t(warningKey)} />
      {pin && (
        <StoreMap
          center={pin}
          radiusM={radiusM}
          viewCenter={viewCenter}
          viewRadiusM={radiusM * VIEW_TO_RING_RATIO}
          onPressPoint={movePin}
        />
      )}
      <CoordinatesField pin={pin} isMissing={isSubmitted && !pin} onChange={centerOnPoint} />
      <Field
        form={form}
        name="radiusM"
        input={NumberInput}
        icon="radio-button-on"
        label={t('stores.form.radius')}
        hint={t('stores.form.radiusHint')}
        unit="m"
      />
    </>
  );
}
