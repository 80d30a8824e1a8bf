import { useTranslation } from 'react-i18next';
import { createThemedStyles, RADIUS, SPACE } from '../../constants/theme';
import { formatShiftTimes } from '../schedule/useShiftText';
import { Card, Column, Icon, ListRow, Row, Text } from '../ui';
import { useCoverageText } from './useCoverageText';

export function NeedCard({ need, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortWeekday } = useCoverageText();
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={need.end < need.start ? 'moon' : 'time'}
        title={formatShiftTimes(need)}
        detail={t(`coverage.needs.${need.breakMin > 0 ? 'breakDetail' : 'noBreak'}`, need)}
        trailing={<Icon name="chevron-forward" size={16} color="secondary" />}
      />
      <Row gap="xs">
        {need.headcounts.map((headcount, weekdayIndex) => (
          <Column
            key={weekdayIndex}
            grow
            gap="xxs"
            style={[styles.day, headcount > 0 && styles.staffed]}
          >
            <Text variant="micro" color="neutral" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {formatShortWeekday(weekdayIndex)}
            </Text>
            <Text variant="amount" color={headcount > 0 ? 'action' : 'secondary'}>
              {headcount}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { alignItems: 'center', paddingVertical: SPACE.sm, borderRadius: RADIUS.small },
  staffed: { backgroundColor: colors.actionFill },
}));
