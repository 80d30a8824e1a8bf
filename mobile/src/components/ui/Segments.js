import { View } from 'react-native';
import { createThemedStyles, RADIUS, SHADOW, SPACE } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ options: import('./Chips').Option[], label: string }} props */
export function Segments({ options, value, onChange, label }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.thumb]}
          >
            <Text
              color={isSelected ? 'action' : 'neutral'}
              centered
              style={isSelected && styles.selectedLabel}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control - 3,
  },
  thumb: { backgroundColor: colors.thumb, boxShadow: SHADOW.card },
  selectedLabel: { fontWeight: '800' },
}));
