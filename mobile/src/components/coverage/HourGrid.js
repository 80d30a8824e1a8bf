import {
  formatHour,
  HOURS_PER_DAY,
  isHourAvailable,
  setHours,
} from '@dangbeon/rules/availability.js';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { Button, Column, Row, Text, Touchable } from '../ui';
import { useCoverageText } from './useCoverageText';

/** Four hours and their block's toggle still fit a 320 px phone at full touch size. */
const HOURS_PER_BLOCK = 4;

const BLOCKS = Array.from({ length: HOURS_PER_DAY / HOURS_PER_BLOCK }, (_, index) =>
  listHours(index * HOURS_PER_BLOCK, HOURS_PER_BLOCK),
);

function listHours(fromHour, hourCount) {
  return Array.from({ length: hourCount }, (_, offset) => fromHour + offset);
}

/** Switches consecutive `hours` on, or off if all of them are on. */
function HoursToggle({ hours, hourMask, weekdayIndex, onChange }) {
  const styles = useStyles();
  const [fromHour] = hours;
  const toHour = fromHour + hours.length;
  const isChecked = hours.every((hour) => isHourAvailable(hourMask, weekdayIndex, hour));
  const isBlock = hours.length > 1;
  const isFilled = isChecked && !isBlock;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${formatHour(fromHour)}–${formatHour(toHour)}`}
      style={[styles.toggle, isBlock && styles.block, isFilled && styles.filled]}
      onPress={() => onChange(setHours(hourMask, { weekdayIndex, fromHour, toHour }, !isChecked))}
    >
      <Text variant="pill" color={isFilled ? 'onFill' : 'neutral'} maxFontSizeMultiplier={1.3}>
        {isBlock ? `${fromHour}–${toHour}` : formatHour(fromHour)}
      </Text>
    </Touchable>
  );
}

/** Edits one weekday of the hour mask in `value`. */
export function HourGrid({ label, value, onChange, weekdayIndex }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayHours } = useCoverageText();
  const wholeDay = { weekdayIndex, fromHour: 0, toHour: HOURS_PER_DAY };
  const toggleProps = { hourMask: value, weekdayIndex, onChange };
  return (
    <Column role="group" aria-label={label} gap="xs">
      <Text variant="header" color="action" aria-live="polite" numberOfLines={1}>
        {formatDayHours(value, weekdayIndex)}
      </Text>
      <Row gap="xs" style={styles.presets}>
        <Button
          grow
          variant="tinted"
          label={t('coverage.availability.full')}
          onPress={() => onChange(setHours(value, wholeDay, true))}
        />
        <Button
          grow
          variant="tinted"
          label={t('coverage.availability.none')}
          onPress={() => onChange(setHours(value, wholeDay, false))}
        />
      </Row>
      {BLOCKS.map((hours) => (
        <Row key={hours[0]} gap="xs">
          <HoursToggle hours={hours} {...toggleProps} />
          {hours.map((hour) => (
            <HoursToggle key={hour} hours={[hour]} {...toggleProps} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  presets: { marginVertical: SPACE.xs },
  toggle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
  },
  block: { borderColor: colors.actionFill, backgroundColor: colors.actionFill },
  filled: { borderColor: colors.actionSolid, backgroundColor: colors.actionSolid },
}));
