import { MAX_PLACE_QUERY_LENGTH } from '@dangbeon/rules/inputs/places.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Input, Notice, Row } from '../ui';
import { PlaceSuggestions } from './PlaceSuggestions';

/** Chooses the origin of `useSearchOrigin` by address or by the device's position. */
export function OriginSearch({ locationFailure, onSelect, onLocate }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isSearching = text.trim() !== '';

  function selectPlace({ lat, lng, label }) {
    setText('');
    onSelect({ lat, lng, label, source: 'place' });
  }

  return (
    <Column>
      <Row gap="sm">
        <Column grow>
          <Input
            icon="search"
            label={t('places.find.searchLabel')}
            placeholder={t('places.search.placeholder')}
            enterKeyHint="search"
            autoCorrect={false}
            maxLength={MAX_PLACE_QUERY_LENGTH}
            value={text}
            onChange={setText}
          />
        </Column>
        <IconButton
          icon="locate"
          tone="action"
          label={t('places.useCurrentLocation')}
          onPress={onLocate}
        />
      </Row>
      {isSearching && <PlaceSuggestions text={text} onSelect={selectPlace} />}
      {!isSearching && locationFailure && (
        <Notice tone="neutral" message={t(`common.location.${locationFailure}`)} />
      )}
    </Column>
  );
}
