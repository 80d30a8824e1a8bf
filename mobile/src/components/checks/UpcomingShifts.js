import { countWorkedMinutes } from '@dangbeon/rules/spans.js';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { formatShiftTimes } from '../schedule/useShiftText';
import { ListRow, RowGroup, Section, Text } from '../ui';

const LISTED_SHIFT_COUNT = 5;

export function UpcomingShifts({ shifts }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const linkTo = useLinkTo();
  const today = useToday();
  const upcomingShifts = shifts.filter((shift) => shift.date > today).slice(0, LISTED_SHIFT_COUNT);
  return (
    <Section title={t('checks.home.upcoming')}>
      <RowGroup>
        {upcomingShifts.map((shift) => (
          <ListRow
            key={shift.id}
            icon="calendar"
            title={formats.day(shift.date)}
            detail={`${formatShiftTimes(shift)} · ${formats.duration(countWorkedMinutes(shift, shift.breakMin))}`}
            onPress={() => linkTo(`/schedule?weekStart=${shift.weekStart}`)}
          >
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {shift.storeName}
            </Text>
          </ListRow>
        ))}
        {upcomingShifts.length === 0 && (
          <Text color="secondary">{t('checks.home.noUpcoming')}</Text>
        )}
      </RowGroup>
    </Section>
  );
}
