import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../constants/theme';
import { useFormats } from '../../utils/useFormats';
import { Text, Touchable } from '../ui';

/** Selects one of `dates`, or several with `multiple`. */
export function WeekdaySelect({ label, dates, value, onChange, multiple }) {
  const styles = useStyles();
  const formats = useFormats();
  const isSelected = (date) => (multiple ? value.includes(date) : value === date);

  function toggleDate(date) {
    if (!multiple) onChange(date);
    else onChange(isSelected(date) ? value.filter((other) => other !== date) : [...value, date]);
  }

  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {dates.map((date) => (
        <Touchable
          key={date}
          role={multiple ? 'checkbox' : 'radio'}
          aria-checked={isSelected(date)}
          onPress={() => toggleDate(date)}
          style={[styles.day, isSelected(date) && styles.selected]}
        >
          <Text variant="pill" color={isSelected(date) ? 'onFill' : 'neutral'}>
            {formats.weekday(date)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    // Seven days stay on one line of a 320 px screen.
    minWidth: 0,
    maxWidth: '16%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.actionSolid, backgroundColor: colors.actionSolid },
}));
