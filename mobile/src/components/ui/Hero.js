import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SHADOW, SPACE, useColors } from '../../constants/theme';
import { Column } from './Layout';
import { Text } from './Text';

const MAX_FULL_SIZE_NAME_LENGTH = 16;

/** The one navy card of a screen. Text on it uses the colours `onFill` and `onFillMuted`. */
export function Hero({ children }) {
  return (
    <LinearGradient
      colors={useColors().heroGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={useStyles().hero}
    >
      {children}
    </LinearGradient>
  );
}

/** A person's or a store's name, in smaller type when it would fill the hero. */
export function HeroName({ name }) {
  return (
    <Text variant={name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'header' : 'figure'} color="onFill">
      {name}
    </Text>
  );
}

/** @param {{ figures: Array<{ label: string, value: string | number }>, variant?: string }} props */
export function HeroFigures({ figures, variant = 'figure' }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value }, index) => (
        <Column
          key={label}
          accessible
          gap="xxs"
          grow
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <Text variant={variant} color="onFill" centered>
            {value}
          </Text>
          <Text variant="caption" color="onFillMuted" centered>
            {label}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    gap: SPACE.lg,
    padding: SPACE.gutter,
    borderRadius: RADIUS.hero,
    boxShadow: SHADOW.raised,
  },
  strip: {
    flexDirection: 'row',
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.heroStrip,
  },
  figure: { paddingHorizontal: SPACE.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.glass },
}));
