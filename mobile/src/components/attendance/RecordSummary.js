import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { Column, Hero, HeroFigures, HeroName, ListRow, RowGroup, Text } from '../ui';
import { RecordPills } from './AttendancePills';
import { EMPTY_FIGURE, formatEndTime, formatTimeRange, formatWorkerName } from './recordText';

export function RecordSummary({ record }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { checkIn, checkOut, breakMin, shiftStartAt, shiftEndAt } = record;
  const figures = [
    {
      label: t('attendance.fields.checkIn'),
      value: checkIn ? formats.time(checkIn) : EMPTY_FIGURE,
    },
    {
      label: t('attendance.fields.checkOut'),
      value: checkOut ? formatEndTime(t, checkIn, checkOut) : EMPTY_FIGURE,
    },
  ];
  const shiftText = shiftStartAt
    ? formatTimeRange(t, shiftStartAt, shiftEndAt)
    : t('attendance.record.notScheduled');
  const breakText = breakMin > 0 ? formats.duration(breakMin) : t('attendance.record.noBreak');
  return (
    <>
      <Hero>
        <Column gap="xs">
          <Text color="onFillMuted">{formats.day(record.date)}</Text>
          <HeroName name={formatWorkerName(t, record)} />
        </Column>
        <RecordPills record={record} />
        <HeroFigures variant="header" figures={figures} />
      </Hero>
      <RowGroup>
        <ListRow icon="calendar" title={t('attendance.record.scheduled')} detail={shiftText} />
        <ListRow icon="cafe" title={t('attendance.fields.breakMin')} detail={breakText} />
        {checkOut !== null && (
          <ListRow
            icon="time"
            tone="good"
            title={t('attendance.counts.worked')}
            detail={formats.duration(record.minutes)}
          />
        )}
      </RowGroup>
    </>
  );
}
