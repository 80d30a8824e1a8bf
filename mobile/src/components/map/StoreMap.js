import { lazy, useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../constants/theme';
import { useIsOnline } from '../../store/connectivity';
import { LazyBoundary } from '../ui';
import { PlainMap } from './PlainMap';

const TileMap = lazy(() => import('./TileMap'));

const NO_PINS = [];

/**
 * @typedef {{ lat: number, lng: number }} Point
 * @typedef {object} MapProps
 * @property {Point} center The main pin, and the centre of the ring.
 * @property {number} [radiusM] Draws the ring.
 * @property {Point} [viewCenter] The centre of the viewport, if the main pin can move within it.
 * @property {number} viewRadiusM The least distance from the viewport's centre to its edge.
 * @property {Array<Point & { id: string }>} [pins]
 * @property {string} [selectedPinId]
 * @property {(pinId: string) => void} [onPressPin]
 * @property {(point: Point) => void} [onPressPoint] Receives a tap that hit no pin.
 */

/**
 * Draws on Mapbox tiles, or as a plain plot without a token, a connection or tiles.
 * @param {MapProps} props
 */
export function StoreMap({ center, viewCenter = center, pins = NO_PINS, ...props }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [haveTilesFailed, setHaveTilesFailed] = useState(false);
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  const mapProps = { center, viewCenter, pins, ...props };
  const plainMap = <PlainMap {...mapProps} />;

  if (!accessToken || !isOnline || haveTilesFailed)
    return <View style={styles.frame}>{plainMap}</View>;
  return (
    <View style={styles.frame}>
      <LazyBoundary fallback={plainMap}>
        <TileMap
          {...mapProps}
          accessToken={accessToken}
          onLoadError={() => setHaveTilesFailed(true)}
        />
      </LazyBoundary>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: 220,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralFill,
  },
}));
