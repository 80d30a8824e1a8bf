import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const MAX_BADGE_COUNT = 99;

/** A status in words. `tone` is action, neutral, good, warning or bad, or glass on a hero. */
export function Pill({ label, tone = 'neutral', icon }) {
  const colors = useColors();
  const [fill, color] = tone === 'glass' ? ['glass', 'onFill'] : [`${tone}Fill`, tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="pill" color={color}>
        {label}
      </Text>
    </Row>
  );
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count }) {
  const colors = useColors();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.badSolid }]}>
      <Text variant="micro" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  badge: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
