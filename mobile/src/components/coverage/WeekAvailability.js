import { HOURS_PER_DAY, isHourAvailable, WEEKDAY_INDEXES } from '@dangbeon/rules/availability.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { ListRow, RowGroup, Section, Text } from '../ui';
import { DayAvailabilitySheet } from './DayAvailabilitySheet';
import { useCoverageText } from './useCoverageText';

/** Decorative: the row's text gives the same hours. */
function HourBar({ hourMask, weekdayIndex }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: HOURS_PER_DAY }, (_, hour) => (
        <View
          key={hour}
          style={[styles.hour, isHourAvailable(hourMask, weekdayIndex, hour) && styles.available]}
        />
      ))}
    </View>
  );
}

export function WeekAvailability({ hourMask }) {
  const { t } = useTranslation();
  const { formatWeekday, formatDayHours } = useCoverageText();
  const [editedIndex, setEditedIndex] = useState(null);
  return (
    <Section title={t('coverage.availability.hoursTitle')}>
      <Text variant="caption" color="secondary">
        {t('coverage.availability.hoursHint')}
      </Text>
      <RowGroup>
        {WEEKDAY_INDEXES.map((weekdayIndex) => (
          <ListRow
            key={weekdayIndex}
            title={formatWeekday(weekdayIndex)}
            detail={formatDayHours(hourMask, weekdayIndex)}
            onPress={() => setEditedIndex(weekdayIndex)}
          >
            <HourBar hourMask={hourMask} weekdayIndex={weekdayIndex} />
          </ListRow>
        ))}
      </RowGroup>
      {editedIndex !== null && (
        <DayAvailabilitySheet
          hourMask={hourMask}
          weekdayIndex={editedIndex}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: 1,
    marginVertical: SPACE.xxs,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
  },
  hour: { flex: 1, height: 8, backgroundColor: colors.border },
  available: { backgroundColor: colors.action },
}));
