import {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColors } from '../../constants/theme';
import { PIN_STROKE_WIDTH, RING_FILL_OPACITY, RING_STROKE_WIDTH } from './mapStyle';
import { findPinId, useTileMapData } from './tileMapData';

let sdkInitialization;

/** The SDK throws if a map mounts before it has the token. Its telemetry would report locations. */
function initializeSdk(accessToken) {
  sdkInitialization ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return sdkInitialization;
}

/** @param {import('./StoreMap').MapProps & { accessToken: string, onLoadError: () => void }} props */
export default function TileMap({ accessToken, onLoadError, onPressPin, onPressPoint, ...props }) {
  use(initializeSdk(accessToken));
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const { styleUrl, bounds, ringFeatures, pinFeatures } = useTileMapData(props);

  function handleMapPress({ geometry }) {
    const [lng, lat] = geometry.coordinates;
    onPressPoint?.({ lat, lng });
  }

  function handlePinPress({ features, coordinates }) {
    const pinId = findPinId(features);
    if (pinId) onPressPin(pinId);
    else onPressPoint?.({ lat: coordinates.latitude, lng: coordinates.longitude });
  }

  return (
    <MapView
      aria-label={t('places.map.label')}
      styleURL={styleUrl}
      localizeLabels={{ locale: i18n.language }}
      rotateEnabled={false}
      pitchEnabled={false}
      // On Android, a SurfaceView ignores rounded corners, and a parent list would take the gestures.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onPress={handleMapPress}
      onMapLoadingError={onLoadError}
      style={styles.map}
    >
      <Camera defaultSettings={{ bounds }} bounds={bounds} animationDuration={0} />
      <ShapeSource id="ring" shape={ringFeatures}>
        <FillLayer
          id="ringFill"
          style={{ fillColor: colors.action, fillOpacity: RING_FILL_OPACITY }}
        />
        <LineLayer
          id="ringLine"
          style={{ lineColor: colors.action, lineWidth: RING_STROKE_WIDTH }}
        />
      </ShapeSource>
      <ShapeSource id="pins" shape={pinFeatures} onPress={handlePinPress}>
        <CircleLayer
          id="pins"
          style={{
            circleColor: ['get', 'color'],
            circleRadius: ['get', 'radius'],
            circleStrokeColor: colors.white,
            circleStrokeWidth: PIN_STROKE_WIDTH,
          }}
        />
      </ShapeSource>
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
