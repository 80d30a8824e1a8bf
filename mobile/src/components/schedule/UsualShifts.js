import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { FieldFrame, Text, Touchable } from '../ui';
import { formatShiftTimes, useShiftText } from './useShiftText';

const MAX_CHOICES = 6;

function getChoiceKey(times) {
  return `${formatShiftTimes(times)} ${times.breakMin}`;
}

/** One-tap choices of start, end and break. `candidates` is in order of preference. */
export function UsualShifts({ label, date, candidates, isDisabled, onSelect }) {
  const styles = useStyles();
  const { formatLength } = useShiftText();
  const choices = [...new Map(candidates.map((times) => [getChoiceKey(times), times]))]
    .slice(0, MAX_CHOICES)
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
  return (
    <FieldFrame label={label}>
      <View role="group" aria-label={label} style={styles.choices}>
        {choices.map(([key, { start, end, breakMin }]) => (
          <Touchable
            key={key}
            disabled={isDisabled}
            onPress={() => onSelect({ start, end, breakMin })}
            style={styles.choice}
          >
            <Text variant="amount" color="action" centered>
              {formatShiftTimes({ start, end })}
            </Text>
            <Text variant="caption" color="neutral" centered>
              {formatLength({ date, start, end, breakMin })}
            </Text>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  choice: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.actionFill,
  },
}));
