import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { Card, ListRow, Pill, Row, Text } from '../ui';
import { formatShiftTimes, useShiftText } from './useShiftText';

const TONE_BY_ATTENDANCE_STATE = { working: 'good', left: 'neutral', absent: 'bad' };

export function OwnShiftCard({ shift, pendingRequest, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const { formatLength, formatHoliday } = useShiftText();
  const { date, attendanceState } = shift;
  const pills = [
    { label: date === useToday() && t('common.today'), tone: 'action' },
    { label: formatHoliday(date), tone: 'bad' },
    {
      label: attendanceState && t(`schedule.own.${attendanceState}`),
      tone: TONE_BY_ATTENDANCE_STATE[attendanceState],
    },
    { label: pendingRequest && t(`requests.pendingType.${pendingRequest.type}`), tone: 'warning' },
  ].filter((pill) => pill.label);

  const dateTile = (
    <View style={styles.dateTile}>
      <Text variant="micro" color="action">
        {formats.weekday(date)}
      </Text>
      <Text variant="header" color="action">
        {Number(date.slice(8))}
      </Text>
    </View>
  );
  return (
    <Card>
      <ListRow
        leading={dateTile}
        title={formatShiftTimes(shift)}
        detail={formatLength(shift)}
        onPress={onPress}
      >
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {shift.storeName}
        </Text>
        {pills.length > 0 && (
          <Row gap="xs" wrap>
            {pills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </Row>
        )}
      </ListRow>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dateTile: {
    minWidth: SIZE.field,
    minHeight: SIZE.field,
    padding: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.actionFill,
  },
}));
