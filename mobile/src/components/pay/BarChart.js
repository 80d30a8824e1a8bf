import { View } from 'react-native';
import { createThemedStyles, SPACE } from '../../constants/theme';
import { Column, Row, Text } from '../ui';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 6;

/**
 * @typedef {object} Bar
 * @property {string} key
 * @property {string} label Shown below the bar.
 * @property {string} [valueLabel] Shown above the bar.
 * @property {string} accessibilityLabel
 * @property {number} value The solid part.
 * @property {number} [projectedValue] The full height, of which the part above `value` is pale.
 */

function getFullValue({ value, projectedValue = value }) {
  return Math.max(value, projectedValue);
}

function BarText({ color, children }) {
  return (
    <Text variant="micro" color={color} centered numberOfLines={1} maxFontSizeMultiplier={1.1}>
      {children}
    </Text>
  );
}

/** @param {{ bars: Bar[] }} props */
export function BarChart({ bars }) {
  const styles = useStyles();
  const scale = MAX_BAR_HEIGHT / Math.max(1, ...bars.map(getFullValue));
  return (
    <Row gap="xxs" style={styles.chart}>
      {bars.map((bar) => (
        <Column
          key={bar.key}
          accessible
          role="img"
          aria-label={bar.accessibilityLabel}
          gap="xs"
          grow
        >
          {bar.valueLabel ? <BarText color="text">{bar.valueLabel}</BarText> : null}
          <View
            style={[
              styles.bar,
              styles.projected,
              { height: Math.max(MIN_BAR_HEIGHT, getFullValue(bar) * scale) },
            ]}
          >
            <View style={[styles.solid, { height: bar.value * scale }]} />
          </View>
          <BarText color="secondary">{bar.label}</BarText>
        </Column>
      ))}
    </Row>
  );
}

export function BarLegend({ valueLabel, projectedLabel }) {
  const styles = useStyles();
  return (
    <Row gap="sm" wrap style={styles.legend}>
      <View style={[styles.swatch, styles.solid]} />
      <Text variant="caption" color="secondary">
        {valueLabel}
      </Text>
      <View style={[styles.swatch, styles.projected]} />
      <Text variant="caption" color="secondary">
        {projectedLabel}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { alignItems: 'flex-end' },
  bar: {
    width: '70%',
    maxWidth: 40,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: BAR_RADIUS,
  },
  projected: { borderWidth: 1, borderColor: colors.action, backgroundColor: colors.actionFill },
  solid: { backgroundColor: colors.action },
  legend: { justifyContent: 'center' },
  swatch: { width: SPACE.md, height: SPACE.md, marginLeft: SPACE.xs, borderRadius: SPACE.xs },
}));
