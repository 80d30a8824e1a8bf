import { useState } from 'react';
import { StoreMap } from '../map/StoreMap';
import { NearbyStoreCard } from './NearbyStoreCard';

/** The viewport leaves a margin around the ring. */
const VIEW_TO_RING_RATIO = 1.1;

/** The search area with a pin per store. The store of a tapped pin appears under the map. */
export function NearbyMap({ origin, radiusKm, stores, onMoveOrigin }) {
  const [selectedStoreId, setSelectedStoreId] = useState(null);
  const selectedStore = stores?.find((store) => store.id === selectedStoreId);
  const radiusM = radiusKm * 1000;
  return (
    <>
      <StoreMap
        center={origin}
        radiusM={radiusM}
        viewRadiusM={radiusM * VIEW_TO_RING_RATIO}
        pins={stores}
        selectedPinId={selectedStoreId}
        onPressPin={setSelectedStoreId}
        onPressPoint={(point) => onMoveOrigin({ ...point, source: 'map' })}
      />
      {selectedStore && <NearbyStoreCard store={selectedStore} />}
    </>
  );
}
