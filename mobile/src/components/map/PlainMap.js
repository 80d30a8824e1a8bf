import { measureDistanceM } from '@dangbeon/rules/geo.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { createThemedStyles, SIZE, SPACE, useColors } from '../../constants/theme';
import { useDistanceLabel } from '../places/useDistanceLabel';
import { Icon, Text } from '../ui';
import { listStyledPins, PIN_STROKE_WIDTH, RING_FILL_OPACITY, RING_STROKE_WIDTH } from './mapStyle';
import { createPlotProjection } from './plotProjection';

/** Returns the path of a grid whose cells are as wide as the scale bar. */
function buildGridPath({ width, height, scaleM, pixelsPerMetre }) {
  const cellSize = scaleM * pixelsPerMetre;
  const segments = [];
  for (let x = (width / 2) % cellSize; x < width; x += cellSize) segments.push(`M${x} 0V${height}`);
  for (let y = (height / 2) % cellSize; y < height; y += cellSize)
    segments.push(`M0 ${y}H${width}`);
  return segments.join('');
}

function findNearestPin(pins, point, maxDistanceM) {
  return pins
    .map((pin) => ({ pin, distanceM: measureDistanceM(pin, point) }))
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort((first, second) => first.distanceM - second.distanceM)[0]?.pin;
}

function Plot({ projection, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { width, height, pixelsPerMetre, scaleM, projectPoint } = projection;
  const scaleLabel = useDistanceLabel(scaleM);
  const ringCenter = projectPoint(props.center);
  return (
    <View style={styles.plot}>
      <Svg width={width} height={height}>
        <Path d={buildGridPath(projection)} stroke={colors.border} />
        {props.radiusM ? (
          <Circle
            cx={ringCenter.x}
            cy={ringCenter.y}
            r={props.radiusM * pixelsPerMetre}
            fill={colors.action}
            fillOpacity={RING_FILL_OPACITY}
            stroke={colors.action}
            strokeWidth={RING_STROKE_WIDTH}
          />
        ) : null}
        {listStyledPins(props, colors).map((pin) => {
          const { x, y } = projectPoint(pin);
          return (
            <Circle
              key={pin.id ?? 'center'}
              cx={x}
              cy={y}
              r={pin.radius}
              fill={pin.color}
              stroke={colors.white}
              strokeWidth={PIN_STROKE_WIDTH}
            />
          );
        })}
      </Svg>
      <View style={styles.compass}>
        <Icon name="caret-up" size={14} color="neutral" />
        <Text variant="micro" color="neutral">
          {t('places.map.north')}
        </Text>
      </View>
      <View style={styles.scale}>
        <Text variant="micro" color="neutral">
          {scaleLabel}
        </Text>
        <View style={[styles.scaleBar, { width: scaleM * pixelsPerMetre }]} />
      </View>
    </View>
  );
}

/**
 * Plots the pins by distance and bearing. It takes no keyboard focus, because a list or a field next
 * to it offers the same actions.
 * @param {import('./StoreMap').MapProps} props
 */
export function PlainMap({ onPressPin, onPressPoint, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const surfaceRef = useRef(null);
  const [layout, setLayout] = useState(null);
  // A screen that another one covers can have a size of zero.
  const projection = layout?.width > 0 ? createPlotProjection(props, layout) : null;

  function handlePress({ nativeEvent: { pageX, pageY } }) {
    // A press from a screen reader or a key has no position.
    if (pageX === undefined) return;
    surfaceRef.current.measure((x, y, width, height, surfacePageX, surfacePageY) => {
      const point = projection.unprojectPixel({ x: pageX - surfacePageX, y: pageY - surfacePageY });
      const pin = findNearestPin(props.pins, point, SIZE.touch / 2 / projection.pixelsPerMetre);
      if (pin) onPressPin(pin.id);
      else onPressPoint?.(point);
    });
  }

  return (
    <Pressable
      ref={surfaceRef}
      role="img"
      aria-label={t('places.map.label')}
      tabIndex={-1}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      onPress={handlePress}
      style={styles.surface}
    >
      {projection && <Plot projection={projection} {...props} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { flex: 1 },
  plot: { position: 'absolute', pointerEvents: 'none' },
  compass: { position: 'absolute', top: SPACE.sm, right: SPACE.md, alignItems: 'center' },
  scale: { position: 'absolute', left: SPACE.md, bottom: SPACE.md },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.neutral },
}));
