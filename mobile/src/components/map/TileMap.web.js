import 'mapbox-gl/dist/mapbox-gl.css';
import mapboxgl from 'mapbox-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SIZE, useColors } from '../../constants/theme';
import { PIN_STROKE_WIDTH, RING_FILL_OPACITY, RING_STROKE_WIDTH } from './mapStyle';
import { findPinId, useTileMapData } from './tileMapData';

const CONTAINER_STYLE = { flex: 1 };

function listLayers(colors) {
  return [
    {
      id: 'ringFill',
      type: 'fill',
      source: 'ring',
      paint: { 'fill-color': colors.action, 'fill-opacity': RING_FILL_OPACITY },
    },
    {
      id: 'ringLine',
      type: 'line',
      source: 'ring',
      paint: { 'line-color': colors.action, 'line-width': RING_STROKE_WIDTH },
    },
    {
      id: 'pins',
      type: 'circle',
      source: 'pins',
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': ['get', 'radius'],
        'circle-stroke-color': colors.white,
        'circle-stroke-width': PIN_STROKE_WIDTH,
      },
    },
  ];
}

function listFeaturesNear(map, { x, y }) {
  const reach = SIZE.touch / 2;
  return map.queryRenderedFeatures([
    [x - reach, y - reach],
    [x + reach, y + reach],
  ]);
}

/**
 * Uses mapbox-gl directly, because the web build of @rnmapbox/maps has no ShapeSource.
 * @param {import('./StoreMap').MapProps & { accessToken: string, onLoadError: () => void }} props
 */
export default function TileMap({ accessToken, onLoadError, onPressPin, onPressPoint, ...props }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const colors = useColors();
  const { styleUrl, bounds, ringFeatures, pinFeatures } = useTileMapData(props);
  const containerRef = useRef(null);
  const mapRef = useRef(null);

  const handleError = useEffectEvent(onLoadError);
  const fitViewport = useEffectEvent(() =>
    mapRef.current.fitBounds([bounds.sw, bounds.ne], { animate: false }),
  );
  const addOverlays = useEffectEvent((map) => {
    map.addSource('ring', { type: 'geojson', data: ringFeatures });
    map.addSource('pins', { type: 'geojson', data: pinFeatures });
    listLayers(colors).forEach((layer) => map.addLayer(layer));
  });
  const handleClick = useEffectEvent(({ target, point, lngLat }) => {
    const pinId = findPinId(listFeaturesNear(target, point));
    if (pinId) onPressPin(pinId);
    else onPressPoint?.({ lat: lngLat.lat, lng: lngLat.wrap().lng });
  });

  useEffect(() => {
    const map = new mapboxgl.Map({
      container: containerRef.current,
      accessToken,
      style: styleUrl,
      language,
      locale: {
        'Map.Title': t('places.map.label'),
        'NavigationControl.ZoomIn': t('places.map.zoomIn'),
        'NavigationControl.ZoomOut': t('places.map.zoomOut'),
      },
      dragRotate: false,
      // The wheel scrolls the page around the map.
      scrollZoom: false,
    });
    map.addControl(new mapboxgl.NavigationControl({ showCompass: false }));
    map.on('style.load', () => addOverlays(map));
    map.on('click', (event) => handleClick(event));
    map.on('error', () => handleError());
    mapRef.current = map;
    fitViewport();
    return () => map.remove();
  }, [accessToken, styleUrl, language, t]);

  useEffect(() => {
    fitViewport();
  }, [bounds]);

  // Until the style has loaded there are no sources, and `addOverlays` takes the latest features.
  useEffect(() => {
    mapRef.current.getSource('ring')?.setData(ringFeatures);
    mapRef.current.getSource('pins')?.setData(pinFeatures);
  }, [ringFeatures, pinFeatures]);

  return <div ref={containerRef} style={CONTAINER_STYLE} />;
}
