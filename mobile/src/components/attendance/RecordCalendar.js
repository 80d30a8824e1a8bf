import { isAbsence } from '@dangbeon/rules/attendance.js';
import { useTranslation } from 'react-i18next';
import { Card, Icon, MonthCalendar, Row, Text } from '../ui';

/** A day gets the last mark that applies to one of its records. */
const MARKS = [
  {
    name: 'worked',
    icon: 'checkmark-circle',
    tone: 'good',
    appliesTo: (record) => record.checkIn !== null,
  },
  { name: 'late', icon: 'time', tone: 'warning', appliesTo: (record) => record.late },
  {
    name: 'flagged',
    icon: 'flag',
    tone: 'warning',
    appliesTo: (record) => record.flags.length > 0,
  },
  { name: 'absent', icon: 'close-circle', tone: 'bad', appliesTo: isAbsence },
];

export function RecordCalendar({ records, monthStart, date, onChange }) {
  const { t } = useTranslation();
  const marks = MARKS.map((mark) => ({
    ...mark,
    label: t(`attendance.calendar.marks.${mark.name}`),
  }));

  function getMark(day) {
    const dayRecords = records.filter((record) => record.date === day);
    return marks.findLast((mark) => dayRecords.some(mark.appliesTo));
  }

  return (
    <Card>
      <MonthCalendar
        monthStart={monthStart}
        selectedDates={[date]}
        getMark={getMark}
        onMonthChange={onChange}
        onSelect={onChange}
      />
      <Row wrap>
        {marks.map(({ name, icon, tone, label }) => (
          <Row key={name} gap="xs">
            <Icon name={icon} size={14} color={tone} />
            <Text variant="caption" color="secondary">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
