/** What the phone's and the browser's Mapbox views have in common. */
import { getBoundingBox, offsetPoint } from '@dangbeon/rules/coordinates.js';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useColors } from '../../constants/theme';
import { listStyledPins } from './mapStyle';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/streets-v12';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const RING_VERTEX_COUNT = 64;

function toPosition({ lat, lng }) {
  return [lng, lat];
}

function toFeatureCollection(features) {
  return { type: 'FeatureCollection', features };
}

function buildRingFeature(center, radiusM) {
  const vertices = Array.from({ length: RING_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / RING_VERTEX_COUNT;
    const offset = { eastM: radiusM * Math.cos(angle), northM: radiusM * Math.sin(angle) };
    return toPosition(offsetPoint(center, offset));
  });
  const geometry = { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] };
  return { type: 'Feature', geometry, properties: {} };
}

function buildPinFeature(pin) {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toPosition(pin) },
    properties: { pinId: pin.id, color: pin.color, radius: pin.radius },
  };
}

/** Returns the id of the first store among the pin features under a tap, or undefined. */
export function findPinId(features) {
  return features.find((feature) => feature.properties.pinId)?.properties.pinId;
}

/**
 * `bounds` keeps its identity until the viewport changes, so a render does not undo the user's pan.
 * @param {import('./StoreMap').MapProps} props
 */
export function useTileMapData(props) {
  const { center, radiusM, viewRadiusM } = props;
  const { lat, lng } = props.viewCenter;
  const colors = useColors();
  const bounds = useMemo(() => {
    const { south, west, north, east } = getBoundingBox({ lat, lng }, viewRadiusM);
    return { sw: [west, south], ne: [east, north] };
  }, [lat, lng, viewRadiusM]);
  return {
    styleUrl: useColorScheme() === 'dark' ? DARK_STYLE_URL : LIGHT_STYLE_URL,
    bounds,
    ringFeatures: toFeatureCollection(radiusM ? [buildRingFeature(center, radiusM)] : []),
    pinFeatures: toFeatureCollection(listStyledPins(props, colors).map(buildPinFeature)),
  };
}
