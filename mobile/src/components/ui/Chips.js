import { ScrollView, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @typedef {{ value: any, label: string, icon?: string }} Option */

export function Chip({ label, icon, isSelected, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'neutral';
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected]} {...props}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * Selects one option, or several with `multiple` (`value` is then an array). `scrolls` keeps the chips
 * on one line, which extends into the gutter of the page or sheet.
 * @param {{ options: Option[], label: string }} props
 */
export function ChipSelect({ options, value, onChange, label, multiple, scrolls }) {
  const styles = useStyles();

  function toggleOption(optionValue) {
    if (!multiple) onChange(optionValue);
    else if (value.includes(optionValue)) onChange(value.filter((item) => item !== optionValue));
    else onChange([...value, optionValue]);
  }

  const group = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, scrolls ? styles.scrolling : styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = multiple ? value.includes(option.value) : value === option.value;
        return (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            label={option.label}
            icon={option.icon}
            isSelected={isSelected}
            onPress={() => toggleOption(option.value)}
          />
        );
      })}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  scrolling: { paddingHorizontal: SPACE.gutter },
  group: { flexDirection: 'row', gap: SPACE.sm },
  wrapping: { flexWrap: 'wrap' },
  chip: {
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.actionSolid, backgroundColor: colors.actionSolid },
  label: { fontWeight: '700' },
}));
