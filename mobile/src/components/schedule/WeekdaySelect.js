import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../constants/theme';
import { useFormats } from '../../utils/useFormats';
import { Text, Touchable } from '../ui';

/** Selects any of `dates`, which share one line. */
export function WeekdaySelect({ label, dates, value, onChange }) {
  const styles = useStyles();
  const formats = useFormats();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {dates.map((date) => {
        const isSelected = value.includes(date);
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-checked={isSelected}
            style={[styles.day, isSelected && styles.selected]}
            onPress={() =>
              onChange(isSelected ? value.filter((other) => other !== date) : [...value, date])
            }
          >
            <Text variant="pill" color={isSelected ? 'onFill' : 'neutral'}>
              {formats.weekday(date)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.actionSolid, backgroundColor: colors.actionSolid },
}));
