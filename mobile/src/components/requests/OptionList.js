import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { Column, Icon, Text, Touchable } from '../ui';

/**
 * A form input for one of a few options that each need two lines.
 * @param {{ options: Array<{ value: any, title: string, detail: string }> }} props
 */
export function OptionList({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              color={isSelected ? 'action' : 'secondary'}
            />
            <Column gap="xxs" grow>
              <Text variant="title">{option.title}</Text>
              <Text variant="caption" color="neutral">
                {option.detail}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACE.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.actionFill },
}));
